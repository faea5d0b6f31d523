export { SyncScreen as default } from '../../../features/profile/sync-screen';
