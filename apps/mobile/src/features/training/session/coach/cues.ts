import type { WeightUnit } from '@fitness/domain/common';
import { getExerciseName } from '@fitness/domain/exercises';
import type { SetView } from '@fitness/domain/session-engine';
import type { SoundName } from '@fitness/domain/sounds';

import type { ViewChange } from '@/features/training/session/session-runner';
import type { HapticEffect } from '@/services/haptics';
import { formatCount, getWeightQuantity } from '@/ui/format';
import type { SpokenCue } from './speaker';

const FINAL_SECOND_COUNT = 3;
const WARNING_SEC = 10;
const SPOKEN_UNITS: Record<WeightUnit, string> = { kg: 'kilos', lb: 'pounds' };

interface Cue {
  speech?: SpokenCue;
  sound?: SoundName;
  haptic?: HapticEffect;
}

function describeDuration(durationSec: number): string {
  const minuteCount = Math.floor(durationSec / 60);
  const parts = [
    minuteCount > 0 && formatCount(minuteCount, 'minute'),
    durationSec % 60 > 0 && formatCount(durationSec % 60, 'second'),
  ];
  return parts.filter(Boolean).join(' ');
}

function describeUpcomingSet({ upcomingStep: step, load }: SetView, unit: WeightUnit): string {
  const repCount = step.targetReps ?? step.plannedRepCount;
  const parts = [getExerciseName(step)];
  if (repCount !== null) parts.push(formatCount(repCount, 'rep'));
  else if (step.targetSec !== null && !step.isOpen) parts.push(describeDuration(step.targetSec));
  if (load) parts.push(`${getWeightQuantity(load.weightKg, unit).value} ${SPOKEN_UNITS[unit]}`);
  return parts.join(', ');
}

function createInstruction(text: string): SpokenCue {
  return { text, kind: 'instruction' };
}

function getPhaseCue({ previousView, view }: ViewChange<SetView>, unit: WeightUnit): Cue | null {
  const isNewSet = view.upcomingSet.id !== previousView.upcomingSet.id;
  if (view.phase !== 'work' && (previousView.phase === 'work' || isNewSet)) {
    const lastCount = view.repCount > previousView.repCount ? `${view.repCount}. ` : '';
    const rest = view.phase === 'rest' ? `Rest ${describeDuration(view.restDurationSec)}. ` : '';
    const text = `${lastCount}${rest}Next: ${describeUpcomingSet(view, unit)}`;
    return { speech: createInstruction(text), haptic: 'success' };
  }
  if (view.countdownSec > 0 && previousView.countdownSec === 0) {
    return { speech: createInstruction(describeUpcomingSet(view, unit)) };
  }
  if (view.isCountingReps && (!previousView.isCountingReps || isNewSet)) {
    // Without a countdown or a rest before it, the set has not been announced yet.
    const text = previousView.isCountingReps ? describeUpcomingSet(view, unit) : 'Go';
    return { speech: createInstruction(text), sound: 'start', haptic: 'heavy' };
  }
  return null;
}

function getAutoAdvanceCue({ previousView, view }: ViewChange<SetView>): Cue | null {
  const { autoAdvanceSec } = view;
  if (autoAdvanceSec === null || autoAdvanceSec === previousView.autoAdvanceSec) return null;
  return previousView.autoAdvanceSec === null
    ? { speech: createInstruction(`Moving on in ${autoAdvanceSec}`), haptic: 'warning' }
    : { speech: { text: String(autoAdvanceSec), kind: 'timer' } };
}

function getTimerCue(previousSec: number | null, remainingSec: number | null): Cue | null {
  if (previousSec === null || remainingSec === null || remainingSec >= previousSec) return null;
  if (remainingSec === WARNING_SEC)
    return { speech: { text: `${WARNING_SEC} seconds`, kind: 'timer' } };
  if (remainingSec > FINAL_SECOND_COUNT) return null;
  return { speech: { text: String(remainingSec), kind: 'timer' }, sound: 'countdown' };
}

function getHoldCue({ previousView, view }: ViewChange<SetView>): Cue | null {
  if (view.holdStatus === previousView.holdStatus) return null;
  if (view.holdStatus === 'released') {
    const text = previousView.holdStatus === 'held' ? 'Clock stopped' : 'Get into position';
    return { speech: createInstruction(text), haptic: 'warning' };
  }
  const isRestart = previousView.holdStatus === 'released' && view.holdStatus === 'held';
  return isRestart ? { speech: createInstruction('Clock running'), sound: 'start' } : null;
}

function getCountCue({ previousView, view }: ViewChange<SetView>): Cue | null {
  if (!view.isCountingReps || view.repCount <= previousView.repCount) return null;
  return { speech: { text: String(view.repCount), kind: 'count' }, haptic: 'light' };
}

/** The set table does not speak, because its user looks at the phone between sets. */
function getSetTableCue({ previousView, view }: ViewChange): Cue | null {
  if (view.status !== 'running') return null;
  const wasLastSecond = previousView.phase !== 'idle' && previousView.remainingSec === 1;
  if (wasLastSecond && view.phase !== previousView.phase)
    return { sound: 'start', haptic: 'heavy' };
  return view.lastSet && view.lastSet.id !== previousView.lastSet?.id
    ? { haptic: 'success' }
    : null;
}

/** Returns what the user should hear and feel after a change, choosing the most important event. */
export function getCue({ previousView, view }: ViewChange, unit: WeightUnit): Cue | null {
  if (previousView.isSetTable && view.isSetTable) return getSetTableCue({ previousView, view });
  if (view.status === 'finished')
    return { speech: createInstruction('Session complete'), haptic: 'success' };
  if (view.isRecognizing && view.phase !== 'idle' && previousView.phase === 'idle')
    return { speech: createInstruction(describeUpcomingSet(view, unit)), haptic: 'success' };
  if (view.status === 'discarded' || view.phase === 'idle' || previousView.phase === 'idle')
    return null;
  if (view.status === 'paused') {
    return previousView.status === 'paused' ? null : { speech: createInstruction('Paused') };
  }
  if (view.isSetTable) return null;
  const change = { previousView, view };
  return (
    getPhaseCue(change, unit) ??
    getHoldCue(change) ??
    getAutoAdvanceCue(change) ??
    getTimerCue(previousView.capRemainingSec, view.capRemainingSec) ??
    getTimerCue(previousView.remainingSec, view.remainingSec) ??
    getCountCue(change)
  );
}
