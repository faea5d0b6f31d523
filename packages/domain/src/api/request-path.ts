/** Returns `pathPattern` with each `:name` replaced from `params`, followed by the query string. */
export function formatRequestPath(
  pathPattern: string,
  { params = {}, query = {} }: { params?: unknown; query?: unknown },
): string {
  const path = pathPattern.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
  const queryString = Object.entries(query as object)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return queryString === '' ? path : `${path}?${queryString}`;
}
