/** Converts a field to and from its entries by key. */
export interface Collection {
  toEntries: (value: unknown) => Map<string, unknown>;
  fromEntries: (entries: Map<string, unknown>) => unknown;
}

export const OBJECT_COLLECTION: Collection = {
  toEntries: (value) => new Map(Object.entries(value ?? {})),
  fromEntries: (entries) => Object.fromEntries(entries),
};

/** An array whose items are identified by `keyProperty` or, without it, by their own value. */
export function createArrayCollection(keyProperty?: string): Collection {
  const getKey = (item: unknown) =>
    String(
      keyProperty === undefined ? item : (item as Record<string, unknown> | null)?.[keyProperty],
    );
  return {
    toEntries: (value) =>
      new Map(Array.isArray(value) ? value.map((item: unknown) => [getKey(item), item]) : []),
    fromEntries: (entries) => [...entries.values()],
  };
}
