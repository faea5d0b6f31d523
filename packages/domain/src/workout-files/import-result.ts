import type { WorkoutDefinition } from '../workouts/workout';

/** Something in a file that was not imported. `lineNumber` is null for a whole file. */
export interface SkippedEntry {
  file: string;
  lineNumber: number | null;
  reason: string;
}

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
}

export interface ImportPreview {
  workouts: ImportedWorkout[];
  skippedEntries: SkippedEntry[];
}

export type ImportResult = ImportPreview | { error: string };

/** Makes the enclosing entry, workout or file unreadable. `message` is shown to the user. */
export class ImportError extends Error {
  override readonly name = 'ImportError';

  constructor(
    message: string,
    readonly lineNumber: number | null = null,
  ) {
    super(message);
  }
}

/** Returns the ImportError that `operation` throws instead of throwing it. */
export function catchImportError<Result>(operation: () => Result): Result | ImportError {
  try {
    return operation();
  } catch (error) {
    if (error instanceof ImportError) return error;
    throw error;
  }
}
