import type { Equipment, Muscle, MuscleGroup } from '@fitness/domain/exercises';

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

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  traps: 'Traps',
  'upper-back': 'Upper back',
  'lower-back': 'Lower back',
  abs: 'Abs',
  obliques: 'Obliques',
  glutes: 'Glutes',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  adductors: 'Inner thighs',
  calves: 'Calves',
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
  plate: 'Plate',
  cable: 'Cable',
  'smith-machine': 'Smith machine',
  'dip-bars': 'Parallel bars',
  other: 'Other equipment',
};

export function formatMuscles(muscles: readonly Muscle[]): string {
  return muscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', ');
}
