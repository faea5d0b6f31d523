export { describeSet } from './describe-set';
export { SetSheet } from './set-sheet';
export { useWeightScanner } from './use-weight-scanner';
export { WeightEntrySheet } from './weight-entry-sheet';
export { WeightScanPanel } from './weight-scan-panel';
