import type { NumberRange } from './schemas';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a number with a decimal point or a decimal comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** 1240.56 with `maxDecimalCount` 1 gives "1,240.6". */
export function formatNumber(value: number, maxDecimalCount = 0): string {
  const roundedText = String(roundToDecimals(value, maxDecimalCount));
  const [integerPart = '', fractionPart] = roundedText.split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart === undefined ? groupedPart : `${groupedPart}.${fractionPart}`;
}

/** "1 rep", "12 reps". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
