import type {LucideIcon} from 'lucide-react-native';
import Castle from 'lucide-react-native/icons/castle';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Gem from 'lucide-react-native/icons/gem';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import Wheat from 'lucide-react-native/icons/wheat';

import type {Category} from '@/models/category';

export const CATEGORY_STYLES: Record<
  Category,
  {icon: LucideIcon; color: string}
> = {
  base: {icon: House, color: '#1560E0'},
  village: {icon: Store, color: '#B86A00'},
  portal: {icon: DoorOpen, color: '#8340E0'},
  farm: {icon: Wheat, color: '#3F8A1C'},
  structure: {icon: Castle, color: '#C93A6E'},
  resource: {icon: Gem, color: '#0A8794'},
  other: {icon: MapPin, color: '#667085'},
};
