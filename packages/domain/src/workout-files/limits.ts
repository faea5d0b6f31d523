import { FatalImportError, ImportError } from '../import-files/import-error';

function defineLimit(max: number, describe: (max: string) => string) {
  return { max, message: describe(String(max).replace(/000$/, ',000')) };
}

/** The limits of one file, each with the message that the user sees. */
export const LIMITS = {
  /** Words, numbers, punctuation marks and line breaks, which are counted before parsing. */
  tokens: defineLimit(400_000, (max) => `The file has more than ${max} words and symbols.`),
  scalars: defineLimit(120_000, (max) => `The file has more than ${max} keys and values.`),
  scalarLength: defineLimit(20_000, (max) => `A value is longer than ${max} characters.`),
  knownKeys: defineLimit(200, (max) => `An entry has more than ${max} properties.`),
  depth: defineLimit(40, (max) => `The file is nested more than ${max} levels deep.`),
  /** The nodes that aliases, and that references, add to one document. */
  repeatedNodes: defineLimit(50_000, () => 'The file’s aliases or references repeat too much.'),
  syntaxErrors: defineLimit(
    100,
    (max) => `This is not valid YAML: it has more than ${max} errors.`,
  ),
  workouts: defineLimit(10_000, (max) => `The file has more than ${max} workouts.`),
  skippedEntries: defineLimit(5000, (max) => `More than ${max} entries cannot be read.`),
};

export function checkLimit(name: keyof typeof LIMITS, count: number, lineNumber?: number): void {
  const { max, message } = LIMITS[name];
  if (count <= max) return;
  // These take long to reach, so they end the import of a whole zip.
  const isFatal = ['tokens', 'scalars', 'workouts', 'skippedEntries'].includes(name);
  throw isFatal ? new FatalImportError(message) : new ImportError(message, lineNumber);
}
