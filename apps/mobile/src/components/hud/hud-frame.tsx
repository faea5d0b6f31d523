import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/ui/tokens';

const MIN_REGULAR_HEIGHT = 700;

export function useHudLayout() {
  const { width, height } = useWindowDimensions();
  return { isLandscape: width > height, isCompact: height < MIN_REGULAR_HEIGHT };
}

/** Covers its parent, and keeps `children` inside the safe area and the screen margins. */
export function HudFrame({ style, ...props }: ViewProps) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    paddingLeft: Math.max(insets.left, sizes.screenMargin),
    paddingRight: Math.max(insets.right, sizes.screenMargin),
  };
  return <View style={[styles.frame, padding, style]} {...props} />;
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, gap: spacing.md },
});
