import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { CardContent } from '../domain/cards/cardContent';
import { ChineseText } from './ChineseText';
import { ListRow } from './ListRow';
import { VirtualRowGroup } from './VirtualRowGroup';

interface PhraseRowsProps {
  cards: readonly (CardContent & { id: string })[];
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** A list of cards, each of which opens in the full view. */
export function PhraseRows({ cards, header, emptyState }: PhraseRowsProps) {
  const navigation = useNavigation();
  return (
    <VirtualRowGroup
      items={cards}
      getKey={card => card.id}
      header={header}
      emptyState={emptyState}
      renderRow={card => (
        <ListRow
          title={card.en || 'My card'}
          subtitle={
            <ChineseText color="textSecondary" numberOfLines={2}>
              {card.zh}
            </ChineseText>
          }
          onPress={() => navigation.navigate('ShowCard', { cards, initialIndex: cards.indexOf(card) })}
        />
      )}
    />
  );
}
