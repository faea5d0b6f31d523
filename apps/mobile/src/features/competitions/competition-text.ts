import { minutesInDay } from 'date-fns/constants';

import type { DistanceUnit } from '@fitness/domain/common';
import {
  type CompetitionRules,
  type CompetitionSchedule,
  type CompetitionState,
  getCompetitionState,
  isOutdoorSport,
  type Metric,
} from '@fitness/domain/competitions';
import { createExerciseReference, getExerciseName } from '@fitness/domain/exercises';

import { formatDayAndMonth } from '@/ui/format';
import { colors } from '@/ui/tokens';
import { formatTargetValue } from './metric-text';

const MAX_DAY_COUNT_WITH_HOURS = 6;

const STATE_APPEARANCES: Record<CompetitionState, { label: string; color: string }> = {
  draft: { label: 'Draft', color: colors.warning },
  upcoming: { label: 'Upcoming', color: colors.rest },
  live: { label: 'Live', color: colors.live },
  closed: { label: 'Closed', color: colors.textMuted },
  cancelled: { label: 'Cancelled', color: colors.textMuted },
};

/** "20 d", "2 d 4 h", "3 h 5 min", "12 min". */
function formatTimeUntil(timestamp: string, now: Date): string {
  const totalMinutes = Math.max(1, Math.ceil((Date.parse(timestamp) - now.getTime()) / 60_000));
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (days > 0)
    return hours === 0 || days > MAX_DAY_COUNT_WITH_HOURS ? `${days} d` : `${days} d ${hours} h`;
  if (hours > 0) return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
  return `${minutes} min`;
}

/** Returns the state at `now` with its label and color, and `text` such as "Live · 2 d 4 h left". */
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

/** A short form of the rules: "Most reps", "Fastest 5 km". */
export function describeGoal(rules: CompetitionRules, unit: DistanceUnit): string {
  const { metric, targetDistanceM } = rules;
  if (targetDistanceM) return `Fastest ${formatTargetValue('distance', targetDistanceM, unit)}`;
  if (rules.scoring === 'total') return metric === 'reps' ? 'Total reps' : 'Total distance';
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
  const isTotal = rules.scoring === 'total';
  const workoutName = workout ? `“${workout.name}”` : 'the workout';
  switch (rules.metric) {
    case 'reps': {
      const exerciseName = exerciseId && getExerciseName(createExerciseReference(exerciseId));
      const reps = exerciseName ? `${exerciseName.toLowerCase()} reps` : 'reps';
      return `Most ${reps} ${isTotal ? 'across all sessions' : 'in one session'}${workout ? ` of ${workoutName}` : ''} wins`;
    }
    case 'score':
      return workout
        ? `Highest score in ${workoutName} wins, at one point a rep`
        : 'Most bubbles popped in one full-body bubble game wins';
    case 'distance':
      return isTotal
        ? `All ${activity}s add up, and the greatest distance wins`
        : `The longest single ${activity} wins`;
    case 'time':
      if (isOutdoorSport(rules.sport)) {
        const distance = targetDistanceM
          ? formatTargetValue('distance', targetDistanceM, unit)
          : 'distance';
        return `The fastest continuous ${distance} within one ${activity} wins`;
      }
      return `The fastest time to complete ${workoutName} wins, pauses included and no step skipped`;
  }
}

export function describeRules(rules: CompetitionRules, unit: DistanceUnit): string {
  const { metric, goalValue, isCameraOnly, isImportAllowed } = rules;
  return [
    `${describeWinCondition(rules, unit)}${isCameraOnly ? '; only reps that the camera sees count' : ''}.`,
    goalValue && `The goal is ${formatTargetValue(metric, goalValue, unit)} each.`,
    isImportAllowed && 'Imported sessions count, and are marked.',
  ]
    .filter(Boolean)
    .join(' ');
}
