export { RecordRow } from './record-row';
export { usePersonalRecords } from './use-personal-records';
