import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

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
/** A week's first session has ended this many hours after its start. */
const FIRST_SESSION_END_HOUR = 9;

/** The training days of each week, as indexes from Monday. The pattern repeats. */
const TRAINING_DAY_PATTERNS = [
  [0, 2, 4],
  [0, 2, 3, 5],
  [1, 3, 5],
  [0, 2, 3, 4, 5],
  [0, 3, 5],
  [0, 2, 3, 5],
];
const RUN_DAY_INDEX = 5;
const GAME_DAY_INDEX = 4;

/** Generates 12 weeks of slowly improving training that ends before `now`. */
export function generateHistory(workouts: readonly Workout[], now: Date): RecordedSession[] {
  const lastWeek = getWeek(subHours(now, FIRST_SESSION_END_HOUR), 'monday');
  const history = listWeeks(lastWeek, WEEK_COUNT).flatMap((week, weekIndex) => {
    const effort = 0.65 + (0.35 * weekIndex) / (WEEK_COUNT - 1);
    const dayIndexes = TRAINING_DAY_PATTERNS[weekIndex % TRAINING_DAY_PATTERNS.length] ?? [];
    return listDays(week).flatMap((day, dayIndex) => {
      const start = addMinutes(day.start, START_MINUTE_OF_DAY);
      const workout = workouts[dayIndexes.indexOf(dayIndex) % workouts.length];
      if (workout === undefined) return [];
      if (dayIndex === RUN_DAY_INDEX) return recordRun(start, 6200 * effort, 2.4 + 0.6 * effort);
      if (dayIndex === GAME_DAY_INDEX) return recordBubbleGame(start, Math.round(42 * effort));
      return recordWorkoutSession(start, workout, effort);
    });
  });
  return history.filter(({ session }) => new Date(session.endedAt) < now);
}
