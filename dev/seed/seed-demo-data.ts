import { randomUUID } from 'node:crypto';

import { subWeeks } from 'date-fns/subWeeks';

import { acceptFriendshipEndpoint, requestFriendshipEndpoint } from '@fitness/domain/friends';
import { createTrainingPlan, type PlanSettings } from '@fitness/domain/plans';
import { getWeek } from '@fitness/domain/statistics';
import type { Workout } from '@fitness/domain/workouts';

import { findOrCreateUser } from '../../apps/server/src/features/auth';
import { findRecord } from '../../apps/server/src/features/sync';
import type { ApiUser } from '../server/api-user';
import { type DevServer, startDevServer } from '../server/dev-server';
import { UNLIMITED_ENVIRONMENT } from '../server/environment';
import { createDemoUser, saveRecordedSession } from './demo-user';
import { generateHistory, LIFTING_WEEKDAYS } from './sample-history';
import { createSampleWorkouts, OWN_EXERCISE } from './sample-workouts';
import { seedCompetitions } from './seed-competitions';
import type { SeedContext } from './seed-context';
import { seedMap } from './seed-map';

export const DEMO_EMAIL = 'demo@example.com';
const FRIEND_COUNT = 4;

function createAthlete(server: DevServer, letter: string): Promise<ApiUser> {
  return createDemoUser(server, `athlete-${letter.toLowerCase()}@example.com`, `Athlete ${letter}`);
}

/** Creates a rotation of `workouts` that is in its third week. */
function createRotationPlan(workouts: readonly Workout[], now: Date) {
  const settings: PlanSettings = {
    goal: 'rotation',
    level: 'intermediate',
    weekdays: LIFTING_WEEKDAYS,
    minutes: 45,
    equipment: ['gym'],
    workoutIds: workouts.map(({ id }) => id),
  };
  return createTrainingPlan(randomUUID(), settings, getWeek(subWeeks(now, 2), 'monday').start);
}

async function seedTraining({ now, demoUser, organiser }: SeedContext): Promise<void> {
  const workouts = createSampleWorkouts();
  await demoUser.saveRecord('exercises', OWN_EXERCISE);
  for (const workout of workouts) await demoUser.saveRecord('workouts', workout);
  await demoUser.saveRecord('plans', createRotationPlan(workouts, now));
  for (const recordedSession of generateHistory(workouts, now))
    await saveRecordedSession(demoUser, recordedSession);
  for (const workout of createSampleWorkouts())
    await organiser.saveRecord('workouts', { ...workout, isPublic: true });
}

/** Makes `FRIEND_COUNT` friends, and leaves one more request for the demo user to accept. */
async function seedFriends({ demoUser, athletes }: SeedContext): Promise<void> {
  for (const [index, athlete] of athletes.slice(0, FRIEND_COUNT + 1).entries()) {
    await athlete.call(requestFriendshipEndpoint, { body: { friendCode: demoUser.friendCode } });
    if (index < FRIEND_COUNT)
      await demoUser.call(acceptFriendshipEndpoint, { params: { id: athlete.id } });
  }
}

/** Fills the database through the real API. Returns false, and changes nothing, if it is filled already. */
export async function seedDemoData(databaseUrl: string): Promise<boolean> {
  const now = new Date();
  let serverTime = now;
  const server = await startDevServer(
    { ...UNLIMITED_ENVIRONMENT, DATABASE_URL: databaseUrl },
    { clock: { now: () => serverTime } },
  );
  try {
    const { id } = await findOrCreateUser(server.context, DEMO_EMAIL);
    if (await findRecord(server.context.database, 'profiles', id, id)) return false;

    const organiser = await createAthlete(server, 'A');
    const context: SeedContext = {
      now,
      setClock: (time) => void (serverTime = time),
      demoUser: await createDemoUser(server, DEMO_EMAIL, 'Demo athlete'),
      organiser,
      athletes: [
        organiser,
        ...(await Promise.all([...'BCDEFGHI'].map((letter) => createAthlete(server, letter)))),
      ],
    };
    await seedTraining(context);
    await seedFriends(context);
    await seedCompetitions(context);
    await seedMap(context);
    return true;
  } finally {
    await server.close();
  }
}
