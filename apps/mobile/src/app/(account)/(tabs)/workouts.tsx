export { LibraryScreen as default } from '@/features/workouts/library/library-screen';
