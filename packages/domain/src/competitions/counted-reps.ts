import type { CameraRep, StepResult } from '../sessions/session';
import type { CompetitionRules } from './competition';

/** Lists the reps that met the exercise's standard. A rep without `isValid` is valid. */
export function listValidReps({ cameraReps = [], cameraRepCount }: StepResult): CameraRep[] {
  return cameraReps.slice(0, cameraRepCount).filter((rep) => rep.isValid !== false);
}

/** Counts the reps that `rules` accept. The first release stored no `cameraReps`; its reps are valid. */
export function countAcceptedReps(
  { isCameraOnly }: Pick<CompetitionRules, 'isCameraOnly'>,
  result: StepResult,
): number {
  const validRepCount = result.cameraReps ? listValidReps(result).length : result.cameraRepCount;
  return validRepCount + (isCameraOnly ? 0 : result.manualRepCount);
}

export function listCountedSteps(
  { exerciseId }: Pick<CompetitionRules, 'exerciseId'>,
  stepResults: readonly StepResult[],
): StepResult[] {
  return stepResults.filter((result) => exerciseId === null || result.exerciseId === exerciseId);
}
