import { randomUUID } from 'node:crypto';

import { createAnalysisEndpoint } from '@fitness/domain/analysis';
import { pullChangesEndpoint } from '@fitness/domain/sync';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { buildAnalysisRequest, buildWeeklyTotals } from '../../../../../test/analysis-factories';
import { buildSession } from '../../../../../test/factories';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = await setUpTestServer();
beforeEach(() => server.clock.setTime('2026-03-04T12:00:00Z'));

async function createUserWithSessions(states = ['finished', 'finished', 'finished']) {
  const user = await server.createUser();
  for (const state of states) await user.saveRecord('sessions', buildSession({ state }));
  return user;
}

function requestAnalysis(user, fields = {}) {
  return user.call(createAnalysisEndpoint, {
    body: buildAnalysisRequest([buildWeeklyTotals(200)], fields),
  });
}

async function countAcceptedRequests(user, requestCount, fields = {}) {
  const results = await Promise.allSettled(
    Array.from({ length: requestCount }, () => requestAnalysis(user, fields)),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

test('saves the analysis for the next pull', async () => {
  const user = await createUserWithSessions();
  const analysis = await requestAnalysis(user);

  const { changes } = await user.call(pullChangesEndpoint, { query: { afterRevision: 0 } });
  expect(changes.at(-1)).toMatchObject({ table: 'analyses', document: analysis });
});

test('does not count a discarded session toward the minimum', async () => {
  const user = await createUserWithSessions(['finished', 'finished', 'discarded']);

  await expect(requestAnalysis(user)).rejects.toMatchObject({ errorCode: 'too_few_sessions' });
});

test('accepts five of twenty parallel requests', async () => {
  expect(await countAcceptedRequests(await createUserWithSessions(), 20)).toBe(5);
});

test("resets the limit at midnight in the user's time zone", async () => {
  const user = await createUserWithSessions();
  server.clock.setTime('2026-03-04T14:59:00Z');
  await countAcceptedRequests(user, 5, { timeZone: 'Asia/Tokyo' });
  server.clock.setTime('2026-03-04T15:01:00Z');

  expect(await countAcceptedRequests(user, 1, { timeZone: 'Asia/Tokyo' })).toBe(1);
});

test('does not count a run that failed on the server', async () => {
  const user = await createUserWithSessions();
  await sql`alter table analyses rename to missing_analyses`.execute(server.database);
  await countAcceptedRequests(user, 3);
  await sql`alter table missing_analyses rename to analyses`.execute(server.database);

  expect(await countAcceptedRequests(user, 6)).toBe(5);
});

test.each([
  ['monday', '2026-02-23'],
  ['sunday', '2026-02-22'],
])('starts the period on the %s of last week', async (firstWeekday, periodFrom) => {
  const analysis = await requestAnalysis(await createUserWithSessions(), { firstWeekday });

  expect(analysis).toMatchObject({ periodFrom, periodTo: '2026-03-04' });
});

test('returns the saved analysis for a repeated id', async () => {
  const user = await createUserWithSessions();
  const id = randomUUID();
  const analysis = await requestAnalysis(user, { id });
  server.clock.setTime('2026-03-04T12:05:00Z');

  expect(await requestAnalysis(user, { id })).toEqual(analysis);
});

test('counts parallel requests with one id as one run', async () => {
  const user = await createUserWithSessions();
  await countAcceptedRequests(user, 4, { id: randomUUID() });

  expect(await countAcceptedRequests(user, 6)).toBe(4);
});

test("returns the day's last analysis again after the limit is reached", async () => {
  const user = await createUserWithSessions();
  const id = randomUUID();
  await countAcceptedRequests(user, 4);
  await requestAnalysis(user, { id });

  expect(await requestAnalysis(user, { id })).toMatchObject({ id });
});
