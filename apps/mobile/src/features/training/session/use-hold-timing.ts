import { useRef, useState } from 'react';

import type { SessionView } from '@fitness/domain/session-engine';
import type { FormCue, FramingStatus } from '@fitness/pose/counting';
import { createHoldDetector, type HoldDetector, type HoldId, isHoldId } from '@fitness/pose/holds';
import type { PoseFrame } from '@fitness/pose/landmarks';

import type { SessionRunner } from './session-runner';

/** Returns the upcoming set's hold, or null if the camera does not time that set. */
export function findTimedHoldId(view: SessionView): HoldId | null {
  if (view.phase === 'idle' || view.holdStatus === 'ignored') return null;
  const { exerciseId } = view.upcomingStep;
  return isHoldId(exerciseId) ? exerciseId : null;
}

/** Stops and restarts the clock of a hold. A frame causes a render only if it changes something. */
export function useHoldTiming(runner: SessionRunner, onFormCue: (cue: FormCue) => void) {
  const holdRef = useRef<{ setId: number; detector: HoldDetector } | null>(null);
  const [framing, setFraming] = useState<FramingStatus | null>(null);

  function handlePoseFrame(frame: PoseFrame): void {
    const view = runner.getView();
    const holdId = findTimedHoldId(view);
    if (view.phase === 'idle' || holdId === null) return;
    const setId = view.upcomingSet.id;
    if (holdRef.current?.setId !== setId || holdRef.current.detector.holdId !== holdId) {
      holdRef.current = { setId, detector: createHoldDetector(holdId) };
    }

    const update = holdRef.current.detector.update(frame);
    if (update === null) return;
    if (update.framing !== framing) setFraming(update.framing);
    if (!view.isCountingReps) return;
    const holdStatus = update.isHeld ? 'held' : 'released';
    if (holdStatus !== view.holdStatus) runner.dispatch({ type: 'setHoldStatus', holdStatus });
    if (update.cue) onFormCue(update.cue);
  }

  return { framing, handlePoseFrame };
}
