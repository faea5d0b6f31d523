export { lockUser } from './checkpoints';
export { findRecord, listRecords } from './repository';
export { saveRecord } from './service';
