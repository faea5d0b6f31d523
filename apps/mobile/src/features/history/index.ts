export { NoSessionsState } from './no-sessions-state';
export { SessionRow } from './session-row';
export { useDeleteSession } from './use-delete-session';
