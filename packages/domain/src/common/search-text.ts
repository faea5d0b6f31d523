// NFD does not decompose these letters into a base letter and a combining mark.
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae' };

/** Normalises `text` for a comparison that ignores case, accents and surrounding whitespace. */
export function normalizeSearchText(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıßæ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}
