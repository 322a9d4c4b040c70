import BookX from 'lucide-react-native/icons/book-x';
import { SpotIllustration } from '../../components/art/SpotIllustration';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';

/** Stands in for a screen whose dictionary or scan has not loaded. */
export function MenuPendingScreen({ status }: { status: 'loading' | 'failed' }) {
  return (
    <Screen>
      {status === 'loading' ? (
        <LoadingState message="Opening the dictionary" />
      ) : (
        <EmptyState
          illustration={<SpotIllustration icon={BookX} />}
          title="This did not load"
          message="Nothing was checked for allergens. Check your phone’s free space, then close the app and open it again."
        />
      )}
    </Screen>
  );
}
