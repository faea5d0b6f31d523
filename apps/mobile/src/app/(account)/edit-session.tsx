export { EditSessionScreen as default } from '@/features/progress/editor/edit-session-screen';
