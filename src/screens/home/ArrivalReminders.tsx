import Stamp from 'lucide-react-native/icons/stamp';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { listArrivalReminders, type ArrivalReminder } from '../../domain/trip/listArrivalReminders';
import { useStores } from '../../hooks/useStores';
import { useWrite } from '../../hooks/useWrite';

export const ArrivalReminders = observer(function ArrivalReminders() {
  const { deviceStore, preferenceStore, tripStore } = useStores();
  const { trip } = tripStore;
  const dismissReminder = useWrite((reminder: ArrivalReminder) =>
    preferenceStore.savePreference(reminder.dismissalKey, trip.arrivalDate),
  );
  return listArrivalReminders(trip, deviceStore.today, preferenceStore.preferences).map(reminder => (
    <Card key={reminder.dismissalKey} isPadded={false}>
      <ListRow
        leading={<IconTile icon={Stamp} tone="warning" />}
        title={reminder.title}
        subtitle={reminder.message}
        action={<IconButton icon={X} label={`Dismiss: ${reminder.title}`} onPress={() => dismissReminder(reminder)} />}
      />
    </Card>
  ));
});
