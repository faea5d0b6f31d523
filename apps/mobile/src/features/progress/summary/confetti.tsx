import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/services/services-context';
import { colors } from '@/ui/tokens';

const PIECE_COUNT = 36;
const DURATION_MS = 2600;
const PIECE_COLORS = [colors.record, colors.accent, colors.rest, colors.game, colors.heartRate];

/** Multiples of an irrational number scatter evenly between 0 and 1. */
const scatterIndex = (index: number, factor: number) => (index * factor) % 1;

function Piece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { width, height } = useWindowDimensions();
  const startX = scatterIndex(index, Math.SQRT2) * width;
  const fallDistance = (0.35 + 0.65 * scatterIndex(index, Math.PI)) * height;
  const swing = scatterIndex(index, Math.E) - 0.5;
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, 3 * (1 - progress.get())),
    transform: [
      { translateX: startX + 120 * swing * progress.get() },
      { translateY: fallDistance * progress.get() },
      { rotate: `${1800 * swing * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, { backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length] }, style]}
    />
  );
}

/** Falls once over its parent. With reduced motion, only the haptic remains. */
export function Confetti() {
  const { haptics } = useServices();
  const progress = useSharedValue(0);
  useEffect(() => {
    haptics.play('success');
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [haptics, progress]);

  return (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -16, width: 8, height: 14, borderRadius: 2 },
});
