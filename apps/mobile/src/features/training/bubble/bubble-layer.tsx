import type { Bubble } from '@fitness/domain/bubble';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { BubblePicture } from './bubble-picture';
import { BUBBLE_APPEARANCES } from './game-appearance';

const GROW_TIMING = { duration: 220, easing: Easing.out(Easing.back(2)) };
const BURST_TIMING = { duration: 450, easing: Easing.out(Easing.quad) };
const RAY_ANGLES = Array.from({ length: 10 }, (_, index) => (index * Math.PI) / 5);

function getBounds({ center, radius }: Bubble) {
  const side = 2 * radius;
  const origin = { left: center.x - radius, top: center.y - radius };
  return { position: 'absolute', ...origin, width: side, height: side } as const;
}

/** Returns a value that runs from 0 to 1 once, from when the caller is mounted. */
function useMountProgress(timing: typeof GROW_TIMING) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, timing)), [progress, timing]);
  return progress;
}

const LiveBubble = memo(function LiveBubble({ bubble }: { bubble: Bubble }) {
  const progress = useMountProgress(GROW_TIMING);
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  return (
    <View
      accessible
      role="img"
      aria-label={BUBBLE_APPEARANCES[bubble.kind].label}
      style={getBounds(bubble)}
    >
      <Animated.View style={growStyle}>
        <BubblePicture kind={bubble.kind} diameter={2 * bubble.radius} />
      </Animated.View>
    </View>
  );
});

const Burst = memo(function Burst({ bubble }: { bubble: Bubble }) {
  const progress = useMountProgress(BURST_TIMING);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [{ scale: 0.8 + progress.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[getBounds(bubble), burstStyle]}>
      <Svg width="100%" height="100%" viewBox="-11 -11 22 22">
        {RAY_ANGLES.map((angle) => (
          <Line
            key={angle}
            x1={7 * Math.sin(angle)}
            y1={7 * Math.cos(angle)}
            x2={10 * Math.sin(angle)}
            y2={10 * Math.cos(angle)}
            stroke={BUBBLE_APPEARANCES[bubble.kind].color}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </Animated.View>
  );
});

interface BubbleLayerProps {
  bubbles: readonly Bubble[];
  poppedBubbles: readonly Bubble[];
}

export function BubbleLayer({ bubbles, poppedBubbles }: BubbleLayerProps) {
  return (
    <View style={styles.layer}>
      {poppedBubbles.map((bubble) => (
        <Burst key={bubble.id} bubble={bubble} />
      ))}
      {bubbles.map((bubble) => (
        <LiveBubble key={bubble.id} bubble={bubble} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
