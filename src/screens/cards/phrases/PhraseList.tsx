import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipScroller } from '../../../components/ChipScroller';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { PhraseRows } from '../../../components/PhraseRows';
import { RowGroup } from '../../../components/RowGroup';
import { formatRestrictions } from '../../../domain/allergens/formatRestrictions';
import type { OwnCard } from '../../../domain/cards/ownCard';
import type { PhraseCategory } from '../../../domain/cards/phrase';
import { createTextSearch } from '../../../domain/search/searchText';
import { useStores } from '../../../hooks/useStores';
import { CATEGORY_OPTIONS } from './categoryOptions';

const OWN_OPTION = { value: 'own', label: 'My cards', icon: PenLine } as const;

export const PhraseList = observer(function PhraseList({ query }: { query: string }) {
  // The key resets the category when a card is added or deleted, so a new card is in view.
  const ownCards = useStores().ownCardStore.records;
  return <CategorizedPhrases key={ownCards.length} ownCards={ownCards} query={query} />;
});

interface CategorizedPhrasesProps {
  ownCards: readonly OwnCard[];
  query: string;
}

const CategorizedPhrases = observer(function CategorizedPhrases({ ownCards, query }: CategorizedPhrasesProps) {
  const navigation = useNavigation();
  const { contentStore, tripStore } = useStores();
  const { phrases } = contentStore.guide;
  const options = ownCards.length > 0 ? [OWN_OPTION, ...CATEGORY_OPTIONS] : CATEGORY_OPTIONS;
  const [category, setCategory] = useState<PhraseCategory | 'own'>(ownCards.length > 0 ? 'own' : 'taxi');
  const searchCards = useMemo(
    () =>
      createTextSearch<OwnCard & { pinyin?: string }>([...ownCards, ...phrases], card => [
        card.en,
        card.zh,
        card.pinyin ?? '',
      ]),
    [ownCards, phrases],
  );

  if (query.trim() !== '') {
    const emptyState = (
      <NoMatchesState>
        <Button label="Write your own card" tone="primary" onPress={() => navigation.navigate('EditCard', {})} />
      </NoMatchesState>
    );
    return <PhraseRows cards={searchCards(query)} emptyState={emptyState} />;
  }
  return (
    <PhraseRows
      cards={category === 'own' ? ownCards : [...ownCards, ...phrases].filter(card => card.category === category)}
      header={
        <>
          <RowGroup>
            <ListRow
              leading={<IconTile icon={ShieldAlert} tone="danger" size={44} />}
              title="My allergy card"
              subtitle={formatRestrictions(tripStore.trip)}
              onPress={() => navigation.navigate('AllergyCard')}
            />
          </RowGroup>
          <ChipScroller>
            {options.map(({ value, ...option }) => (
              <Chip
                key={value}
                {...option}
                role="radio"
                isSelected={value === category}
                onPress={() => setCategory(value)}
              />
            ))}
          </ChipScroller>
        </>
      }
    />
  );
});
