import type { LocalStore } from './local-store';

/** A JSON value that belongs to one account and stays on this phone. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

export function readSetting<Value>(store: LocalStore, setting: Setting<Value>): Value {
  const json = store.settings.findJson(setting.key);
  return json === null ? setting.defaultValue : (JSON.parse(json) as Value);
}

export function writeSetting<Value>(
  store: LocalStore,
  setting: Setting<Value>,
  value: Value,
): void {
  store.settings.saveJson(setting.key, JSON.stringify(value));
}
