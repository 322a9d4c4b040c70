import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { memo, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { Button } from '../../../components/Button';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { VirtualList } from '../../../components/VirtualList';
import type { DishSearchIndex } from '../../../domain/dishSearch/buildDishSearchIndex';
import { filterDishes, NO_DISH_FILTERS, type DishFilters } from '../../../domain/dishSearch/filterDishes';
import { searchDishes } from '../../../domain/dishSearch/searchDishes';
import type { MenuIndex } from '../../../domain/menu/buildMenuIndex';
import { countIdeographs } from '../../../domain/menu/countIdeographs';
import { createDishItem } from '../../../domain/menu/createDishItem';
import type { Dish } from '../../../domain/menu/dictionary';
import { formatCount } from '../../../domain/text/formatCount';
import { useStores } from '../../../hooks/useStores';
import { spacing } from '../../../theme/spacing';
import { MenuItemCard } from '../MenuItemCard';

interface DishResultsProps {
  query: string;
  filters: DishFilters;
  menuIndex: MenuIndex;
  searchIndex: DishSearchIndex;
  onChangeFilters: (filters: DishFilters) => void;
}

export const DishResults = observer(function DishResults({
  query,
  filters,
  menuIndex,
  searchIndex,
  onChangeFilters,
}: DishResultsProps) {
  const navigation = useNavigation();
  const { trip } = useStores().tripStore;
  const listRef = useRef<FlatList<Dish>>(null);
  const matches = useMemo(() => searchDishes(searchIndex, query), [searchIndex, query]);
  const dishes = useMemo(
    () => filterDishes(matches.dishes, filters, trip, menuIndex),
    [matches, filters, trip, menuIndex],
  );
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  const analyzeButton = countIdeographs(query) > 0 && (
    <Button label="Read it word by word" onPress={() => navigation.navigate('PasteMenu', { text: query })} />
  );
  const header = matches.isApproximate ? (
    <Notice message="Nothing matches exactly. These are spelt alike, and may be different dishes.">
      {analyzeButton}
    </Notice>
  ) : (
    <Section title={formatCount(dishes.length, 'dish', 'dishes')} />
  );
  return (
    <VirtualList
      ref={listRef}
      data={dishes}
      keyExtractor={dish => dish.id}
      renderItem={({ item }) => <DishCard dish={item} menuIndex={menuIndex} />}
      initialNumToRender={5}
      windowSize={3}
      contentContainerStyle={styles.list}
      ListHeaderComponent={dishes.length > 0 ? header : undefined}
      ListEmptyComponent={
        <NoMatchesState>
          {matches.dishes.length > 0 ? (
            <Button label="Clear filters" onPress={() => onChangeFilters(NO_DISH_FILTERS)} />
          ) : (
            analyzeButton
          )}
        </NoMatchesState>
      }
    />
  );
});

const DishCard = memo(function DishCard({ dish, menuIndex }: { dish: Dish; menuIndex: MenuIndex }) {
  return <MenuItemCard item={createDishItem(dish, menuIndex)} />;
});

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
