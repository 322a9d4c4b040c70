import Briefcase from 'lucide-react-native/icons/briefcase';
import Hotel from 'lucide-react-native/icons/hotel';
import MapPin from 'lucide-react-native/icons/map-pin';
import Utensils from 'lucide-react-native/icons/utensils';
import type { AddressType } from '../../domain/addresses/address';
import type { IconComponent } from '../Icon';

export const ADDRESS_ICONS: Record<AddressType, IconComponent> = {
  hotel: Hotel,
  office: Briefcase,
  restaurant: Utensils,
  other: MapPin,
};
