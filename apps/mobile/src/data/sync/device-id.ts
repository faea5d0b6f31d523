import type { LocalStore } from '@/data/store/local-store';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';

const DEVICE_ID_SETTING: Setting<string | null> = { key: 'sync.deviceId', defaultValue: null };

/**
 * Returns the id within which the server compares this launch's sequence numbers. Pending writes
 * keep their id, so that the server recognises a repeat. Otherwise the id is renewed: a database
 * restored from a backup reuses sequence numbers, which the server would ignore under the old id.
 */
export function resolveDeviceId(store: LocalStore, generateId: () => string): string {
  const storedId = readSetting(store, DEVICE_ID_SETTING);
  if (storedId !== null && store.outbox.countPendingWrites() > 0) return storedId;
  const deviceId = generateId();
  writeSetting(store, DEVICE_ID_SETTING, deviceId);
  return deviceId;
}
