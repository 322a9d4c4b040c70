import ScanText from 'lucide-react-native/icons/scan-text';
import { observer } from 'mobx-react-lite';
import { SpotIllustration } from '../../components/art/SpotIllustration';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { VirtualRowGroup } from '../../components/VirtualRowGroup';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../routes';
import { ScanHistoryRow } from './ScanHistoryRow';

export const ScanHistoryScreen = observer(function ScanHistoryScreen({ navigation }: ScreenProps<'ScanHistory'>) {
  const { menuScanStore } = useStores();
  return (
    <Screen isScrollable={false}>
      <VirtualRowGroup
        items={menuScanStore.scans}
        getKey={scan => scan.id}
        renderRow={scan => <ScanHistoryRow scan={scan} />}
        header={<ScreenTitle title="Scanned menus" subtitle="Kept on this phone until you delete them." />}
        emptyState={
          <EmptyState
            illustration={<SpotIllustration icon={ScanText} />}
            title="No menus yet"
            message="Each menu you scan is saved here, ready for the next visit."
          >
            <Button label="Scan a menu" onPress={() => navigation.popTo('Scan', { mode: 'menu' })} />
          </EmptyState>
        }
      />
    </Screen>
  );
});
