import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Column, Row } from './stack';
import { colors, radii, spacing } from './tokens';

interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

/** Pulsing cards that occupy the space of content while it loads. */
export function Skeleton({ rowCount = 4, rowHeight = 88 }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const tileSize = Math.min(rowHeight - 2 * spacing.md, 88);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={[styles.card, { height: rowHeight }]}>
          <Column style={[styles.shape, { width: tileSize, height: tileSize }]} />
          <Column isFlexible gap={10}>
            <Column style={[styles.shape, { width: '70%', height: 14 }]} />
            <Column style={[styles.shape, { width: '45%', height: 10 }]} />
          </Column>
        </Row>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
  shape: { borderRadius: radii.medium, backgroundColor: colors.surfaceRaised },
});
