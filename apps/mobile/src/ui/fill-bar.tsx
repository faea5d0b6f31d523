import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { clampToRange } from '@fitness/domain/common';

import { colors, radii, withOpacity } from './tokens';

interface FillBarProps {
  fraction: number;
  color?: string;
  height?: number;
}

/** A decorative bar. The text beside it states the value. */
export function FillBar({ fraction, color = colors.accent, height = 10 }: FillBarProps) {
  const percent = clampToRange(fraction, { min: 0, max: 1 }) * 100;
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <Animated.View
        layout={LinearTransition}
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.text, 0.14),
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
