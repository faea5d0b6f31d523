import { useEffect } from 'react';

import { type DayNumber, formatDay, getLocalDate } from '@fitness/domain/plans';

import { useAuthenticator } from '@/data/auth/auth-context';
import { useNotificationPermission } from '@/features/notifications';
import { useActivePlan, useToday } from '@/features/plans/plan-hooks';
import { describePlanWorkout } from '@/features/plans/plan-text';
import type { ScheduledWorkout } from '@/features/plans/read-plan';
import type { Notifications } from '@/services/notifications';
import { useServices } from '@/services/services-context';
import { useReminderSetting } from './reminder-setting';

const ID_PREFIX = 'plan-reminder-';
const NO_WORKOUTS: ScheduledWorkout[] = [];

function getReminderId(day: DayNumber): string {
  return ID_PREFIX + formatDay(day);
}

/** Makes the pending reminders those of `schedule`, and removes today's once nothing is due today. */
async function replaceReminders(
  notifications: Notifications,
  schedule: readonly ScheduledWorkout[],
  minuteOfDay: number,
  today: DayNumber,
): Promise<void> {
  const upcoming = schedule.filter(({ day }) => getLocalDate(day, minuteOfDay) > new Date());
  const upcomingIds = upcoming.map(({ day }) => getReminderId(day));
  const staleIds = (await notifications.listScheduledIds()).filter(
    (id) => id.startsWith(ID_PREFIX) && !upcomingIds.includes(id),
  );
  if (schedule[0]?.day !== today) staleIds.push(getReminderId(today));

  for (const id of staleIds) await notifications.cancel(id);
  for (const { day, workout } of upcoming) {
    // A missed workout moves, so only the first reminder can know its workout.
    const isNext = day === schedule[0]?.day;
    await notifications.schedule({
      id: getReminderId(day),
      channel: 'reminders',
      title: isNext ? `Today: ${workout.name}` : 'Today is a training day',
      body: isNext ? describePlanWorkout(workout) : 'Your workout is ready when you are.',
      path: '/plan/workout',
      trigger: { localTime: getLocalDate(day, minuteOfDay) },
    });
  }
}

let lastUpdate = Promise.resolve();

/** Updates run one at a time, or an earlier one could restore a reminder that a later one removed. */
function enqueueUpdate(...parameters: Parameters<typeof replaceReminders>): void {
  lastUpdate = lastUpdate
    .then(() => replaceReminders(...parameters))
    .catch((error: unknown) => console.warn('Scheduling the reminders failed', error));
}

/** Keeps a reminder scheduled for each training day of the next four weeks. It renders nothing. */
export function ReminderScheduler() {
  const { notifications } = useServices();
  const authenticator = useAuthenticator();
  const activePlan = useActivePlan();
  const today = useToday();
  const [{ isEnabled, minuteOfDay }] = useReminderSetting();
  const isAllowed = useNotificationPermission() !== 'denied';
  const schedule = (isEnabled && isAllowed && activePlan?.schedule) || NO_WORKOUTS;

  useEffect(
    () => enqueueUpdate(notifications, schedule, minuteOfDay, today),
    [notifications, schedule, minuteOfDay, today],
  );

  useEffect(
    () =>
      authenticator.subscribe(({ status }) => {
        if (status !== 'signedIn') enqueueUpdate(notifications, NO_WORKOUTS, minuteOfDay, today);
      }),
    [authenticator, notifications, minuteOfDay, today],
  );
  return null;
}
