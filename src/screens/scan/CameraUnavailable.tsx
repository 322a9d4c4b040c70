import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { SpotIllustration } from '../../components/art/SpotIllustration';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { useOpenAppSettings } from '../../hooks/useOpenAppSettings';

const TEXTS = {
  denied: {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to scan. Photos never leave this phone.',
  },
  failed: { title: 'The camera did not start', message: 'Close any other app that is using it, then try again.' },
};

interface CameraUnavailableProps {
  reason: keyof typeof TEXTS;
  onRetry: () => void;
  onPickPhoto: () => void;
}

export function CameraUnavailable({ reason, onRetry, onPickPhoto }: CameraUnavailableProps) {
  const openAppSettings = useOpenAppSettings();
  return (
    <ScrollContent>
      <EmptyState illustration={<SpotIllustration icon={CameraOff} />} {...TEXTS[reason]}>
        {reason === 'denied' ? (
          <Button label="Open Settings" onPress={openAppSettings} />
        ) : (
          <Button label="Try again" onPress={onRetry} />
        )}
        <Button label="Pick a photo" icon={ImageIcon} tone="primary" onPress={onPickPhoto} />
      </EmptyState>
    </ScrollContent>
  );
}
