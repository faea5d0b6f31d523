import { expect, test } from 'vitest';

import { createExerciseReference } from '../exercises/exercise-reference';
import { createEmptySessionDraft, createManualSession } from '../sessions/session-draft';
import { createEmptySetDraft } from '../sessions/set-draft';
import { createStepsFromHistory, listPastSets } from './exercise-history';

const plank = createExerciseReference('plank');

test('a hold that was logged afterwards is a past set', () => {
  const session = createManualSession(crypto.randomUUID(), 'bodyweight', {
    ...createEmptySessionDraft('bodyweight', '2025-03-03T18:00:00.000Z'),
    sets: [{ ...createEmptySetDraft(plank), durationSec: 65 }],
  });

  expect(listPastSets(session, 'plank')).toMatchObject([{ durationSec: 65 }]);
});

test("an added hold starts from last time's duration", () => {
  const sets = [{ isWarmUp: false, repCount: 0, durationSec: 65, weightKg: null }];

  expect(createStepsFromHistory(plank, { sets, progression: null })).toMatchObject([
    { targetSec: 65 },
  ]);
});
