import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { AllergySubjectControl } from '../../components/allergens/AllergySubjectControl';
import { SpotIllustration } from '../../components/art/SpotIllustration';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { buildAllergyCard } from '../../domain/cards/buildAllergyCard';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../routes';
import { AllergyOptionsSheet } from './AllergyOptionsSheet';
import { CardFullView } from './CardFullView';

export const AllergyCardScreen = observer(function AllergyCardScreen({ navigation }: ScreenProps<'AllergyCard'>) {
  const { preferenceStore, tripStore } = useStores();
  const [isEditing, setIsEditing] = useState(false);

  const card = buildAllergyCard(tripStore.trip, preferenceStore.preferences.allergyCardOptions);
  function editAllergens() {
    setIsEditing(false);
    navigation.navigate('EditAllergens');
  }

  if (!card) {
    return (
      <Screen>
        <EmptyState
          illustration={<SpotIllustration icon={ShieldAlert} />}
          title="Make your allergy card"
          message="Choose what you avoid. The card says it in Chinese, with the sauces and oils where it hides."
        >
          <Button label="Set allergens" onPress={() => navigation.navigate('EditAllergens')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <>
      <CardFullView
        cards={[card]}
        title={
          <Column style={{ alignSelf: 'stretch' }}>
            <AllergySubjectControl />
          </Column>
        }
        renderAction={() => (
          <IconButton icon={SlidersHorizontal} label="Card options" tone="muted" onPress={() => setIsEditing(true)} />
        )}
      />
      {isEditing && <AllergyOptionsSheet onEditAllergens={editAllergens} onClose={() => setIsEditing(false)} />}
    </>
  );
});
