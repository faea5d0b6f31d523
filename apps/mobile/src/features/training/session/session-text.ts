import type { WeightUnit } from '@fitness/domain/common';
import { getExercise, getExerciseName } from '@fitness/domain/exercises';
import type { PaceDeviation } from '@fitness/domain/metronome';
import {
  hasWorkoutClock,
  isAttempt,
  listStepResults,
  type SessionPlan,
  type SessionSet,
  type SessionView,
  type SetView,
} from '@fitness/domain/session-engine';
import { computeRounds } from '@fitness/domain/sessions';
import type { FormCue } from '@fitness/pose/counting';

import { describeSet } from '@/features/training/weights/describe-set';
import { formatClock, formatCount, formatWeight } from '@/ui/format';
import { findExerciseRows, hasSeveralSteps, type SetGroup } from './set-groups';

export const HINT_TEXTS: Record<FormCue | PaceDeviation, string> = {
  'go-lower': 'Go lower',
  'go-higher': 'Go higher',
  'lift-hips': 'Lift your hips',
  ahead: 'Slow down',
  behind: 'Speed up',
};

export function getPlanTitle({ workout, steps: [firstStep] }: SessionPlan): string {
  return workout?.name ?? (firstStep ? getExerciseName(firstStep) : 'Workout');
}

/** "45", or "1:30" from one minute on. */
export function formatTimer(durationSec: number): string {
  return durationSec < 60 ? String(durationSec) : formatClock(durationSec);
}

/** "30 s", or "1:30" from one minute on. */
export function formatSetDuration(durationSec: number): string {
  return durationSec < 60 ? `${durationSec} s` : formatClock(durationSec);
}

function describeGoal({ step, enteredRepCount }: SessionSet): string {
  const repCount = step.targetReps ?? enteredRepCount ?? step.plannedRepCount;
  if (repCount !== null) return formatCount(repCount, 'rep');
  if (step.targetSec !== null && !step.isOpen) return formatSetDuration(step.targetSec);
  return getExercise(step).hasReps ? 'As many as you can' : 'As long as you can';
}

/** "12 reps", "30 s", "5 reps · 100 kg" or "As many as you can". */
export function describeTarget(set: SessionSet, weightUnit: WeightUnit): string {
  const goal = describeGoal(set);
  return set.load === null ? goal : `${goal} · ${formatWeight(set.load.weightKg, weightUnit)}`;
}

/** "Last time 80 kg × 8", or null if the set has no counterpart in the last session. */
export function describeLastTime({ lastTime }: SessionSet, weightUnit: WeightUnit): string | null {
  if (lastTime === null) return null;
  const { repCount, durationSec, weightKg } = lastTime;
  if (repCount > 0) return `Last time ${describeSet(lastTime, weightUnit)}`;
  const weightText = weightKg === null ? '' : `${formatWeight(weightKg, weightUnit)} × `;
  return `Last time ${weightText}${formatSetDuration(durationSec)}`;
}

/** "Set 2 of 4" or "Warm-up". Null for an exercise with a single set, and against a clock. */
export function describeSetNumber(plan: SessionPlan, view: SetView): string | null {
  if (view.upcomingStep.isWarmUp) return 'Warm-up';
  if (hasWorkoutClock(plan)) return null;
  const rows = findExerciseRows(view.sets, view.upcomingSet.id).filter(
    (row) => row.setNumber !== null,
  );
  const row = rows.find(({ set }) => set.id === view.upcomingSet.id);
  return row && rows.length > 1 ? `Set ${row.setNumber} of ${rows.length}` : null;
}

/** "Set 2 of 4", "Step 3 of 5", "Round 2 of 8" in a Tabata or EMOM, or "Round 2" in an AMRAP. */
export function describePosition(plan: SessionPlan, view: SessionView): string {
  if (view.phase === 'idle' || view.isRecognizing) return formatCount(view.sets.length, 'set');
  if (!hasSeveralSteps(plan, view))
    return isAttempt(plan) ? 'Competition attempt' : 'Quick session';
  if (plan.capSec !== null) {
    // As on Summary, a round with a skipped step does not count.
    const { roundCount } = computeRounds(listStepResults(plan, view.sets), plan.steps.length);
    return `Round ${roundCount + 1}`;
  }
  const position = `${view.upcomingSetIndex + 1} of ${view.sets.length}`;
  if (hasWorkoutClock(plan)) return `Round ${position}`;
  return describeSetNumber(plan, view) ?? `Step ${position}`;
}

/** "Bench press", or "Lateral raise + Face pull". */
export function getGroupName({ exercises }: SetGroup): string {
  return exercises.map(({ reference }) => getExerciseName(reference)).join(' + ');
}

/** "4 sets", or "1 of 4 sets" once one has ended. */
export function describeGroupProgress({ sets }: SetGroup): string {
  const endedSetCount = sets.filter((set) => set.status !== 'pending').length;
  const total = formatCount(sets.length, 'set');
  return endedSetCount === 0 ? total : `${endedSetCount} of ${total}`;
}
