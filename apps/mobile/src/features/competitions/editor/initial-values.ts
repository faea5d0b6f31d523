import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';

import {
  type Competition,
  competitionSettingsSchema,
  type LinkedWorkout,
} from '@fitness/domain/competitions';
import { getWorkoutDefinition, type Workout } from '@fitness/domain/workouts';

import type { LocalStore } from '@/data/store/local-store';
import type { CompetitionFormValues } from './use-competition-form';

const DEFAULT_DURATION_DAYS = 7;

export function copyWorkout(workout: Workout): LinkedWorkout {
  return { ...getWorkoutDefinition(workout), id: workout.id, levelScale: 1 };
}

/** With `friendId`, the result is a challenge that can be published as it is. */
export function createInitialValues(now: Date, friendId?: string): CompetitionFormValues {
  return {
    settings: {
      title: friendId ? 'Push-up challenge' : '',
      sport: 'bodyweight',
      metric: 'reps',
      scoring: 'best',
      goalValue: null,
      startsAt: startOfMinute(now).toISOString(),
      endsAt: addDays(startOfHour(now), DEFAULT_DURATION_DAYS).toISOString(),
      visibility: friendId ? 'invite' : 'public',
      exerciseId: friendId ? 'push-up' : null,
      targetDistanceM: null,
      isCameraOnly: true,
      isImportAllowed: false,
      workout: null,
      location: null,
    },
    inviteeIds: friendId ? [friendId] : [],
  };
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
    inviteeIds: [],
  };
}
