export { SyncNotices, UPDATE_NEEDED_TITLE } from './sync-notices';
export { useStoreWrite } from './use-store-write';
