import type { LinkedWorkout } from '@fitness/domain/competitions';
import { getExerciseName } from '@fitness/domain/exercises';
import { expandWorkout, type Step } from '@fitness/domain/workouts';

import { ExerciseTile } from '@/components/exercises';
import { describeWorkout, FORMAT_COLORS, FORMAT_LABELS } from '@/features/workouts';
import { formatCount, formatDuration } from '@/ui/format';
import { Sheet } from '@/ui/sheet';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';

export function describeLinkedWorkout(workout: LinkedWorkout): string {
  return `${FORMAT_LABELS[workout.format]} · ${describeWorkout(workout, 1)}`;
}

function describeStep({ targetReps, targetSec, restSec }: Step): string {
  const target =
    targetReps === null ? formatDuration(targetSec ?? 0) : formatCount(targetReps, 'rep');
  return restSec === 0 ? target : `${target} · ${formatDuration(restSec)} rest`;
}

/** Lists the steps as every participant runs them, without level scaling. */
export function LinkedWorkoutSheet({
  workout,
  onClose,
}: {
  workout: LinkedWorkout;
  onClose: () => void;
}) {
  return (
    <Sheet title={workout.name} onClose={onClose}>
      <Text variant="caption">{describeLinkedWorkout(workout)}. The same for everyone.</Text>
      {expandWorkout(workout, 1).map((step, index) => (
        <Row key={index}>
          <ExerciseTile exercise={step} size={48} color={FORMAT_COLORS[workout.format]} />
          <Column gap={0} isFlexible>
            <Text variant="bodyStrong">{getExerciseName(step)}</Text>
            <Text variant="caption">{describeStep(step)}</Text>
          </Column>
        </Row>
      ))}
    </Sheet>
  );
}
