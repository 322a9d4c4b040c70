import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '../theme/tones';
import { IconButton } from './IconButton';

const APPEARANCES = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

export function BackButton({ appearance = 'back', tone }: { appearance?: 'back' | 'close'; tone?: Tone }) {
  const navigation = useNavigation();
  return <IconButton {...APPEARANCES[appearance]} tone={tone} onPress={() => navigation.goBack()} />;
}
