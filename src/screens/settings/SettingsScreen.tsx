import Info from 'lucide-react-native/icons/info';
import Luggage from 'lucide-react-native/icons/luggage';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Section } from '../../components/Section';
import { formatRestrictions } from '../../domain/allergens/formatRestrictions';
import { formatDate } from '../../domain/calendar/calendarDate';
import { TRIP_TYPE_NAMES } from '../../domain/trip/trip';
import { useClearAllData } from '../../hooks/useClearAllData';
import { useStores } from '../../hooks/useStores';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../routes';
import { ContentPackSection } from './ContentPackSection';
import { FeedbackRow } from './FeedbackRow';

export const SettingsScreen = observer(function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { trip } = useStores().tripStore;
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const clearAllData = useWrite(useClearAllData(), 'Some data was not erased. Use Clear all data again.');
  const arrivalText = trip.arrivalDate === null ? 'no arrival date' : formatDate(trip.arrivalDate, 'long');
  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Luggage} />}
          title="Trip details"
          subtitle={`${TRIP_TYPE_NAMES[trip.type]} · ${arrivalText} · ${trip.homeCurrency}`}
          onPress={() => navigation.navigate('EditTrip')}
        />
        <ListRow
          leading={<IconTile icon={ShieldAlert} />}
          title="Allergens and diet"
          subtitle={formatRestrictions(trip)}
          onPress={() => navigation.navigate('EditAllergens')}
        />
      </RowGroup>
      <ContentPackSection />
      <Section title="This app">
        <RowGroup>
          <FeedbackRow />
          <ListRow
            leading={<IconTile icon={Info} />}
            title="About"
            subtitle="Privacy, data credits and version"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
      <Section title="Your data">
        <Button label="Clear all data" icon={Trash} tone="danger" onPress={() => setIsConfirmingClear(true)} />
      </Section>
      {isConfirmingClear && (
        <ConfirmSheet
          title="Clear all data?"
          message="This erases your trip, allergens, checklist, scans, cards, addresses, contacts, check-ins, photos and badges from the app. There is no backup, so it cannot be undone."
          confirmLabel="Erase everything"
          isDestructive
          onConfirm={clearAllData}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
});
