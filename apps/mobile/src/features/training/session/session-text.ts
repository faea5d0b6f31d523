import type { WeightUnit } from '@fitness/domain/common';
import { getExerciseName } from '@fitness/domain/exercises';
import type { PaceDeviation } from '@fitness/domain/metronome';
import type { SessionPlan } from '@fitness/domain/session-engine';
import type { Step } from '@fitness/domain/workouts';
import type { FormCue } from '@fitness/pose/counting';

import { formatClock, formatCount, formatWeight } from '@/ui/format';

export const HINT_TEXTS: Record<FormCue | PaceDeviation, string> = {
  'go-lower': 'Go lower',
  'go-higher': 'Go higher',
  'lift-hips': 'Lift your hips',
  ahead: 'Slow down',
  behind: 'Speed up',
};

export function getPlanTitle({ workout, steps: [firstStep] }: SessionPlan): string {
  return workout?.name ?? (firstStep ? getExerciseName(firstStep) : 'Quick session');
}

/** "45", or "1:30" from one minute on. */
export function formatTimer(durationSec: number): string {
  return durationSec < 60 ? String(durationSec) : formatClock(durationSec);
}

/** "12 reps", "30 s", "5 reps · 100 kg" or "As many as you can". */
export function describeTarget(step: Step, weightUnit: WeightUnit): string {
  const repCount = step.targetReps ?? step.plannedRepCount;
  let target = 'As many as you can';
  if (step.targetSec !== null) {
    target = step.targetSec < 60 ? `${step.targetSec} s` : formatClock(step.targetSec);
  }
  if (repCount !== null) target = formatCount(repCount, 'rep');
  return step.plannedWeightKg === null
    ? target
    : `${target} · ${formatWeight(step.plannedWeightKg, weightUnit)}`;
}

/** "Step 3 of 5", "Round 2 of 8" in a Tabata, or "Round 2" in an AMRAP. */
export function describePosition(
  { workout, steps, competitionId }: SessionPlan,
  stepIndex: number,
): string {
  if (workout === null) return competitionId === null ? 'Quick session' : 'Competition attempt';
  if (workout.format === 'amrap') return `Round ${Math.floor(stepIndex / steps.length) + 1}`;
  return `${workout.format === 'tabata' ? 'Round' : 'Step'} ${stepIndex + 1} of ${steps.length}`;
}
