import type { LocalStore } from './local-store';

/** A JSON value that belongs to one account and stays on this phone. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

export function readSetting<Value>(store: LocalStore, setting: Setting<Value>): Value {
  const statement = 'SELECT value FROM settings WHERE key = ?';
  const [row] = store.database.select<{ value: string }>(statement, [setting.key]);
  return row === undefined ? setting.defaultValue : (JSON.parse(row.value) as Value);
}

export function writeSetting<Value>(
  store: LocalStore,
  setting: Setting<Value>,
  value: Value,
): void {
  const statement = 'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)';
  store.database.run(statement, [setting.key, JSON.stringify(value)]);
  store.notifyChange(setting.key);
}
