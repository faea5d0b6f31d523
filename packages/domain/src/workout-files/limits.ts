import { formatNumber } from '../common/numbers';
import { FatalImportError, ImportError } from '../import-files/import-error';

/** The limits of one file, with the user's message. One that is slow to reach is fatal for a zip. */
export const LIMITS = {
  /** Words, numbers, punctuation marks and line breaks, which are counted before parsing. */
  tokens: { max: 400_000, message: 'The file has more than # words and symbols.', isFatal: true },
  scalars: { max: 120_000, message: 'The file has more than # keys and values.', isFatal: true },
  /** Each is parsed and matched against the catalogue, whereas a repeated text is cached. */
  distinctTexts: { max: 15_000, message: 'The file has over # different values.', isFatal: true },
  workouts: { max: 10_000, message: 'The file has more than # workouts.', isFatal: true },
  skippedEntries: { max: 5000, message: 'More than # entries cannot be read.', isFatal: true },
  items: { max: 10_000, message: 'A list or mapping has more than # entries.', isFatal: true },
  scalarLength: { max: 20_000, message: 'A value is longer than # characters.' },
  knownKeys: { max: 200, message: 'An entry has more than # properties.' },
  depth: { max: 40, message: 'The file is nested more than # levels deep.' },
  /** The nodes that aliases, and that references, add to one document. */
  repeatedNodes: { max: 50_000, message: 'The file’s aliases or references repeat too much.' },
  syntaxErrors: { max: 100, message: 'This is not valid YAML: it has more than # errors.' },
};

export function checkLimit(name: keyof typeof LIMITS, count: number, lineNumber?: number): void {
  const limit = LIMITS[name];
  if (count <= limit.max) return;
  const message = limit.message.replace('#', formatNumber(limit.max));
  throw 'isFatal' in limit ? new FatalImportError(message) : new ImportError(message, lineNumber);
}
