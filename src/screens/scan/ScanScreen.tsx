import { ForcedColorScheme } from '../../components/ForcedColorScheme';
import type { ScreenProps } from '../routes';
import { MenuScanner } from './MenuScanner';
import { useCamera } from './useCamera';

export function ScanScreen({ route }: ScreenProps<'Scan'>) {
  const camera = useCamera();
  return (
    <ForcedColorScheme scheme="dark">
      <MenuScanner camera={camera} scanId={route.params.scanId} />
    </ForcedColorScheme>
  );
}
