import Ambulance from 'lucide-react-native/icons/ambulance';
import Flame from 'lucide-react-native/icons/flame';
import Shield from 'lucide-react-native/icons/shield';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import type { EmergencyNumber } from '../../domain/emergency/emergencyServices';
import type { IconComponent } from '../Icon';

export const EMERGENCY_ICONS: Record<EmergencyNumber, IconComponent> = {
  '110': Shield,
  '120': Ambulance,
  '119': Flame,
  '122': TrafficCone,
};
