export { ImportScreen as default } from '@/features/workouts/files/import-screen';
