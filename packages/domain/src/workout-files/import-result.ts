import type { SkippedEntry } from '../import-files/read-files';
import type { WorkoutDefinition } from '../workouts/workout';

/** A difference between what a line says and the workout that was made from it. */
export interface Conversion {
  lineNumber: number;
  message: string;
  /** Null when it concerns the whole workout. */
  stepIndex: number | null;
}

export interface ImportedWorkout {
  definition: WorkoutDefinition;
  conversions: Conversion[];
  /** For each step, what the preview lets the user decide. Empty for the app's own format. */
  stepSources: { name: string; unitlessWeight: number | null }[];
}

export interface ImportPreview {
  workouts: ImportedWorkout[];
  skippedEntries: SkippedEntry[];
}

export type ImportResult = ImportPreview | { error: string };

export type SkipEntry = (lineNumber: number | null, reason: string) => void;
