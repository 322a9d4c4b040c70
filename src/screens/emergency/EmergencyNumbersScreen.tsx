import BookUser from 'lucide-react-native/icons/book-user';
import { Button } from '../../components/Button';
import { EmergencyCallButtons } from '../../components/emergency/EmergencyCallButtons';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import type { ScreenProps } from '../routes';
import { BystanderCardButtons } from './BystanderCardButtons';

/** The part of Emergency that works before onboarding. */
export function EmergencyNumbersScreen({ navigation }: ScreenProps<'EmergencyNumbers'>) {
  return (
    <Screen>
      <ScreenTitle title="Emergency" subtitle="Tap a number to open the dialler." />
      <EmergencyCallButtons />
      <BystanderCardButtons />
      <Button
        label="Lost passport"
        icon={BookUser}
        tone="primary"
        onPress={() => navigation.navigate('LostPassport')}
      />
    </Screen>
  );
}
