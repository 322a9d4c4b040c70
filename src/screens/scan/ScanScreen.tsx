import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../routes';
import { MenuScanner } from './MenuScanner';
import { QrScanner } from './qr/QrScanner';
import { useCamera } from './useCamera';

const MODES = [
  { value: 'menu', label: 'Menu' },
  { value: 'qr', label: 'QR code' },
] as const;

export const ScanScreen = observer(function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { mode } = route.params;
  // The scan that pages are added to can be deleted from the history meanwhile.
  const scanId = useStores().menuScanStore.scans.find(scan => scan.id === route.params.scanId)?.id;
  const camera = useCamera();
  const modeSwitch = scanId === undefined && (
    <View style={{ alignSelf: 'center', width: 220 }}>
      <SegmentedControl
        options={MODES}
        value={mode}
        maxFontScale={1.4}
        onChange={value => navigation.setParams({ mode: value })}
      />
    </View>
  );
  return mode === 'menu' ? (
    <MenuScanner camera={camera} scanId={scanId} modeSwitch={modeSwitch} />
  ) : (
    <QrScanner camera={camera} modeSwitch={modeSwitch} onScanMenu={() => navigation.setParams({ mode: 'menu' })} />
  );
});
