import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {View} from 'react-native';

import {IconCircle} from '@/components/IconCircle';
import {ListRow} from '@/components/ListRow';
import {calculateBearing, convertYawToHeading} from '@/domain/guidance/angles';
import {findNearestPoint} from '@/domain/map/findNearestPoint';
import {formatRelativePosition} from '@/domain/map/formatRelativePosition';
import type {Location} from '@/models/location';

import * as S from '../MapScreen.style';
import type {MapCamera} from '../useMapCamera';

interface NearestLocationPromptProps {
  locations: Location[];
  camera: MapCamera;
}

/** Points from the center of the map to the nearest location, and moves there on press. */
export function NearestLocationPrompt({
  locations,
  camera: {restingViewport, animateViewport},
}: NearestLocationPromptProps) {
  const location = findNearestPoint(locations, restingViewport);
  if (location === null) {
    return null;
  }
  const {name, x, z} = location;
  const headingDeg = convertYawToHeading(
    calculateBearing(restingViewport, location),
  );
  const relativePosition = formatRelativePosition(restingViewport, location);
  return (
    <S.PromptCard>
      <ListRow
        aria-label={`Show nearest: ${name}, ${relativePosition}`}
        title={name}
        maxTitleLineCount={1}
        subtitle={`Nearest · ${relativePosition}`}
        leading={
          <View style={{transform: [{rotate: `${headingDeg}deg`}]}}>
            <IconCircle icon={ArrowUp} />
          </View>
        }
        onPress={() => animateViewport({...restingViewport, x, z})}
      />
    </S.PromptCard>
  );
}
