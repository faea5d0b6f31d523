const FAULT_NAMES = [
  'dropped requests',
  'lost responses',
  'delayed requests',
  'duplicated requests',
  '5xx and 429 responses',
  'token expiries',
  'token revocations',
  'app kills',
  'server restarts',
  'server restores',
  'phone restores',
  'clock jumps',
  'concurrent edits of a record',
] as const;

type FaultName = (typeof FAULT_NAMES)[number];
export type FaultInjector = ReturnType<typeof createFaultInjector>;

/** Decides from `getRandom` which faults occur, and counts them. */
export function createFaultInjector(getRandom: () => number) {
  const counts = Object.fromEntries(FAULT_NAMES.map((name) => [name, 0])) as Record<
    FaultName,
    number
  >;
  let isEnabled = false;

  const getRandomIndex = (count: number) => Math.floor(getRandom() * count);

  return {
    counts,
    getRandomIndex,
    pickItem: <Item>(items: readonly Item[]) => items[getRandomIndex(items.length)] as Item,
    countFault(name: FaultName): void {
      counts[name] += 1;
    },
    async runWithoutFaults(operation: () => Promise<void>): Promise<void> {
      const wasEnabled = isEnabled;
      isEnabled = false;
      await operation();
      isEnabled = wasEnabled;
    },
    setEnabled(value: boolean): void {
      isEnabled = value;
    },
    shouldInject(name: FaultName, probability: number): boolean {
      const isInjected = isEnabled && getRandom() < probability;
      if (isInjected) counts[name] += 1;
      return isInjected;
    },
  };
}
