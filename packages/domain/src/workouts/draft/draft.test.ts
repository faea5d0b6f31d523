import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildStep } from '../../../../../test/factories';
import { convertToKilograms } from '../../common/units';
import { createExerciseReference } from '../../exercises/exercise-reference';
import { createDraft, flattenDraft } from './convert-draft';
import {
  addExercises,
  changeRoundCount,
  linkWithNextGroup,
  moveWithinGroup,
  removeExercise,
  unlinkExercise,
} from './edit-groups';
import { addWarmUpSet, resizeWorkingSets, toggleWarmUp, updateSets } from './edit-sets';

const SQUAT = buildStep({ restSec: 60 });
const LUNGE = buildStep({ exerciseId: 'lunge', restSec: 90 });
const PUSH_UP = buildStep({ exerciseId: 'push-up', restSec: 45 });

const buildDraft = (steps) => createDraft({ format: 'standard', steps });
const describeDraft = (draft) =>
  flattenDraft(draft, 'standard').map((step) => `${step.exerciseId} ${step.restSec}`);
const buildSuperset = () => linkWithNextGroup(buildDraft([SQUAT, LUNGE]), 0);

describe('flattenDraft', () => {
  it('restores the order of any working sets', () => {
    const stepArbitrary = fc.record({
      exerciseId: fc.constantFrom('squat', 'lunge', 'push-up'),
      supersetId: fc.constantFrom('a', 'a', 'a', 'b', undefined),
    });
    fc.assert(
      fc.property(fc.array(stepArbitrary, { maxLength: 12 }), (fieldsList) => {
        const steps = fieldsList.map((fields, index) => buildStep({ ...fields, restSec: index }));
        expect(flattenDraft(buildDraft(steps), 'standard').map((step) => step.restSec)).toEqual(
          steps.map((step) => step.restSec),
        );
      }),
      { numRuns: 500 },
    );
  });

  it('gives a format other than standard one step for each exercise', () => {
    const draft = addExercises([], ['squat', 'lunge'].map(createExerciseReference), 'standard');
    expect(flattenDraft(draft, 'pyramid')).toHaveLength(2);
  });

  it('keeps the repeated steps of an AMRAP', () => {
    const steps = [SQUAT, SQUAT, LUNGE];
    expect(flattenDraft(createDraft({ format: 'amrap', steps }), 'amrap')).toEqual(steps);
  });

  it('omits a blank note', () => {
    expect(flattenDraft(buildDraft([{ ...SQUAT, note: ' ' }]), 'standard')).toStrictEqual([SQUAT]);
  });
});

describe('a superset', () => {
  it('alternates its exercises and rests after each round', () => {
    const draft = linkWithNextGroup(buildDraft([SQUAT, SQUAT, LUNGE]), 0);
    expect(describeDraft(draft)).toEqual(['squat 0', 'lunge 90', 'squat 0', 'lunge 90']);
  });

  it('starts with its warm-up sets', () => {
    const draft = linkWithNextGroup(buildDraft([SQUAT, { ...LUNGE, isWarmUp: true }, LUNGE]), 0);
    expect(flattenDraft(draft, 'standard')[0]).toMatchObject({ isWarmUp: true });
  });

  it('grows into a circuit', () => {
    const draft = linkWithNextGroup(linkWithNextGroup(buildDraft([SQUAT, LUNGE, PUSH_UP]), 0), 0);
    expect(describeDraft(draft)).toEqual(['squat 0', 'lunge 0', 'push-up 45']);
  });

  it('changes the rounds of all its exercises', () => {
    expect(describeDraft(changeRoundCount(buildSuperset(), 1, 3))).toHaveLength(6);
  });

  it('gives an unlinked exercise the rest of a round', () => {
    expect(flattenDraft(unlinkExercise(buildSuperset(), 0), 'standard')).toStrictEqual([
      { ...SQUAT, restSec: 90 },
      LUNGE,
    ]);
  });

  it('keeps its rest when its last exercise is removed', () => {
    expect(describeDraft(removeExercise(buildSuperset(), 1))).toEqual(['squat 90']);
  });

  it('keeps its rest at the end of a reordered round', () => {
    expect(describeDraft(moveWithinGroup(buildSuperset(), 1, 0))).toEqual(['lunge 0', 'squat 90']);
  });
});

describe('resizeWorkingSets', () => {
  it('restores the sets that a smaller count removed just before', () => {
    const exercise = { id: 0, sets: [12, 10].map((targetReps) => buildStep({ targetReps })) };
    const { sets } = resizeWorkingSets(resizeWorkingSets(exercise, 1), 3);
    expect(sets.map((step) => step.targetReps)).toEqual([12, 10, 10]);
  });
});

describe('updateSets', () => {
  it('leaves the warm-up sets out of a change of the working sets', () => {
    const exercise = { id: 0, sets: [{ ...SQUAT, isWarmUp: true }, SQUAT] };
    const { sets } = updateSets(exercise, 'working', (step) => ({ ...step, targetReps: 5 }));
    expect(sets.map((step) => step.targetReps)).toEqual([10, 5]);
  });

  it('moves a set that becomes a warm-up before the working sets', () => {
    const exercise = { id: 0, sets: [SQUAT, { ...SQUAT, targetReps: 5 }] };
    expect(updateSets(exercise, 1, toggleWarmUp).sets[0]).toMatchObject({ targetReps: 5 });
  });
});

describe('addWarmUpSet', () => {
  const buildExercise = (plannedWeightKg) => ({
    id: 0,
    sets: [buildStep({ exerciseId: 'back-squat', plannedWeightKg })],
  });

  it('ramps up to the working weight', () => {
    const { sets } = addWarmUpSet(addWarmUpSet(buildExercise(82.5), 'kg'), 'kg');
    expect(sets.map((step) => step.plannedWeightKg)).toEqual([42.5, 57.5, 82.5]);
  });

  it("rounds to a weight step of the user's unit", () => {
    const { sets } = addWarmUpSet(buildExercise(convertToKilograms(188, 'lb')), 'lb');
    expect(sets[0].plannedWeightKg).toBe(convertToKilograms(95, 'lb'));
  });
});
