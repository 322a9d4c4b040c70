import { View } from 'react-native';
import { ForcedColorScheme } from '../../components/ForcedColorScheme';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ScreenProps } from '../routes';
import { MenuScanner } from './MenuScanner';
import { QrScanner } from './qr/QrScanner';
import { useCamera } from './useCamera';

const MODES = [
  { value: 'menu', label: 'Menu' },
  { value: 'qr', label: 'QR code' },
] as const;

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { mode, scanId } = route.params;
  const camera = useCamera();
  const modeSwitch = scanId === undefined && (
    <View style={{ alignSelf: 'center', minWidth: 210 }}>
      <SegmentedControl options={MODES} value={mode} onChange={value => navigation.setParams({ mode: value })} />
    </View>
  );
  return (
    <ForcedColorScheme scheme="dark">
      {mode === 'menu' ? (
        <MenuScanner camera={camera} scanId={scanId} modeSwitch={modeSwitch} />
      ) : (
        <QrScanner camera={camera} modeSwitch={modeSwitch} onScanMenu={() => navigation.setParams({ mode: 'menu' })} />
      )}
    </ForcedColorScheme>
  );
}
