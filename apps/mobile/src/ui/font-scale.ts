import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Limits the user's font scale for the text in a layout that cannot scroll. */
export const MaxFontScaleContext = createContext(Infinity);

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}
