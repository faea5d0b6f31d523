import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** Names of people and places, common words of other languages, and gym slang. */
const AMBIGUOUS_PHRASES = [
  'abo',
  'ass',
  'boob',
  'chink',
  'cum',
  'dick',
  'dyke',
  'hooker',
  'jerk off',
  'negro',
  'scat',
  'sex',
  'tit',
];
/** Words that a pattern for misspellings matches. */
const ALLOWED_WORD_PATTERN = /^(annals?|bich|fagin|fanal|fick|fk|rapp\w+|shiites?)$/i;
/** What can precede and follow a match within its word. */
const PREFIX_PATTERN = /^(mother|bull|dumb)?$/i;
const SUFFIX_PATTERN = /^(e?s|d|t?(ed|ers?|ing?|y)|g?ots?|heads?|holes?|suckers?)?$/i;
const MAX_PREFIX_SCAN_LENGTH = 10;
const LEADING_LETTERS_PATTERN = /^[\p{L}\p{M}]*/u;
const TRAILING_LETTERS_PATTERN = /[\p{L}\p{M}]*$/u;

let matcher: RegExpMatcher | undefined;

function createMatcher(): RegExpMatcher {
  const dataset = new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => AMBIGUOUS_PHRASES.includes(metadata?.originalWord ?? ''));
  return new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });
}

/**
 * Returns whether `text` has an English obscenity or slur, also in a disguised spelling. A match
 * inside another word, as in Penistone or Fukuoka, does not count.
 */
export function containsAbusiveLanguage(text: string): boolean {
  matcher ??= createMatcher();
  return matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    const prefix =
      TRAILING_LETTERS_PATTERN.exec(
        text.slice(Math.max(0, startIndex - MAX_PREFIX_SCAN_LENGTH), startIndex),
      )?.[0] ?? '';
    const suffix = LEADING_LETTERS_PATTERN.exec(text.slice(endIndex + 1))?.[0] ?? '';
    const word = prefix + text.slice(startIndex, endIndex + 1) + suffix;
    return (
      PREFIX_PATTERN.test(prefix) && SUFFIX_PATTERN.test(suffix) && !ALLOWED_WORD_PATTERN.test(word)
    );
  });
}
