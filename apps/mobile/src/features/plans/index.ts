export { WeekdayLetters, WeekStrip } from './calendar/week-strip';
export { HarderVariantCard } from './feedback/harder-variant-card';
export { PlanFeedbackCard } from './feedback/plan-feedback-card';
export { getWorkoutPath, useActivePlan, useStartScheduledWorkout, useToday } from './plan-hooks';
export {
  describeNews,
  describePlanWeek,
  describePlanWorkout,
  formatUpcomingDay,
  getPlanCoverExercise,
  GOAL_TEXTS,
} from './plan-text';
export type { ActivePlan, ScheduledWorkout } from './read-plan';
export { ReminderScheduler } from './reminders/reminder-scheduler';
