import { useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import { SpotIllustration } from '../../components/art/SpotIllustration';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import type { StackNavigation } from '../routes';

const TEXTS = {
  failed: {
    title: 'This did not load',
    message: 'Nothing was checked for allergens. Check your phone’s free space, then close the app and open it again.',
  },
  deleted: { title: 'This scan was deleted', message: 'Scan the menu again to check it for allergens.' },
};

/** Stands in for a screen whose dictionary or scan is not available. */
export function MenuPendingScreen({ status }: { status: 'loading' | keyof typeof TEXTS }) {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Screen>
      {status === 'loading' ? (
        <LoadingState message="Opening the dictionary" />
      ) : (
        <EmptyState illustration={<SpotIllustration icon={BookX} />} {...TEXTS[status]}>
          {status === 'deleted' ? (
            <Button label="Scan a menu" onPress={() => navigation.popTo('Scan', { mode: 'menu' })} />
          ) : (
            <Button label="Show my allergy card" onPress={() => navigation.navigate('AllergyCard')} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
