import { sumBy } from '../common/numbers';
import type { CameraRep, StepResult } from './session';

/** Returns the depth and tempo over all camera reps, or null if there are none. */
export function computeMeanForm(stepResults: readonly StepResult[]) {
  const measuredResults = stepResults.filter((stepResult) => stepResult.meanDepth !== null);
  const repCount = sumBy(measuredResults, (stepResult) => stepResult.cameraRepCount);
  if (repCount === 0) return null;
  const computeMean = (field: 'meanDepth' | 'meanRepDurationMs') =>
    sumBy(measuredResults, (result) => (result[field] ?? 0) * result.cameraRepCount) / repCount;
  return { depth: computeMean('meanDepth'), repDurationMs: computeMean('meanRepDurationMs') };
}

/** A rep is short below this fraction of the median range of its exercise in the session. */
const SHORT_REP_FRACTION = 0.85;

/** Returns the depth under which one of `cameraReps` is clearly shorter than the others. */
export function computeShortRepDepth(cameraReps: readonly CameraRep[]): number {
  const depths = cameraReps.map((rep) => rep.depth).sort((first, second) => first - second);
  return (depths[Math.floor(depths.length / 2)] ?? 0) * SHORT_REP_FRACTION;
}
