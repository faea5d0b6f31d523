import {
  cancelCompetitionEndpoint,
  type Competition,
  getLeaderboardEndpoint,
  submitEntryEndpoint,
} from '@fitness/domain/competitions';
import { beforeEach, describe, expect, test } from 'vitest';

import { addMs, buildRepSession, HOUR_MS } from '../../../../../../test/competition-factories';
import { buildStepResult } from '../../../../../../test/factories';
import {
  createParticipant,
  readRanks,
  saveTestCompetition,
  submitAttempt,
  submitReps,
} from '../../../../../../test/server/competitions';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import type { TestUser } from '../../../../../../test/server/test-user';

const server = await setUpTestServer();
let owner: TestUser;
let competition: Competition;

beforeEach(async () => {
  owner = await server.createUser();
  competition = await saveTestCompetition(server, owner);
});

async function addEntries(...repCounts: number[]): Promise<void> {
  await Promise.all(
    repCounts.map(async (repCount) =>
      submitReps(await createParticipant(server, competition), competition, repCount),
    ),
  );
}

describe('the leaderboard', () => {
  test('gives equal values the same rank', async () => {
    await addEntries(58, 61, 74, 61);

    expect(await readRanks(owner, competition)).toEqual([
      [1, 74],
      [2, 61],
      [2, 61],
      [4, 58],
    ]);
  });

  test("counts only each user's best entry", async () => {
    for (const repCount of [30, 45, 40]) await submitReps(owner, competition, repCount);

    expect(await readRanks(owner, competition)).toEqual([[1, 45]]);
  });

  test("reports the user's rank and the next better one", async () => {
    await addEntries(74, 61, 61, 20);

    const { standing } = await submitReps(owner, competition, 58);

    expect(standing).toEqual({
      rank: 4,
      metricValue: 58,
      hasManualReps: false,
      hasImportedActivity: false,
      next: { rank: 2, metricValue: 61 },
    });
  });

  test('marks an entry with manual reps', async () => {
    const stepResults = [buildStepResult({ repCount: 40, manualRepCount: 2 })];
    await submitAttempt(owner, competition, {
      session: buildRepSession(server.clock.now(), 40, { stepResults }),
    });

    const { leaderboard } = await owner.call(getLeaderboardEndpoint, {
      params: { id: competition.id },
    });

    expect(leaderboard.rows).toMatchObject([{ hasManualReps: true }]);
  });

  test('keeps the earlier of two equal entries first when it is submitted again', async () => {
    const session = buildRepSession(server.clock.now(), 40);
    await submitAttempt(owner, competition, { session });
    server.clock.advanceBy(1000);
    await addEntries(40);
    server.clock.advanceBy(1000);

    await submitAttempt(owner, competition, { session });

    const { leaderboard } = await owner.call(getLeaderboardEndpoint, {
      params: { id: competition.id },
    });
    expect(leaderboard.rows[0]?.userId).toBe(owner.id);
  });

  test('keeps its final results after the end', async () => {
    await submitReps(owner, competition, 40);
    server.clock.setTime(competition.endsAt);

    const { leaderboard } = await owner.call(getLeaderboardEndpoint, {
      params: { id: competition.id },
    });

    expect(leaderboard).toMatchObject({ state: 'closed', rows: [{ metricValue: 40 }] });
  });
});

describe('a submission', () => {
  test('makes one entry when it is sent several times at once', async () => {
    const session = await owner.saveRecord('sessions', buildRepSession(server.clock.now(), 40));
    const input = { params: { id: competition.id }, body: { sessionId: session.id } };

    await Promise.all([1, 2, 3].map(() => owner.call(submitEntryEndpoint, input)));

    const entries = await server.database
      .selectFrom('competitionEntries')
      .select('sessionId')
      .where('userId', '=', owner.id)
      .execute();
    expect(entries).toHaveLength(1);
  });

  test('replaces the value of a session that was corrected', async () => {
    const session = buildRepSession(server.clock.now(), 40);
    await submitAttempt(owner, competition, { session });

    await submitAttempt(owner, competition, {
      session: buildRepSession(server.clock.now(), 38, { id: session.id }),
    });

    expect(await readRanks(owner, competition)).toEqual([[1, 38]]);
  });

  test('adds the manual-reps mark when a correction leaves the value unchanged', async () => {
    const session = buildRepSession(server.clock.now(), 40);
    await submitAttempt(owner, competition, { session });
    const stepResults = [buildStepResult({ repCount: 40, manualRepCount: 2 })];

    const { standing } = await submitAttempt(owner, competition, {
      session: { ...session, stepResults },
    });

    expect(standing).toMatchObject({ metricValue: 40, hasManualReps: true });
  });

  test('is rejected from the end on, before the job has run', async () => {
    server.clock.setTime(competition.endsAt);

    await expect(submitReps(owner, competition, 40)).rejects.toMatchObject({
      errorCode: 'competition_closed',
    });
  });

  test('is accepted from the start on, before the job has run', async () => {
    const upcoming = await saveTestCompetition(server, owner, {
      startsAt: addMs(server.clock.now(), HOUR_MS),
    });
    server.clock.advanceBy(HOUR_MS);

    expect((await submitReps(owner, upcoming, 40)).standing.rank).toBe(1);
  });

  test('is rejected before the start', async () => {
    const upcoming = await saveTestCompetition(server, owner, {
      startsAt: addMs(server.clock.now(), HOUR_MS),
    });

    await expect(submitReps(owner, upcoming, 40)).rejects.toMatchObject({
      errorCode: 'competition_not_started',
    });
  });

  test('is rejected after a cancellation', async () => {
    await owner.call(cancelCompetitionEndpoint, { params: { id: competition.id } });

    await expect(submitReps(owner, competition, 40)).rejects.toMatchObject({
      errorCode: 'competition_cancelled',
    });
  });

  test('is rejected from a user who has not joined', async () => {
    await expect(submitReps(await server.createUser(), competition, 40)).rejects.toMatchObject({
      errorCode: 'not_joined',
    });
  });

  test('is rejected for an impossible session', async () => {
    await expect(submitReps(owner, competition, 5000)).rejects.toMatchObject({
      errorCode: 'implausible_session',
    });
  });
});
