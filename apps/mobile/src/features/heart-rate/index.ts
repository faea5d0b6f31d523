export { HeartRateChip } from './heart-rate-chip';
export { HeartRateMonitorRow } from './heart-rate-monitor-row';
export { HeartRateProvider } from './heart-rate-provider';
export { useRecordHeartRate, useSaveRecordedSession } from './recording';
export { HEART_RATE_ZONE_STYLES } from './zone-styles';
