import { zodResolver } from '@hookform/resolvers/zod';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { CityField } from '../../../components/form/CityField';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { createId } from '../../../domain/createId';
import type { CheckInFormValues } from '../../../domain/journey/checkIn';
import { formatCount } from '../../../domain/text/formatCount';
import { useShowToast } from '../../../hooks/useShowToast';
import { useStores } from '../../../hooks/useStores';
import type { ScreenProps } from '../../routes';
import { PhotosField } from './PhotosField';

export const EditCheckInScreen = observer(function EditCheckInScreen({ route }: ScreenProps<'EditCheckIn'>) {
  const { checkInStore, deviceStore, tripStore } = useStores();
  const showToast = useShowToast();
  const { latestDate } = checkInStore;
  const [checkInId] = useState(() => route.params.checkInId ?? createId());
  const savedValues = checkInStore.findCheckIn(checkInId) ?? {
    cityId: tripStore.trip.cityId,
    date: deviceStore.today,
    note: '',
    photoFileNames: [],
  };
  const form = useForm({
    resolver: zodResolver(checkInStore.createFormSchema(checkInId)),
    defaultValues: { ...savedValues, pickedPhotoUris: [] },
  });
  const { control } = form;
  const city = useController({ control, name: 'cityId', rules: { deps: 'date' } });
  const date = useController({ control, name: 'date' });

  async function saveCheckIn(values: CheckInFormValues) {
    const { failedPhotoCount } = await checkInStore.saveCheckIn(checkInId, values);
    if (failedPhotoCount > 0) {
      showToast({
        kind: 'failure',
        message: `Saved, but ${formatCount(failedPhotoCount, 'photo')} could not be copied. Check your phone’s free space.`,
      });
    }
  }

  return (
    <FormScreen form={form} onSave={saveCheckIn}>
      <ScreenTitle title={route.params.checkInId === undefined ? 'New check-in' : 'Edit check-in'} />
      <CityField label="City" cityId={city.field.value} onChange={city.field.onChange} />
      <DateField
        label="Date"
        value={date.field.value}
        initialDate={latestDate}
        maximumDate={latestDate}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <TextField control={control} name="note" label="Note" placeholder="What will you want to remember?" multiline />
      <PhotosField control={control} />
    </FormScreen>
  );
});
