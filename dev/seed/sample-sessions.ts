import { randomUUID } from 'node:crypto';

import { summarizeHeartRate } from '@fitness/domain/heart-rate';
import { computeRouteDistanceM } from '@fitness/domain/routes';
import {
  computeTonnageKg,
  createSession,
  type Recording,
  type RoutePoint,
  type Session,
} from '@fitness/domain/sessions';
import type { Step, Workout } from '@fitness/domain/workouts';

import { getCoursePosition } from '../fakes/sample-course';
import { performSteps } from './sample-sets';

const SAMPLE_INTERVAL_SEC = 4;

export interface RecordedSession {
  session: Session;
  recording: Recording;
}

type SessionFields = Pick<Session, 'kind' | 'sport' | 'activeSec'> & Partial<Session>;

function listSampleOffsetsSec(durationSec: number): number[] {
  return Array.from(
    { length: Math.floor(durationSec / SAMPLE_INTERVAL_SEC) + 1 },
    (_, index) => index * SAMPLE_INTERVAL_SEC,
  );
}

function recordSession(
  start: Date,
  meanBpm: number,
  fields: SessionFields,
  routePoints: RoutePoint[] = [],
): RecordedSession {
  const id = randomUUID();
  const heartRateSamples = listSampleOffsetsSec(fields.activeSec).map((offsetSec) => ({
    offsetMs: offsetSec * 1000,
    bpm: Math.round(
      meanBpm -
        35 * Math.exp(-offsetSec / 90) +
        16 * Math.sin(offsetSec / 17) +
        8 * Math.sin(offsetSec / 71),
    ),
  }));
  const session = createSession({
    id,
    state: 'finished',
    startedAt: start.toISOString(),
    endedAt: new Date(start.getTime() + fields.activeSec * 1000).toISOString(),
    ...summarizeHeartRate(heartRateSamples, null),
    ...fields,
  });
  return { session, recording: { id, heartRateSamples, routePoints } };
}

export function recordWorkoutSession(
  start: Date,
  workout: Workout,
  effort: number,
): RecordedSession {
  const { stepResults, activeSec } = performSteps(workout.steps, effort);
  return recordSession(start, 132, {
    kind: 'workout',
    sport: 'bodyweight',
    workoutId: workout.id,
    workoutName: workout.name,
    workoutFormat: workout.format,
    levelScale: 1,
    activeSec,
    stepResults,
    tonnageKg: computeTonnageKg(stepResults),
  });
}

export function recordQuickSession(start: Date, step: Step): RecordedSession {
  const { stepResults, activeSec } = performSteps([step], 1);
  return recordSession(start, 150, {
    kind: 'workout',
    sport: 'bodyweight',
    activeSec,
    stepResults: stepResults.map((stepResult) => ({ ...stepResult, targetReps: null })),
  });
}

export function recordRun(start: Date, distanceM: number, speedMps: number): RecordedSession {
  const activeSec = Math.round(distanceM / speedMps);
  const routePoints = listSampleOffsetsSec(activeSec).map((offsetSec) => ({
    ...getCoursePosition(offsetSec * speedMps + 25 * Math.sin(offsetSec / 150)),
    offsetMs: offsetSec * 1000,
    segmentIndex: 0,
  }));
  const fields = {
    kind: 'outdoor',
    sport: 'running',
    activeSec,
    distanceM: computeRouteDistanceM(routePoints),
  } as const;
  return recordSession(start, 150, fields, routePoints);
}

export function recordBubbleGame(start: Date, score: number): RecordedSession {
  return recordSession(start, 145, {
    kind: 'bubble',
    sport: 'hiit',
    gameMode: 'full-body',
    activeSec: 60,
    score,
  });
}
