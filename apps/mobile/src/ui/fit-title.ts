const MIN_FONT_SIZE = 18;

/** Upper bounds of the advance widths in Barlow Condensed Bold, in em. Other scripts use a system font. */
const CHARACTER_WIDTHS: [characters: RegExp, width: number][] = [
  [/[ I',.:;!1]/, 0.285],
  [/[EFLSZ()/-]/, 0.445],
  [/[WÆŒ@%&#]/, 0.77],
  [/[MNØÑ]/, 0.555],
  [/[\u0021-\u017f]/, 0.492],
  [/[\u0180-\u1fff]/, 0.8],
];
const WIDEST_CHARACTER_WIDTH = 1.2;

/** A line may end after a space, a hyphen, or a character of a script without spaces. */
const UNBREAKABLE_RUN = /[^\s\u2e80-\ud7af-]*(?:[\u2e80-\ud7af-]\s*|\s+|$)/g;

function measureText(text: string): number {
  return [...text.toUpperCase()].reduce(
    (sum, character) =>
      sum +
      (CHARACTER_WIDTHS.find(([characters]) => characters.test(character))?.[1] ??
        WIDEST_CHARACTER_WIDTH),
    0,
  );
}

/** Returns Infinity if a single word is wider than `lineWidthEm`. */
function countLines(title: string, lineWidthEm: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of title.match(UNBREAKABLE_RUN) ?? []) {
    const wordWidth = measureText(word.trimEnd());
    if (wordWidth > lineWidthEm) return Infinity;
    if (wordWidth > 0 && usedWidth + wordWidth > lineWidthEm) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += measureText(word);
  }
  return lineCount;
}

interface TitleBounds {
  width: number;
  maxFontSize: number;
  maxLineCount: number;
}

/**
 * Returns the largest font size at which `title` wraps between words only. A word that fits no line
 * at `MIN_FONT_SIZE` gives a `lineCount` of 1, so that it ends in an ellipsis.
 */
export function fitTitle(title: string, { width, maxFontSize, maxLineCount }: TitleBounds) {
  let fontSize = maxFontSize;
  while (fontSize > MIN_FONT_SIZE && countLines(title, width / fontSize) > maxLineCount)
    fontSize -= 1;
  const hasOverlongWord = countLines(title, width / fontSize) === Infinity;
  return { fontSize, lineCount: hasOverlongWord ? 1 : maxLineCount };
}
