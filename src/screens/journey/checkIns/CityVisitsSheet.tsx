import { observer } from 'mobx-react-lite';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { VirtualRowGroup } from '../../../components/VirtualRowGroup';
import type { CheckIn } from '../../../domain/journey/checkIn';
import { formatCount } from '../../../domain/text/formatCount';
import { useStores } from '../../../hooks/useStores';
import { CheckInRow } from './CheckInRow';

/** More visits than this take the full height, as a virtualised list. */
const MAX_SHORT_LIST_LENGTH = 8;

interface CityVisitsSheetProps {
  cityId: string;
  onOpen: (checkIn: CheckIn) => void;
  onClose: () => void;
}

export const CityVisitsSheet = observer(function CityVisitsSheet({ cityId, onOpen, onClose }: CityVisitsSheetProps) {
  const { checkInStore, contentStore } = useStores();
  const checkIns = checkInStore.listCityCheckIns(cityId).reverse();
  const isLongList = checkIns.length > MAX_SHORT_LIST_LENGTH;
  const title = `${formatCount(checkIns.length, 'visit')} to ${contentStore.getCityName(cityId)}`;
  const renderRow = (checkIn: CheckIn) => (
    <CheckInRow key={checkIn.id} checkIn={checkIn} isTitledByDate onOpen={onOpen} />
  );
  return (
    <Sheet title={title} onClose={onClose} isFullHeight={isLongList}>
      {isLongList ? (
        <VirtualRowGroup items={checkIns} getKey={checkIn => checkIn.id} renderRow={renderRow} />
      ) : (
        <RowGroup>{checkIns.map(renderRow)}</RowGroup>
      )}
    </Sheet>
  );
});
