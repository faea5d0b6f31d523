export { lockUser, lockUsers } from './checkpoints';
export { findRecord, findRecords, listRecords } from './repository';
export { saveRecord } from './service';
