import Backpack from 'lucide-react-native/icons/backpack';
import Briefcase from 'lucide-react-native/icons/briefcase';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Laptop from 'lucide-react-native/icons/laptop';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { TRIP_TYPE_NAMES, TRIP_TYPES, type TripType } from '../../domain/trip/trip';
import { ChoiceRow } from '../ChoiceRow';
import type { IconComponent } from '../Icon';
import { IconTile } from '../IconTile';
import { RowGroup } from '../RowGroup';
import type { TripFieldsProps } from './TripFieldsProps';

const DETAILS: Record<TripType, { icon: IconComponent; description: string }> = {
  tourist: { icon: Backpack, description: 'A holiday, or a visit to friends' },
  transit: { icon: PlaneTakeoff, description: 'A stop on the way to another country' },
  business: { icon: Briefcase, description: 'Meetings, a trade fair or a new job' },
  student: { icon: GraduationCap, description: 'An exchange, a course or a degree' },
  nomad: { icon: Laptop, description: 'A longer stay with no fixed base' },
};

export function TripTypeFields({ value, onChange }: TripFieldsProps) {
  return (
    <RowGroup>
      {TRIP_TYPES.map(type => (
        <ChoiceRow
          key={type}
          role="radio"
          leading={<IconTile icon={DETAILS[type].icon} size={44} />}
          title={TRIP_TYPE_NAMES[type]}
          subtitle={DETAILS[type].description}
          isChecked={type === value.type}
          onPress={() => onChange({ type })}
        />
      ))}
    </RowGroup>
  );
}
