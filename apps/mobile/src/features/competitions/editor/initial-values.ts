import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';

import {
  type Competition,
  type CompetitionSettings,
  competitionSettingsSchema,
  type LinkedWorkout,
  type Visibility,
} from '@fitness/domain/competitions';
import { getWorkoutDefinition, type Workout } from '@fitness/domain/workouts';

import type { LocalStore } from '@/data/store/local-store';
import type { CompetitionTemplate } from './templates';
import type { CompetitionFormValues } from './use-competition-form';

const DEFAULT_DURATION_DAYS = 7;
const CHALLENGE_SETTINGS = { title: 'Push-up challenge', exerciseId: 'push-up' };

export function copyWorkout(workout: Workout): LinkedWorkout {
  return { ...getWorkoutDefinition(workout), id: workout.id, levelScale: 1 };
}

/** Returns 23:59 on the day `dayCount` days after `now`, so that the whole last day counts. */
function getLastMinute(now: Date, dayCount: number): Date {
  return startOfMinute(endOfDay(addDays(now, dayCount)));
}

/** Returns the settings of `template`, with a period that starts at `now`. */
export function createSettings(now: Date, template: CompetitionTemplate): CompetitionSettings {
  return {
    sport: 'bodyweight',
    metric: 'reps',
    scoring: 'best',
    goalValue: null,
    startsAt: startOfMinute(now).toISOString(),
    endsAt: getLastMinute(now, template.durationDays).toISOString(),
    visibility: 'invite',
    exerciseId: null,
    targetDistanceM: null,
    isCameraOnly: true,
    isImportAllowed: false,
    workout: null,
    location: null,
    ...template.settings,
  };
}

/** With `friendId`, the result is a challenge that can be published as it is. */
export function createInitialValues(
  now: Date,
  { friendId, isPublic }: { friendId?: string; isPublic: boolean },
): CompetitionFormValues {
  const visibility: Visibility = isPublic ? 'public' : 'invite';
  const settings = friendId ? CHALLENGE_SETTINGS : { title: '', visibility };
  return {
    settings: createSettings(now, { durationDays: DEFAULT_DURATION_DAYS, settings }),
    inviteeIds: friendId ? [friendId] : [],
  };
}

/** The same rules for as long again, from `now`. */
export function createRematchValues(
  now: Date,
  competition: Competition,
  inviteeIds: string[],
): CompetitionFormValues {
  const start = startOfMinute(now);
  const durationMinutes = differenceInMinutes(competition.endsAt, competition.startsAt, {
    roundingMethod: 'ceil',
  });
  const end =
    durationMinutes < minutesInDay
      ? addMinutes(start, durationMinutes)
      : getLastMinute(now, differenceInCalendarDays(competition.endsAt, competition.startsAt));
  const period = { startsAt: start.toISOString(), endsAt: end.toISOString() };
  return { settings: { ...competitionSettingsSchema.parse(competition), ...period }, inviteeIds };
}

/** A draft takes the current version of its workout, because the copy is made at publication. */
export function readInitialValues(
  store: LocalStore,
  competition: Competition,
): CompetitionFormValues {
  const settings = competitionSettingsSchema.parse(competition);
  const original =
    competition.state === 'draft' && settings.workout && store.get('workouts', settings.workout.id);
  return {
    settings: original ? { ...settings, workout: copyWorkout(original) } : settings,
    inviteeIds: competition.draftInviteeIds,
  };
}
