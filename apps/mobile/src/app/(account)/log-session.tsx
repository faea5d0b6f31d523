export { LogSessionScreen as default } from '@/features/progress/editor/log-session-screen';
