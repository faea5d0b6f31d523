import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Databases, SqlDatabase, SqlValue } from '@/services/databases';
import { createSnapshotStorage } from './snapshot-storage';

/** SQLite in WebAssembly, saved after each task that wrote to it. */
export function createPreviewDatabases(): Databases {
  const sqlite = initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const { saveSnapshot, readSnapshot, deleteSnapshot } = createSnapshotStorage();

  async function openDatabase(name: string): Promise<SqlDatabase> {
    const database = new (await sqlite).Database(await readSnapshot(name));
    let isSavePending = false;

    function saveIfPending(): void {
      if (isSavePending) void saveSnapshot(name, database.export());
      isSavePending = false;
    }

    // Transactions are synchronous, so none is open when a microtask runs.
    function scheduleSave(): void {
      isSavePending = true;
      queueMicrotask(saveIfPending);
    }

    return {
      execute(script) {
        database.exec(script);
        scheduleSave();
      },
      run(statement, parameters = []) {
        database.run(statement, [...parameters]);
        scheduleSave();
      },
      select<Row>(statement: string, parameters: readonly SqlValue[] = []) {
        const rows: Row[] = [];
        database.each(
          statement,
          [...parameters],
          (row) => rows.push(row as Row),
          () => undefined,
        );
        return rows;
      },
      close() {
        saveIfPending();
        database.close();
      },
    };
  }

  return { open: openDatabase, delete: deleteSnapshot };
}
