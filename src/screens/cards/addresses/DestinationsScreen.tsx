import Plane from 'lucide-react-native/icons/plane';
import TrainFront from 'lucide-react-native/icons/train-front';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { DirectionButtons } from '../../../components/addresses/DirectionButtons';
import { ChineseText } from '../../../components/ChineseText';
import { SearchableRows } from '../../../components/form/SearchableRows';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TopBar } from '../../../components/TopBar';
import { buildDriverCard } from '../../../domain/addresses/buildDriverCard';
import type { Destination } from '../../../domain/addresses/destination';
import { useStores } from '../../../hooks/useStores';
import type { ScreenProps } from '../../routes';
import { ChineseAddressCard } from './ChineseAddressCard';

export const DestinationsScreen = observer(function DestinationsScreen({ navigation }: ScreenProps<'Destinations'>) {
  const { contentStore, tripStore } = useStores();
  const { destinations } = contentStore.guide;
  const { cityId } = tripStore.trip;
  const [selected, setSelected] = useState<Destination | null>(null);
  const localFirst = useMemo(
    () => [...destinations].sort((first, second) => Number(second.cityId === cityId) - Number(first.cityId === cityId)),
    [destinations, cityId],
  );

  function showToDriver(destination: Destination) {
    setSelected(null);
    navigation.navigate('DriverMode', { cards: [buildDriverCard(destination)] });
  }

  return (
    <Screen isScrollable={false} topBar={<TopBar title="Airports and stations" />}>
      <SearchableRows
        searchLabel="Search by city or name"
        items={localFirst}
        getSearchTexts={getSearchTexts}
        renderRow={destination => (
          <ListRow
            leading={<IconTile icon={destination.kind === 'airport' ? Plane : TrainFront} />}
            title={destination.nameEn}
            subtitle={<ChineseText color="textSecondary">{destination.nameZh}</ChineseText>}
            onPress={() => setSelected(destination)}
          />
        )}
      />
      {selected && (
        <Sheet title={selected.nameEn} onClose={() => setSelected(null)}>
          <ChineseAddressCard {...selected} copiedText={selected.nameZh} />
          <Text color="textSecondary">Check this against your ticket. Big cities have several, far apart.</Text>
          <DirectionButtons
            target={{ ...selected, addressZh: selected.nameZh, coordinates: null }}
            onShowToDriver={() => showToDriver(selected)}
          />
        </Sheet>
      )}
    </Screen>
  );
});

function getSearchTexts({ nameEn, nameZh, cityId }: Destination): string[] {
  return [nameEn, nameZh, cityId];
}
