import { StyleSheet, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';

import { MUSCLES, type Muscle, type MuscleSetCounts } from '@fitness/domain/exercises';

import { colors, withOpacity } from '@/ui/tokens';
import { MUSCLE_LABELS } from './labels';

/** The height of the library's figure at a `scale` of 1. It is half as wide. */
const FIGURE_HEIGHT = 400;
const MIN_TRAINED_OPACITY = 0.2;
const UNTRAINED_OPACITY = 0.2;

const SLUGS_BY_MUSCLE: Record<Muscle, Slug> = {
  chest: 'chest',
  shoulders: 'deltoids',
  biceps: 'biceps',
  triceps: 'triceps',
  forearms: 'forearm',
  traps: 'trapezius',
  'upper-back': 'upper-back',
  'lower-back': 'lower-back',
  abs: 'abs',
  obliques: 'obliques',
  glutes: 'gluteal',
  quads: 'quadriceps',
  hamstrings: 'hamstring',
  adductors: 'adductors',
  calves: 'calves',
};

/** The library's own color of a part overrides `defaultFill`, so every part needs an entry. */
const OTHER_SLUGS: Slug[] = [
  'head',
  'hair',
  'neck',
  'hands',
  'knees',
  'tibialis',
  'ankles',
  'feet',
];

interface MuscleMapProps {
  /** From `countMuscleSets`. The muscle with the highest count is the brightest. */
  setCounts: MuscleSetCounts;
  /** The map is as wide as it is high. */
  height: number;
  /** Draws the front figure alone, and dark. */
  isOnAccent?: boolean;
}

/** A front and a back figure, with the trained muscles highlighted. */
export function MuscleMap({ setCounts, height, isOnAccent }: MuscleMapProps) {
  const trainedColor = isOnAccent ? colors.textOnColor : colors.accent;
  const untrainedColor = withOpacity(
    isOnAccent ? colors.textOnColor : colors.textMuted,
    UNTRAINED_OPACITY,
  );
  const sides = isOnAccent ? (['front'] as const) : (['front', 'back'] as const);
  const getSetCount = (muscle: Muscle) => setCounts[muscle] ?? 0;
  const maxSetCount = Math.max(...MUSCLES.map(getSetCount));
  const getColor = (muscle: Muscle) => {
    if (getSetCount(muscle) === 0) return untrainedColor;
    // The square keeps a secondary muscle clearly darker than a primary one.
    const intensity = (getSetCount(muscle) / maxSetCount) ** 2;
    return withOpacity(trainedColor, MIN_TRAINED_OPACITY + (1 - MIN_TRAINED_OPACITY) * intensity);
  };
  const parts = [
    ...OTHER_SLUGS.map((slug) => ({ slug, color: untrainedColor })),
    ...MUSCLES.map((muscle) => ({ slug: SLUGS_BY_MUSCLE[muscle], color: getColor(muscle) })),
  ];
  const trainedLabels = MUSCLES.filter((muscle) => getSetCount(muscle) > 0)
    .sort((first, second) => getSetCount(second) - getSetCount(first))
    .map((muscle) => MUSCLE_LABELS[muscle]);
  return (
    <View accessible role="img" aria-label={`Muscles: ${trainedLabels.join(', ') || 'none'}`}>
      <View aria-hidden style={styles.figures}>
        {sides.map((side) => (
          <Body key={side} side={side} data={parts} scale={height / FIGURE_HEIGHT} border="none" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', pointerEvents: 'none' },
});
