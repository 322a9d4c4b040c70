import Banknote from 'lucide-react-native/icons/banknote';
import Globe from 'lucide-react-native/icons/globe';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useStores } from '../../hooks/useStores';
import { PickerField } from '../form/PickerField';
import { SearchSheet } from '../form/SearchSheet';
import type { TripFieldsProps } from './TripFieldsProps';

export const TripOriginFields = observer(function TripOriginFields({ value, onChange }: TripFieldsProps) {
  const { countries, currencies } = useStores().contentStore.guide;
  const countryOptions = useMemo(
    () =>
      countries.map(({ code, nameEn, nameZh, aliases }) => ({
        id: code,
        title: nameEn,
        keywords: [nameZh, ...aliases],
      })),
    [countries],
  );
  const currencyOptions = useMemo(
    () => currencies.map(({ code, name }) => ({ id: code, title: `${code} · ${name}`, keywords: [code, name] })),
    [currencies],
  );

  function selectNationality(nationality: string) {
    const suggestedCurrency = countries.find(country => country.code === nationality)?.currencyCode;
    onChange({ nationality, homeCurrency: suggestedCurrency ?? value.homeCurrency });
  }

  return (
    <>
      <PickerField
        label="Nationality"
        hint="The passport you will travel on."
        icon={Globe}
        valueText={countryOptions.find(option => option.id === value.nationality)?.title}
        placeholder="Choose a country or region"
        renderPicker={closePicker => (
          <SearchSheet
            title="Your nationality"
            searchLabel="Search countries and regions"
            options={countryOptions}
            selectedId={value.nationality}
            onSelect={selectNationality}
            onClose={closePicker}
          />
        )}
      />
      <PickerField
        label="Home currency"
        icon={Banknote}
        valueText={currencyOptions.find(option => option.id === value.homeCurrency)?.title}
        placeholder="Choose a currency"
        renderPicker={closePicker => (
          <SearchSheet
            title="Your home currency"
            searchLabel="Search currencies"
            options={currencyOptions}
            selectedId={value.homeCurrency}
            onSelect={homeCurrency => onChange({ homeCurrency })}
            onClose={closePicker}
          />
        )}
      />
    </>
  );
});
