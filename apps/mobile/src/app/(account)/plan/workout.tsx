export { PlanWorkoutScreen as default } from '@/features/plans/calendar/plan-workout-screen';
