import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { Text } from '../../components/Text';
import { getAllergenStatus } from '../../domain/allergens/getAllergenStatus';
import type { MenuWord } from '../../domain/menu/menuItem';
import { useStores } from '../../hooks/useStores';

/** The reading of a name that is not a dictionary dish. Words that state one of the user's allergens stand out. */
export const WordByWordText = observer(function WordByWordText({ words }: { words: readonly MenuWord[] }) {
  const { trip } = useStores().tripStore;
  const isAvoided = (word: MenuWord) =>
    getAllergenStatus({ matchType: 'partial', ingredients: { usual: word.ingredients, optional: [] } }, trip) ===
    'contains';

  if (words.every(word => word.en === null)) {
    return <Text color="textSecondary">None of these words are known. They may have been misread.</Text>;
  }
  return (
    <Text color="textSecondary">
      {'Word by word: '}
      {words.map((word, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {isAvoided(word) ? (
            <Text variant="label" color="danger">
              {word.en}
            </Text>
          ) : (
            (word.en ?? `${word.zh}?`)
          )}
          {word.isCorrected && ` (approximate: ${word.zh})`}
        </Fragment>
      ))}
    </Text>
  );
});
