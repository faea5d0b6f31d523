export { WorkoutDetailScreen as default } from '@/features/workouts/detail/detail-screen';
