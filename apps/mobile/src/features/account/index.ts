export { OnboardingScreen } from './onboarding/onboarding-screen';
export { PLAN_REQUEST_SETTING } from './onboarding/plan-request';
export { PresenceReporter } from './presence/presence-reporter';
export { ShareLocationSetting } from './presence/share-location-setting';
export { FITNESS_LEVEL_LABELS } from './profile-form/fitness-level-field';
export { SessionInProgressContext } from './profile/session-in-progress-context';
export { type SharingStatus, useSharingStatus } from './presence/use-sharing-status';
