import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useStores } from '../../hooks/useStores';
import { SearchSheet } from './SearchSheet';

interface CitySheetProps {
  selectedId: string | null;
  onSelect: (cityId: string) => void;
  onClose: () => void;
}

/** The app's one city picker. */
export const CitySheet = observer(function CitySheet(props: CitySheetProps) {
  const { cities } = useStores().contentStore.guide;
  const options = useMemo(
    () =>
      cities.map(city => ({
        id: city.id,
        title: city.nameEn,
        subtitle: city.province === city.nameEn ? city.nameZh : `${city.nameZh} · ${city.province}`,
        keywords: [`${city.nameZh}市`, city.pinyin, ...city.aliases, `${city.nameEn} ${city.province}`],
      })),
    [cities],
  );
  return <SearchSheet title="Choose a city" searchLabel="Search cities" options={options} {...props} />;
});
