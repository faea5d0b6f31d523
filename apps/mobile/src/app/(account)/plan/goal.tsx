export { GoalScreen as default } from '@/features/plans/setup/goal-screen';
