import { createExerciseReference } from '@fitness/domain/exercises';

import { ExerciseTile } from '@/components/exercises';
import { FORMAT_COLORS } from '@/features/workouts/formats';
import { Card } from '@/ui/card';
import { PreviewColumns, PreviewLine } from '@/ui/preview-shapes';
import { Column, Row } from '@/ui/stack';
import { colors } from '@/ui/tokens';

const WORKOUTS = [
  {
    exerciseId: 'squat',
    color: FORMAT_COLORS.pyramid,
    fractions: [0.3, 0, 0.6, 0, 1, 0, 0.6, 0, 0.3],
  },
  { exerciseId: 'push-up', color: FORMAT_COLORS.standard, fractions: [1, 0, 1, 0, 1, 0, 0.6] },
];

/** Two workout cards without names, for the empty states. */
export function WorkoutsPreview() {
  return (
    <Card>
      {WORKOUTS.map(({ exerciseId, color, fractions }) => (
        <Row key={exerciseId}>
          <ExerciseTile exercise={createExerciseReference(exerciseId)} size={56} color={color} />
          <Column isFlexible>
            <PreviewLine width="55%" color={colors.border} />
            <Row>
              <PreviewColumns fractions={fractions} height={24} color={color} />
            </Row>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
