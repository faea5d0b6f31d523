export { SyncScreen as default } from '@/features/account/profile/sync-screen';
