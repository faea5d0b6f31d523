export { registerHeadlessRecording } from './headless-recording';
export { OutdoorProvider } from './outdoor-provider';
export { ResumeOutdoorCard } from './resume-outdoor-card';
export { RouteSummaryCard } from './route-summary-card';
export { RouteTotals } from './route-totals';
