import Hotel from 'lucide-react-native/icons/hotel';
import Landmark from 'lucide-react-native/icons/landmark';
import Umbrella from 'lucide-react-native/icons/umbrella';
import User from 'lucide-react-native/icons/user';
import type { IconComponent } from '../../components/Icon';
import type { ContactKind } from '../../domain/emergency/emergencyContact';

export const CONTACT_KIND_DETAILS: Record<ContactKind, { label: string; icon: IconComponent; hint: string }> = {
  embassy: { label: 'Embassy', icon: Landmark, hint: 'The 24-hour line on its own website' },
  hotel: { label: 'Hotel', icon: Hotel, hint: 'The front desk can interpret for you' },
  insurance: { label: 'Insurer', icon: Umbrella, hint: 'The 24-hour line on your policy' },
  other: { label: 'Other', icon: User, hint: 'Outside China, start with + and the country code' },
};
