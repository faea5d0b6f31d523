import { randomUUID } from 'node:crypto';

import {
  createRound,
  createRoundSession,
  reduceRound,
  ROUND_DURATION_MS,
} from '@fitness/domain/bubble';
import {
  type Attempt,
  type Competition,
  type CompetitionSettings,
  isOutdoorSport,
  METRICS_BY_SPORT,
} from '@fitness/domain/competitions';
import { createRouteRecorder, finishActivity, startActivity } from '@fitness/domain/routes';
import {
  createSessionPlan,
  createSessionState,
  getEndedSession,
  reduceSession,
} from '@fitness/domain/session-engine';
import type { Session } from '@fitness/domain/sessions';
import { expect, test } from 'vitest';

import { buildRoutePoints, HOUR_MS } from '../../../../../test/competition-factories';
import { buildStep, buildWorkout } from '../../../../../test/factories';
import {
  createParticipant,
  readRanks,
  saveTestCompetition,
  submitAttempt,
} from '../../../../../test/server/competitions';
import { setUpTestServer } from '../../../../../test/server/test-server';

type Recorder = (competition: Competition) => Attempt;

const COUNTDOWN_MS = 3000;
const server = await setUpTestServer();

function createIndoorAttempt(session: Session | null): Attempt {
  if (!session) throw new Error('the recorder produced no session');
  return { session, routePoints: [] };
}

/** Runs the session engine with one camera rep every `repIntervalSec`. */
function recordReps(repCount: number, repIntervalSec: number): Recorder {
  return ({ id: competitionId, sport, workout, startsAt }) => {
    const request = workout ? { workout, levelScale: 1 } : { exerciseId: 'squat' };
    const plan = createSessionPlan(randomUUID(), { ...request, attempt: { competitionId, sport } });
    let timestampMs = Date.parse(startsAt);
    let state = reduceSession(createSessionState(plan), { type: 'start', timestampMs });
    timestampMs += COUNTDOWN_MS;
    for (let repIndex = 0; repIndex < repCount; repIndex += 1) {
      timestampMs += repIntervalSec * 1000;
      state = reduceSession(state, { type: 'cameraRep', depth: 1, durationMs: 900, timestampMs });
    }
    return createIndoorAttempt(
      getEndedSession(reduceSession(state, { type: 'end', timestampMs: timestampMs + 60_000 })),
    );
  };
}

function recordBubbleGame(bubbleCount: number): Recorder {
  return ({ id: competitionId, startsAt }) => {
    const startMs = Date.parse(startsAt);
    let round = createRound({ sessionId: randomUUID(), gameMode: 'full-body', competitionId });
    for (const action of [
      { type: 'start' },
      { type: 'play' },
      { type: 'pop', bubbleCount },
    ] as const) {
      round = reduceRound(round, action, startMs);
    }
    return createIndoorAttempt(
      createRoundSession(reduceRound(round, { type: 'tick' }, startMs + ROUND_DURATION_MS)),
    );
  };
}

/** Feeds the route recorder with fixes along legs of `[distanceM, durationSec]`. */
function recordRoute(...legs: [number, number][]): Recorder {
  return ({ id: competitionId, sport, startsAt }) => {
    if (!isOutdoorSport(sport)) throw new Error(`sport ${sport} has no route`);
    const startMs = Date.parse(startsAt);
    const recorder = createRouteRecorder(sport, startMs);
    const points = buildRoutePoints(
      ...legs.map(([distanceM, durationSec]) => ({ distanceM, durationSec })),
    );
    for (const { lat, lng, offsetMs } of points)
      recorder.addFix({ lat, lng, timestampMs: startMs + offsetMs, accuracyM: 5 });
    recorder.endSegment();
    const activity = startActivity({ sessionId: randomUUID(), sport, competitionId }, startMs);
    return finishActivity(activity, recorder.getPoints(), startMs + (points.at(-1)?.offsetMs ?? 0));
  };
}

