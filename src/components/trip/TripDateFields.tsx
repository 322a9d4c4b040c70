import { observer } from 'mobx-react-lite';
import { getDepartureDateError } from '../../domain/trip/trip';
import { useStores } from '../../hooks/useStores';
import { CityField } from '../form/CityField';
import { DateField } from '../form/DateField';
import type { TripFieldsProps } from './TripFieldsProps';

export const TripDateFields = observer(function TripDateFields({ value, onChange }: TripFieldsProps) {
  const { today } = useStores().deviceStore;
  const hasArrived = value.arrivalDate !== null && value.arrivalDate <= today;
  return (
    <>
      <DateField
        label="Arrival date"
        value={value.arrivalDate}
        initialDate={today}
        onChange={arrivalDate => onChange({ arrivalDate })}
        onClear={() => onChange({ arrivalDate: null })}
      />
      <DateField
        label="Departure date (optional)"
        value={value.departureDate}
        initialDate={value.arrivalDate ?? today}
        minimumDate={value.arrivalDate ?? undefined}
        error={getDepartureDateError(value)}
        onChange={departureDate => onChange({ departureDate })}
        onClear={() => onChange({ departureDate: null })}
      />
      <CityField
        label={hasArrived ? 'Current city' : 'First city'}
        cityId={value.cityId}
        onChange={cityId => onChange({ cityId })}
      />
    </>
  );
});
