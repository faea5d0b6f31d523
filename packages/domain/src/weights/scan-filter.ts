/** A code that has not been read for this long has left the camera's view. */
const ABSENCE_TIMEOUT_MS = 1500;

/**
 * Creates a filter that accepts a code once for each time it is shown to the camera, although the
 * scanner reports it on every frame.
 */
export function createScanFilter(): (code: string, timestampMs: number) => boolean {
  const lastReadTimesMs = new Map<string, number>();
  return (code, timestampMs) => {
    const lastReadTimeMs = lastReadTimesMs.get(code) ?? -Infinity;
    lastReadTimesMs.set(code, timestampMs);
    return timestampMs - lastReadTimeMs > ABSENCE_TIMEOUT_MS;
  };
}
