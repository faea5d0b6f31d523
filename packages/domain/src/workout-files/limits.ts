/** Words, numbers, punctuation marks and line breaks of one file. They bound its nodes before parsing. */
export const MAX_TOKEN_COUNT = 400_000;
export const MAX_SCALAR_LENGTH = 20_000;
export const MAX_NESTING_DEPTH = 40;
/** The number of nodes that aliases, and that references, may add to one document. */
export const MAX_REFERENCED_NODE_COUNT = 50_000;
export const MAX_SYNTAX_ERROR_COUNT = 100;
export const MAX_WORKOUT_COUNT = 10_000;
export const MAX_SKIPPED_ENTRY_COUNT = 5000;

export const TOO_MANY_TOKENS_MESSAGE =
  'It has more than 400,000 words and symbols. Split it into smaller files.';
export const SCALAR_TOO_LONG_MESSAGE = 'A value is longer than 20,000 characters.';
export const NESTING_MESSAGE = `The file is nested more than ${MAX_NESTING_DEPTH} levels deep.`;
export const TOO_MANY_REFERENCES_MESSAGE =
  'The file’s aliases or references repeat too much content.';
export const TOO_MANY_WORKOUTS_MESSAGE =
  'The file has more than 10,000 workouts. Split it into smaller files.';
export const TOO_MANY_SKIPPED_MESSAGE = 'More than 5,000 entries of the file cannot be read.';
export const TOO_MANY_ERRORS_MESSAGE = `This is not valid YAML: it has more than ${MAX_SYNTAX_ERROR_COUNT} errors.`;
