import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { observer } from 'mobx-react-lite';
import { formatTime } from '../../domain/calendar/calendarDate';
import type { LiveSnapshot } from '../../domain/liveInfo/liveInfo';
import { formatAge, getAsOfTimestamp, isStale } from '../../domain/liveInfo/snapshotAge';
import { useStores } from '../../hooks/useStores';
import type { LiveInfoStatus } from '../../stores/LiveInfoStore';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { Text } from '../Text';

const PREFIXES: Record<LiveInfoStatus, string> = {
  idle: 'As of',
  unavailable: 'As of',
  refreshing: 'Updating · as of',
  offline: 'Offline · as of',
  failed: 'Update failed · as of',
};

export const SnapshotAge = observer(function SnapshotAge({ snapshot }: { snapshot: LiveSnapshot }) {
  const { deviceStore, liveInfoStore } = useStores();
  const { timestamp, utcOffsetMinutes } = deviceStore;
  const asOf = getAsOfTimestamp(snapshot);
  return (
    <Row justify="center" canWrap>
      {isStale(snapshot, timestamp) && <Tag icon={ClockAlert} label="Stale" tone="warning" />}
      <Text variant="caption" color="textSecondary" align="center" style={{ flexShrink: 1 }}>
        {`${PREFIXES[liveInfoStore.status]} ${formatTime(asOf, utcOffsetMinutes)}, ${formatAge(asOf, timestamp)}`}
      </Text>
    </Row>
  );
});
