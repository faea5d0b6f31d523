import type { Setting } from '@/data/store/settings';

/** Onboarding has no navigator yet, so Home opens the plan's questions when this is true. */
export const PLAN_REQUEST_SETTING: Setting<boolean> = {
  key: 'plans.isRequested',
  defaultValue: false,
};
