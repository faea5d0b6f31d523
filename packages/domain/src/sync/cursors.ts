import { z } from 'zod';

import { isSyncTable, type SyncTable } from './tables';

export interface TableCursor {
  table: SyncTable;
  afterRevision: number;
}

/** Table names with the last revision received from each, as `profiles:17,workouts:0`. */
export const cursorsParameterSchema = z
  .string()
  .max(2000)
  .regex(/^\w+:\d{1,16}(,\w+:\d{1,16})*$/);

export function formatCursors(cursors: readonly TableCursor[]): string {
  return cursors.map(({ table, afterRevision }) => `${table}:${afterRevision}`).join(',');
}

/** Returns one cursor for each table of `parameter` that this release knows. */
export function parseCursors(parameter: string): TableCursor[] {
  const entries = parameter.split(',').map((entry) => entry.split(':') as [string, string]);
  return [...new Map(entries)].flatMap(([table, revisionText]) =>
    isSyncTable(table) ? [{ table, afterRevision: Number(revisionText) }] : [],
  );
}
