import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormScreen } from '../../components/form/FormScreen';
import type { TripFieldsProps } from '../../components/trip/TripFieldsProps';
import { getDepartureDateError, type Trip } from '../../domain/trip/trip';
import { useStores } from '../../hooks/useStores';

/** A form over the saved trip. `renderFields` chooses which parts of it are edited. */
export function TripForm({ renderFields }: { renderFields: (fieldProps: TripFieldsProps) => ReactNode }) {
  const { tripStore } = useStores();
  const form = useForm<{ trip: Trip }>({ defaultValues: { trip: tripStore.trip } });
  const { field } = useController({ control: form.control, name: 'trip', rules: { validate: getDepartureDateError } });
  return (
    <FormScreen form={form} onSave={({ trip }) => tripStore.updateTrip(trip)}>
      {renderFields({ value: field.value, onChange: changes => field.onChange({ ...field.value, ...changes }) })}
    </FormScreen>
  );
}
