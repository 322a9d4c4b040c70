import { observer } from 'mobx-react-lite';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { MAX_CARD_LENGTH } from '../../../domain/cards/ownCard';
import { countCharacters } from '../../../domain/text/createTextSchema';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useStores } from '../../../hooks/useStores';
import type { ScreenProps } from '../../routes';
import { CATEGORY_OPTIONS } from './categoryOptions';

export const EditCardScreen = observer(function EditCardScreen({ route }: ScreenProps<'EditCard'>) {
  const { cardId } = route.params;
  const { contentStore, ownCardStore } = useStores();
  const ownCard = ownCardStore.findRecord(cardId);
  const builtInCard = contentStore.guide.phrases.find(phrase => phrase.id === cardId);
  const { zh = '', en = '', category = 'taxi' } = ownCard ?? builtInCard ?? {};
  const { form, saveRecord, deleteRecord } = useRecordForm(ownCardStore, ownCard?.id, { zh, en, category });
  const { control } = form;
  const characterCount = countCharacters(useWatch({ control, name: 'zh' }).trim());
  return (
    <FormScreen
      form={form}
      saveLabel={builtInCard ? 'Save as my card' : 'Save'}
      onSave={saveRecord}
      deletion={
        ownCard && { title: 'Delete this card?', message: 'It is removed from My cards.', onDelete: deleteRecord }
      }
    >
      <ScreenTitle
        title={cardId === undefined ? 'New card' : 'Edit card'}
        subtitle={builtInCard && 'This makes a copy. The built-in card stays as it is.'}
      />
      <TextField
        control={control}
        name="zh"
        label="Chinese"
        placeholder="Paste it, or ask someone to type it"
        hint={`${characterCount} of ${MAX_CARD_LENGTH} characters`}
        multiline
      />
      <TextField control={control} name="en" label="English" placeholder="So that you know what it says" multiline />
      <ChoiceField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
    </FormScreen>
  );
});
