import { strToU8 } from 'fflate';

import type { Step } from '../workouts/workout';
import { importFile } from './import-file';
import type { ImportResult } from './import-result';

export const WORKOUT_BYTES = strToU8('name: Legs\nexercises: [10 squats]');

export function importText(text: string): ImportResult {
  return importFile('leg-day.yml', strToU8(text));
}

function describeStep(step: Step): string {
  const repCount = step.targetReps ?? step.plannedRepCount;
  return [
    step.supersetId && `${step.supersetId}:`,
    step.isWarmUp && 'warm-up',
    step.customName ?? step.exerciseId,
    step.isOpen ? 'open' : (repCount ?? `${step.targetSec}s`),
    step.plannedWeightKg && `${step.plannedWeightKg}kg`,
    step.restSec > 0 && `rest ${step.restSec}s`,
    step.note && `(${step.note})`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Describes steps as in "3× squat 10 60kg rest 90s (slow), plank 30s". */
export function describeSteps(steps: readonly Step[]): string {
  const runs: { text: string; count: number }[] = [];
  for (const text of steps.map(describeStep)) {
    const run = runs.at(-1);
    if (run?.text === text) run.count += 1;
    else runs.push({ text, count: 1 });
  }
  return runs.map(({ text, count }) => (count > 1 ? `${count}× ${text}` : text)).join(', ');
}
