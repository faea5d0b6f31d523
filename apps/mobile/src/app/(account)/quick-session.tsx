export { QuickSessionScreen as default } from '@/features/training/session/quick-session-screen';
