import Papa from 'papaparse';

import { ImportError } from '../../import-files';
import { MAX_ROW_LENGTH } from '../limits';

export interface CsvRow {
  cells: string[];
  lineNumber: number;
  /** The offset in the text after the row. */
  endOffset: number;
}

function countLines(text: string, startOffset: number, endOffset: number): number {
  return text.slice(startOffset, endOffset).split('\n').length - 1;
}

/** Parses `text`, whose line ends are LF, one window of `MAX_ROW_LENGTH` characters at a time. */
export function* parseRows(text: string, delimiter: string): Generator<CsvRow> {
  let offset = 0;
  let lineNumber = 1;
  while (offset < text.length) {
    const windowOffset = offset;
    const results: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(text.slice(offset, offset + MAX_ROW_LENGTH), {
      delimiter,
      newline: '\n',
      step: (result) => results.push(result),
    });
    const isLastWindow = offset + MAX_ROW_LENGTH >= text.length;
    // The window cuts its last row, so the next window starts with that row.
    if (!isLastWindow) results.pop();
    if (results.length === 0)
      throw new ImportError(
        'A quotation mark is never closed, or the row is too long.',
        lineNumber,
      );

    for (const { data, errors, meta } of results) {
      if (errors.some(({ code }) => code === 'MissingQuotes'))
        throw new ImportError('A quotation mark is never closed.', lineNumber);
      const endOffset = windowOffset + meta.cursor;
      yield { cells: data, lineNumber, endOffset };
      lineNumber += countLines(text, offset, endOffset);
      offset = endOffset;
    }
    if (isLastWindow) return;
  }
}
