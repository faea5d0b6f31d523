import type { WorkoutDefinition } from './workout';

/** Lists the texts that the author of `definition` typed. */
export function listWorkoutTexts({ name, steps }: WorkoutDefinition): string[] {
  const stepTexts = steps.flatMap(({ customName, note }) => [customName ?? [], note ?? []].flat());
  return [...new Set([name, ...stepTexts])];
}
