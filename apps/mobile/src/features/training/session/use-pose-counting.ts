import { useEffect, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { getExercise } from '@fitness/domain/exercises';
import { isAttempt } from '@fitness/domain/session-engine';
import {
  createRepCounter,
  type FormCue,
  type FramingStatus,
  type RepCounter,
} from '@fitness/pose/counting';
import type { PoseFrame } from '@fitness/pose/landmarks';
import { createRepJudge, type RepJudge } from '@fitness/pose/standards';

import { createCameraRepAction } from './camera-rep-action';
import type { InvalidRepFeedback } from './coach/use-invalid-rep';
import type { SessionRunner } from './session-runner';

/** Both values run from 0 at the start pose to 1 at the full range of motion. */
export interface MotionValues {
  rangeOfMotion: SharedValue<number>;
  threshold: SharedValue<number>;
}

/** Counts and judges the reps in camera frames. A frame causes a render only if it changes the framing. */
export function usePoseCounting(
  runner: SessionRunner,
  onFormCue: (cue: FormCue) => void,
  invalidRep: InvalidRepFeedback,
) {
  const counterRef = useRef<{ counter: RepCounter; judge: RepJudge } | null>(null);
  const framingRef = useRef<FramingStatus | null>(null);
  const [framing, setFraming] = useState<FramingStatus | null>(null);
  const motion: MotionValues = { rangeOfMotion: useSharedValue(0), threshold: useSharedValue(1) };

  useEffect(
    () =>
      runner.subscribe(({ previousView, view }) => {
        // A rep registers before it ends, so a new counter could count the rest of it again.
        const isSameMovement =
          view.phase !== 'idle' &&
          previousView.phase !== 'idle' &&
          view.upcomingStep.exerciseId === previousView.upcomingStep.exerciseId &&
          view.isCountingReps === previousView.isCountingReps;
        if (isSameMovement) return;
        counterRef.current = null;
        framingRef.current = null;
        setFraming(null);
      }),
    [runner],
  );

  function handlePoseFrame(frame: PoseFrame): void {
    const view = runner.getView();
    if (view.phase === 'idle') return;
    const { upcomingStep, isCountingReps } = view;
    const { poseModelKey } = getExercise(upcomingStep);
    if (poseModelKey === null) return;

    counterRef.current ??= { counter: createRepCounter(poseModelKey), judge: createRepJudge() };
    const { counter, judge } = counterRef.current;
    const update = counter.update(frame);
    motion.rangeOfMotion.set(update.rangeOfMotion);
    motion.threshold.set(update.threshold);
    if (update.framing !== framingRef.current) {
      framingRef.current = update.framing;
      setFraming(update.framing);
    }

    if (!isCountingReps) return;
    const isValidityEnforced = isAttempt(runner.plan);
    if (update.rep) judge.submitRep(update.rep, upcomingStep.exerciseId);
    for (const rep of judge.update(frame)) {
      runner.dispatch(createCameraRepAction(rep, frame));
      if (isValidityEnforced) invalidRep.showVerdict(rep.invalidReason);
    }
    if (update.cue === null) return;
    // A cue without a rep follows a movement that was too short to count.
    if (isValidityEnforced && update.rep === null) invalidRep.showPartialRep(update.cue);
    else onFormCue(update.cue);
  }

  /** `framing` is null until the current counter has seen a frame. */
  return { framing, motion, handlePoseFrame };
}
