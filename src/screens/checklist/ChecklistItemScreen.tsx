import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChineseText } from '../../components/ChineseText';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Paragraph } from '../../components/Paragraph';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Tag } from '../../components/Tag';
import { checklistNotesSchema } from '../../domain/checklist/checklist';
import { useStores } from '../../hooks/useStores';
import { useToggleChecklistItem } from '../../hooks/useToggleChecklistItem';
import type { ScreenProps } from '../routes';
import { ChecklistTags } from './ChecklistTags';
import { FeatureLink } from './FeatureLink';

export const ChecklistItemScreen = observer(function ChecklistItemScreen({ route }: ScreenProps<'ChecklistItem'>) {
  const { item } = route.params;
  const { checklistStore } = useStores();
  const toggleItem = useToggleChecklistItem(item.id);
  const isDone = checklistStore.isDone(item.id);
  const form = useForm({
    resolver: zodResolver(checklistNotesSchema),
    defaultValues: { notes: checklistStore.getNotes(item.id) },
  });
  return (
    <FormScreen
      form={form}
      saveLabel="Save notes"
      pristineFooter={
        <Button
          label={isDone ? 'Mark as not done' : 'Mark as done'}
          tone={isDone ? 'primary' : 'primaryFill'}
          onPress={toggleItem}
        />
      }
      onSave={({ notes }) => checklistStore.saveNotes(item.id, notes)}
    >
      <Column gap="xs">
        <ScreenTitle title={item.titleEn} />
        <ChineseText color="textSecondary">{item.titleZh}</ChineseText>
      </Column>
      {isDone ? (
        <Column align="flex-start">
          <Tag icon={Check} label="Done" tone="primary" />
        </Column>
      ) : (
        <ChecklistTags item={item} />
      )}
      {item.feature && <FeatureLink feature={item.feature} />}
      <Card>
        <Paragraph title="What to do" text={item.instruction} />
        <Divider />
        <Paragraph title="Why" text={item.reason} />
        <Divider />
        <Paragraph title="The usual mistake" text={item.mistake} />
      </Card>

      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="A reference number, a reminder…"
        multiline
      />
    </FormScreen>
  );
});