const steps = [buildStep({ targetReps: 10, restSec: 0 }), buildStep({ targetReps: 5, restSec: 0 })];
const forTime = buildWorkout({ steps });
const amrap = buildWorkout({ steps, format: 'amrap', amrapCapSec: 60 });
const tabata = buildWorkout({
  steps,
  format: 'tabata',
  tabata: { workSec: 20, restSec: 10, roundCount: 2 },
});

interface MetricCase {
  name: string;
  rules: Pick<CompetitionSettings, 'sport' | 'metric'> & Partial<CompetitionSettings>;
  /** The attempt and the expected value of the winner, then of the runner-up. */
  attempts: [Recorder, number][];
}

const CASES: MetricCase[] = [
  ...(['bodyweight', 'hiit'] as const).flatMap((sport): MetricCase[] => [
    {
      name: `${sport} reps`,
      rules: { sport, metric: 'reps' },
      attempts: [
        [recordReps(40, 2), 40],
        [recordReps(25, 2), 25],
      ],
    },
    {
      name: `${sport} time`,
      rules: { sport, metric: 'time', workout: forTime },
      attempts: [
        [recordReps(15, 2), 30],
        [recordReps(15, 3), 45],
      ],
    },
  ]),
  {
    name: 'hiit score of an AMRAP',
    rules: { sport: 'hiit', metric: 'score', workout: amrap },
    attempts: [
      [recordReps(50, 1), 50],
      [recordReps(20, 2), 20],
    ],
  },
  {
    name: 'hiit score of a Tabata',
    rules: { sport: 'hiit', metric: 'score', workout: tabata },
    attempts: [
      [recordReps(18, 1), 18],
      [recordReps(9, 2), 9],
    ],
  },
  {
    name: 'hiit score of the bubble game',
    rules: { sport: 'hiit', metric: 'score' },
    attempts: [
      [recordBubbleGame(41), 41],
      [recordBubbleGame(23), 23],
    ],
  },
  {
    name: 'running distance',
    rules: { sport: 'running', metric: 'distance' },
    attempts: [
      [recordRoute([5000, 1500]), 5000],
      [recordRoute([3000, 800]), 3000],
    ],
  },
  {
    name: 'running time',
    rules: { sport: 'running', metric: 'time', targetDistanceM: 1000 },
    attempts: [
      [recordRoute([1000, 400], [1200, 300], [500, 200]), 250],
      [recordRoute([1500, 450]), 300],
    ],
  },
  {
    name: 'cycling distance',
    rules: { sport: 'cycling', metric: 'distance' },
    attempts: [
      [recordRoute([20_000, 2500]), 20_000],
      [recordRoute([9000, 900]), 9000],
    ],
  },
  {
    name: 'cycling time',
    rules: { sport: 'cycling', metric: 'time', targetDistanceM: 10_000 },
    attempts: [
      [recordRoute([3000, 600], [12_000, 1200]), 1000],
      [recordRoute([12_000, 1500]), 1250],
    ],
  },
];

test('the cases cover every pair of sport and metric', () => {
  const expectedPairs = Object.entries(METRICS_BY_SPORT).flatMap(([sport, metrics]) =>
    metrics.map((metric) => `${sport} ${metric}`),
  );

  expect(new Set(CASES.map(({ rules }) => `${rules.sport} ${rules.metric}`))).toEqual(
    new Set(expectedPairs),
  );
});

test.each(CASES)('$name ranks two recorded sessions', async ({ rules, attempts }) => {
  const owner = await server.createUser();
  const competition = await saveTestCompetition(server, owner, rules);
  server.clock.advanceBy(HOUR_MS);

  for (const [record] of attempts.toReversed()) {
    await submitAttempt(
      await createParticipant(server, competition),
      competition,
      record(competition),
    );
  }

  expect(await readRanks(owner, competition)).toEqual(
    attempts.map(([, expectedValue], index) => [index + 1, expectedValue]),
  );
});
