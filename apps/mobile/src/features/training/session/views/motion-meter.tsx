import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { MotionValues } from '@/features/training/session/use-pose-counting';
import { colors, radii, withOpacity } from '@/ui/tokens';

/** About one camera frame, so that the meter moves smoothly between frames. */
const SMOOTHING = { duration: 60 };
const TRACK_WIDTH = 14;

/** Fills as the user moves through a rep, and turns green past the mark at which the rep counts. */
export function MotionMeter({ rangeOfMotion, threshold }: MotionValues) {
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: withTiming(rangeOfMotion.get(), SMOOTHING) }],
    backgroundColor: rangeOfMotion.get() >= threshold.get() ? colors.accent : colors.text,
  }));
  const markStyle = useAnimatedStyle(() => ({ top: `${threshold.get() * 100}%` }));

  return (
    <View aria-hidden style={styles.meter}>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <Animated.View style={[styles.mark, markStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { width: TRACK_WIDTH, height: '100%', maxHeight: 250 },
  track: {
    flex: 1,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: withOpacity(colors.text, 0.25),
  },
  fill: { flex: 1, transformOrigin: 'top' },
  mark: {
    position: 'absolute',
    left: -5,
    right: -5,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
