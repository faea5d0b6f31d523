import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildCompetitionSettings } from '../../../../test/competition-factories';
import { buildStep, buildWorkout } from '../../../../test/factories';
import { createSessionPlan, type SessionRequest } from '../session-engine/plan';
import { reduceSession } from '../session-engine/reducer';
import { getEndedSession } from '../session-engine/result';
import { createSessionState } from '../session-engine/state';
import {
  COMPETITION_ID,
  LUNGE,
  SESSION_ID,
  SQUAT,
  START_TIME_MS,
} from '../session-engine/test-support';
import type { SessionAction } from '../session-engine/types';
import type { Session } from '../sessions/session';
import { applySessionDraft, createSessionDraft } from '../sessions/session-draft';
import type { CompetitionSettings } from './competition';
import { evaluateAttempt } from './evaluate-attempt';
import { computeSortValue } from './ranking';

const COUNTDOWN_MS = 3000;
const END_OFFSET_MS = 150_000;
const RUN_COUNT = 400;

type TimedAction = SessionAction & { offsetMs: number };

const SQUATS = buildStep({ targetReps: 4, restSec: 5 });
const LUNGES = buildStep({ ...LUNGE, targetReps: 3, restSec: 0 });
const PLANK = buildStep({ exerciseId: 'plank', targetReps: null, targetSec: 10, restSec: 0 });

const COMPETITIONS: Record<string, Partial<CompetitionSettings>> = {
  'most squats': { exerciseId: 'squat' },
  'a timed workout': { metric: 'time', workout: buildWorkout({ steps: [SQUATS, LUNGES, SQUATS] }) },
  'a Tabata': {
    sport: 'hiit',
    metric: 'score',
    workout: buildWorkout({
      format: 'tabata',
      tabata: { workSec: 10, restSec: 10, roundCount: 4 },
    }),
  },
  'an AMRAP': {
    sport: 'hiit',
    metric: 'score',
    workout: buildWorkout({ format: 'amrap', amrapCapSec: 60, steps: [SQUATS, PLANK, LUNGES] }),
  },
  'an EMOM': {
    workout: buildWorkout({
      format: 'emom',
      emom: { intervalSec: 20, roundCount: 3 },
      steps: [buildStep({ targetReps: 8 })],
    }),
  },
};

/** Reps come between whole seconds, so that none coincides with another event. */
const repsArbitrary = fc
  .array(fc.tuple(fc.constantFrom(1, 1, 1, 2, 9), fc.nat(11)), {
    minLength: 15,
    maxLength: 70,
    size: 'max',
  })
  .map((reps) => {
    let offsetMs = 250;
    return reps.map(([gapSec, validity]): TimedAction => {
      offsetMs += gapSec * 1000;
      return { type: 'cameraRep', offsetMs, durationMs: 900, depth: 1, isValid: validity > 0 };
    });
  });

const setIdArbitrary = fc.nat(3);
const repCountArbitrary = fc.nat(30);

const actionArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'skip',
        'previous',
        'extendRest',
        'pause',
        'resume',
        'manualRep',
        'removeRep',
        'startTimer',
        'end',
      ),
    }),
  },
  fc.record({ type: fc.constantFrom('selectSet', 'logSet'), setId: setIdArbitrary }),
  fc.record({ type: fc.constant('setCameraOff'), isCameraOff: fc.boolean() }),
  fc.record({ type: fc.constant('setForeground'), isForeground: fc.boolean() }),
  fc.record({
    type: fc.constant('confirmSet'),
    set: fc.record({ repCount: repCountArbitrary, weightKg: fc.constant(null) }),
  }),
  fc
    .tuple(setIdArbitrary, setIdArbitrary)
    .chain(([setId, otherSetId]) =>
      fc.constantFrom(
        { type: 'copySets', setIds: [setId], afterSetId: otherSetId },
        { type: 'removeSets', setIds: [setId] },
        { type: 'moveSets', setIds: [setId], beforeSetId: otherSetId },
        { type: 'swapExercise', setIds: [setId], exercise: SQUAT, history: {} },
      ),
    ),
);

/** A pause mostly ends soon, so that the session goes on. */
const actionsArbitrary = fc
  .array(fc.tuple(actionArbitrary, fc.integer({ min: 1, max: 70 }), fc.nat(12)), { maxLength: 4 })
  .map((actions) =>
    actions.flatMap(([action, offsetSec, pauseSec]): TimedAction[] => [
      { ...action, offsetMs: offsetSec * 1000 },
      { type: 'resume', offsetMs: (offsetSec + pauseSec) * 1000 },
    ]),
  );

