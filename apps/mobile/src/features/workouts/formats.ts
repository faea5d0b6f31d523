import { type WorkoutFormat, workoutFormatSchema } from '@fitness/domain/workouts';

import { colors } from '@/ui/tokens';

export const FORMAT_LABELS: Record<WorkoutFormat, string> = {
  standard: 'Standard',
  tabata: 'Tabata',
  amrap: 'AMRAP',
  pyramid: 'Pyramid',
  emom: 'EMOM',
};

export const FORMAT_COLORS: Record<WorkoutFormat, string> = {
  standard: colors.rest,
  tabata: colors.heartRate,
  amrap: colors.game,
  pyramid: colors.accent,
  emom: colors.record,
};

export const FORMAT_OPTIONS = workoutFormatSchema.options.map((value) => ({
  value,
  label: FORMAT_LABELS[value],
}));
