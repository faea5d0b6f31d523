import { isCameraCounted } from '@fitness/domain/exercises';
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

/** Returns the user's last choice. Without one, lifts that the camera cannot count start with it off. */
export function readIsCameraOff(store: LocalStore, plan: SessionPlan): boolean {
  if (isAttempt(plan)) return false;
  if (plan.workout === null) return plan.isCameraOff ?? false;
  const isUncountedLifting =
    canEditSets(plan) &&
    !plan.steps.some(isCameraCounted) &&
    plan.steps.some((step) => !isMeasuredByTime(plan, step));
  return readSetting(store, CAMERA_OFF_SETTING)[plan.workout.id] ?? isUncountedLifting;
}

export function saveIsCameraOff(store: LocalStore, workoutId: string, isCameraOff: boolean): void {
  const choices = readSetting(store, CAMERA_OFF_SETTING);
  writeSetting(store, CAMERA_OFF_SETTING, { ...choices, [workoutId]: isCameraOff });
}
