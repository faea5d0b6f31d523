import {
  createExerciseReference,
  CUSTOM_EXERCISE_ID,
  EXERCISES,
  type ExerciseReference,
} from '@fitness/domain/exercises';
import {
  AMRAP_CAP_SEC_RANGE,
  BPM_RANGE,
  createRepStep,
  createTimedStep,
  createWorkoutDefinition,
  nameSchema,
  PYRAMID_INCREMENT_RANGE,
  PYRAMID_REPS_RANGE,
  REST_SEC_RANGE,
  TABATA_REST_SEC_RANGE,
  TABATA_ROUND_COUNT_RANGE,
  TABATA_WORK_SEC_RANGE,
  TARGET_REPS_RANGE,
  TARGET_SEC_RANGE,
  workoutDefinitionSchema,
} from '@fitness/domain/workouts';
import fc from 'fast-check';

const nameArbitrary = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 20 })
  .filter((name) => nameSchema.safeParse(name).data === name);

const referenceArbitrary: fc.Arbitrary<ExerciseReference> = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(...EXERCISES.map(({ id }) => createExerciseReference(id))),
  },
  {
    weight: 1,
    arbitrary: nameArbitrary.map((customName) => ({ exerciseId: CUSTOM_EXERCISE_ID, customName })),
  },
);

const stepOptionsArbitrary = fc.record({
  bpm: fc.integer(BPM_RANGE),
  restSec: fc.integer(REST_SEC_RANGE),
  plannedRepCount: fc.option(fc.integer(TARGET_REPS_RANGE), { freq: 2 }),
  plannedWeightKg: fc.option(
    fc.integer({ min: 2, max: 2000 }).map((quarterCount) => quarterCount / 4),
    { freq: 2 },
  ),
});

const stepArbitrary = fc.oneof(
  fc
    .tuple(referenceArbitrary, fc.integer(TARGET_REPS_RANGE), stepOptionsArbitrary)
    .map((parameters) => createRepStep(...parameters)),
  fc
    .tuple(referenceArbitrary, fc.integer(TARGET_SEC_RANGE), stepOptionsArbitrary)
    .map((parameters) => createTimedStep(...parameters)),
);

export const pyramidSettingsArbitrary = fc
  .record({
    startReps: fc.integer(PYRAMID_REPS_RANGE),
    peakReps: fc.integer(PYRAMID_REPS_RANGE),
    repIncrement: fc.integer(PYRAMID_INCREMENT_RANGE),
  })
  .filter(({ startReps, peakReps }) => peakReps > startReps);

const formatFieldsArbitrary = fc.oneof(
  fc.constant({ format: 'standard' as const }),
  fc.record({
    format: fc.constant('tabata' as const),
    tabata: fc.record({
      workSec: fc.integer(TABATA_WORK_SEC_RANGE),
      restSec: fc.integer(TABATA_REST_SEC_RANGE),
      roundCount: fc.integer(TABATA_ROUND_COUNT_RANGE),
    }),
  }),
  fc.record({
    format: fc.constant('amrap' as const),
    amrapCapSec: fc.integer(AMRAP_CAP_SEC_RANGE),
  }),
  fc.record({ format: fc.constant('pyramid' as const), pyramid: pyramidSettingsArbitrary }),
);

/** Generates definitions of all four formats that `workoutDefinitionSchema` accepts. */
export const workoutDefinitionArbitrary = fc
  .tuple(
    fc.record({
      name: nameArbitrary,
      steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 8 }),
      levelScale: fc.integer({ min: 5, max: 15 }).map((tenthCount) => tenthCount / 10),
    }),
    formatFieldsArbitrary,
  )
  .map(([fields, formatFields]) => createWorkoutDefinition({ ...fields, ...formatFields }))
  .filter((definition) => workoutDefinitionSchema.safeParse(definition).success);
