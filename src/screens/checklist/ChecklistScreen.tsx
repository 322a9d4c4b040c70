import PartyPopper from 'lucide-react-native/icons/party-popper';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { SpotIllustration } from '../../components/art/SpotIllustration';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { CHECKLIST_CATEGORIES, type ChecklistCategory, type ChecklistItem } from '../../domain/checklist/checklist';
import { useStores } from '../../hooks/useStores';
import { ChecklistHeader, type ChecklistFilter } from './ChecklistHeader';
import { ChecklistRow } from './ChecklistRow';

const CATEGORY_NAMES: Record<ChecklistCategory, string> = {
  visa: 'Visa and entry',
  sim: 'Phone and data',
  payment: 'Payment',
  health: 'Health',
  docs: 'Documents',
  apps: 'Apps and gear',
  money: 'Money',
  lodging: 'Where you stay',
};

export const ChecklistScreen = observer(function ChecklistScreen() {
  const { checklistStore } = useStores();
  // A filter applies when it is chosen, so a row that is then ticked stays in view and can be unticked.
  const [filter, setFilter] = useState<{ name: ChecklistFilter; hiddenIds: string[] }>({ name: 'all', hiddenIds: [] });
  const visibleItems = checklistStore.items.filter(item => !filter.hiddenIds.includes(item.id));

  function applyFilter(name: ChecklistFilter) {
    const isHidden = (item: ChecklistItem) =>
      name !== 'all' && (checklistStore.isDone(item.id) || (name === 'blocking' && !item.isBlocking));
    setFilter({ name, hiddenIds: checklistStore.items.filter(isHidden).map(item => item.id) });
  }

  return (
    <Screen>
      <ChecklistHeader filter={filter.name} onChangeFilter={applyFilter} />
      {CHECKLIST_CATEGORIES.map(category => {
        const items = visibleItems.filter(item => item.category === category);
        return (
          items.length > 0 && (
            <Section key={category} title={CATEGORY_NAMES[category]} accessory={<CategoryCount category={category} />}>
              <RowGroup>
                {items.map(item => (
                  <ChecklistRow key={item.id} item={item} />
                ))}
              </RowGroup>
            </Section>
          )
        );
      })}
      {visibleItems.length === 0 && (
        <EmptyState
          illustration={<SpotIllustration icon={PartyPopper} />}
          title="Nothing left here"
          message="Everything in this list is done."
        >
          <Button label="Show all items" tone="primary" onPress={() => applyFilter('all')} />
        </EmptyState>
      )}
    </Screen>
  );
});

const CategoryCount = observer(function CategoryCount({ category }: { category: ChecklistCategory }) {
  const { checklistStore } = useStores();
  const items = checklistStore.items.filter(item => item.category === category);
  const doneCount = items.filter(item => checklistStore.isDone(item.id)).length;
  return <Text variant="caption" color="textSecondary">{`${doneCount} of ${items.length}`}</Text>;
});
