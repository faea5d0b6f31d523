/** A computation that yields its completed fraction at short intervals. */
export type Progress<Result> = Generator<number, Result>;

/** Runs `progress` as the part of a longer computation from `start` to `start + length`. */
export function* scaleProgress<Result>(
  progress: Progress<Result>,
  start: number,
  length: number,
): Progress<Result> {
  let step = progress.next();
  for (; !step.done; step = progress.next()) yield start + step.value * length;
  return step.value;
}

export function runToCompletion<Result>(progress: Progress<Result>): Result {
  let step = progress.next();
  while (!step.done) step = progress.next();
  return step.value;
}
