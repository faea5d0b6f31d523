import type { Coordinates } from '@fitness/domain/common';
import {
  findRouteMidpoint,
  getPresenceDay,
  isReportableSession,
  type PresencePoint,
  reportPresenceEndpoint,
  snapToPresenceCell,
} from '@fitness/domain/presence';
import type { Session } from '@fitness/domain/sessions';

import type { Account } from '@/data/account/open-account';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';
import type { Services } from '@/services/services';

const RETRY_INTERVAL_MS = 60_000;

/** The day of the latest point. The point itself is kept only until the server has it. */
const REPORT_SETTING: Setting<{ day: string; pendingPoint: PresencePoint | null } | null> = {
  key: 'presence.report',
  defaultValue: null,
};

/** Sends the cell of the day's first session while sharing is on. Returns the stop function. */
export function startPresenceReporting(
  { user, store, api, sync }: Account,
  { location, network }: Pick<Services, 'location' | 'network'>,
): () => void {
  let isStopped = false;
  const isSharing = () => store.get('profiles', user.id)?.shareLocation === true;
  const getToday = () => getPresenceDay(Date.now());

  /** A session that a sync has pulled from another phone has no outbox row. */
  function findNewSession(): Session | null {
    const [session] = store.sessions.listRecentSessions(1);
    if (!session || store.isSynced('sessions', session.id)) return null;
    return isReportableSession(session, Date.now()) ? session : null;
  }

  async function locateSession(session: Session): Promise<Coordinates | null> {
    if (session.kind === 'outdoor') {
      return findRouteMidpoint(store.get('recordings', session.id)?.routePoints ?? []);
    }
    // Sharing can have been turned on from another phone.
    if ((await location.getPermission()) === 'undetermined') await location.requestPermission();
    return location.getCurrentPosition();
  }

  async function sendPendingPoint(): Promise<void> {
    const report = readSetting(store, REPORT_SETTING);
    if (!report?.pendingPoint) return;
    if (!isSharing() || report.day !== getToday()) return writeSetting(store, REPORT_SETTING, null);
    try {
      // The server accepts a point only from a profile that has sharing on.
      if (!store.isSynced('profiles', user.id)) await sync.syncNow();
      if (isStopped || !isSharing()) return;
      await api.call(reportPresenceEndpoint, { body: report.pendingPoint });
    } catch {
      // The point stays pending for the next retry, until its day ends.
      return;
    }
    if (!isStopped) writeSetting(store, REPORT_SETTING, { day: report.day, pendingPoint: null });
  }

  async function reportNewSession(): Promise<void> {
    if (!isSharing() || readSetting(store, REPORT_SETTING)?.day === getToday()) return;
    const session = findNewSession();
    const position = session && (await locateSession(session));
    if (!position || isStopped) return;
    const pendingPoint = { cell: snapToPresenceCell(position), sport: session.sport };
    writeSetting(store, REPORT_SETTING, { day: getToday(), pendingPoint });
    await sendPendingPoint();
  }

  const retrySending = () => void sendPendingPoint();
  const retryTimer = setInterval(retrySending, RETRY_INTERVAL_MS);
  const unsubscribeFromNetwork = network.subscribe(retrySending);
  const unsubscribeFromStore = store.subscribe((topics) => {
    if (topics.includes('sessions')) void reportNewSession();
    if (topics.includes('profiles')) retrySending();
  });
  retrySending();

  return () => {
    isStopped = true;
    clearInterval(retryTimer);
    unsubscribeFromNetwork();
    unsubscribeFromStore();
  };
}
