import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { stringify } from 'yaml';

import { CUSTOM_EXERCISE_ID, EXERCISES, isCameraCounted } from '../exercises';
import { workoutDefinitionSchema } from '../workouts/workout';
import { exportWorkouts } from './export-workouts';
import { importFile } from './import-file';
import { WORKOUT_BYTES } from './test-support';

describe('properties', () => {
  const OPTIONS = { seed: 7, numRuns: 400 };

  function expectValidResult(result) {
    if ('error' in result) expect(result.error).not.toBe('');
    else
      for (const { definition } of result.workouts)
        expect(workoutDefinitionSchema.safeParse(definition).error).toBeUndefined();
  }

  test('any YAML of workout-like keys gives valid workouts or an error', () => {
    const key = fc.constantFrom(
      ...'name exercises sets reps rest duration rounds superset type weight workouts group warmup tabata pyramid start peak Squat workout target defaults amrap Monday template_ref exercise <<'.split(
        ' ',
      ),
    );
    const scalar = fc.oneof(
      fc.integer({ min: -2, max: 70 }),
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        'squat',
        '3x10',
        '1:30',
        'tabata',
        'amrap',
        'rest',
        '20 kg',
        'emom',
        'each side',
        '2 rounds',
        '40/20 x 3',
        '0',
        '1e9',
        '0.001s',
        null,
      ),
    );
    const { node } = fc.letrec((tie) => ({
      node: fc.oneof(
        { maxDepth: 4 },
        scalar,
        fc.array(tie('node'), { maxLength: 4 }),
        fc.dictionary(key, tie('node'), { maxKeys: 5 }),
      ),
    }));

    fc.assert(
      fc.property(fc.dictionary(key, node), fc.array(node), (fields, exercises) =>
        expectValidResult(importFile('a.yml', strToU8(stringify({ exercises, ...fields })))),
      ),
      OPTIONS,
    );
  });

  test('any YAML syntax gives valid workouts or an error', () => {
    const token = fc.constantFrom(
      'exercises:',
      '\n',
      '  ',
      '- ',
      '[',
      ']',
      '{',
      '}',
      ': ',
      '? ',
      '&a ',
      '*a ',
      '!x ',
      '!!omap ',
      '!!pairs ',
      '!!set ',
      '!!binary ',
      '!!timestamp ',
      '<<',
      '---\n',
      '|',
      '"',
      ', ',
      '10 squats',
      '%YAML 1.1\n',
    );

    fc.assert(
      fc.property(fc.array(token, { maxLength: 14, size: 'max' }), (tokens) =>
        expectValidResult(importFile('a.yml', strToU8(tokens.join('')))),
      ),
      { ...OPTIONS, numRuns: 3000 },
    );
  });

  test('a zip with any damaged bytes gives valid workouts or an error', () => {
    const zip = zipSync({ 'a.yml': WORKOUT_BYTES, 'b.yml': [WORKOUT_BYTES, { level: 0 }] });
    const edit = fc.tuple(fc.nat(zip.length - 1), fc.nat(255));

    fc.assert(
      fc.property(fc.array(edit, { maxLength: 4 }), (edits) => {
        const damagedZip = zip.slice();
        for (const [offset, byte] of edits) damagedZip[offset] = byte;
        expectValidResult(importFile('a.zip', damagedZip));
      }),
      { ...OPTIONS, numRuns: 1500 },
    );
  });

  test('importing an export gives the same workouts', () => {
    const name = fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 30 }),
      fc.constantFrom('null', 'Rest', '1:30', 'wall_ball', 'a\n b', '10 squats'),
    );
    const createInteger = (min, max) => fc.integer({ min, max });
    const step = fc
      .record({
        exerciseId: fc.constantFrom(CUSTOM_EXERCISE_ID, 'squat', ...EXERCISES.map(({ id }) => id)),
        customName: fc.option(name, { freq: 2 }),
        target: createInteger(1, 1000),
        hasRepTarget: fc.boolean(),
        bpm: createInteger(30, 200),
        restSec: createInteger(0, 3600),
        plannedRepCount: fc.option(createInteger(1, 1000), { freq: 2 }),
        plannedWeightKg: fc.option(fc.double({ min: 0.5, max: 500, noNaN: true }), { freq: 2 }),
        annotations: fc.record(
          {
            isOpen: fc.constant(true),
            isWarmUp: fc.boolean(),
            supersetId: fc.constantFrom('A', '1'),
            note: name,
            customTraits: fc.constant({ type: 'timed', primaryMuscles: [], secondaryMuscles: [] }),
          },
          { requiredKeys: [] },
        ),
      })
      .map(({ annotations, ...fields }) => ({ ...fields, ...annotations }))
      .map(({ target, hasRepTarget, ...fields }) =>
        hasRepTarget && isCameraCounted(fields)
          ? { ...fields, targetReps: target, targetSec: null }
          : { ...fields, targetReps: null, targetSec: target },
      );
    const settings = fc.oneof(
      fc.record({ format: fc.constant('standard') }),
      fc.record({
        format: fc.constant('emom'),
        emom: fc.record({ intervalSec: createInteger(10, 600), roundCount: createInteger(5, 50) }),
      }),
      fc.record({ format: fc.constant('amrap'), amrapCapSec: createInteger(60, 3600) }),
      fc.record({
        format: fc.constant('tabata'),
        tabata: fc.record({
          workSec: createInteger(5, 600),
          restSec: createInteger(0, 600),
          roundCount: createInteger(5, 50),
        }),
      }),
      fc.record({
        format: fc.constant('pyramid'),
        pyramid: fc.record({
          startReps: createInteger(1, 4),
          peakReps: createInteger(5, 9),
          repIncrement: createInteger(2, 50),
        }),
      }),
    );
    const definition = fc
      .tuple(
        name,
        fc.array(step, { minLength: 1, maxLength: 5 }),
        settings,
        fc.double({ min: 0.5, max: 1.5, noNaN: true }),
      )
      .map(
        ([name, steps, fields, levelScale]) =>
          workoutDefinitionSchema.safeParse({
            name,
            steps,
            levelScale,
            tabata: null,
            amrapCapSec: null,
            pyramid: null,
            ...fields,
          }).data,
      )
      .filter((value) => value !== undefined);

    fc.assert(
      fc.property(fc.array(definition, { minLength: 1, maxLength: 3 }), (definitions) => {
        expect(importFile('a.yml', strToU8(exportWorkouts(definitions)))).toEqual({
          workouts: definitions.map((expected) => ({
            definition: expected,
            conversions: [],
            stepSources: [],
          })),
          skippedEntries: [],
        });
      }),
      OPTIONS,
    );
  });
});
