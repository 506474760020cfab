import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {LocationFilter} from '@/domain/locations/filterLocations';
import type {RouteLeg} from '@/domain/map/routeLeg';
import type {CoordinateReading} from '@/models/coordinateReading';
import type {PickedImage} from '@/models/screenshot';
import type {PickedDocument} from '@/services/DocumentPicker';

export interface LocationPrefill {
  reading: CoordinateReading | null;
  /** Attached to the location as a screenshot. */
  image?: PickedImage;
}

export interface CaptureParams {
  worldId: string;
  /**
   * `newLocation` opens a location form, `openForm` fills the form below in
   * the stack, and `position` stores the player's position and goes back.
   */
  purpose: 'newLocation' | 'openForm' | 'position';
}

export type ScreenParams = {
  Worlds: undefined;
  WorldForm: {worldId?: string};
  Locations: {worldId: string};
  LocationForm: {
    worldId: string;
    locationId?: string;
    prefill?: LocationPrefill;
  };
  LocationDetail: {locationId: string};
  Navigate: {locationId: string};
  Scan: CaptureParams;
  Gallery: CaptureParams;
  Map: {
    worldId: string;
    initialFilter?: LocationFilter;
    routeLegs?: RouteLeg[];
  };
  Import: {worldId?: string};
  /** `worldId` starts a backup of that world; `document` starts a restore. */
  Backups: {worldId?: string; document?: PickedDocument};
  Settings: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> =
  NativeStackScreenProps<ScreenParams, Name>;
export type AppNavigation = NativeStackNavigationProp<ScreenParams>;
