import type { StepResult } from './session';
import { computeRepCount } from './totals';

export function isTargetMet({ targetReps, targetSec, repCount, durationSec }: StepResult): boolean {
  return targetReps === null ? durationSec >= (targetSec ?? 0) : repCount >= targetReps;
}

/** Counts the rounds in which every step met its target, and the reps outside those rounds. */
export function computeRounds(stepResults: readonly StepResult[], roundStepCount: number) {
  let roundCount = 0;
  let extraRepCount = 0;
  for (let startIndex = 0; startIndex < stepResults.length; startIndex += roundStepCount) {
    const round = stepResults.slice(startIndex, startIndex + roundStepCount);
    if (round.length === roundStepCount && round.every(isTargetMet)) roundCount += 1;
    else extraRepCount += computeRepCount(round);
  }
  return { roundCount, extraRepCount };
}
