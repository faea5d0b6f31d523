import type { ExerciseReference } from '@fitness/domain/exercises';
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { FigureAnimation } from './illustration/animation';
import {
  computeViewBox,
  createFigureLayers,
  createScenery,
  type FigureLayers,
} from './illustration/figure';
import { formatPath } from './illustration/geometry';
import { getAnimation } from './illustration/get-animation';
import { computePose, createPose, getStillPose } from './illustration/pose';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** In drawing order. */
const MOVING_LAYERS = ['farLimbs', 'body', 'equipment'] as const;

// Equipment overlaps the figure, so it needs a color of its own.
const EQUIPMENT_COLOR = '#DDE3EA';

function getLayerFill(layer: keyof FigureLayers | 'scenery', figureColor: string) {
  return {
    scenery: { fill: EQUIPMENT_COLOR, fillOpacity: 0.3 },
    farLimbs: { fill: figureColor, fillOpacity: 0.45 },
    body: { fill: figureColor },
    equipment: { fill: EQUIPMENT_COLOR },
  }[layer];
}

type RepEnd = 'start' | 'peak';

interface ExerciseIllustrationProps {
  exercise: ExerciseReference;
  size: number;
  color: string;
  /** Has no effect while the system's reduced-motion setting is on. */
  isAnimated?: boolean;
  /** Draws one end of the movement. Both ends have the same scale and position. */
  repEnd?: RepEnd;
}

/** Draws the figure of an exercise. It is hidden from screen readers: show the name beside it. */
export function ExerciseIllustration({
  exercise,
  size,
  color,
  isAnimated = false,
  repEnd,
}: ExerciseIllustrationProps) {
  const isMotionReduced = useReducedMotion();
  const Figure = isAnimated && !isMotionReduced ? AnimatedFigure : StillFigure;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Figure
        key={exercise.exerciseId}
        animation={getAnimation(exercise.exerciseId)}
        size={size}
        color={color}
        repEnd={repEnd}
      />
    </View>
  );
}

interface FigureProps {
  animation: FigureAnimation;
  size: number;
  color: string;
  repEnd?: RepEnd;
}

const StillFigure = memo(function StillFigure({ animation, size, color, repEnd }: FigureProps) {
  const { keyframes } = animation;
  const endIndices = { start: 0, peak: keyframes.length - 1 };
  const pose = getStillPose(repEnd ? { ...animation, stillIndex: endIndices[repEnd] } : animation);
  const viewBox = computeViewBox(animation, repEnd ? keyframes.map(createPose) : [pose]);
  const layers = createFigureLayers(animation, pose);
  return (
    <Svg width={size} height={size} viewBox={viewBox}>
      <Path d={formatPath(createScenery(animation))} {...getLayerFill('scenery', color)} />
      {MOVING_LAYERS.map((layer) => (
        <Path key={layer} d={formatPath(layers[layer])} {...getLayerFill(layer, color)} />
      ))}
    </Svg>
  );
});

/** Computes the paths on the UI thread, so a frame of the animation causes no React render. */
const AnimatedFigure = memo(function AnimatedFigure({ animation, size, color }: FigureProps) {
  const progress = useSharedValue(0);
  const layers = useDerivedValue(() =>
    createFigureLayers(animation, computePose(animation, progress.get())),
  );

  useEffect(() => {
    const easing = animation.isCycle ? Easing.linear : Easing.inOut(Easing.sin);
    const pass = withTiming(1, { duration: animation.durationMs, easing });
    progress.set(withRepeat(pass, -1, !animation.isCycle));
    return () => cancelAnimation(progress);
  }, [animation, progress]);

  return (
    <Svg
      width={size}
      height={size}
      viewBox={computeViewBox(animation, animation.keyframes.map(createPose))}
    >
      <Path d={formatPath(createScenery(animation))} {...getLayerFill('scenery', color)} />
      {MOVING_LAYERS.map((layer) => (
        <AnimatedLayer key={layer} layers={layers} layer={layer} color={color} />
      ))}
    </Svg>
  );
});

interface AnimatedLayerProps {
  layers: DerivedValue<FigureLayers>;
  layer: keyof FigureLayers;
  color: string;
}

function AnimatedLayer({ layers, layer, color }: AnimatedLayerProps) {
  const animatedProps = useAnimatedProps(() => ({ d: formatPath(layers.get()[layer]) }));
  return <AnimatedPath animatedProps={animatedProps} {...getLayerFill(layer, color)} />;
}
