import { normalizeSearchText } from '../common/search-text';
import type { WorkoutDefinition, WorkoutFormat } from './workout';

const MAX_SEARCH_TERM_COUNT = 6;
/** Whitespace, ASCII punctuation and the General Punctuation block. */
const WORD_SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u2000-\u206f]+/;

export interface WorkoutFilter {
  query: string;
  format: WorkoutFormat | null;
}

function splitIntoWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(WORD_SEPARATOR_PATTERN)
    .filter((word) => word !== '');
}

/** Returns the word prefixes that `query` asks for. A plural also finds its singular. */
export function parseSearchTerms(query: string): string[] {
  return splitIntoWords(query)
    .slice(0, MAX_SEARCH_TERM_COUNT)
    .map((word) => word.replace(/(..)s$/, '$1'));
}

/** Returns the words that find a workout. The server's `search_words` column holds the same. */
export function listSearchWords({ name, steps }: WorkoutDefinition): string[] {
  const exerciseTexts = steps.flatMap(({ exerciseId, customName }) => [
    exerciseId,
    exerciseId.replace(/-/g, ''),
    customName ?? '',
  ]);
  return [...new Set(splitIntoWords([name, ...exerciseTexts].join(' ')))];
}

/** Returns the workouts of the format in which every search term starts a word. */
export function filterWorkouts<Item extends WorkoutDefinition>(
  workouts: readonly Item[],
  { query, format }: WorkoutFilter,
): Item[] {
  const candidates = workouts.filter((workout) => format === null || workout.format === format);
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return candidates;
  return candidates.filter((workout) => {
    const words = listSearchWords(workout);
    return terms.every((term) => words.some((word) => word.startsWith(term)));
  });
}
