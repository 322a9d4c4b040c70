import { EmergencyCallButtons } from '../../components/emergency/EmergencyCallButtons';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { BystanderCardButtons } from './BystanderCardButtons';

/** The part of Emergency that works before onboarding. */
export function EmergencyNumbersScreen() {
  return (
    <Screen>
      <ScreenTitle title="Emergency" subtitle="Tap a number to open the dialler." />
      <EmergencyCallButtons />
      <BystanderCardButtons />
    </Screen>
  );
}
