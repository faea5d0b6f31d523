import type { LocalStore } from './local-store';

/** A JSON value that belongs to one account and stays on this phone. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

/** Returns the value of `json`, or undefined if it is malformed or not of the default's type. */
function parseValue<Value>(json: string, defaultValue: Value): Value | undefined {
  try {
    const value = JSON.parse(json) as Value;
    const isComparable = value !== null && defaultValue !== null;
    return isComparable && typeof value !== typeof defaultValue ? undefined : value;
  } catch {
    return undefined;
  }
}

/** Returns the default for a missing setting, and for a corrupt one, which moves to the quarantine. */
export function readSetting<Value>(store: LocalStore, setting: Setting<Value>): Value {
  const json = store.settings.findJson(setting.key);
  if (json === null) return setting.defaultValue;
  const value = parseValue(json, setting.defaultValue);
  if (value !== undefined) return value;
  store.settings.quarantineSetting(setting.key);
  return setting.defaultValue;
}

export function writeSetting<Value>(
  store: LocalStore,
  setting: Setting<Value>,
  value: Value,
): void {
  store.settings.saveJson(setting.key, JSON.stringify(value));
}
