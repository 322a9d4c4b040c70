import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { SpotIllustration } from '../../components/art/SpotIllustration';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { buildMedicalCard } from '../../domain/emergency/buildMedicalCard';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../routes';
import { CardFullView } from './CardFullView';

export const MedicalCardScreen = observer(function MedicalCardScreen({ navigation }: ScreenProps<'MedicalCard'>) {
  const { preferenceStore, tripStore } = useStores();
  const { medicalProfile, allergyCardOptions } = preferenceStore.preferences;
  const card = buildMedicalCard(medicalProfile, tripStore.trip, allergyCardOptions);
  return card ? (
    <CardFullView
      cards={[card]}
      renderAction={() => (
        <IconButton icon={Pencil} label="Edit" tone="muted" onPress={() => navigation.navigate('EditMedicalProfile')} />
      )}
    />
  ) : (
    <Screen>
      <EmptyState
        illustration={<SpotIllustration icon={HeartPulse} />}
        title="Make your medical card"
        message="Conditions, drug allergies, medicines and blood type, in Chinese for a doctor. It stays on this phone."
      >
        <Button label="Fill it in" onPress={() => navigation.navigate('EditMedicalProfile')} />
      </EmptyState>
    </Screen>
  );
});
