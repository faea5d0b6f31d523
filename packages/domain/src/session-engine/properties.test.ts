import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumBy } from '../common/numbers';
import { sessionSchema } from '../sessions/session';
import { createRepStep, createTimedStep } from '../workouts/create-step';
import { advanceClock } from './clock';
import { createSessionPlan, type SessionRequest } from './plan';
import { isCountingReps, reduceSession } from './reducer';
import { getEndedSession } from './result';
import { createSessionState, hasEnded, listStepProgress } from './state';
import {
  BENCH_PRESS,
  COMPETITION_ID,
  createRequest,
  LUNGE,
  SESSION_ID,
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
      createStep: fc.constantFrom(createRepStep, createTimedStep),
      exercise: fc.constantFrom(SQUAT, LUNGE, BENCH_PRESS),
      target: fc.integer({ min: 1, max: 8 }),
      restSec: fc.constantFrom(0, 1, 20),
      plannedWeightKg: fc.constantFrom(null, 40),
    })
    .map(({ createStep, exercise, target, ...options }) => createStep(exercise, target, options)),
  { minLength: 1, maxLength: 8 },
);

const formatFields = fc.constantFrom<Parameters<typeof createRequest>[1]>(
  {},
  { format: 'tabata', tabata: { workSec: 20, restSec: 10, roundCount: 8 } },
  { format: 'amrap', amrapCapSec: 300 },
  { format: 'pyramid', pyramid: { startReps: 1, peakReps: 3, repIncrement: 1 } },
);

const workoutRequests = fc.tuple(steps, formatFields).map((args) => createRequest(...args));
const requests = fc.oneof<fc.Arbitrary<SessionRequest>[]>(
  workoutRequests,
  workoutRequests.map((request) => ({
    ...request,
    attempt: { competitionId: COMPETITION_ID, sport: 'hiit' },
  })),
  fc.constant({ exerciseId: 'squat' }),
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
    let state = createSessionState(createSessionPlan(SESSION_ID, request));
    return events.every((event) => {
      const previousState = state;
      state = reduceSession(state, event);
      return check(previousState, event, state);
    });
  });
  expect(fc.check(property, { seed: 1, numRuns: 300 }).counterexample).toBeNull();
}

const countReps = (state: SessionState) => sumBy(listStepProgress(state), (step) => step.repCount);

describe('reduceSession over random event sequences', () => {
  it('changes status only along the legal transitions', () => {
    assertForEachEvent((state, _, next) => LEGAL_NEXT_STATUSES[state.status].includes(next.status));
  });

  it('keeps every count non-negative and consistent', () => {
    assertForEachEvent((_state, _event, next) =>
      listStepProgress(next).every(
        (step) =>
          step.cameraRepCount >= 0 &&
          step.manualRepCount >= 0 &&
          step.repCount === step.cameraRepCount + step.manualRepCount &&
          step.repCount >= step.passStartRepCount &&
          step.repCount >= sumBy(step.weightEntries, (entry) => entry.repCount) &&
          step.weightEntries.every((entry) => entry.repCount > 0),
      ),
    );
  });

  it('loses no rep unless the user corrects the count', () => {
    assertForEachEvent((state, event, next) => {
      const change = countReps(next) - countReps(state);
      if (event.type === 'confirmSet') return true;
      if (event.type === 'removeRep') return change === 0 || change === -1;
      if (event.type === 'manualRep') return change === 0 || change === 1;
      const isCounted =
        event.type === 'cameraRep' && isCountingReps(advanceClock(state, event.timestampMs));
      return change === (isCounted ? 1 : 0);
    });
  });

  it('keeps every timer within its bounds', () => {
    assertForEachEvent(
      (state, _, next) =>
        next.activeMs >= state.activeMs &&
        next.activeMs <= next.elapsedMs &&
        next.activeMs <= (next.plan.capSec ?? Infinity) * 1000 &&
        next.countdownMs >= 0 &&
        (hasEnded(next) || (next.phase === 'work') === (next.restRemainingMs === 0)),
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
