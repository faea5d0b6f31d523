import type { SkeletonPaths } from '@fitness/pose/overlay';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '@/ui/tokens';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function SkeletonOverlay({ paths }: { paths: SharedValue<SkeletonPaths> }) {
  const boneProps = useAnimatedProps(() => ({ d: paths.get().bones }));
  const jointProps = useAnimatedProps(() => ({ d: paths.get().joints }));

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G fill="none" strokeLinecap="round">
        <AnimatedPath animatedProps={boneProps} stroke={colors.accent} strokeWidth={6} />
        <AnimatedPath animatedProps={jointProps} stroke={colors.text} strokeWidth={13} />
      </G>
    </Svg>
  );
}
