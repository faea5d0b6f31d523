import type { LocalStore } from './local-store';

/** A JSON value that belongs to one account and stays on this phone. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

/** Returns the default for a missing setting, and for a corrupt one, which moves to the quarantine. */
export function readSetting<Value>(store: LocalStore, setting: Setting<Value>): Value {
  const json = store.settings.findJson(setting.key);
  if (json === null) return setting.defaultValue;
  try {
    return JSON.parse(json) as Value;
  } catch {
    store.settings.quarantineSetting(setting.key);
    return setting.defaultValue;
  }
}

export function writeSetting<Value>(
  store: LocalStore,
  setting: Setting<Value>,
  value: Value,
): void {
  store.settings.saveJson(setting.key, JSON.stringify(value));
}
