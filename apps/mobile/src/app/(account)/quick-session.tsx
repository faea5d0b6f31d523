export { QuickSessionScreen as default } from '../../features/session/quick-session-screen';
