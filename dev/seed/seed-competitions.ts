import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';

import {
  type CompetitionSettings,
  joinCompetitionEndpoint,
  saveCompetitionEndpoint,
  submitEntryEndpoint,
} from '@fitness/domain/competitions';
import { createExerciseReference } from '@fitness/domain/exercises';
import { createRepStep } from '@fitness/domain/workouts';

import type { ApiUser } from '../server/api-user';
import { saveRecordedSession } from './demo-user';
import {
  recordBubbleGame,
  type RecordedSession,
  recordQuickSession,
  recordRun,
} from './sample-sessions';
import type { SeedContext } from './seed-context';

const PUSH_UP_COUNTS = [38, 54, 41, 35, 32, 32, 27, 24, 21, 18];

interface CompetitionPlan {
  owner: ApiUser;
  settings: Pick<CompetitionSettings, 'title' | 'sport' | 'metric'> & Partial<CompetitionSettings>;
  remainingDayCount: number;
  entrants: ApiUser[];
  invitees?: ApiUser[];
  recordAttempt: (start: Date, entrantIndex: number) => RecordedSession;
}

/** Creates a competition that started three days ago, with one attempt of each entrant. */
async function seedCompetition(
  { now, setClock }: SeedContext,
  plan: CompetitionPlan,
): Promise<void> {
  const params = { id: randomUUID() };
  const start = addDays(now, -3);
  const settings: CompetitionSettings = {
    startsAt: start.toISOString(),
    endsAt: addDays(now, plan.remainingDayCount).toISOString(),
    visibility: 'public',
    exerciseId: null,
    targetDistanceM: null,
    isCameraOnly: false,
    scoring: 'best',
    goalValue: null,
    isImportAllowed: false,
    workout: null,
    location: null,
    ...plan.settings,
  };
  setClock(start);
  const inviteeIds = (plan.invitees ?? []).map(({ id }) => id);
  await plan.owner.call(saveCompetitionEndpoint, {
    params,
    body: { settings, isDraft: false, inviteeIds },
  });

  setClock(now);
  for (const [entrantIndex, entrant] of plan.entrants.entries()) {
    const attempt = plan.recordAttempt(subHours(now, 26 + entrantIndex), entrantIndex);
    await saveRecordedSession(entrant, attempt);
    await entrant.call(joinCompetitionEndpoint, { params });
    // Joining a total adds the stored sessions, so it needs no submission.
    if (settings.scoring === 'best')
      await entrant.call(submitEntryEndpoint, { params, body: { sessionId: attempt.session.id } });
  }
}

export async function seedCompetitions(context: SeedContext): Promise<void> {
  const { demoUser, organiser, athletes } = context;
  await seedCompetition(context, {
    owner: organiser,
    settings: {
      title: 'Push-up max',
      sport: 'bodyweight',
      metric: 'reps',
      exerciseId: 'push-up',
      isCameraOnly: true,
      location: { lat: 43.5101, lng: 16.4338 },
    },
    remainingDayCount: 4,
    entrants: [demoUser, ...athletes],
    recordAttempt: (start, index) =>
      recordQuickSession(
        start,
        createRepStep(createExerciseReference('push-up'), PUSH_UP_COUNTS[index] ?? 10),
      ),
  });
  await seedCompetition(context, {
    owner: organiser,
    settings: {
      title: 'Fastest 5K on the Riva',
      sport: 'running',
      metric: 'time',
      targetDistanceM: 5000,
      location: { lat: 43.5078, lng: 16.4382 },
    },
    remainingDayCount: 12,
    entrants: athletes.slice(0, 6),
    recordAttempt: (start, index) => recordRun(start, 5300, 3.9 - 0.17 * index),
  });
  await seedCompetition(context, {
    owner: organiser,
    settings: {
      title: '50 km in 30 days',
      sport: 'running',
      metric: 'distance',
      scoring: 'total',
      goalValue: 50_000,
    },
    remainingDayCount: 27,
    entrants: [...athletes.slice(6), demoUser],
    recordAttempt: (start, index) => recordRun(start, 11_000 - 1500 * index, 3),
  });
  await seedCompetition(context, {
    owner: organiser,
    settings: { title: 'Bubble showdown', sport: 'hiit', metric: 'score', visibility: 'invite' },
    remainingDayCount: 6,
    entrants: [organiser],
    invitees: [demoUser],
    recordAttempt: (start) => recordBubbleGame(start, 44),
  });
}
