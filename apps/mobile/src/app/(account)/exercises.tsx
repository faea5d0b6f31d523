export { ExercisesScreen as default } from '@/features/progress/exercise/exercises-screen';
