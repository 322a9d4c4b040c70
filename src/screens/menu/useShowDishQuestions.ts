import { useNavigation } from '@react-navigation/native';
import { buildDishQuestionCards } from '../../domain/cards/buildDishQuestionCards';
import type { MenuItem } from '../../domain/menu/menuItem';
import { useStores } from '../../hooks/useStores';

/** Opens the cards that ask a server about the allergens of `item`. */
export function useShowDishQuestions(item: MenuItem): () => void {
  const navigation = useNavigation();
  const { preferenceStore, tripStore } = useStores();
  return () =>
    navigation.navigate('ShowCard', {
      cards: buildDishQuestionCards(item, tripStore.trip, preferenceStore.preferences.allergyCardOptions),
      isQuestionnaire: true,
    });
}
