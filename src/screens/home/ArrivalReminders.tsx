import Stamp from 'lucide-react-native/icons/stamp';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { listArrivalReminders, type ArrivalReminder } from '../../domain/trip/listArrivalReminders';
import { useStores } from '../../hooks/useStores';
import { useWrite } from '../../hooks/useWrite';

export const ArrivalReminders = observer(function ArrivalReminders() {
  const { deviceStore, preferenceStore, tripStore } = useStores();
  const { trip } = tripStore;
  const dismissReminder = useWrite((reminder: ArrivalReminder) =>
    preferenceStore.savePreference(reminder.dismissalKey, trip.arrivalDate),
  );
  const reminders = listArrivalReminders(trip, deviceStore.today, preferenceStore.preferences);

  return (
    reminders.length > 0 && (
      <View>
        <RowGroup>
          {reminders.map(reminder => (
            <ListRow
              key={reminder.dismissalKey}
              leading={<IconTile icon={Stamp} tone="warning" size={44} />}
              title={reminder.title}
              subtitle={reminder.message}
              action={
                <IconButton icon={X} label={`Dismiss: ${reminder.title}`} onPress={() => dismissReminder(reminder)} />
              }
            />
          ))}
        </RowGroup>
        <DoubleTapGuard key={reminders.length} />
      </View>
    )
  );
});
