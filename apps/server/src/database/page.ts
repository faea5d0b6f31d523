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
