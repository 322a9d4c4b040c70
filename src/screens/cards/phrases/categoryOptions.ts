import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Hotel from 'lucide-react-native/icons/hotel';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Siren from 'lucide-react-native/icons/siren';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconComponent } from '../../../components/Icon';
import type { PhraseCategory } from '../../../domain/cards/phrase';

export const CATEGORY_OPTIONS: { value: PhraseCategory; label: string; icon: IconComponent }[] = [
  { value: 'taxi', label: 'Taxi', icon: CarTaxiFront },
  { value: 'hotel', label: 'Hotel', icon: Hotel },
  { value: 'food', label: 'Food', icon: Utensils },
  { value: 'medical', label: 'Medical', icon: Pill },
  { value: 'emergency', label: 'Emergency', icon: Siren },
  { value: 'payment', label: 'Payment', icon: Wallet },
  { value: 'train', label: 'Train', icon: TrainFront },
  { value: 'airport', label: 'Airport', icon: Plane },
];
