/** Invalidate it after a write that changes what the map shows. */
export const MARKERS_QUERY_KEY = ['markers'];
