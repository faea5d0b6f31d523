import { snapToPresenceCell } from '@fitness/domain/presence';
import type { Session } from '@fitness/domain/sessions';

import { startPresenceReporting } from '@/features/account/presence/presence-reporting';
import { SAMPLE_COURSE_START } from '../../dev/fakes/sample-course';
import { buildRecording, buildSession } from '../factories';
import { launchHeadlessApp } from '../support/headless-phone';
import { createSignedInPhone } from './create-phone';

const NOW = '2027-01-10T12:00:00.000Z';
const DAY_MS = 24 * 3600 * 1000;

let stopApp: () => Promise<void>;

beforeEach(() => jest.useFakeTimers({ now: Date.parse(NOW) }));
afterEach(() => stopApp());

async function launchReporter(shareLocation: boolean, permission = 'granted') {
  const { backend, fakes, user } = await createSignedInPhone({ shareLocation });
  fakes.location.setPermission(permission);
  const { network, openAccount } = await launchHeadlessApp(backend.transport, fakes);
  const account = await openAccount();
  const { store } = account;
  const stopReporting = startPresenceReporting(account, { location: fakes.location, network });
  stopApp = () => {
    stopReporting();
    return account.close();
  };

  return {
    account,
    backend,
    network,
    listSentPoints: () => [...backend.map.pointsByUserId.values()],
    async finishSession(fields: Partial<Session> = {}) {
      store.save('sessions', buildSession({ endedAt: NOW, ...fields }));
      await jest.advanceTimersByTimeAsync(0);
    },
    async setSharing(isSharing: boolean) {
      const profile = store.get('profiles', user.id);
      if (profile) store.save('profiles', { ...profile, shareLocation: isSharing });
      await jest.advanceTimersByTimeAsync(0);
    },
    async reconnectAfter(durationMs: number) {
      jest.setSystemTime(Date.now() + durationMs);
      network.setOnline(true);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

test('a user with sharing off sends nothing', async () => {
  const phone = await launchReporter(false);
  await phone.finishSession();

  expect(phone.listSentPoints()).toEqual([]);
});

test('turning sharing on does not send an earlier session', async () => {
  const phone = await launchReporter(false);
  await phone.finishSession();
  await phone.setSharing(true);

  expect(phone.listSentPoints()).toEqual([]);
});

test('a session sends its sport and the cell, not the position', async () => {
  const phone = await launchReporter(true);
  await phone.finishSession({ sport: 'hiit' });

  expect(phone.listSentPoints()).toEqual([
    { cell: snapToPresenceCell(SAMPLE_COURSE_START), sport: 'hiit' },
  ]);
});

test('a run sends the cell of its midpoint', async () => {
  const phone = await launchReporter(true);
  const routePoints = [10, 10.05, 10.1].map((lng, index) => ({
    lat: 50,
    lng,
    offsetMs: index,
    segmentIndex: 0,
  }));
  const recording = buildRecording({ routePoints });
  phone.account.store.save('recordings', recording);
  await phone.finishSession({ id: recording.id, kind: 'outdoor', sport: 'running' });

  expect(phone.listSentPoints()).toMatchObject([
    { cell: snapToPresenceCell({ lat: 50, lng: 10.05 }) },
  ]);
});

test('a second session of the day sends nothing', async () => {
  const phone = await launchReporter(true);
  await phone.finishSession();
  phone.backend.map.pointsByUserId.clear();
  await phone.finishSession();

  expect(phone.listSentPoints()).toEqual([]);
});

test('a session from another phone sends nothing', async () => {
  const phone = await launchReporter(true);
  phone.backend.saveRecord(phone.account.user.id, 'sessions', buildSession({ endedAt: NOW }));
  await phone.account.sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.listSentPoints()).toEqual([]);
});

describe('a point from an offline session', () => {
  async function finishSessionOffline() {
    const phone = await launchReporter(true);
    phone.network.setOnline(false);
    await phone.finishSession();
    return phone;
  }

  test('is sent on reconnection', async () => {
    const phone = await finishSessionOffline();
    await phone.reconnectAfter(3600_000);

    expect(phone.listSentPoints()).toHaveLength(1);
  });

  test('is dropped when its day ends', async () => {
    const phone = await finishSessionOffline();
    await phone.reconnectAfter(DAY_MS);

    expect(phone.listSentPoints()).toEqual([]);
  });

  test('is dropped when sharing is turned off', async () => {
    const phone = await finishSessionOffline();
    await phone.setSharing(false);
    await phone.reconnectAfter(0);

    expect(phone.listSentPoints()).toEqual([]);
  });
});

test('a new phone asks for location at its first session, and sends the point', async () => {
  const phone = await launchReporter(true, 'undetermined');
  await phone.finishSession();

  expect(phone.listSentPoints()).toHaveLength(1);
});
