import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumBy } from '../common/numbers';
import { sessionSchema } from '../sessions/session';
import { createOpenSet, createRepStep, createTimedStep } from '../workouts/create-step';
import { advanceClock } from './clock';
import { createSessionPlan, type SessionRequest } from './plan';
import { reduceSession } from './reducer';
import { getEndedSession } from './result';
import { hasEnded, hasFixedIntervals, isAttempt, isCountingReps, isResting } from './rules';
import { getShownSet } from './sets';
import { createSessionState } from './state';
import {
  ATTEMPT,
  BENCH_PRESS,
  createRequest,
  LUNGE,
  SESSION_ID,
  SLED_PUSH,
  SQUAT,
  START_TIME_MS,
} from './test-support';
import type { SessionAction, SessionEvent, SessionState, SessionStatus } from './types';

const LEGAL_NEXT_STATUSES: Record<SessionStatus, SessionStatus[]> = {
  ready: ['ready', 'running', 'paused', 'finished', 'discarded'],
  running: ['running', 'paused', 'finished', 'discarded'],
  paused: ['paused', 'running', 'finished', 'discarded'],
  finished: ['finished'],
  discarded: ['discarded'],
};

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
const requests = fc.oneof<fc.Arbitrary<SessionRequest>[]>(
  workoutRequests,
  workoutRequests,
  workoutRequests.map((request) => ({ ...request, attempt: ATTEMPT })),
  fc.constantFrom({ exerciseId: 'squat' }, { isEmpty: true }, { isFreeTraining: true }),
);

const HISTORY = {
  'bench-press': {
    sets: [{ isWarmUp: false, repCount: 8, durationSec: 30, weightKg: 50 }],
    progression: {
      kind: 'advance',
      startedAt: new Date(0).toISOString(),
      sets: [{ plannedWeightKg: 40, previousWeightKg: 40, repCount: 8, weightKg: 42.5 }],
    },
  },
};

