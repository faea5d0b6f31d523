export { SessionScreen as default } from '@/features/training/session/session-screen';
