export { PlanSettingsScreen as default } from '@/features/plans/setup/plan-settings-screen';
