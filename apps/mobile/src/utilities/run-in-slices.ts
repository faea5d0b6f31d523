import type { Progress } from '@fitness/domain/import-files';

/** How long a computation runs before it lets the screen render. */
const TIME_SLICE_MS = 40;

/** Runs `steps` between renders. Resolves to null if `signal` aborts it. */
export async function runInSlices<Result>(
  steps: Progress<Result>,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (fraction: number) => void } = {},
): Promise<Result | null> {
  let sliceEndMs = performance.now() + TIME_SLICE_MS;
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() < sliceEndMs) continue;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve));
    sliceEndMs = performance.now() + TIME_SLICE_MS;
  }
  return null;
}
