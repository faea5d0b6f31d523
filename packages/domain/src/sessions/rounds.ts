import type { StepResult } from './session';
import { computeRepCount } from './totals';

export function isTargetMet(result: StepResult): boolean {
  const targetReps = result.targetReps ?? result.plannedRepCount;
  if (targetReps !== undefined) return result.repCount >= targetReps;
  return result.isOpen ? !result.isSkipped : result.durationSec >= (result.targetSec ?? 0);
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
