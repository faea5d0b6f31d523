import { getExerciseName } from '@fitness/domain/exercises';
import type { SoundName } from '@fitness/domain/sounds';
import type { Step } from '@fitness/domain/workouts';

import type { ViewChange } from '@/features/training/session/session-runner';
import type { HapticEffect } from '@/services/haptics';
import { formatCount } from '@/ui/format';
import type { SpokenCue } from './speaker';

const FINAL_SECOND_COUNT = 3;
const WARNING_SEC = 10;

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

function describeStep(step: Step): string {
  const name = getExerciseName(step);
  const repCount = step.targetReps ?? step.plannedRepCount;
  if (repCount !== null) return `${name}, ${formatCount(repCount, 'rep')}`;
  return step.targetSec === null ? name : `${name}, ${describeDuration(step.targetSec)}`;
}

function createInstruction(text: string): SpokenCue {
  return { text, kind: 'instruction' };
}

function getPhaseCue({ previousView, view }: ViewChange): Cue | null {
  const isNewStep = view.stepIndex !== previousView.stepIndex;
  if (view.phase !== 'work' && (previousView.phase === 'work' || isNewStep)) {
    const lastCount = view.repCount > previousView.repCount ? `${view.repCount}. ` : '';
    const rest = view.phase === 'rest' ? `Rest ${describeDuration(view.restDurationSec)}. ` : '';
    const text = `${lastCount}${rest}Next: ${describeStep(view.upcomingStep)}`;
    return { speech: createInstruction(text), haptic: 'success' };
  }
  if (view.countdownSec > 0 && previousView.countdownSec === 0) {
    return { speech: createInstruction(describeStep(view.step)) };
  }
  if (view.isCountingReps && (!previousView.isCountingReps || isNewStep)) {
    // Without a countdown or a rest before it, the step has not been announced yet.
    const text = previousView.isCountingReps ? describeStep(view.step) : 'Go';
    return { speech: createInstruction(text), sound: 'start', haptic: 'heavy' };
  }
  return null;
}

function getAutoAdvanceCue({ previousView, view }: ViewChange): Cue | null {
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

function getCountCue({ previousView, view }: ViewChange): Cue | null {
  if (!view.isCountingReps || view.repCount <= previousView.repCount) return null;
  return { speech: { text: String(view.repCount), kind: 'count' }, haptic: 'light' };
}

/** Returns what the user should hear and feel after a change, choosing the most important event. */
export function getCue(change: ViewChange): Cue | null {
  const { previousView, view } = change;
  if (view.status === 'finished')
    return { speech: createInstruction('Session complete'), haptic: 'success' };
  if (view.status === 'discarded') return null;
  if (view.status === 'paused') {
    return previousView.status === 'paused' ? null : { speech: createInstruction('Paused') };
  }
  return (
    getPhaseCue(change) ??
    getAutoAdvanceCue(change) ??
    getTimerCue(previousView.capRemainingSec, view.capRemainingSec) ??
    getTimerCue(previousView.remainingSec, view.remainingSec) ??
    getCountCue(change)
  );
}
