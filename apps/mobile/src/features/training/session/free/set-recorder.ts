import { type ExerciseReference, getExercise } from '@fitness/domain/exercises';
import type { SessionHistory } from '@fitness/domain/session-engine';
import type { CountedExerciseId } from '@fitness/pose/counting';
import type { PoseFrame } from '@fitness/pose/landmarks';
import { createExerciseRecognizer, type RecognizedSet } from '@fitness/pose/recognition';
import { createRepJudge, type JudgedRep } from '@fitness/pose/standards';

import { createCameraRepAction } from '@/features/training/session/camera-rep-action';
import type { SessionRunner } from '@/features/training/session/session-runner';

export type ExerciseChooser = (movementId: CountedExerciseId) => {
  exercise: ExerciseReference;
  history: SessionHistory;
};

/** Returns a function that takes camera frames, and logs the sets and reps that it recognizes. */
export function createSetRecorder(runner: SessionRunner, chooseExercise: ExerciseChooser) {
  const recognizer = createExerciseRecognizer();
  const judge = createRepJudge();
  let previousSet: RecognizedSet | null = null;

  function getCurrentExercise(): ExerciseReference | null {
    const view = runner.getView();
    return view.phase === 'idle' ? null : view.upcomingStep;
  }

  /** After a correction, the camera has not verified the exercise that the set now has. */
  function logReps(reps: readonly JudgedRep[], frame: PoseFrame): void {
    for (const rep of reps) {
      const exercise = getCurrentExercise();
      if (exercise === null) return;
      const isVerified =
        exercise.exerciseId === rep.exerciseId &&
        getExercise(exercise).poseModelKey === previousSet?.exerciseId;
      runner.dispatch(isVerified ? createCameraRepAction(rep, frame) : { type: 'manualRep' });
    }
  }

  function submitReps(set: RecognizedSet, firstRepIndex: number, frame: PoseFrame): void {
    const reps = set.reps.slice(firstRepIndex);
    const [firstRep] = reps;
    if (firstRep === undefined) return;
    if (getCurrentExercise() === null) {
      const ageMs = frame.timestampMs - firstRep.timestampMs + firstRep.durationMs;
      runner.dispatch({ type: 'startRecognizedSet', ageMs, ...chooseExercise(set.exerciseId) });
    }
    const exerciseId = getCurrentExercise()?.exerciseId ?? set.exerciseId;
    for (const rep of reps) judge.submitRep(rep, exerciseId);
  }

  return function recordFrame(frame: PoseFrame): void {
    const { set } = recognizer.update(frame);
    const isSameSet = set !== null && set.index === previousSet?.index;
    if (!isSameSet && getCurrentExercise() !== null) {
      logReps(judge.flush(), frame);
      runner.dispatch({ type: 'endRecognizedSet' });
    }
    if (set !== null) submitReps(set, isSameSet ? (previousSet?.reps.length ?? 0) : 0, frame);
    previousSet = set;
    logReps(judge.update(frame), frame);
  };
}
