import { useWindowDimensions } from 'react-native';

import { useFontScale } from './font-scale';

const NARROW_WINDOW_WIDTH = 360;

/** True on the smallest phones, and where enlarged text leaves as little room. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROW_WINDOW_WIDTH;
}
