import Pencil from 'lucide-react-native/icons/pencil';
import { IconButton } from '../../components/IconButton';
import type { ScreenProps } from '../routes';
import { CardFullView } from './CardFullView';

export function ShowCardScreen({ navigation, route }: ScreenProps<'ShowCard'>) {
  return (
    <CardFullView
      {...route.params}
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
