import { sumBy } from '@fitness/domain/common';
import { getExercise, getWeightStep, pickExerciseReference } from '@fitness/domain/exercises';
import type { CameraRep, StepResult } from '@fitness/domain/sessions';
import { getPrescribedRepCount, pickStepAnnotations, type Step } from '@fitness/domain/workouts';

const REP_DURATION_MS = 2500;

/** The range of motion decreases toward the end of the set. */
function generateCameraReps(repCount: number, startOffsetSec: number): CameraRep[] {
  return Array.from({ length: repCount }, (_, index) => ({
    offsetMs: startOffsetSec * 1000 + (index + 1) * REP_DURATION_MS,
    durationMs: REP_DURATION_MS,
    depth:
      Math.round(98 - 3 * Math.sin(startOffsetSec + index) ** 2 - 16 * (index / repCount) ** 4) /
      100,
  }));
}

function getLiftedWeightKg(step: Step, effort: number): number | null {
  if (step.plannedWeightKg === null) return null;
  const weightStepKg = getWeightStep(getExercise(step).equipment, 'kg');
  return Math.round((step.plannedWeightKg * effort) / weightStepKg) * weightStepKg;
}

function performStep(step: Step, effort: number, startOffsetSec: number): StepResult {
  const weightKg = getLiftedWeightKg(step, effort);
  const repCount = Math.round((getPrescribedRepCount(step) ?? 0) * (weightKg ? 1 : effort));
  const cameraReps = generateCameraReps(step.targetReps ? repCount : 0, startOffsetSec);
  const isCounted = cameraReps.length > 0;
  return {
    ...pickExerciseReference(step),
    ...pickStepAnnotations(step),
    targetReps: step.targetReps,
    targetSec: step.targetSec,
    plannedRepCount: step.plannedRepCount ?? undefined,
    repCount,
    cameraRepCount: cameraReps.length,
    manualRepCount: repCount - cameraReps.length,
    durationSec: Math.ceil((repCount * REP_DURATION_MS) / 1000 || (step.targetSec ?? 0) * effort),
    isSkipped: false,
    weightEntries: weightKg ? [{ weightKg, repCount, scannedCode: null }] : [],
    cameraReps,
    meanDepth: isCounted ? sumBy(cameraReps, ({ depth }) => depth) / repCount : null,
    meanRepDurationMs: isCounted ? REP_DURATION_MS : null,
  };
}

/** `effort` is the fraction that was achieved of each planned weight, or else of the target. */
export function performSteps(steps: readonly Step[], effort: number) {
  const stepResults: StepResult[] = [];
  let activeSec = 0;
  for (const step of steps) {
    const stepResult = performStep(step, effort, activeSec);
    stepResults.push(stepResult);
    activeSec += stepResult.durationSec + step.restSec;
  }
  return { stepResults, activeSec };
}
