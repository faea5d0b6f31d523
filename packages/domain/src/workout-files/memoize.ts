const MAX_CACHED_COUNT = 2000;

/** Caches the results of `compute`, since a plan repeats its names and values. Callers must not change them. */
export function memoize<Result extends object>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    if (resultsByText.size >= MAX_CACHED_COUNT) resultsByText.clear();
    const result = resultsByText.get(text) ?? compute(text);
    resultsByText.set(text, result);
    return result;
  };
}
