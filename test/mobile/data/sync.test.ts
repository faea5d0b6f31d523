import { pushWritesEndpoint } from '@fitness/domain/sync';

import type { HttpRequest } from '@/services/transport';
import { buildBookmark } from '../../factories';
import {
  advanceTimers,
  createSyncFixture,
  respondWithError,
  withholdResponse,
} from './create-sync-fixture';

const bookmark = buildBookmark();
let phone: Awaited<ReturnType<typeof createSyncFixture>>;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSyncFixture();
});
afterEach(() => jest.clearAllTimers());

const isPush = (request: HttpRequest) => request.path === pushWritesEndpoint.path;

function listPushBodies() {
  return phone.requests
    .filter(isPush)
    .map(({ bodyText = '' }) => pushWritesEndpoint.body.parse(JSON.parse(bodyText)));
}

async function saveBookmark(record = bookmark): Promise<void> {
  phone.account.store.save('bookmarks', record);
  await advanceTimers();
}

describe('push', () => {
  test('sends a write at once', async () => {
    await saveBookmark();

    expect(phone.listServerBookmarks()).toEqual([bookmark]);
  });

  test('sends only the latest version of a record that was edited offline', async () => {
    phone.network.setOnline(false);
    await saveBookmark();
    await saveBookmark({ ...bookmark, name: 'Renamed' });

    phone.network.setOnline(true);
    await advanceTimers();

    expect(listPushBodies()).toMatchObject([{ writes: [{ document: { name: 'Renamed' } }] }]);
  });

  test('sends an edit that was made while the record was in flight', async () => {
    phone.intercept(() => {
      phone.intercept(null);
      phone.account.store.save('bookmarks', { ...bookmark, name: 'Renamed' });
      return undefined;
    });

    await saveBookmark();

    expect(phone.listServerBookmarks()).toMatchObject([{ name: 'Renamed' }]);
  });

  test('splits a backlog into batches of 100', async () => {
    for (let index = 0; index < 250; index += 1)
      phone.account.store.save('bookmarks', buildBookmark());

    await advanceTimers();

    expect(listPushBodies().map(({ writes }) => writes.length)).toEqual([100, 100, 50]);
  });
});

describe('retry', () => {
  test.each([
    ['429', () => respondWithError(429)],
    ['500', () => respondWithError(500)],
    ["a proxy's 502 page", async () => ({ statusCode: 502, bodyText: '<html>' })],
    ["a captive portal's 200 page", async () => ({ statusCode: 200, bodyText: '<html>' })],
  ])('repeats a write within 1 s after %s', async (_, respond) => {
    phone.intercept(respond);
    await saveBookmark();
    phone.intercept(null);

    await advanceTimers(1000);

    expect(phone.listServerBookmarks()).toEqual([bookmark]);
  });

  test.each([
    ['syncing', 7999],
    ['failed', 8000],
  ])('is %s after %i ms without a response', async (expectedStatus, durationMs) => {
    phone.intercept(withholdResponse);
    await saveBookmark();

    await advanceTimers(durationMs);

    expect(phone.account.sync.getActivity().status).toBe(expectedStatus);
  });

  test('doubles the delay up to 60 s, with jitter in its upper half', async () => {
    const requestTimesMs: number[] = [];
    phone.intercept(() => {
      requestTimesMs.push(Date.now());
      return respondWithError(503);
    });
    await saveBookmark();

    await advanceTimers(200_000);

    const delayFractions = [1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000].map(
      (maxDelayMs, index) =>
        (Number(requestTimesMs[index + 1]) - Number(requestTimesMs[index])) / maxDelayMs,
    );
    expect(delayFractions.filter((fraction) => fraction >= 0.5 && fraction <= 1)).toHaveLength(8);
  });

  test('does not shorten the delay for a new write', async () => {
    phone.intercept(() => respondWithError(429));
    await saveBookmark();

    await saveBookmark(buildBookmark());

    expect(phone.requests).toHaveLength(1);
  });

  test.each([
    ['reconnect', (isAvailable: boolean) => phone.network.setOnline(isAvailable)],
    ['foreground', (isAvailable: boolean) => phone.lifecycle.setForeground(isAvailable)],
  ])('repeats a write at once on %s', async (_, setAvailable) => {
    phone.intercept(() => respondWithError(503));
    await saveBookmark();
    phone.intercept(null);

    setAvailable(false);
    setAvailable(true);
    await advanceTimers();

    expect(phone.listServerBookmarks()).toEqual([bookmark]);
  });
});