const editArbitrary = fc.record({
  setIndex: fc.nat(4),
  repCount: repCountArbitrary,
  change: fc.constantFrom('repCount', 'exercise', 'copy', 'remove', 'times'),
});

function applyEdit(session: Session, { setIndex, repCount, change }): Session {
  const draft = createSessionDraft(session);
  if (change === 'times') return applySessionDraft(session, { ...draft, activeSec: repCount + 1 });
  const sets = draft.sets.flatMap((set, index) => {
    const replacements = {
      repCount: [{ ...set, parts: [{ repCount, weightKg: null }] }],
      exercise: [{ ...set, ...SQUAT }],
      copy: [set, { ...set, stepIndex: null }],
      remove: [],
    };
    return index === setIndex ? replacements[change] : [set];
  });
  return applySessionDraft(session, { ...draft, sets });
}

function recordSession(rules: CompetitionSettings, isAttempt: boolean, actions: TimedAction[]) {
  const request: SessionRequest = {
    ...(rules.workout ? { workout: rules.workout, levelScale: 1 } : { exerciseId: 'squat' }),
    ...(isAttempt && { attempt: { competitionId: COMPETITION_ID, sport: rules.sport } }),
  };
  const allActions: TimedAction[] = [
    { type: 'start', offsetMs: -COUNTDOWN_MS },
    ...actions,
    { type: 'end', offsetMs: END_OFFSET_MS },
  ];
  const state = allActions
    .sort((first, second) => first.offsetMs - second.offsetMs)
    .map(({ offsetMs, ...action }) => ({ ...action, timestampMs: START_TIME_MS + offsetMs }))
    .reduce(reduceSession, createSessionState(createSessionPlan(SESSION_ID, request)));
  return getEndedSession(state);
}

/** An attempt with only the reps. Against time it skips each rest, which the rules allow. */
function recordHonestAttempt(rules: CompetitionSettings, reps: TimedAction[]) {
  const { metric, workout } = rules;
  if (metric !== 'time') return recordSession(rules, true, reps);
  const validReps = reps.filter((rep) => rep.isValid);
  let repCount = 0;
  const skips = workout.steps.slice(0, -1).flatMap(({ targetReps }): TimedAction[] => {
    repCount += targetReps;
    const lastRep = validReps[repCount - 1];
    return lastRep ? [{ type: 'skip', offsetMs: lastRep.offsetMs + 1 }] : [];
  });
  return recordSession(rules, true, [...reps, ...skips]);
}

/** Lower is better, and a rejected session is worst. */
function computeScore(rules: CompetitionSettings, session: Session): number {
  const evaluation = evaluateAttempt(rules, { session, routePoints: [] }, Date.parse(rules.endsAt));
  return 'entry' in evaluation
    ? computeSortValue(rules.metric, evaluation.entry.metricValue)
    : Infinity;
}

describe.each(Object.entries(COMPETITIONS))('%s under the camera-only rule', (_name, fields) => {
  const rules = buildCompetitionSettings(new Date(START_TIME_MS), {
    ...fields,
    isCameraOnly: true,
  });

  test('no events or edits beat an honest attempt with the same camera reps', () => {
    let acceptedCount = 0;
    const property = fc.property(
      repsArbitrary,
      fc.boolean(),
      actionsArbitrary,
      fc.array(editArbitrary, { maxLength: 3 }),
      (reps, isAttempt, actions, edits) => {
        const session = recordSession(rules, isAttempt, [...reps, ...actions]);
        const score = computeScore(rules, edits.reduce(applyEdit, session));
        if (score < Infinity) acceptedCount += 1;

        expect(score).toBeGreaterThanOrEqual(computeScore(rules, recordHonestAttempt(rules, reps)));
      },
    );

    fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
    expect(acceptedCount).toBeGreaterThan(RUN_COUNT / 20);
  });

  test('an attempt stays valid after a tap on Pause, +15 s or Previous', () => {
    const reps = Array.from({ length: 140 }, (_, index): TimedAction => ({
      type: 'cameraRep',
      offsetMs: index * 1000 + 250,
      ageMs: 800,
      durationMs: 900,
      depth: 1,
    }));
    const property = fc.property(
      fc.integer({ min: 1, max: 60 }),
      fc.constantFrom('pause', 'extendRest', 'previous'),
      (offsetSec, type) => {
        const offsetMs = offsetSec * 1000;
        const actions = [
          { type, offsetMs },
          { type: 'resume', offsetMs: offsetMs + 5000 },
        ];

        expect(computeScore(rules, recordSession(rules, true, [...reps, ...actions]))).toBeLessThan(
          Infinity,
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
