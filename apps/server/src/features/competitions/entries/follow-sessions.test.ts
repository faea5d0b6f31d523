import {
  type Competition,
  joinCompetitionEndpoint,
  leaveCompetitionEndpoint,
  listSessionEntriesEndpoint,
  removeEntryEndpoint,
} from '@fitness/domain/competitions';
import { applySessionDraft, createSessionDraft, type Session } from '@fitness/domain/sessions';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  addMs,
  buildRepSession,
  buildRoutePoints,
  HOUR_MS,
} from '../../../../../../test/competition-factories';
import { buildRecording } from '../../../../../../test/factories';
import {
  readRanks,
  saveTestCompetition,
  submitAttempt,
} from '../../../../../../test/server/competitions';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import type { TestUser } from '../../../../../../test/server/test-user';

const server = await setUpTestServer();
let user: TestUser;
let competition: Competition;

beforeEach(async () => {
  user = await server.createUser();
});

/** Syncs a session that starts now, and lets an hour pass. */
async function syncReps(repCount: number, fields: Partial<Session> = {}): Promise<Session> {
  const session = buildRepSession(server.clock.now(), repCount, fields);
  server.clock.advanceBy(HOUR_MS);
  return user.saveRecord('sessions', session);
}

function correctReps(session: Session, repCount: number): Promise<Session> {
  const draft = createSessionDraft(session);
  const sets = draft.sets.map((set) => ({ ...set, parts: [{ repCount, weightKg: null }] }));
  return user.saveRecord('sessions', applySessionDraft(session, { ...draft, sets }));
}

function removeResult() {
  return user.call(removeEntryEndpoint, { params: { id: competition.id, userId: user.id } });
}

async function readValues(): Promise<number[]> {
  return (await readRanks(user, competition)).map(([, metricValue]) => metricValue);
}

async function readStatuses({ id }: Session): Promise<string[]> {
  const { entries } = await user.call(listSessionEntriesEndpoint, { params: { id } });
  return entries.map((entry) => entry.status);
}

describe('a submitted entry', () => {
  let session: Session;

  beforeEach(async () => {
    competition = await saveTestCompetition(server, user, { isCameraOnly: true });
    session = await syncReps(28);
    await submitAttempt(user, competition, { session });
  });

  test('follows a correction of its session', async () => {
    await correctReps(session, 10);

    expect(await readValues()).toEqual([10]);
  });

  test('is not raised by a correction under the camera-only rule', async () => {
    await correctReps(session, 100);

    expect(await readValues()).toEqual([28]);
  });

  test('is deleted with its session', async () => {
    await user.deleteRecord('sessions', session.id);

    expect(await readValues()).toEqual([]);
  });

  test('is replaced by the second best when its session is deleted', async () => {
    await submitAttempt(user, competition, { session: await syncReps(20) });

    await user.deleteRecord('sessions', session.id);

    expect(await readValues()).toEqual([20]);
  });

  test('is not replaced by a session that was not submitted', async () => {
    await syncReps(50);

    expect(await readValues()).toEqual([28]);
  });

  test('is final after the end', async () => {
    server.clock.setTime(competition.endsAt);

    await user.deleteRecord('sessions', session.id);

    expect(await readValues()).toEqual([28]);
  });

  test('cannot be submitted again after its removal', async () => {
    await removeResult();

    await expect(submitAttempt(user, competition, { session })).rejects.toMatchObject({
      errorCode: 'entry_removed',
    });
  });
});

describe('a total', () => {
  beforeEach(async () => {
    competition = await saveTestCompetition(server, user, { scoring: 'total' });
  });

  async function rejoinCompetition(): Promise<void> {
    await user.call(leaveCompetitionEndpoint, { params: { id: competition.id } });
    await user.call(joinCompetitionEndpoint, { params: { id: competition.id } });
  }

  test('sums the sessions as they sync', async () => {
    await syncReps(20);
    await syncReps(15);

    expect(await readValues()).toEqual([35]);
  });

  test('follows a correction and a deletion', async () => {
    const [first, second] = [await syncReps(20), await syncReps(15)];

    await correctReps(first, 18);
    await user.deleteRecord('sessions', second.id);

    expect(await readValues()).toEqual([18]);
  });

  test('counts only the highest of overlapping sessions', async () => {
    const first = await syncReps(20);
    await syncReps(25, { startedAt: addMs(new Date(first.startedAt), 60_000) });

    expect(await readValues()).toEqual([25]);
    expect(await readStatuses(first)).toEqual(['superseded']);
  });

  test('counts the earlier sessions of the period on joining', async () => {
    user = await server.createUser();
    await syncReps(99, { startedAt: addMs(server.clock.now(), -HOUR_MS) });
    await syncReps(20);

    await user.call(joinCompetitionEndpoint, { params: { id: competition.id } });

    expect(await readValues()).toEqual([20]);
  });

  test('ignores a session that an edit moved into the period', async () => {
    const session = await syncReps(20, { startedAt: addMs(server.clock.now(), -HOUR_MS) });
    const draft = { ...createSessionDraft(session), startedAt: competition.startsAt };

    await user.saveRecord('sessions', applySessionDraft(session, draft));

    expect(await readValues()).toEqual([]);
  });

  test('ignores a session that syncs after the end', async () => {
    server.clock.setTime(competition.endsAt);

    await syncReps(20, { startedAt: competition.startsAt });

    expect(await readValues()).toEqual([]);
  });

  test('is removed together with the sessions that overlap its counted ones', async () => {
    await user.saveRecord('sessions', buildRepSession(server.clock.now(), 20));
    await syncReps(30);

    await removeResult();

    expect(await readValues()).toEqual([]);
  });

  test('keeps a removed entry out after a correction and joining again', async () => {
    const session = await syncReps(200);
    await removeResult();
    await syncReps(15);

    await correctReps(session, 199);
    await rejoinCompetition();

    expect(await readValues()).toEqual([15]);
    expect(await readStatuses(session)).toEqual(['removed']);
  });

  test('adds a run when its route arrives after the session', async () => {
    const rules = { scoring: 'total', sport: 'running', metric: 'distance' } as const;
    competition = await saveTestCompetition(server, user, rules);
    const { id } = await syncReps(0, {
      kind: 'outdoor',
      sport: 'running',
      activeSec: 900,
      stepResults: [],
    });
    const routePoints = buildRoutePoints({ distanceM: 3000, durationSec: 900 });

    await user.saveRecord('recordings', buildRecording({ id, routePoints }));

    expect(await readValues()).toEqual([3000]);
  });
});
