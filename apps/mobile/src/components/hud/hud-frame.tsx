import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from '@/ui/font-scale';
import { sizes, spacing } from '@/ui/tokens';

const MIN_REGULAR_HEIGHT = 700;
/** The height that the fullest layout needs at a font scale of 1. */
const FULL_LAYOUT_HEIGHT = 620;

export function useHudLayout() {
  const { width, height } = useWindowDimensions();
  return { isLandscape: width > height, isCompact: height < MIN_REGULAR_HEIGHT };
}

/**
 * Covers its parent, and keeps `children` inside the safe area and the screen margins. Unless they
 * scroll, their text grows only as far as the window's height allows.
 */
export function HudFrame({
  isScrollable,
  style,
  ...props
}: ViewProps & { isScrollable?: boolean }) {
  const { height } = useWindowDimensions();
  const maxFontScale = isScrollable ? Infinity : Math.max(1, height / FULL_LAYOUT_HEIGHT);
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    paddingLeft: Math.max(insets.left, sizes.screenMargin),
    paddingRight: Math.max(insets.right, sizes.screenMargin),
  };
  return (
    <MaxFontScaleContext value={maxFontScale}>
      <View style={[styles.frame, padding, style]} {...props} />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, gap: spacing.md },
});
