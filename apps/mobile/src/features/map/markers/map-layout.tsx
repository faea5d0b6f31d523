import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing, withOpacity } from '@/ui/tokens';

const SCRIM_COLORS = [
  withOpacity(colors.background, 0.96),
  withOpacity(colors.background, 0.8),
  withOpacity(colors.background, 0),
] as const;

interface MapLayoutProps extends Pick<ViewProps, 'onLayout'> {
  map: ReactNode;
  header: ReactNode;
  /** Covers the map, which stays mounted and so keeps its camera and tiles. */
  list: ReactNode;
  /** Float above the map, below the header and at the bottom. */
  topOverlay: ReactNode;
  bottomOverlay: ReactNode;
}

export function MapLayout({
  map,
  header,
  list,
  topOverlay,
  bottomOverlay,
  onLayout,
}: MapLayoutProps) {
  const insets = useSafeAreaInsets();
  const hasList = Boolean(list);
  return (
    <View style={styles.screen} onLayout={onLayout}>
      {/* Toggling these props on a flattened view would detach the native map. */}
      <View
        aria-hidden={hasList}
        collapsable={false}
        style={[StyleSheet.absoluteFill, hasList && styles.hidden]}
      >
        {map}
      </View>
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.55, 1]} style={styles.scrim} />
        {header}
      </View>
      {list || (
        <View style={styles.overlays}>
          <View style={styles.passThrough}>{topOverlay}</View>
          {bottomOverlay}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  hidden: { opacity: 0, pointerEvents: 'none' },
  header: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  overlays: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: sizes.screenMargin,
    // Leaves room for the attribution.
    paddingBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'box-none' },
});
