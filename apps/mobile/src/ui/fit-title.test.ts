import { fitTitle } from './fit-title';

const BOUNDS = { width: 200, maxFontSize: 56, maxLineCount: 2 };

test('keeps the font size of a title that fits', () => {
  expect(fitTitle('Back squat', BOUNDS)).toEqual({ fontSize: 56, lineCount: 2 });
});

test('shrinks a title until its longest word fits a line', () => {
  // The advance widths of SHOULDER in the font file add up to 3.687 em.
  const wordWidth = fitTitle('Shoulder press', BOUNDS).fontSize * 3.687;

  expect(wordWidth).toBeLessThanOrEqual(BOUNDS.width);
  expect(wordWidth).toBeGreaterThan(BOUNDS.width * 0.9);
});

test('shrinks a title until it fits maxLineCount', () => {
  expect(fitTitle('One arm row and press', BOUNDS).fontSize).toBeLessThan(50);
});

test('truncates a word that fits at no font size to one line', () => {
  expect(fitTitle('W'.repeat(60), BOUNDS)).toEqual({ fontSize: 18, lineCount: 1 });
});

test.each(['Langhantel-Schulterdrücken', '朝のスクワットと腕立て伏せ'])(
  'wraps "%s" without a space',
  (title) => {
    expect(fitTitle(title, BOUNDS).lineCount).toBe(2);
  },
);
