import { parseDecimal, sumBy } from '../../common/numbers';
import { ImportError, quoteText } from '../../import-files';
import type { Column, Layout } from './columns';
import { unescapeFormula } from '../../history-export/formula-escape';

/** Returns the trimmed cell of a column, or an empty string if the file has no such column. */
export type GetCell = (column: Column) => string;

const TEXT_COLUMNS = new Set<Column>(['title', 'workoutNote', 'exercise', 'note', 'superset']);
const EXPONENT_PATTERN = /^\d([.,]\d+)?E[+-]\d\d?$/i;

const SECONDS_BY_UNIT: [RegExp, number][] = [
  [/^(h|std|sa(?!n)|godz|t|u|ч|小时|時間|시간)/i, 3600],
  [/^(m|dk|м|分|분)/i, 60],
  [/^(s|с|秒|초)/i, 1],
];

export const isOwnExport = (layout: Layout) => layout.indexes.exerciseId !== undefined;

export function createCellGetter(layout: Layout, rowCells: string[]): GetCell {
  const { indexes, cellCount, delimiter } = layout;
  const { category } = indexes;
  const cells = [...rowCells];
  const excessCount = cells.length - cellCount;
  // FitNotes does not quote the delimiters in an exercise's name. If the excess cells come from a
  // later column, a number would become the category or the end of the name.
  const isUnquoted = category !== undefined;
  const isNameSplit =
    isUnquoted &&
    excessCount > 0 &&
    /^\p{L}/u.test(cells[category + excessCount]?.trim() ?? '') &&
    !/^[\d.]+$/.test(cells[category + excessCount - 1] ?? '');
  if (isNameSplit && indexes.exercise !== undefined) {
    const nameParts = cells.splice(indexes.exercise, excessCount + 1);
    cells.splice(indexes.exercise, 0, nameParts.join(delimiter));
  } else if (cells.slice(cellCount).some((cell) => isUnquoted || cell.trim() !== '')) {
    throw new ImportError(`The row has ${cells.length} cells, but the header has ${cellCount}.`);
  }
  return (column) => {
    const cell = cells[indexes[column] ?? -1]?.trim() ?? '';
    if (!TEXT_COLUMNS.has(column)) return cell.normalize('NFKC');
    return isOwnExport(layout) ? unescapeFormula(cell) : cell.replaceAll('\u00a0', ' ');
  };
}

/** Returns null for an empty cell. `label` names the column to the user. */
export function parseNumberCell(cell: string, label: string): number | null {
  if (cell === '') return null;
  if (/^[1-9]\d{0,2},\d{3}$/.test(cell))
    throw new ImportError(
      `The comma in the ${label}, ${quoteText(cell)}, can mean thousands or decimals.`,
    );
  const value = EXPONENT_PATTERN.test(cell) ? Number(cell.replace(',', '.')) : parseDecimal(cell);
  if (value === null) throw new ImportError(`The ${label}, ${quoteText(cell)}, is not a number.`);
  return value;
}

/** Reads seconds, `H:MM:SS`, `M:SS` or units such as `1h 7m`. Returns null for any other text. */
export function parseDurationSec(cell: string): number | null {
  if (/^\d+(:\d\d){1,2}$/.test(cell))
    return cell.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  if (/^\d+([.,]\d{1,2}|\.\d+)?$/.test(cell)) return Math.round(parseDecimal(cell) ?? 0);
  if (!/^(\d+ ?\p{L}+\.? ?)+$/u.test(cell)) return null;
  const parts = [...cell.matchAll(/(\d+) ?(\p{L}+)/gu)];
  const durationSec = sumBy(
    parts,
    ([, amount, unit = '']) =>
      Number(amount) * (SECONDS_BY_UNIT.find(([pattern]) => pattern.test(unit))?.[1] ?? NaN),
  );
  return Number.isNaN(durationSec) ? null : durationSec;
}
