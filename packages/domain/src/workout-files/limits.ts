export const MAX_NESTING_DEPTH = 40;
/** The number of nodes that aliases and template references may add to one document. */
export const MAX_REFERENCED_NODE_COUNT = 200_000;

export const NESTING_MESSAGE = `The file is nested more than ${MAX_NESTING_DEPTH} levels deep.`;
export const TOO_MANY_REFERENCES_MESSAGE =
  'The file’s aliases or references repeat too much content.';
