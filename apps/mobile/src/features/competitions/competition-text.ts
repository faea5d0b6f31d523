import type { DistanceUnit } from '@fitness/domain/common';
import {
  type CompetitionRules,
  type CompetitionSchedule,
  type CompetitionState,
  getCompetitionState,
  type Metric,
} from '@fitness/domain/competitions';
import { createExerciseReference, getExerciseName } from '@fitness/domain/exercises';

import {
  formatClock,
  formatCount,
  formatDayAndMonth,
  formatDistance,
  formatNumber,
  getDistanceQuantity,
} from '@/ui/format';
import { colors } from '@/ui/tokens';

const MINUTES_PER_DAY = 24 * 60;
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

const STATE_APPEARANCES: Record<CompetitionState, { label: string; color: string }> = {
  draft: { label: 'Draft', color: colors.warning },
  upcoming: { label: 'Upcoming', color: colors.rest },
  live: { label: 'Live', color: colors.live },
  closed: { label: 'Closed', color: colors.textMuted },
  cancelled: { label: 'Cancelled', color: colors.textMuted },
};

/** "1st", "12th", "1,022nd". */
export function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return formatNumber(rank) + (isTeen ? 'th' : (ORDINAL_SUFFIXES[rank % 10] ?? 'th'));
}

/** "2 d 4 h", "3 h 5 min", "12 min". */
function formatTimeUntil(timestamp: string, now: Date): string {
  const totalMinutes = Math.max(1, Math.ceil((Date.parse(timestamp) - now.getTime()) / 60_000));
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (days > 0) return hours === 0 ? `${days} d` : `${days} d ${hours} h`;
  if (hours > 0) return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
  return `${minutes} min`;
}

/** Returns the state at `now` with its label and colour, and `text` such as "Live · 2 d 4 h left". */
export function describeStatus(schedule: CompetitionSchedule, now: Date) {
  const state = getCompetitionState(schedule, now.getTime());
  const details: Record<CompetitionState, string> = {
    draft: ' · not published',
    upcoming: ` · in ${formatTimeUntil(schedule.startsAt, now)}`,
    live: ` · ${formatTimeUntil(schedule.endsAt, now)} left`,
    closed: ` · ${formatDayAndMonth(new Date(schedule.endsAt))}`,
    cancelled: '',
  };
  const { label, color } = STATE_APPEARANCES[state];
  return { state, label, color, detail: details[state], text: label + details[state] };
}

/** The number alone, as the leaderboard shows it: "58", "24:10", "5.13". */
export function formatMetricNumber(
  metric: Metric,
  metricValue: number,
  unit: DistanceUnit,
): string {
  if (metric === 'time') return formatClock(metricValue);
  return metric === 'distance'
    ? getDistanceQuantity(metricValue, unit).value
    : formatNumber(metricValue);
}

/** "58 reps", "24:10", "5.13 km", "41 points". */
export function formatMetricValue(metric: Metric, metricValue: number, unit: DistanceUnit): string {
  if (metric === 'time') return formatClock(metricValue);
  if (metric === 'distance') return formatDistance(metricValue, unit);
  return formatCount(metricValue, metric === 'reps' ? 'rep' : 'point');
}

/** A short form of the rules: "Most reps", "Fastest 5 km". */
export function describeGoal(rules: CompetitionRules, unit: DistanceUnit): string {
  const { metric, targetDistanceM } = rules;
  if (targetDistanceM) return `Fastest ${formatDistance(targetDistanceM, unit)}`;
  const goals: Record<Metric, string> = {
    reps: 'Most reps',
    time: 'Fastest time',
    score: 'Highest score',
    distance: rules.sport === 'cycling' ? 'Longest ride' : 'Longest run',
  };
  return goals[metric];
}

function describeWinCondition(rules: CompetitionRules, unit: DistanceUnit): string {
  const { workout, exerciseId, targetDistanceM } = rules;
  const activity = rules.sport === 'cycling' ? 'ride' : 'run';
  const workoutName = workout ? `“${workout.name}”` : 'the workout';
  switch (rules.metric) {
    case 'reps': {
      const exerciseName = exerciseId && getExerciseName(createExerciseReference(exerciseId));
      const reps = exerciseName ? `${exerciseName.toLowerCase()} reps` : 'reps';
      return `Most ${reps} in one session${workout ? ` of ${workoutName}` : ''} wins`;
    }
    case 'score':
      return workout
        ? `Highest score in ${workoutName} wins, at one point a rep`
        : 'Most bubbles popped in one full-body bubble game wins';
    case 'distance':
      return `The longest single ${activity} wins`;
    case 'time':
      if (rules.sport === 'running' || rules.sport === 'cycling') {
        const distance = targetDistanceM ? formatDistance(targetDistanceM, unit) : 'distance';
        return `The fastest continuous ${distance} within one ${activity} wins`;
      }
      return `The fastest time to complete ${workoutName} wins, pauses included and no step skipped`;
  }
}

/** States the rules in one sentence. */
export function describeRules(rules: CompetitionRules, unit: DistanceUnit): string {
  return `${describeWinCondition(rules, unit)}${rules.isCameraOnly ? '; only reps that the camera sees count' : ''}.`;
}
