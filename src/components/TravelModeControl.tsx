import Feather from 'lucide-react-native/icons/feather';
import Footprints from 'lucide-react-native/icons/footprints';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Zap from 'lucide-react-native/icons/zap';
import {memo} from 'react';

import {
  TRAVEL_MODE_LABELS,
  TRAVEL_MODES,
  type TravelMode,
} from '@/models/travelMode';

import {SegmentedControl} from './SegmentedControl';

const ICONS = {walk: Footprints, sprint: Zap, boat: Sailboat, elytra: Feather};
const OPTIONS = TRAVEL_MODES.map(value => ({
  value,
  label: TRAVEL_MODE_LABELS[value],
  icon: ICONS[value],
}));

interface TravelModeControlProps {
  value: TravelMode;
  onChange: (travelMode: TravelMode) => void;
}

export const TravelModeControl = memo((props: TravelModeControlProps) => (
  <SegmentedControl label="Travel mode" options={OPTIONS} {...props} />
));
