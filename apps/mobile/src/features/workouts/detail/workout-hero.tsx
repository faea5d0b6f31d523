import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  listMuscleGroups,
  summarizeWorkout,
  type WorkoutDefinition,
  type WorkoutFormat,
} from '@fitness/domain/workouts';

import { ExerciseIllustration, MUSCLE_GROUP_LABELS } from '@/components/exercises';
import { getCoverExercise, getExactDurationQuantity } from '@/features/workouts/describe-workout';
import { FORMAT_COLORS, FORMAT_LABELS } from '@/features/workouts/formats';
import { WorkoutChart } from '@/features/workouts/workout-chart';
import { Card } from '@/ui/card';
import { formatClock, formatNumber } from '@/ui/format';
import { Glow } from '@/ui/glow';
import { Metric, type MetricProps } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title, TITLE_SIZES } from '@/ui/title';
import { colors, spacing } from '@/ui/tokens';

const MAX_FIGURE_SIZE = 104;
const MAX_MUSCLE_GROUP_COUNT = 2;

interface WorkoutHeroProps {
  workout: WorkoutDefinition;
  levelScale: number;
  description?: string;
  badges: ReactNode;
}

function getDurationMetric(format: WorkoutFormat, durationSec: number): MetricProps {
  const label = format === 'amrap' ? 'Time cap' : 'Duration';
  const isEstimate = format === 'standard' || format === 'pyramid';
  if (isEstimate && durationSec >= 60)
    return { label, value: formatNumber(durationSec / 60), unit: 'min' };
  return { label, ...getExactDurationQuantity(durationSec) };
}

function listMetrics(workout: WorkoutDefinition, levelScale: number): MetricProps[] {
  const { durationSec, stepCount, repCount } = summarizeWorkout(workout, levelScale);
  const isAmrap = workout.format === 'amrap';
  const duration = getDurationMetric(workout.format, durationSec);
  if (workout.emom !== undefined) {
    return [
      duration,
      { label: 'Rounds', value: formatNumber(stepCount) },
      { label: 'Every', value: formatClock(workout.emom.intervalSec) },
    ];
  }
  if (workout.tabata !== null) {
    const { workSec, restSec } = workout.tabata;
    return [
      duration,
      { label: 'Rounds', value: formatNumber(stepCount) },
      { label: 'On / off', value: `${workSec}/${restSec}`, unit: 's' },
    ];
  }
  const countLabel = workout.format === 'standard' ? 'Sets' : 'Steps';
  const metrics = [duration, { label: countLabel, value: formatNumber(stepCount) }];
  return repCount === 0
    ? metrics
    : [
        ...metrics,
        { label: 'Reps', value: formatNumber(repCount), unit: isAmrap ? 'a round' : undefined },
      ];
}

export function WorkoutHero({ workout, levelScale, description, badges }: WorkoutHeroProps) {
  const figureSize = Math.min(MAX_FIGURE_SIZE, useWindowDimensions().width * 0.3);
  // This screen stays mounted under a session, whose camera needs the CPU.
  const isFocused = useIsFocused();
  const color = FORMAT_COLORS[workout.format];
  const muscleGroupText = listMuscleGroups(workout)
    .slice(0, MAX_MUSCLE_GROUP_COUNT)
    .map((group) => MUSCLE_GROUP_LABELS[group])
    .join(', ');
  return (
    <Card>
      <Row gap={spacing.sm} align="flex-start">
        <Column gap={spacing.xs} isFlexible>
          <Text variant="label" color={color}>
            {FORMAT_LABELS[workout.format]}
          </Text>
          <Title size={TITLE_SIZES.small} numberOfLines={4}>
            {workout.name}
          </Title>
          {muscleGroupText !== '' && <Text variant="caption">{muscleGroupText}</Text>}
          <Row gap={6} style={styles.badges}>
            {badges}
          </Row>
        </Column>
        <Glow size={figureSize} color={color}>
          <ExerciseIllustration
            exercise={getCoverExercise(workout)}
            size={figureSize * 0.82}
            color={color}
            isAnimated={isFocused}
          />
        </Glow>
      </Row>
      {description !== undefined && <Text color={colors.textMuted}>{description}</Text>}
      <WorkoutChart definition={workout} height={30} />
      <Row align="flex-start" style={styles.metrics}>
        {listMetrics(workout, levelScale).map((metric) => (
          <Column key={metric.label} style={styles.metric}>
            <Metric {...metric} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap', marginTop: spacing.xs },
  metrics: { flexWrap: 'wrap' },
  metric: { flexGrow: 1 },
});
