import Copy from 'lucide-react-native/icons/copy';
import { observer } from 'mobx-react-lite';
import { AllergySubjectControl } from '../../../components/allergens/AllergySubjectControl';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChineseText } from '../../../components/ChineseText';
import { Column } from '../../../components/Column';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { buildAllergyNote } from '../../../domain/cards/buildAllergyNote';
import { useCopyText } from '../../../hooks/useCopyText';
import { useStores } from '../../../hooks/useStores';

/** The note for the remarks field of an order in another app. Nothing when the user avoids nothing. */
export const AllergyNoteCard = observer(function AllergyNoteCard() {
  const { preferenceStore, tripStore } = useStores();
  const copyText = useCopyText();
  const note = buildAllergyNote(tripStore.trip, preferenceStore.preferences.allergyCardOptions);
  return (
    note && (
      <Section title="Ordering in WeChat">
        <Card>
          <Text color="textSecondary">Paste this into the remarks field (备注).</Text>
          <AllergySubjectControl />
          <Column gap="xs">
            <ChineseText variant="rowText">{note.zh}</ChineseText>
            <Text variant="caption" color="textSecondary">
              {note.en}
            </Text>
          </Column>
          <Button label="Copy allergy note" icon={Copy} tone="primary" isCompact onPress={() => copyText(note.zh)} />
        </Card>
      </Section>
    )
  );
});
