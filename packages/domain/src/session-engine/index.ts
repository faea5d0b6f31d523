export { getPhaseRemainingMs } from './clock';
export { MAX_SESSION_SET_COUNT } from './editing';
export { createSessionPlan, type SessionRequest } from './plan';
export { reduceSession, REST_EXTENSION_SEC } from './reducer';
export { getEndedSession, listStepResults } from './result';
export {
  canCountByHand,
  canEditSets,
  canPause,
  getStepKind,
  hasEnded,
  hasWorkoutClock,
  isAttempt,
  isMeasuredByTime,
  isResting,
} from './rules';
export { getShownDurationSec, getShownSet, getUnconfirmedSet, isSetStarted } from './sets';
export { createSessionState } from './state';
export { hasLoggedWork } from './transitions';
export type {
  SessionAction,
  SessionEvent,
  SessionHistory,
  SessionPlan,
  SessionSet,
  SessionState,
} from './types';
export { getUpdatedWorkout } from './update-workout';
export { getSessionView, type SessionView, type SetView } from './view';
