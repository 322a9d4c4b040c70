import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import { useStores } from '../../hooks/useStores';
import { CitySheet } from './CitySheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface CityFieldProps extends FieldProps {
  cityId: string | null;
  onChange: (cityId: string) => void;
}

export const CityField = observer(function CityField({ cityId, onChange, ...fieldProps }: CityFieldProps) {
  const { contentStore } = useStores();
  const city = cityId === null ? undefined : contentStore.citiesById.get(cityId);
  return (
    <PickerField
      {...fieldProps}
      icon={MapPin}
      valueText={city && `${city.nameEn} · ${city.nameZh}`}
      placeholder="Choose a city"
      renderPicker={closePicker => <CitySheet selectedId={cityId} onSelect={onChange} onClose={closePicker} />}
    />
  );
});
