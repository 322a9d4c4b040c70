import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { PhraseRows } from '../../components/PhraseRows';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStores } from '../../hooks/useStores';

const CATEGORIES = [
  { value: 'emergency', label: 'Emergency' },
  { value: 'medical', label: 'Medical' },
] as const;

export const EmergencyPhrasesScreen = observer(function EmergencyPhrasesScreen() {
  const { contentStore, ownCardStore } = useStores();
  const [category, setCategory] = useState<'emergency' | 'medical'>('emergency');
  return (
    <Screen isScrollable={false}>
      <PhraseRows
        cards={[...ownCardStore.records, ...contentStore.guide.phrases].filter(card => card.category === category)}
        header={
          <>
            <ScreenTitle title="Emergency phrases" />
            <SegmentedControl options={CATEGORIES} value={category} onChange={setCategory} />
          </>
        }
      />
    </Screen>
  );
});
