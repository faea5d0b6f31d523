import type { CameraFraming, Exercise, PoseModelKey } from '../exercise';

type ExerciseFields<Id extends string> = Omit<
  Exercise<Id>,
  'poseModelKey' | 'cameraFraming' | 'hasReps'
>;

/** Defines an exercise whose repetitions the camera counts. */
export function defineCountedExercise<Id extends PoseModelKey>(
  fields: ExerciseFields<Id> & { cameraFraming: CameraFraming },
): Exercise<Id> {
  return { ...fields, poseModelKey: fields.id, hasReps: true };
}

/** Defines an exercise that has repetitions which the camera cannot count. */
export function defineUncountedExercise<Id extends string>(
  fields: ExerciseFields<Id>,
): Exercise<Id> {
  return {
    ...fields,
    poseModelKey: null,
    cameraFraming: null,
    hasReps: true,
  };
}

/** Defines a hold or a continuous movement. */
export function defineContinuousExercise<Id extends string>(
  fields: ExerciseFields<Id>,
): Exercise<Id> {
  return {
    ...fields,
    poseModelKey: null,
    cameraFraming: null,
    hasReps: false,
  };
}
