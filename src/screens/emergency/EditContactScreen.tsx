import { observer } from 'mobx-react-lite';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { PhoneField } from '../../components/form/PhoneField';
import { TextField } from '../../components/form/TextField';
import { ScreenTitle } from '../../components/ScreenTitle';
import { CONTACT_KINDS } from '../../domain/emergency/emergencyContact';
import { getEmbassyName } from '../../domain/emergency/getEmbassyName';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../routes';
import { CONTACT_KIND_DETAILS } from './contactKinds';

const KIND_OPTIONS = CONTACT_KINDS.map(kind => ({ value: kind, ...CONTACT_KIND_DETAILS[kind] }));

export const EditContactScreen = observer(function EditContactScreen({ route }: ScreenProps<'EditContact'>) {
  const { kind, contactId } = route.params;
  const { contactStore, contentStore, tripStore } = useStores();
  const contact = contactStore.findRecord(contactId);
  const country = contentStore.guide.countries.find(({ code }) => code === tripStore.trip.nationality);
  const embassyName = kind === 'embassy' && country ? getEmbassyName(country) : null;
  const { name, phone, notes } = contact ?? { name: embassyName?.en ?? '', phone: '', notes: embassyName?.zh ?? '' };
  const { form, saveRecord, deleteRecord } = useRecordForm(contactStore, contactId, { kind, name, phone, notes });
  const { control } = form;
  const selectedKind = useWatch({ control, name: 'kind' });
  return (
    <FormScreen
      form={form}
      onSave={saveRecord}
      deletion={
        contact && {
          title: 'Delete this contact?',
          message: `“${contact.name}” is removed from Emergency.`,
          onDelete: deleteRecord,
        }
      }
    >
      <ScreenTitle title={contactId === undefined ? 'New contact' : 'Edit contact'} />
      <ChoiceField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <PhoneField control={control} name="phone" hint={`${CONTACT_KIND_DETAILS[selectedKind].hint}.`} />
      <TextField control={control} name="notes" label="Notes" placeholder="A policy or room number…" multiline />
    </FormScreen>
  );
});
