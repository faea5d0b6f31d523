import { getExercise } from '@fitness/domain/exercises';
import {
  getPaceDeviation,
  PACE_INTERVAL_COUNT,
  type PaceDeviation,
  type Tempo,
} from '@fitness/domain/metronome';
import type { Step } from '@fitness/domain/workouts';

import type { ViewChange } from '@/features/training/session/session-runner';

/** A user who keeps their own pace gets at most one hint in this interval. */
const MIN_HINT_INTERVAL_MS = 30_000;

export function getTempo(step: Step): Tempo {
  return { bpm: step.bpm, beatsPerRep: getExercise(step).beatsPerRep };
}

/** Creates a function that follows a session's reps and returns a deviation worth a hint. */
export function createPaceMonitor(): (
  change: ViewChange,
  timestampMs: number,
) => PaceDeviation | null {
  let repTimesMs: number[] = [];
  let lastHintTimeMs = -Infinity;

  return ({ previousView, view }, timestampMs) => {
    if (view.phase === 'idle' || previousView.phase === 'idle') return null;
    const isNewSet = view.upcomingSet.id !== previousView.upcomingSet.id;
    if (!view.isCountingReps || view.isTimerMode || view.isRecognizing || isNewSet) {
      repTimesMs = [];
      return null;
    }
    if (view.repCount <= previousView.repCount) return null;

    repTimesMs = [...repTimesMs.slice(-PACE_INTERVAL_COUNT), timestampMs];
    if (timestampMs - lastHintTimeMs < MIN_HINT_INTERVAL_MS) return null;
    const intervalsMs = repTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - (repTimesMs[index] ?? timeMs));
    const deviation = getPaceDeviation(intervalsMs, getTempo(view.upcomingStep));
    if (deviation !== null) lastHintTimeMs = timestampMs;
    return deviation;
  };
}
