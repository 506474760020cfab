import {useState} from 'react';
import {useAnimatedReaction, useAnimatedStyle} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {AppText} from '@/components/AppText';
import {formatScaleDistance, getScaleDistance} from '@/domain/map/mapScale';
import {getPointsPerBlock} from '@/domain/map/viewport';

import * as S from '../MapScreen.style';
import type {MapCamera} from '../useMapCamera';

/** The line resizes on the UI thread. React renders only when the distance doubles or halves. */
export function ScaleBar({camera}: {camera: MapCamera}) {
  const {viewport, restingViewport} = camera;
  const [distance, setDistance] = useState(
    getScaleDistance(restingViewport.span),
  );
  const lineStyle = useAnimatedStyle(() => ({
    width: distance * getPointsPerBlock(viewport.get()),
  }));

  useAnimatedReaction(
    () => getScaleDistance(viewport.get().span),
    (currentDistance, previousDistance) => {
      if (currentDistance !== previousDistance) {
        scheduleOnRN(setDistance, currentDistance);
      }
    },
  );

  return (
    <>
      <AppText variant="caption">{formatScaleDistance(distance)}</AppText>
      <S.ScaleLine style={lineStyle} />
    </>
  );
}
