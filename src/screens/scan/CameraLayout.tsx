import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../components/BackButton';
import { ForcedColorScheme } from '../../components/ForcedColorScheme';
import { IconButton } from '../../components/IconButton';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../hooks/useServices';
import type { CameraViewProps } from '../../services/Camera';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/spacing';
import { CameraUnavailable } from './CameraUnavailable';
import type { Camera } from './useCamera';
import { Viewfinder } from './Viewfinder';

interface CameraLayoutProps extends Pick<CameraViewProps, 'mode' | 'onQrCodeRead'> {
  camera: Camera;
  title?: ReactElement;
  action?: ReactElement;
  onPickPhoto: () => void;
  /** The controls along the bottom. */
  children: ReactNode;
}

export function CameraLayout({ camera, mode, title, action, onQrCodeRead, onPickPhoto, children }: CameraLayoutProps) {
  const { CameraView } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { status, isTorchOn } = camera;

  const torchButton = status === 'ready' && (
    <IconButton
      icon={Flashlight}
      label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
      tone={isTorchOn ? 'primaryFill' : 'onPhoto'}
      onPress={camera.toggleTorch}
    />
  );
  return (
    <ForcedColorScheme scheme="dark">
      <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
        {status === 'ready' && isFocused && (
          <View style={StyleSheet.absoluteFill}>
            <CameraView
              ref={camera.handleRef}
              mode={mode}
              isTorchOn={isTorchOn}
              onQrCodeRead={onQrCodeRead}
              onError={camera.reportFailure}
            />
          </View>
        )}
        <TopBar
          leading={<BackButton appearance="close" tone="onPhoto" />}
          title={title}
          actions={
            <>
              {action}
              {torchButton}
            </>
          }
        />
        {status === 'denied' || status === 'failed' ? (
          <CameraUnavailable reason={status} onRetry={camera.restartCamera} onPickPhoto={onPickPhoto} />
        ) : (
          <Viewfinder mode={mode} />
        )}
        <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.md }]}>{children}</View>
      </View>
    </ForcedColorScheme>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  controls: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.photoOverlay },
}));
