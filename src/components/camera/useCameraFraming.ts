import {useMemo, useState} from 'react';
import {Dimensions, type LayoutChangeEvent} from 'react-native';

import {calculateFraming} from './calculateFraming';

/** Pass `handleLayout` to the view that the preview fills. Until then, the window's size applies. */
export function useCameraFraming(centerYRatio?: number) {
  const [{width, height}, setSize] = useState<{width: number; height: number}>(
    Dimensions.get('window'),
  );
  const framing = useMemo(
    () => calculateFraming({width, height}, centerYRatio),
    [width, height, centerYRatio],
  );

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A hidden view reports an empty layout, which has no framing box.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return {framing, handleLayout};
}
