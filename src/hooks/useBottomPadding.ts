import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 12;

/** Returns the padding that keeps content clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
}
