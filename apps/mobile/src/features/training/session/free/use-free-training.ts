import { useRef, useState } from 'react';

import type { ExerciseReference } from '@fitness/domain/exercises';
import type { SessionSet } from '@fitness/domain/session-engine';
import { createOpenSet } from '@fitness/domain/workouts';
import type { PoseFrame } from '@fitness/pose/landmarks';
import { findStandardId } from '@fitness/pose/standards';

import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { readSessionHistory } from '@/features/training/session/read-session-history';
import type { SessionRunner } from '@/features/training/session/session-runner';
import { chooseVariant, listRecentSets } from './exercise-choices';
import { createSetRecorder } from './set-recorder';

/** A shorter loss of tracking does not change the screen. */
const OUT_OF_VIEW_DELAY_MS = 1000;

/** Recognizes sets in camera frames. A frame causes a render only if the user enters or leaves the view. */
export function useFreeTraining(runner: SessionRunner) {
  const { store } = useAccount();
  const { weightUnit } = useProfile();
  const [recentSets] = useState(() => listRecentSets(store));
  const [isInView, setIsInView] = useState<boolean | null>(null);
  const lastSeenMsRef = useRef(-Infinity);

  const readHistory = (exercise: ExerciseReference) =>
    readSessionHistory(store, [createOpenSet(exercise)], null, weightUnit);

  const [recordFrame] = useState(() =>
    createSetRecorder(runner, (movementId) => {
      const exercise = chooseVariant(movementId, runner.getView().sets, recentSets);
      return { exercise, history: readHistory(exercise) };
    }),
  );

  function handlePoseFrame(frame: PoseFrame): void {
    if (frame.landmarks !== null) lastSeenMsRef.current = frame.timestampMs;
    const isSeen = frame.timestampMs - lastSeenMsRef.current < OUT_OF_VIEW_DELAY_MS;
    if (isSeen !== isInView) setIsInView(isSeen);
    recordFrame(frame);
  }

  function correctExercise(set: SessionSet, exercise: ExerciseReference): void {
    runner.dispatch({
      type: 'correctExercise',
      setId: set.id,
      exercise,
      history: readHistory(exercise),
      isSameStandard: findStandardId(exercise.exerciseId) === findStandardId(set.step.exerciseId),
    });
  }

  /** `isInView` is null until the camera has delivered a frame. */
  return { isInView, recentSets, handlePoseFrame, correctExercise };
}
