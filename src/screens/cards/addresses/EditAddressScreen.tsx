import { observer } from 'mobx-react-lite';
import { ADDRESS_ICONS } from '../../../components/addresses/addressIcons';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormScreen } from '../../../components/form/FormScreen';
import { PhoneField } from '../../../components/form/PhoneField';
import { TextField } from '../../../components/form/TextField';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { Section } from '../../../components/Section';
import { ADDRESS_TYPE_NAMES, ADDRESS_TYPES } from '../../../domain/addresses/address';
import { toAddressFormValues, type AddressFormValues } from '../../../domain/addresses/addressForm';
import { applyBooking } from '../../../domain/addresses/applyBooking';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useStores } from '../../../hooks/useStores';
import type { ScreenProps } from '../../routes';
import { BookingImport } from './BookingImport';

const TYPE_OPTIONS = ADDRESS_TYPES.map(type => ({
  value: type,
  label: ADDRESS_TYPE_NAMES[type],
  icon: ADDRESS_ICONS[type],
}));
const COORDINATE_SYSTEM_OPTIONS = [
  { value: 'gcj02', label: 'A maps app' },
  { value: 'wgs84', label: 'A GPS device' },
];

export const EditAddressScreen = observer(function EditAddressScreen({ route }: ScreenProps<'EditAddress'>) {
  const { addressId, isImporting = false } = route.params;
  const { addressStore } = useStores();
  const { form, saveRecord } = useRecordForm(
    addressStore,
    addressId,
    toAddressFormValues(addressStore.findRecord(addressId)),
  );
  const { control } = form;

  function fillForm(values: Partial<AddressFormValues>) {
    form.reset(applyBooking(form.getValues(), values), { keepDefaultValues: true });
  }

  return (
    <FormScreen form={form} onSave={saveRecord}>
      <ScreenTitle title={addressId === undefined ? 'New address' : 'Edit address'} />
      <BookingImport isInitiallyOpen={isImporting} onImport={fillForm} />
      <Section title="For the driver">
        <TextField control={control} name="nameZh" label="Chinese name" />
        <TextField control={control} name="addressZh" label="Chinese address" multiline />
        <PhoneField control={control} name="phone" />
      </Section>
      <Section title="For you">
        <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
        <TextField control={control} name="label" label="Label" placeholder="Such as “First hotel”" />
        <TextField control={control} name="nameEn" label="English name" autoCapitalize="words" />
        <TextField control={control} name="addressEn" label="English address" autoCapitalize="words" />
        <TextField control={control} name="notes" label="Notes" multiline />
      </Section>
      <Section title="For the map">
        <TextField
          control={control}
          name="coordinatesText"
          label="Coordinates or map link"
          hint="Optional. Latitude and longitude can be in either order."
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ChoiceField
          control={control}
          name="coordinateSystem"
          label="The coordinates come from"
          hint="In mainland China the two differ by about 500 m."
          options={COORDINATE_SYSTEM_OPTIONS}
        />
      </Section>
    </FormScreen>
  );
});