const setIds = fc.nat(9);
const setActions = fc
  .tuple(setIds, setIds)
  .chain(([setId, otherId]) =>
    fc.constantFrom(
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

const eventSequences = fc
  .array(fc.tuple(actions, delaysMs), { maxLength: 150, size: 'max' })
  .map((entries): SessionEvent[] => {
    let timestampMs = START_TIME_MS;
    return entries.map(([action, delayMs]) => ({
      ...action,
      timestampMs: (timestampMs += delayMs),
    }));
  });

/** Calls `check` for every event of random sequences in random sessions. */
function assertForEachEvent(
  check: (state: SessionState, event: SessionEvent, nextState: SessionState) => boolean,
) {
  const property = fc.property(requests, eventSequences, (request, events) => {
    let state = createSessionState({ ...createSessionPlan(SESSION_ID, request), history: HISTORY });
    return events.every((event) => {
      const previousState = state;
      state = reduceSession(state, event);
      return check(previousState, event, state);
    });
  });
  expect(fc.check(property, { seed: 1, numRuns: 200 }).counterexample).toBeNull();
}

const countReps = (state: SessionState) => sumBy(state.sets, (set) => set.repCount);
const computeSetTonnageKg = (set) =>
  sumBy(set.weightEntries, (entry) => entry.weightKg * entry.repCount);

/** The events by which the user states, repeats or removes a set. */
const CORRECTION_TYPES = ['logSet', 'confirmSet', 'previous', 'selectSet', 'removeSets'];

describe('reduceSession over random event sequences', () => {
  it('changes status only along the legal transitions', () => {
    assertForEachEvent((state, _, next) => LEGAL_NEXT_STATUSES[state.status].includes(next.status));
  });

  it('keeps every count non-negative and consistent', () => {
    assertForEachEvent((_state, _event, next) =>
      next.sets.every(
        (step) =>
          step.cameraRepCount >= 0 &&
          step.manualRepCount >= 0 &&
          step.repCount === step.cameraRepCount + step.manualRepCount &&
          step.cameraReps.length === step.cameraRepCount &&
          step.repCount >= sumBy(step.weightEntries, (entry) => entry.repCount) &&
          step.weightEntries.every((entry) => entry.repCount > 0),
      ),
    );
  });

  it('loses no rep unless the user corrects the count', () => {
    assertForEachEvent((state, event, next) => {
      const change = countReps(next) - countReps(state);
      if (CORRECTION_TYPES.includes(event.type)) return true;
      // Leaving a repeated set restores its earlier reps.
      if (state.sets.some((set) => set.replacedResult)) return change >= -1;
      if (event.type === 'removeRep') return change === 0 || change === -1;
      if (event.type === 'manualRep') return change === 0 || change === 1;
      const isCounted =
        event.type === 'cameraRep' && isCountingReps(advanceClock(state, event.timestampMs));
      return change === (isCounted ? 1 : 0);
    });
  });

  it('logs each new rep at the weight that its set showed', () => {
    assertForEachEvent((state, event, next) => {
      if (!['cameraRep', 'manualRep', 'logSet'].includes(event.type)) return true;
      return advanceClock(state, event.timestampMs).sets.every((set, index) => {
        const addedRepCount = next.sets[index].repCount - set.repCount;
        if (addedRepCount <= 0 || (set.replacedResult && event.setId !== set.id)) return true;
        const addedKg = computeSetTonnageKg(next.sets[index]) - computeSetTonnageKg(set);
        return addedKg === addedRepCount * (getShownSet(set).weightKg ?? 0);
      });
    });
  });

  it('shows the last logged weight for every set that has ended', () => {
    assertForEachEvent((_state, _event, next) =>
      next.sets
        .filter((set) => set.status !== 'pending' && set.repCount > 0)
        .every(({ load, repCount, weightEntries }) =>
          load === null
            ? sumBy(weightEntries, (entry) => entry.repCount) < repCount
            : weightEntries.at(-1)?.weightKg === load.weightKg,
        ),
    );
  });

  it('logs the reps that a set showed', () => {
    assertForEachEvent((state, event, next) => {
      if (event.type !== 'logSet') return true;
      const findSet = ({ sets }) => sets.find(({ id }) => id === event.setId);
      const set = findSet(advanceClock(state, event.timestampMs));
      return (
        !set ||
        findSet(next).status === set.status ||
        findSet(next).repCount === getShownSet(set).repCount
      );
    });
  });

  it('has a pending upcoming set exactly while it is not idle', () => {
    assertForEachEvent((_state, _event, next) => {
      if (hasEnded(next)) return true;
      return next.phase === 'idle'
        ? next.sets.every((set) => set.status !== 'pending')
        : next.sets[next.setIndex].status === 'pending';
    });
  });

  it('keeps the steps of an attempt', () => {
    assertForEachEvent(
      ({ plan }, _, next) =>
        !isAttempt(plan) ||
        next.sets.every((set, index) => set.step === plan.steps[index % plan.steps.length]),
    );
  });

  it('keeps every timer within its bounds', () => {
    assertForEachEvent(
      (state, event, next) =>
        (next.activeMs >= state.activeMs ||
          (event.type === 'previous' && hasFixedIntervals(state.plan))) &&
        next.activeMs <= next.elapsedMs &&
        next.activeMs <= (next.plan.capSec ?? Infinity) * 1000 &&
        next.countdownMs >= 0 &&
        (hasEnded(next) || next.phase === 'idle' || isResting(next) === next.restRemainingMs > 0),
    );
  });

  it('reaches the same state with and without ticks between events', () => {
    assertForEachEvent((state, event, next) => {
      if (event.timestampMs < state.clockMs) return true;
      const timestampMs = Math.round((state.clockMs + event.timestampMs) / 2);
      const tickedState = reduceSession(reduceSession(state, { type: 'tick', timestampMs }), event);
      return JSON.stringify(tickedState) === JSON.stringify(next);
    });
  });

  it('yields a valid session whenever it is ended', () => {
    assertForEachEvent((_, { timestampMs }, next) => {
      const session = getEndedSession(reduceSession(next, { type: 'end', timestampMs }));
      return session === null
        ? next.startedAtMs === null
        : sessionSchema.safeParse(session).success;
    });
  });
});
