export { HeartRateChip } from './heart-rate-chip';
export { HeartRateMonitorRow } from './heart-rate-monitor-row';
export { HeartRateProvider, useHeartRateReading } from './heart-rate-provider';
export { type BluetoothProblem } from './maintain-connection';
export { getDeviceName, PAIRED_DEVICE_SETTING } from './paired-device';
export { useRecordHeartRate, useSaveRecordedSession } from './recording';
export { STATUS_LABELS } from './status-labels';
export { getZoneStyle, HEART_RATE_ZONE_STYLES } from './zone-styles';
