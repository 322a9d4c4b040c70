import Pencil from 'lucide-react-native/icons/pencil';
import { IconButton } from '../../components/IconButton';
import type { ScreenProps } from '../routes';
import { CardFullView } from './CardFullView';

export function ShowCardScreen({ navigation, route }: ScreenProps<'ShowCard'>) {
  const { cards, initialIndex } = route.params;
  return (
    <CardFullView
      cards={cards}
      initialIndex={initialIndex}
      renderAction={({ id }) =>
        id !== undefined && (
          <IconButton
            icon={Pencil}
            label="Edit"
            tone="muted"
            onPress={() => navigation.replace('EditCard', { cardId: id })}
          />
        )
      }
    />
  );
}
