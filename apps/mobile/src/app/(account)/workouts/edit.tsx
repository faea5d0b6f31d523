export { WorkoutEditorScreen as default } from '@/features/workouts/editor/editor-screen';