describe('restart', () => {
  test('repeats a pending write with the same device id and sequence number', async () => {
    phone.intercept(withholdResponse);
    await saveBookmark();
    phone.intercept(null);

    await phone.restartApp();

    const [firstBody, secondBody] = listPushBodies();
    expect(secondBody).toEqual(firstBody);
  });

  test('renews the device id at each launch', async () => {
    await saveBookmark();

    await phone.restartApp();
    await saveBookmark(buildBookmark());

    expect(new Set(listPushBodies().map(({ deviceId }) => deviceId)).size).toBe(2);
  });
});

describe('rejected write', () => {
  function rejectBookmark(statusCode: number): void {
    phone.intercept(({ bodyText }) =>
      bodyText?.includes(bookmark.id) ? respondWithError(statusCode) : undefined,
    );
  }

  test("is kept with the server's reason", async () => {
    const rejection = { errorCode: 'invalid_request', message: 'document.name: too long' };
    phone.backend.handle(pushWritesEndpoint, ({ body }) => ({
      checkpoint: 0,
      receipts: [],
      rejections: body.writes.map(({ sequenceNumber }) => ({ ...rejection, sequenceNumber })),
    }));

    await saveBookmark();

    expect(phone.account.store.outbox.listRejectedWrites()).toMatchObject([
      { ...rejection, recordId: bookmark.id },
    ]);
  });

  test.each([400, 413])('blocks no other write of a batch that gets %i', async (statusCode) => {
    const otherBookmark = buildBookmark();
    rejectBookmark(statusCode);

    phone.account.store.save('bookmarks', bookmark);
    await saveBookmark(otherBookmark);

    expect(phone.listServerBookmarks()).toEqual([otherBookmark]);
  });

  test('is not repeated by itself', async () => {
    rejectBookmark(400);
    await saveBookmark();

    await advanceTimers(600_000);

    expect(listPushBodies()).toHaveLength(1);
  });

  test('is sent again when the user retries it', async () => {
    rejectBookmark(400);
    await saveBookmark();
    phone.intercept(null);

    const { outbox } = phone.account.store;
    outbox.retryWrite(outbox.listRejectedWrites()[0].sequenceNumber);
    await advanceTimers();

    expect(phone.listServerBookmarks()).toEqual([bookmark]);
  });
});

describe('pull', () => {
  function delayPulls(delayMs: number): void {
    phone.intercept((request) => {
      if (isPush(request)) return undefined;
      const delay = new Promise((resolve) => setTimeout(resolve, delayMs));
      return Promise.race([
        withholdResponse(request),
        delay.then(() => phone.backend.transport.send(request)),
      ]);
    });
  }

  test("restores a user's records on a new phone", async () => {
    await saveBookmark();

    const newPhone = await createSyncFixture(phone.backend);

    expect(newPhone.account.store.list('bookmarks')).toEqual([bookmark]);
  });

  test("applies another phone's deletion", async () => {
    await saveBookmark();
    const otherPhone = await createSyncFixture(phone.backend);
    otherPhone.account.store.remove('bookmarks', bookmark.id);
    await advanceTimers();

    await phone.account.sync.syncNow();

    expect(phone.account.store.list('bookmarks')).toEqual([]);
  });

  test('does not overwrite a write that was made during the request', async () => {
    phone.backend.saveRecord(phone.account.user.id, 'bookmarks', bookmark);
    delayPulls(100);
    phone.account.sync.requestSync();
    await advanceTimers(50);

    await saveBookmark({ ...bookmark, name: 'Renamed' });
    await advanceTimers(1000);

    expect(phone.account.store.list('bookmarks')).toMatchObject([{ name: 'Renamed' }]);
  });

  test('receives a page that takes longer than 8 s to download', async () => {
    phone.backend.saveRecord(phone.account.user.id, 'bookmarks', bookmark);
    delayPulls(30_000);

    phone.account.sync.requestSync();
    await advanceTimers(60_000);

    expect(phone.account.store.list('bookmarks')).toEqual([bookmark]);
  });

  test('does not make a write wait for a request with an extended timeout', async () => {
    delayPulls(600_000);
    phone.account.sync.requestSync();
    await advanceTimers(10_000);

    await saveBookmark();

    expect(phone.listServerBookmarks()).toEqual([bookmark]);
  });
});
