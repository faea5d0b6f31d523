import type { Equipment, MuscleGroup } from '@fitness/domain/exercises';

export const MUSCLE_GROUP_LABELS: Record<MuscleGroup, string> = {
  legs: 'Legs',
  glutes: 'Glutes',
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  arms: 'Arms',
  core: 'Core',
  cardio: 'Cardio',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  none: 'No equipment',
  dumbbell: 'Dumbbells',
  barbell: 'Barbell',
  kettlebell: 'Kettlebell',
  'pull-up-bar': 'Pull-up bar',
  bench: 'Bench or box',
  machine: 'Machine',
  band: 'Band',
  rope: 'Rope',
};
