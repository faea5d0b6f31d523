/**
 * Adds `offsetMs` to `Date.now()` and `new Date()`. Time keeps passing, and no timer changes.
 * Playwright also runs this function in the browser, so it must capture nothing.
 */
export function shiftDate(offsetMs: number): void {
  const SystemDate = Date;
  const getSystemTimeMs = Date.now;
  SystemDate.now = () => getSystemTimeMs() + offsetMs;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, values, newTarget) =>
      Reflect.construct(target, values.length > 0 ? values : [target.now()], newTarget),
  });
}
