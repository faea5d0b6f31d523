import fc from 'fast-check';

import { createOpenSet, createRepStep, createTimedStep } from '../workouts/create-step';
import type { SessionRequest } from './plan';
import {
  ATTEMPT,
  BENCH_PRESS,
  createRequest,
  LUNGE,
  SLED_PUSH,
  SQUAT,
  START_TIME_MS,
} from './test-support';
import type { SessionAction, SessionEvent } from './types';

const steps = fc.array(
  fc
    .record({
      createStep: fc.constantFrom(
        createRepStep,
        createRepStep,
        createTimedStep,
        (exercise, _, options) => createOpenSet(exercise, options),
      ),
      exercise: fc.constantFrom(SQUAT, BENCH_PRESS, SLED_PUSH),
      target: fc.integer({ min: 1, max: 8 }),
      restSec: fc.constantFrom(0, 1, 20),
      plannedWeightKg: fc.constantFrom(null, 40, 60),
      isWarmUp: fc.constantFrom(false, false, true),
    })
    .map(({ createStep, exercise, target, ...options }) => createStep(exercise, target, options)),
  { minLength: 1, maxLength: 8 },
);

const formatFields = fc.constantFrom<Parameters<typeof createRequest>[1]>(
  {},
  {},
  { format: 'emom', emom: { intervalSec: 15, roundCount: 8 } },
  { format: 'tabata', tabata: { workSec: 20, restSec: 10, roundCount: 8 } },
  { format: 'amrap', amrapCapSec: 300 },
  { format: 'pyramid', pyramid: { startReps: 1, peakReps: 3, repIncrement: 1 } },
);

const workoutRequests = fc.tuple(steps, formatFields).map((args) => createRequest(...args));
export const requests = fc.oneof<fc.Arbitrary<SessionRequest>[]>(
  workoutRequests,
  workoutRequests,
  workoutRequests.map((request) => ({ ...request, attempt: ATTEMPT })),
  fc.constantFrom({ exerciseId: 'squat' }, { isEmpty: true }, { isFreeTraining: true }),
);

const setIds = fc.nat(9);
const setActions = fc
  .tuple(setIds, setIds)
  .chain(([setId, otherId]) =>
    fc.constantFrom<SessionAction>(
      { type: 'logSet', setId },
      { type: 'logSet', setId: otherId },
      { type: 'selectSet', setId },
      { type: 'setLoad', setId, load: { weightKg: 33, scannedCode: null } },
      { type: 'confirmSet', setId, set: { repCount: otherId, weightKg: otherId % 2 ? 55 : null } },
      { type: 'setRpe', setId, rpe: 8.5 },
      { type: 'setDuration', setId, durationSec: otherId },
      { type: 'setNote', setId, note: otherId % 2 ? ' Slow ' : '' },
      { type: 'setWarmUp', setId, isWarmUp: otherId % 2 === 0 },
      { type: 'copySets', setIds: [setId], afterSetId: otherId },
      { type: 'addSteps', steps: [createRepStep(LUNGE, 3, { restSec: 5 })], history: {} },
      { type: 'removeSets', setIds: [setId] },
      { type: 'moveSets', setIds: [setId], beforeSetId: otherId },
      { type: 'swapExercise', setIds: [setId, otherId], exercise: SLED_PUSH, history: {} },
    ),
  );

const createActions = (weight: number, ...actions: SessionAction[]) => ({
  weight,
  arbitrary: fc.constantFrom(...actions),
});

const actions = fc.oneof(
  createActions(60, { type: 'cameraRep', depth: 0.9, durationMs: 1500 }, { type: 'tick' }),
  createActions(
    30,
    { type: 'manualRep' },
    { type: 'removeRep' },
    { type: 'resume' },
    { type: 'start' },
  ),
  createActions(
    20,
    { type: 'skip' },
    { type: 'previous' },
    { type: 'extendRest' },
    { type: 'pause' },
  ),
  createActions(
    20,
    { type: 'cancelAutoAdvance' },
    { type: 'setTimerMode', isTimerMode: true },
    { type: 'setTimerMode', isTimerMode: false },
    { type: 'setLoad', load: { weightKg: 20, scannedCode: '20' } },
    { type: 'setLoad', load: { weightKg: 7.5, scannedCode: null } },
    { type: 'setLoad', load: null },
    { type: 'confirmSet', set: { repCount: 3, weightKg: 40 } },
  ),
  createActions(
    10,
    { type: 'startTimer' },
    { type: 'setCameraOff', isCameraOff: true },
    { type: 'setCameraOff', isCameraOff: false },
    { type: 'setForeground', isForeground: true },
    { type: 'setForeground', isForeground: false },
  ),
  createActions(
    10,
    { type: 'setHoldStatus', holdStatus: 'held' },
    { type: 'setHoldStatus', holdStatus: 'released' },
    { type: 'startRecognizedSet', exercise: SQUAT, history: {}, ageMs: 4000 },
    { type: 'endRecognizedSet' },
  ),
  { weight: 40, arbitrary: setActions },
  createActions(1, { type: 'end' }),
);

const delaysMs = fc.oneof(
  { weight: 30, arbitrary: fc.integer({ min: 0, max: 3000 }) },
  { weight: 1, arbitrary: fc.integer({ min: -60_000, max: 60_000 }) },
);

export const eventSequences = fc
  .array(fc.tuple(actions, delaysMs), { maxLength: 150, size: 'max' })
  .map((entries): SessionEvent[] => {
    let timestampMs = START_TIME_MS;
    return entries.map(([action, delayMs]) => ({
      ...action,
      timestampMs: (timestampMs += delayMs),
    }));
  });
