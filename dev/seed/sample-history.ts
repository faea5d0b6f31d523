import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { getWeek, listDays, listWeeks } from '@fitness/domain/statistics';
import type { Workout } from '@fitness/domain/workouts';

import {
  recordBubbleGame,
  type RecordedSession,
  recordRun,
  recordWorkoutSession,
} from './sample-sessions';

const WEEK_COUNT = 12;
const START_MINUTE_OF_DAY = 7 * 60 + 15;

/** Monday, Wednesday and Friday; Sunday is 0. Each has the workout at the same index. */
export const LIFTING_WEEKDAYS = [1, 3, 5];
const GAME_WEEKDAY = 4;
const RUN_WEEKDAY = 6;

function recordDay(start: Date, weekIndex: number, workouts: readonly Workout[]) {
  const effort = 0.75 + (0.25 * weekIndex) / (WEEK_COUNT - 1);
  const weekday = start.getDay();
  const workout = workouts[LIFTING_WEEKDAYS.indexOf(weekday)];
  if (workout) return recordWorkoutSession(start, workout, effort);
  if (weekday === RUN_WEEKDAY && weekIndex % 4 !== 0)
    return recordRun(start, 6200 * effort, 2.4 + 0.6 * effort);
  if (weekday === GAME_WEEKDAY && weekIndex % 3 === 0)
    return recordBubbleGame(start, Math.round(42 * effort));
  return null;
}

/** Generates 12 weeks of slowly improving training. Today's workout is still to do. */
export function generateHistory(workouts: readonly Workout[], now: Date): RecordedSession[] {
  const lastWeek = getWeek(subDays(now, 1), 'monday');
  return listWeeks(lastWeek, WEEK_COUNT).flatMap((week, weekIndex) =>
    listDays(week)
      .filter((day) => day.start < startOfDay(now))
      .flatMap(
        (day) => recordDay(addMinutes(day.start, START_MINUTE_OF_DAY), weekIndex, workouts) ?? [],
      ),
  );
}
