import { sumBy } from '../common/numbers';
import type { StepResult } from './session';

/** Returns the depth and tempo over all camera reps, or null if there are none. */
export function computeMeanForm(stepResults: readonly StepResult[]) {
  const measuredResults = stepResults.filter((stepResult) => stepResult.meanDepth !== null);
  const repCount = sumBy(measuredResults, (stepResult) => stepResult.cameraRepCount);
  if (repCount === 0) return null;
  const computeMean = (field: 'meanDepth' | 'meanRepDurationMs') =>
    sumBy(measuredResults, (result) => (result[field] ?? 0) * result.cameraRepCount) / repCount;
  return { depth: computeMean('meanDepth'), repDurationMs: computeMean('meanRepDurationMs') };
}
