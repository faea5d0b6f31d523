import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumBy } from '../common/numbers';
import { sessionSchema } from '../sessions/session';
import { advanceClock } from './clock';
import { createSessionPlan } from './plan';
import { reduceSession } from './reducer';
import { getEndedSession } from './result';
import { hasEnded, hasFixedIntervals, isAttempt, isCountingReps, isResting } from './rules';
import { getShownSet } from './sets';
import { createSessionState } from './state';
import { eventSequences, requests } from './test-arbitraries';
import { SESSION_ID } from './test-support';
import type { SessionEvent, SessionState, SessionStatus } from './types';

const LEGAL_NEXT_STATUSES: Record<SessionStatus, SessionStatus[]> = {
  ready: ['ready', 'running', 'paused', 'finished', 'discarded'],
  running: ['running', 'paused', 'finished', 'discarded'],
  paused: ['paused', 'running', 'finished', 'discarded'],
  finished: ['finished'],
  discarded: ['discarded'],
};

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
