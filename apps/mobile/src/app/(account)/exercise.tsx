export { ExerciseScreen as default } from '@/features/progress/exercise/exercise-screen';
