export { ReportSheet } from './report-sheet';
