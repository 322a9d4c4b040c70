import { useNavigation } from '@react-navigation/native';
import ClipboardType from 'lucide-react-native/icons/clipboard-type';
import { observer } from 'mobx-react-lite';
import { DeleteButton } from '../../components/DeleteButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Photo } from '../../components/Photo';
import { formatDate, formatTime, getCalendarDate } from '../../domain/calendar/calendarDate';
import { listPhotoPages } from '../../domain/menuScan/analyzeMenuScan';
import { groupItemsByStatus } from '../../domain/menuScan/groupItemsByStatus';
import type { MenuScan } from '../../domain/menuScan/menuScan';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { radii } from '../../theme/spacing';
import { formatScanCounts } from './formatScanCounts';
import { useAnalyzedScan } from './useAnalyzedScan';

const THUMBNAIL_SIZE = 52;

export const ScanHistoryRow = observer(function ScanHistoryRow({ scan }: { scan: MenuScan }) {
  const navigation = useNavigation();
  const { photoStorage } = useServices();
  const { deviceStore, menuScanStore, tripStore } = useStores();
  const state = useAnalyzedScan(scan.id);
  const { trip } = tripStore;
  const { utcOffsetMinutes } = deviceStore;
  const date = formatDate(getCalendarDate(scan.createdAt, utcOffsetMinutes), 'weekday');
  const dateTime = `${date}, ${formatTime(scan.createdAt, utcOffsetMinutes)}`;
  const [firstPhotoPage] = state.status === 'ready' ? listPhotoPages(state.scan.pages) : [];
  return (
    <ListRow
      leading={
        firstPhotoPage ? (
          <Photo
            uri={photoStorage.getPhotoUri(firstPhotoPage.photoFileName)}
            label="Menu photo"
            style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.tile }}
          />
        ) : (
          <IconTile icon={ClipboardType} size={THUMBNAIL_SIZE} />
        )
      }
      title={state.status === 'ready' ? formatScanCounts(groupItemsByStatus(state.scan.items, trip), trip) : 'Menu'}
      subtitle={dateTime}
      onPress={() => navigation.navigate('MenuResult', { scanId: scan.id })}
      action={
        <DeleteButton
          label={`Delete the scan of ${dateTime}`}
          title="Delete this scan?"
          message="Its text and photos are removed from the app. Your photo library is not changed."
          onDelete={() => menuScanStore.deleteScan(scan.id)}
        />
      }
    />
  );
});
