import { truncateText } from '../common/truncate-text';
import type { PyramidSettings } from './pyramid';
import {
  type EmomSettings,
  NAME_LENGTH_RANGE,
  type TabataSettings,
  type Workout,
  type WorkoutDefinition,
} from './workout';

export const DEFAULT_TABATA: TabataSettings = { workSec: 20, restSec: 10, roundCount: 8 };
export const DEFAULT_AMRAP_CAP_SEC = 600;
export const DEFAULT_EMOM: EmomSettings = { intervalSec: 60, roundCount: 10 };
export const DEFAULT_PYRAMID: PyramidSettings = { startReps: 2, peakReps: 10, repIncrement: 2 };

const COPY_SUFFIX = ' (copy)';

/** Creates a definition. Omitted fields are those of a standard workout at `levelScale` 1. */
export function createWorkoutDefinition(
  fields: Pick<WorkoutDefinition, 'name' | 'steps'> & Partial<WorkoutDefinition>,
): WorkoutDefinition {
  return {
    format: 'standard',
    tabata: null,
    amrapCapSec: null,
    pyramid: null,
    levelScale: 1,
    ...fields,
  };
}

/** Returns the fields of `WorkoutDefinition` only, without identity or ownership. */
export function getWorkoutDefinition(workout: WorkoutDefinition): WorkoutDefinition {
  const { name, format, steps, tabata, amrapCapSec, pyramid, emom, levelScale } = workout;
  return { name, format, steps, tabata, amrapCapSec, pyramid, ...(emom && { emom }), levelScale };
}

/** Creates a private workout with the content of `definition`. */
export function createWorkout(
  definition: WorkoutDefinition,
  fields: Pick<Workout, 'id' | 'source' | 'updatedAt'>,
): Workout {
  return { ...getWorkoutDefinition(definition), isPublic: false, ...fields };
}

/** Appends a suffix to `name`, which is shortened as needed to stay within `NAME_LENGTH_RANGE`. */
export function createCopyName(name: string): string {
  return truncateText(name, NAME_LENGTH_RANGE.max - COPY_SUFFIX.length) + COPY_SUFFIX;
}
