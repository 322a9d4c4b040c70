import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmergencyCallButtons } from '../../components/emergency/EmergencyCallButtons';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/spacing';

const FAILURE_TEXTS = {
  startup: {
    title: 'The app could not start',
    subtitle: 'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
  newerDatabase: {
    title: 'Update the app to continue',
    subtitle: 'Your trip was saved by a newer version of the app. Nothing has been changed or deleted.',
  },
  render: {
    title: 'This screen did not open',
    subtitle: 'Nothing that you saved has been lost.',
  },
};

interface FailureScreenProps {
  failure: keyof typeof FAILURE_TEXTS;
  onRetry: () => void;
  onGoBack?: () => void;
}

/** Uses no store and no navigation, since either may be what failed. */
export function FailureScreen({ failure, onRetry, onGoBack }: FailureScreenProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <ScreenTitle {...FAILURE_TEXTS[failure]} />
        <Section title="Emergency calls still work">
          <EmergencyCallButtons />
        </Section>
        <Column gap="sm" style={styles.actions}>
          <Button label="Try again" icon={RotateCw} onPress={onRetry} />
          {onGoBack && <Button label="Go back" tone="primary" onPress={onGoBack} />}
        </Column>
      </ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, paddingTop: spacing.xl, backgroundColor: colors.background },
  actions: { marginTop: 'auto' },
}));
