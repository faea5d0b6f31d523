import {
  cancelCompetitionEndpoint,
  type Competition,
  computeSortValue,
  getCompetitionEndpoint,
  listReferenceEntriesEndpoint,
  Ranking,
} from '@fitness/domain/competitions';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildCameraStep, buildRepSession } from '../../../../../test/competition-factories';
import {
  createParticipant,
  saveTestCompetition,
  submitAttempt,
  submitReps,
} from '../../../../../test/server/competitions';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';
import { readLeaderboard, readResults } from './leaderboard-repository';

const server = await setUpTestServer();
let owner: TestUser;
let competition: Competition;

beforeEach(async () => {
  owner = await server.createUser();
  competition = await saveTestCompetition(server, owner);
});

test.each(['reps', 'time'] as const)('SQL and Ranking rank %s alike', async (metric) => {
  const { database, clock } = server;
  const competitionId = competition.id;
  const users = await Promise.all(
    Array.from({ length: 60 }, () => createParticipant(server, competition)),
  );
  const resultArbitrary = fc.tuple(
    fc.option(fc.integer({ min: 1, max: 12 }), { freq: 12 }),
    fc.nat(3),
  );
  const resultsArbitrary = fc.array(resultArbitrary, { minLength: 60, maxLength: 60 });

  const property = fc.asyncProperty(resultsArbitrary, async (results) => {
    for (const [index, [metricValue, achievedAtMs]] of results.entries()) {
      await database
        .updateTable('competitionParticipants')
        .set({
          sortValue: metricValue && computeSortValue(metric, metricValue),
          achievedAt: new Date(achievedAtMs),
        })
        .where('userId', '=', users[index].id)
        .execute();
    }
    const ranking = new Ranking(metric, await readResults(database, competitionId));

    for (const { id: userId } of users.slice(0, 15)) {
      expect(await readLeaderboard(database, { competitionId, userId }, clock.now())).toMatchObject(
        {
          leaderboard: { rows: ranking.listTopRows() },
          standing: ranking.getStanding(userId),
        },
      );
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 4 });
});

test('a cancelled competition gives no rank', async () => {
  await submitReps(owner, competition, 40);
  const params = { id: competition.id };

  await owner.call(cancelCompetitionEndpoint, { params });

  expect(await owner.call(getCompetitionEndpoint, { params })).toMatchObject({ ownRank: null });
});

describe('the reference entries', () => {
  function submitRepTimes(user: TestUser, offsetsSec: number[], invalidCount = 0) {
    const stepResults = [buildCameraStep(offsetsSec, { invalidCount })];
    const session = buildRepSession(server.clock.now(), 0, { stepResults });
    return submitAttempt(user, competition, { session });
  }

  async function listReferenceEntries() {
    const params = { id: competition.id };
    return (await owner.call(listReferenceEntriesEndpoint, { params })).referenceEntries;
  }

  test("hold the valid reps' times of the next rank, the leader and the user's best", async () => {
    await submitRepTimes(await createParticipant(server, competition), [1, 2, 3, 4], 1);
    await submitRepTimes(await createParticipant(server, competition), [5, 6]);
    await submitRepTimes(owner, [7]);

    expect(await listReferenceEntries()).toEqual([
      { kind: 'next', rank: 2, metricValue: 2, repOffsetsMs: [5000, 6000] },
      { kind: 'leader', rank: 1, metricValue: 3, repOffsetsMs: [1000, 2000, 3000] },
      { kind: 'own', rank: 3, metricValue: 1, repOffsetsMs: [7000] },
    ]);
  });

  test('of the leader hold only their best of several entries', async () => {
    await submitRepTimes(owner, [1]);
    await submitRepTimes(owner, [2, 3]);

    expect(await listReferenceEntries()).toEqual([
      { kind: 'own', rank: 1, metricValue: 2, repOffsetsMs: [2000, 3000] },
    ]);
  });

  test('of a participant without a result hold only the leader', async () => {
    await submitRepTimes(await createParticipant(server, competition), [1]);

    expect(await listReferenceEntries()).toMatchObject([{ kind: 'leader' }]);
  });

  test('give reps without stored times an even pace', async () => {
    await submitReps(owner, competition, 3);

    expect(await listReferenceEntries()).toMatchObject([
      { kind: 'own', repOffsetsMs: [40_000, 80_000, 120_000] },
    ]);
  });
});
