import { getExerciseKey, isCameraCounted } from '@fitness/domain/exercises';
import {
  canEditSets,
  isAttempt,
  isMeasuredByTime,
  type SessionPlan,
} from '@fitness/domain/session-engine';

import type { LocalStore } from '@/data/store/local-store';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';

const CAMERA_OFF_SETTING: Setting<Record<string, boolean>> = {
  key: 'isCameraOffByWorkoutId',
  defaultValue: {},
};

/** Returns whether the latest session with the first lift of `plan` has no camera rep, as an imported one. */
function wasLiftedWithoutCamera(store: LocalStore, { steps }: SessionPlan): boolean {
  const lift = steps.find((step) => step.plannedWeightKg !== null && isCameraCounted(step));
  const [session] = lift ? store.sessions.listExerciseSessions(getExerciseKey(lift), 1) : [];
  return session?.stepResults.every((result) => result.cameraRepCount === 0) ?? false;
}

/**
 * Returns the user's last choice. Without one, lifts that the camera cannot count, or that the user
 * logged by hand last time, start with it off.
 */
export function readIsCameraOff(store: LocalStore, plan: SessionPlan): boolean {
  if (isAttempt(plan)) return false;
  if (plan.workout === null) return plan.isCameraOff ?? false;
  const isUncountedLifting =
    !plan.steps.some(isCameraCounted) && plan.steps.some((step) => !isMeasuredByTime(plan, step));
  return (
    readSetting(store, CAMERA_OFF_SETTING)[plan.workout.id] ??
    (canEditSets(plan) && (isUncountedLifting || wasLiftedWithoutCamera(store, plan)))
  );
}

export function saveIsCameraOff(store: LocalStore, workoutId: string, isCameraOff: boolean): void {
  const choices = readSetting(store, CAMERA_OFF_SETTING);
  writeSetting(store, CAMERA_OFF_SETTING, { ...choices, [workoutId]: isCameraOff });
}
