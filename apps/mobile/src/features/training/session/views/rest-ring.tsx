import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { formatTimer } from '@/features/training/session/session-text';
import { formatCount } from '@/ui/format';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, withOpacity } from '@/ui/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 47.5;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 4.6 };

interface RestRingProps {
  size: number;
  remainingSec: number;
  durationSec: number;
}

export function RestRing({ size, remainingSec, durationSec }: RestRingProps) {
  const fraction = useSharedValue(remainingSec / durationSec);
  useEffect(() => {
    fraction.set(
      withTiming((remainingSec - 1) / durationSec, { duration: 1000, easing: Easing.linear }),
    );
  }, [fraction, remainingSec, durationSec]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  const text = formatTimer(remainingSec);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSec, 'second')} of rest left`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg viewBox="0 0 100 100" width={size} height={size} style={styles.arcs}>
        <Circle {...CIRCLE_PROPS} stroke={withOpacity(colors.background, 0.14)} />
        <AnimatedCircle
          {...CIRCLE_PROPS}
          stroke={colors.background}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
      </Svg>
      <Text
        allowFontScaling={false}
        color={colors.textOnColor}
        style={createDisplayStyle(
          Math.max(1, Math.round(size * Math.min(0.64, 1.6 / text.length))),
        )}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
