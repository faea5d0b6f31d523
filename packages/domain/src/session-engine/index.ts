export { createSessionPlan, type SessionRequest } from './plan';
export { reduceSession, REST_EXTENSION_SEC } from './reducer';
export { getEndedSession } from './result';
export { createSessionState, hasEnded, listStepProgress } from './state';
export type { SessionAction, SessionEvent, SessionPlan, SessionState } from './types';
export { getSessionView, type SessionView } from './view';
