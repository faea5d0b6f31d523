export { findRecord, listRecords, lockUser } from './repository';
export { saveRecord } from './service';
