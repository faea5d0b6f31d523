import { lazy, Suspense } from 'react';
import { StyleSheet } from 'react-native';

import { countMuscleSets, type ExerciseReference, getExercise } from '@fitness/domain/exercises';

import { Badge } from '@/ui/badge';
import { Glow } from '@/ui/glow';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { ExerciseIllustration } from './exercise-illustration';
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from './labels';
import { MuscleMap } from './muscle-map';

// It imports the pose package, which the launch must not load.
const LoggingNotice = lazy(async () => ({
  default: (await import('@/components/phone-placement')).LoggingNotice,
}));

/** The animation, muscles, instructions and phone placement of an exercise. */
export function ExerciseDetail({ reference }: { reference: ExerciseReference }) {
  const exercise = getExercise(reference);
  const { primaryMuscles, secondaryMuscles, equipment, instructions } = exercise;
  return (
    <Column gap={spacing.lg}>
      <Row justify="center" gap={0}>
        <Glow size={160} color={colors.accent}>
          <ExerciseIllustration exercise={reference} size={140} color={colors.accent} isAnimated />
        </Glow>
        {primaryMuscles.length > 0 && (
          <MuscleMap setCounts={countMuscleSets([exercise])} height={140} />
        )}
      </Row>
      <Row gap={6} justify="center" style={styles.badges}>
        {primaryMuscles.map((muscle) => (
          <Badge key={muscle} label={MUSCLE_LABELS[muscle]} color={colors.accent} />
        ))}
        {secondaryMuscles.map((muscle) => (
          <Badge key={muscle} label={MUSCLE_LABELS[muscle]} />
        ))}
        <Badge label={EQUIPMENT_LABELS[equipment]} color={colors.rest} />
      </Row>
      <Column gap={10}>
        {instructions.map((instruction, index) => (
          <Row key={instruction} align="flex-start">
            <Text variant="numberSmall" color={colors.accent} style={styles.instructionNumber}>
              {index + 1}
            </Text>
            <Text style={styles.instruction}>{instruction}</Text>
          </Row>
        ))}
      </Column>
      <Suspense>
        <LoggingNotice reference={reference} />
      </Suspense>
    </Column>
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap' },
  instructionNumber: { width: 14, textAlign: 'center' },
  instruction: { flex: 1, paddingTop: 3 },
});
