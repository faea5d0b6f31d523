import { stringify } from 'yaml';

import { getWorkoutDefinition } from '../workouts/create-workout';
import type { WorkoutDefinition } from '../workouts/workout';

export const FORMAT_VERSION = 2;

/** Writes the app's own YAML, which the importer reads back unchanged. Null fields are omitted. */
export function exportWorkouts(definitions: readonly WorkoutDefinition[]): string {
  const content = {
    fitnessWorkoutsVersion: FORMAT_VERSION,
    workouts: definitions.map(getWorkoutDefinition),
  };
  return stringify(content, (_key, value: unknown) => value ?? undefined, {
    aliasDuplicateObjects: false,
    lineWidth: 0,
    defaultKeyType: 'PLAIN',
    defaultStringType: 'QUOTE_DOUBLE',
    doubleQuotedAsJSON: true,
  });
}

/** Returns a file name that every file system accepts. */
export function getExportFileName(workoutName: string): string {
  const stem = workoutName
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .replace(/^-|-$/g, '')
    .toLowerCase();
  return `${[...stem].slice(0, 50).join('') || 'workout'}.yml`;
}
