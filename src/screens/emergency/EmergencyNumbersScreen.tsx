import { EmergencyCallButtons } from '../../components/emergency/EmergencyCallButtons';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

/** The emergency numbers before onboarding. */
export function EmergencyNumbersScreen() {
  return (
    <Screen>
      <ScreenTitle title="Emergency" subtitle="Tap a number to open the dialler." />
      <EmergencyCallButtons />
      <Notice
        tone="neutral"
        message="The operator may speak no English, and a data-only eSIM may not connect. Ask someone nearby to call for you."
      />
    </Screen>
  );
}
