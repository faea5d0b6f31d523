import type { WorkoutDefinition } from './workout';

/** Lists the texts that the author of `definition` typed. */
export function listWorkoutTexts({ name, steps }: WorkoutDefinition): string[] {
  return [...new Set([name, ...steps.flatMap((step) => step.customName ?? [])])];
}
