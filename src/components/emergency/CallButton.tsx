import Phone from 'lucide-react-native/icons/phone';
import { IconButton } from '../IconButton';
import { useDialer } from './useDialer';

export function CallButton({ name, phoneNumber }: { name: string; phoneNumber: string }) {
  const { dialNumber, fallbackSheet } = useDialer();
  return (
    <>
      <IconButton icon={Phone} label={`Call ${name}`} tone="primary" onPress={() => dialNumber(phoneNumber)} />
      {fallbackSheet}
    </>
  );
}
