import { randomUUID } from 'node:crypto';

import {
  MAX_PUSH_BODY_BYTES,
  pullChangesEndpoint,
  pushWritesEndpoint,
  type SyncWrite,
} from '@fitness/domain/sync';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import {
  buildAnalysis,
  buildBookmark,
  buildProfile,
  buildRecording,
  buildSession,
  buildStepResult,
} from '../../../../../test/factories';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';
import { listRecords, saveRecord } from '.';

const DEVICE_ID = randomUUID();

const server = await setUpTestServer();

function buildWrite(
  sequenceNumber: number,
  name: string,
  recordId: string = randomUUID(),
): SyncWrite {
  return {
    table: 'bookmarks',
    recordId,
    document: buildBookmark({ id: recordId, name }),
    sequenceNumber,
  };
}

async function pushWrites(user: TestUser, writes: SyncWrite[], deviceId = DEVICE_ID) {
  return (await user.call(pushWritesEndpoint, { body: { deviceId, writes } })).rejections;
}

async function listNames(user: TestUser): Promise<string[]> {
  return (await listRecords(server.database, 'bookmarks', user.id)).map(({ name }) => name);
}

describe('ordering', () => {
  const recordId = randomUUID();

  test('the last write that the server receives wins', async () => {
    const user = await server.createUser();
    await pushWrites(user, [buildWrite(900, 'first', recordId)], randomUUID());

    await pushWrites(user, [buildWrite(1, 'second', recordId)]);

    expect(await listNames(user)).toEqual(['second']);
  });

  test("a delayed write does not overwrite the device's later write", async () => {
    const user = await server.createUser();
    await pushWrites(user, [buildWrite(2, 'later', recordId)]);

    await pushWrites(user, [buildWrite(1, 'delayed', recordId)]);

    expect(await listNames(user)).toEqual(['later']);
  });

  test("a repeated write does not overwrite another device's later write", async () => {
    const user = await server.createUser();
    await pushWrites(user, [buildWrite(1, 'repeated', recordId)]);
    await pushWrites(user, [buildWrite(1, 'later', recordId)], randomUUID());

    await pushWrites(user, [buildWrite(1, 'repeated', recordId)]);

    expect(await listNames(user)).toEqual(['later']);
  });

  test('a repeated write does not restore a deleted record', async () => {
    const user = await server.createUser();
    await pushWrites(user, [buildWrite(1, 'deleted', recordId)]);
    await user.deleteRecord('bookmarks', recordId);

    await pushWrites(user, [buildWrite(1, 'deleted', recordId)]);

    expect(await listNames(user)).toEqual([]);
  });

  test('a delayed write to another record is stored', async () => {
    const user = await server.createUser();
    await pushWrites(user, [buildWrite(2, 'later')]);

    await pushWrites(user, [buildWrite(1, 'delayed')]);

    expect(await listNames(user)).toEqual(['later', 'delayed']);
  });

  test('of two writes to one record in a request, the higher sequence number wins', async () => {
    const user = await server.createUser();

    await pushWrites(user, [buildWrite(2, 'later', recordId), buildWrite(1, 'earlier', recordId)]);

    expect(await listNames(user)).toEqual(['later']);
  });

  test("a write with another user's record id leaves that record unchanged", async () => {
    const [owner, stranger] = await Promise.all([server.createUser(), server.createUser()]);
    await pushWrites(owner, [buildWrite(1, 'original', recordId)]);

    await pushWrites(stranger, [buildWrite(2, 'overwritten', recordId)]);
    await stranger.deleteRecord('bookmarks', recordId);

    expect(await listNames(owner)).toEqual(['original']);
  });
});

