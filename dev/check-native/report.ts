import { isDeepStrictEqual } from 'node:util';

/** Prints the result of a check, and sets a non-zero exit code if it failed. */
export function reportCheck(name: string, isPassed: boolean): void {
  console.log(`${isPassed ? 'ok  ' : 'FAIL'}  ${name}`);
  if (!isPassed) process.exitCode = 1;
}

/** Checks that `actual` has exactly the items of `expected`, in any order. */
export function checkItems(name: string, actual: string[], expected: string[]): void {
  const isPassed = isDeepStrictEqual(new Set(actual), new Set(expected));
  const difference = `: got ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`;
  reportCheck(isPassed ? name : name + difference, isPassed);
}
