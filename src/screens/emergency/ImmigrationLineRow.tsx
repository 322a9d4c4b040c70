import Stamp from 'lucide-react-native/icons/stamp';
import { CallButton } from '../../components/emergency/CallButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

const PHONE_NUMBER = '12367';

export function ImmigrationLineRow() {
  return (
    <ListRow
      leading={<IconTile icon={Stamp} tone="neutral" />}
      title={`Immigration line ${PHONE_NUMBER}`}
      subtitle="Visas and passports. All day, with English."
      action={<CallButton name="the immigration line" phoneNumber={PHONE_NUMBER} />}
    />
  );
}
