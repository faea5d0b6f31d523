import { getSharedWorkoutEndpoint, searchSharedWorkoutsEndpoint } from '@fitness/domain/workouts';

import { buildWorkout } from '../../../factories';
import { defineAccessCase, expectForSignedInRoles } from '../access-case';

function defineWorkoutCases(isPublic: boolean) {
  const description = isPublic ? 'of a shared workout' : 'of a private workout';
  return [
    defineAccessCase({
      endpoint: searchSharedWorkoutsEndpoint,
      description,
      expected: expectForSignedInRoles(isPublic ? 'visible' : 'hidden'),
      async arrange({ owner }) {
        const workout = await owner.saveRecord('workouts', buildWorkout({ isPublic }));
        const query = {
          search: workout.name,
          format: workout.format,
          cursor: '999999999',
          limit: 10,
        };
        return { input: { query }, marker: workout.id };
      },
    }),
    defineAccessCase({
      endpoint: getSharedWorkoutEndpoint,
      description,
      expected: expectForSignedInRoles(isPublic ? 'visible' : 404),
      async arrange({ owner }) {
        const workout = await owner.saveRecord('workouts', buildWorkout({ isPublic }));
        return { input: { params: { authorId: owner.id, id: workout.id } }, marker: workout.name };
      },
    }),
  ];
}

export const workoutsAccessCases = [...defineWorkoutCases(true), ...defineWorkoutCases(false)];
