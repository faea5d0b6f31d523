import type { CompetitionRules } from '@fitness/domain/competitions';
import { createExerciseReference } from '@fitness/domain/exercises';

import { ExerciseTile } from '@/components/exercises';
import { IconTile } from '@/ui/icon-tile';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';

const TILE_SIZE = 56;

/** Shows the competition's exercise, or else its sport. */
export function CompetitionTile({ rules }: { rules: CompetitionRules }) {
  const { icon, color } = SPORT_APPEARANCES[rules.sport];
  const exercise = rules.exerciseId
    ? createExerciseReference(rules.exerciseId)
    : rules.workout?.steps[0];
  return exercise ? (
    <ExerciseTile exercise={exercise} size={TILE_SIZE} color={color} />
  ) : (
    <IconTile icon={icon} size={TILE_SIZE} color={color} />
  );
}
