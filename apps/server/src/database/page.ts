import { ApiError } from '@fitness/domain/api';
import type { z } from 'zod';

const CURSOR_SEPARATOR = '_';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Makes a page from the rows of a query for `limit + 1`. The extra row shows that more follow. */
export function createPage<Row>(
  rows: readonly Row[],
  limit: number,
  getCursor: (lastRow: Row) => string,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: lastRow ? getCursor(lastRow) : null };
}

/** Joins the values of a row's sort key, none of which contains `CURSOR_SEPARATOR`. */
export function formatCursor(sortKey: readonly string[]): string {
  return sortKey.join(CURSOR_SEPARATOR);
}

/** Reverses `formatCursor`. `sortKeySchema` must accept only values that PostgreSQL can parse. */
export function parseCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  const result = sortKeySchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (result.success) return result.data;
  throw new ApiError(400, 'invalid_request', 'cursor is not a nextCursor value');
}
