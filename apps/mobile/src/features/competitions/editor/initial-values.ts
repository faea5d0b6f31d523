import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';

import {
  type Competition,
  type CompetitionSettings,
  competitionSettingsSchema,
  type LinkedWorkout,
} from '@fitness/domain/competitions';
import { getWorkoutDefinition, type Workout } from '@fitness/domain/workouts';

import type { LocalStore } from '@/data/store/local-store';
import type { CompetitionTemplate } from './templates';
import type { CompetitionFormValues } from './use-competition-form';

const DEFAULT_DURATION_DAYS = 7;
const CHALLENGE_SETTINGS = {
  title: 'Push-up challenge',
  visibility: 'invite',
  exerciseId: 'push-up',
} as const;

export function copyWorkout(workout: Workout): LinkedWorkout {
  return { ...getWorkoutDefinition(workout), id: workout.id, levelScale: 1 };
}

/** Returns the settings of `template`, with a period that starts at `now`. */
export function createSettings(now: Date, template: CompetitionTemplate): CompetitionSettings {
  return {
    sport: 'bodyweight',
    metric: 'reps',
    scoring: 'best',
    goalValue: null,
    startsAt: startOfMinute(now).toISOString(),
    endsAt: addDays(startOfHour(now), template.durationDays).toISOString(),
    visibility: 'public',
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
export function createInitialValues(now: Date, friendId?: string): CompetitionFormValues {
  const settings = friendId ? CHALLENGE_SETTINGS : { title: '' };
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
  const period = {
    startsAt: start.toISOString(),
    endsAt: addMinutes(start, durationMinutes).toISOString(),
  };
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
