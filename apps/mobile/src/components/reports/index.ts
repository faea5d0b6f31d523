export { ReportSheet } from './report-sheet';
export { useUserActions } from './use-user-actions';
