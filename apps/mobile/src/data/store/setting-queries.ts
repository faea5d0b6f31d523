import type { StoreConnection } from './connection';
import { quarantineSetting } from './quarantine';

/** Settings as JSON text. `settings.ts` gives them their types. */
export function createSettingQueries({ database, notifyChange }: StoreConnection) {
  return {
    findJson(key: string): string | null {
      return (
        database.select<{ value: string }>('SELECT value FROM settings WHERE key = ?', [key])[0]
          ?.value ?? null
      );
    },

    quarantineSetting: (key: string) => quarantineSetting(database, key),

    saveJson(key: string, json: string): void {
      database.run('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [key, json]);
      notifyChange(key);
    },
  };
}
