import { normalizeSearchText } from '../../common/search-text';
import { PHRASES_BY_TERMS } from './vocabulary';

const MAX_PHRASE_WORD_COUNT = 4;
/** "/", "+" and "&" join two exercises, so each is a word and not a separator. */
const WORD_PATTERN = /[/+&]|[^\s\-–—_.,:;()[\]*"/+&]+/g;

export function convertToSingular(word: string): string {
  return word
    .replace(/^(.{2,})ies$/, '$1y')
    .replace(/(ch|sh|ss|x)es$/, '$1')
    .replace(/^(.+[^s])s$/, '$1');
}

/** Returns the lower-case words of `text` in the singular, without accents and punctuation. */
export function splitIntoWords(text: string): string[] {
  const words = normalizeSearchText(text).replace(/['’]/g, '').match(WORD_PATTERN) ?? [];
  return words.map(convertToSingular);
}

const TERMS_BY_PHRASE_KEY = new Map(
  Object.entries(PHRASES_BY_TERMS).flatMap(([terms, phrases]) =>
    phrases
      .split(', ')
      .map((phrase) => [phrase.replaceAll(' ', ''), terms.match(/\w+/g) ?? []] as const),
  ),
);

/** Returns the terms of the longest phrase that starts `words`, or else the first word. */
function readPhrase(words: readonly string[]): { terms: readonly string[]; wordCount: number } {
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const terms = TERMS_BY_PHRASE_KEY.get(words.slice(0, wordCount).join(''));
    if (terms) return { terms, wordCount };
  }
  return { terms: words.slice(0, 1), wordCount: 1 };
}

/** Maps "DB Chin-ups" to dumbbell, underhand and pullup: the same terms for every spelling. */
export function splitIntoTerms(text: string): string[] {
  const words = splitIntoWords(text);
  const terms: string[] = [];
  for (let index = 0; index < words.length;) {
    const phrase = readPhrase(words.slice(index, index + MAX_PHRASE_WORD_COUNT));
    terms.push(...phrase.terms);
    index += phrase.wordCount;
  }
  return terms;
}