describe('rejections', () => {
  test('an invalid write is rejected with the name of its field', async () => {
    const user = await server.createUser();

    expect(await pushWrites(user, [buildWrite(7, 'a\0b')])).toEqual([
      {
        sequenceNumber: 7,
        errorCode: 'invalid_request',
        message: expect.stringContaining('document.name'),
      },
    ]);
  });

  test('an invalid write blocks no other write', async () => {
    const user = await server.createUser();

    await pushWrites(user, [buildWrite(1, 'before'), buildWrite(2, ''), buildWrite(3, 'after')]);

    expect(await listNames(user)).toEqual(['before', 'after']);
  });

  test('a write that PostgreSQL rejects blocks no other write', async () => {
    await sql`alter table bookmarks add check (document ->> 'name' <> 'rejected')`.execute(
      server.database,
    );
    const user = await server.createUser();

    const rejections = await pushWrites(user, [buildWrite(1, 'rejected'), buildWrite(2, 'after')]);

    expect(rejections).toMatchObject([{ sequenceNumber: 1 }]);
    expect(await listNames(user)).toEqual(['after']);
  });

  test.each([
    ['a profile with another id', 'profiles', buildProfile()],
    ['an analysis', 'analyses', buildAnalysis()],
  ] as const)('a device cannot write %s', async (_, table, document) => {
    const user = await server.createUser();

    const rejections = await pushWrites(user, [
      { table, recordId: document.id, document, sequenceNumber: 1 },
    ]);

    expect(rejections).toMatchObject([{ errorCode: 'forbidden' }]);
  });

  test('a device cannot delete the profile', async () => {
    const user = await server.createUser();

    await expect(user.deleteRecord('profiles', user.id)).rejects.toThrow('rejected');
  });

  test('a device can delete an analysis', async () => {
    const user = await server.createUser();
    const analysis = buildAnalysis();
    await saveRecord(server.database, 'analyses', user.id, analysis);

    await user.deleteRecord('analyses', analysis.id);

    expect(await listRecords(server.database, 'analyses', user.id)).toEqual([]);
  });

  test('a document whose id differs from recordId is rejected', async () => {
    const user = await server.createUser();

    const rejections = await pushWrites(user, [
      { ...buildWrite(1, 'name'), recordId: randomUUID() },
    ]);

    expect(rejections).toMatchObject([{ message: expect.stringContaining('document.id') }]);
  });
});

describe('content', () => {
  test('text with SQL and HTML syntax is stored unchanged', async () => {
    const user = await server.createUser();
    const name = `'); drop table users; -- <b>$1 \\ "💪"`;

    await pushWrites(user, [buildWrite(1, name)]);

    expect(await listNames(user)).toEqual([name]);
  });

  test('an unknown field is not stored', async () => {
    const user = await server.createUser();
    const bookmark = buildBookmark();
    const document = { ...bookmark, unknownField: '\0' };

    await pushWrites(user, [
      { table: 'bookmarks', recordId: bookmark.id, document, sequenceNumber: 1 },
    ]);

    expect(await listRecords(server.database, 'bookmarks', user.id)).toEqual([bookmark]);
  });

  test('the largest valid recording is stored', async () => {
    const user = await server.createUser();
    const offsetsMs = Array.from({ length: 30_000 }, (_, index) => index * 1000);
    const recording = buildRecording({
      heartRateSamples: offsetsMs.map((offsetMs) => ({ offsetMs, bpm: 150 })),
      routePoints: offsetsMs.map((offsetMs) => ({
        offsetMs,
        lat: -Math.PI,
        lng: -Math.E,
        segmentIndex: 0,
      })),
    });

    await user.saveRecord('recordings', recording);

    const { changes } = await user.call(pullChangesEndpoint, {
      query: { cursors: 'recordings:0' },
    });
    expect(changes[0]?.document?.routePoints).toHaveLength(30_000);
  });

  test('a request over 8 MiB gets 413', async () => {
    const user = await server.createUser();

    await expect(
      pushWrites(user, [buildWrite(1, 'x'.repeat(MAX_PUSH_BODY_BYTES))]),
    ).rejects.toMatchObject({
      statusCode: 413,
      errorCode: 'payload_too_large',
    });
  });

  test('of a million invalid list items, the rejection names the first', async () => {
    const user = await server.createUser();
    const stepResult = { ...buildStepResult(), weightEntries: Array(1000).fill({}) };
    const document = { ...buildSession(), stepResults: Array(1000).fill(stepResult) };

    const rejections = await pushWrites(user, [
      { table: 'sessions', recordId: document.id, document, sequenceNumber: 1 },
    ]);

    expect(rejections[0]?.message).toMatch(
      /^document\.stepResults\.0\.weightEntries\.0\.weightKg: [^;]+$/,
    );
  });
});
