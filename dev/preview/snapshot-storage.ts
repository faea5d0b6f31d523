import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { del, get, set } from 'idb-keyval';

const KEY_PREFIX = 'unsaved-snapshot/';
const IS_BINARY_STRING = true;

/**
 * Stores database files so that a commit persists across an immediate reload, as it does on a phone.
 * Unloading aborts pending IndexedDB writes, so their snapshots go to the synchronous localStorage.
 */
export function createSnapshotStorage() {
  const unsavedSnapshotsByName = new Map<string, Uint8Array>();

  window.addEventListener('pagehide', () => {
    for (const [name, snapshot] of unsavedSnapshotsByName) {
      const text = strFromU8(deflateSync(snapshot, { level: 1 }), IS_BINARY_STRING);
      localStorage.setItem(KEY_PREFIX + name, text);
    }
  });

  async function saveSnapshot(name: string, snapshot: Uint8Array): Promise<void> {
    unsavedSnapshotsByName.set(name, snapshot);
    await set(name, snapshot);
    if (unsavedSnapshotsByName.get(name) !== snapshot) return;
    unsavedSnapshotsByName.delete(name);
    localStorage.removeItem(KEY_PREFIX + name);
  }

  async function readSnapshot(name: string): Promise<Uint8Array | undefined> {
    const text = localStorage.getItem(KEY_PREFIX + name);
    return text === null ? get<Uint8Array>(name) : inflateSync(strToU8(text, IS_BINARY_STRING));
  }

  async function deleteSnapshot(name: string): Promise<void> {
    unsavedSnapshotsByName.delete(name);
    localStorage.removeItem(KEY_PREFIX + name);
    await del(name);
  }

  return { saveSnapshot, readSnapshot, deleteSnapshot };
}
