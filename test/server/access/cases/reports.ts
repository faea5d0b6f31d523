import { reportContentEndpoint } from '@fitness/domain/reports';

import { buildWorkout } from '../../../factories';
import { defineAccessCase, expectForSignedInRoles } from '../access-case';

export const reportsAccessCases = [
  defineAccessCase({
    endpoint: reportContentEndpoint,
    expected: expectForSignedInRoles('hidden'),
    async arrange({ owner }) {
      const { id, name } = await owner.saveRecord('workouts', buildWorkout());
      const body = {
        contentType: 'workout',
        contentId: id,
        authorId: owner.id,
        reason: 'spam',
        note: 'Advert',
      } as const;
      return { input: { body }, marker: name };
    },
  }),
];
