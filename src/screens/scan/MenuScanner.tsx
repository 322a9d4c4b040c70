import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import ImageIcon from 'lucide-react-native/icons/image';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/spacing';
import { AllergenButton } from './AllergenButton';
import { CameraLayout } from './CameraLayout';
import { ScanStatusSheet } from './ScanStatusSheet';
import type { Camera } from './useCamera';
import { useMenuScanner } from './useMenuScanner';

interface MenuScannerProps {
  camera: Camera;
  /** The scan that photos are added to. */
  scanId: string | undefined;
  modeSwitch?: ReactNode;
}

export function MenuScanner({ camera, scanId, modeSwitch }: MenuScannerProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const scanner = useMenuScanner(camera, scanId);
  return (
    <>
      <CameraLayout
        camera={camera}
        mode="menu"
        title={<AllergenButton />}
        action={
          <IconButton
            icon={History}
            label="History"
            tone="onPhoto"
            onPress={() => navigation.navigate('ScanHistory')}
          />
        }
        onPickPhoto={scanner.scanLibraryPhotos}
      >
        {modeSwitch}
        <Row justify="space-around">
          <IconButton
            icon={ImageIcon}
            label="Photos"
            tone="onFill"
            isLabelVisible
            onPress={scanner.scanLibraryPhotos}
          />
          <Touchable
            aria-label="Take photo"
            disabled={camera.status !== 'ready'}
            onPress={scanner.scanCameraPhoto}
            style={styles.shutterRing}
          >
            <View style={styles.shutter} />
          </Touchable>
          <IconButton
            icon={Search}
            label="Search"
            tone="onFill"
            isLabelVisible
            onPress={() => navigation.navigate('Dictionary')}
          />
        </Row>
      </CameraLayout>
      <ScanStatusSheet state={scanner.state} onClose={scanner.cancelScan} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  shutterRing: { padding: 3, borderRadius: radii.pill, borderWidth: 4, borderColor: colors.onFill },
  shutter: { width: 64, height: 64, borderRadius: radii.pill, backgroundColor: colors.onFill },
}));
