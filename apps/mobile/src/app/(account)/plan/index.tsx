export { PlanScreen as default } from '@/features/plans/calendar/plan-screen';
