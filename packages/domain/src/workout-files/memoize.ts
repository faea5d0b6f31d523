import { LIMITS } from './limits';

/** Caches the results of `compute`, since a plan repeats its names and values. Callers must not change them. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    if (resultsByText.has(text)) return resultsByText.get(text) as Result;
    if (resultsByText.size >= LIMITS.distinctTexts.max) resultsByText.clear();
    const result = compute(text);
    resultsByText.set(text, result);
    return result;
  };
}
