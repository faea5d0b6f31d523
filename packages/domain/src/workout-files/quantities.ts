import { parseDecimal, roundToDecimals } from '../common/numbers';
import { convertToKilograms, type WeightUnit } from '../common/units';

export const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
export const RANGE_END = String.raw`(?:\s*(?:-|–|—|to)\s*${NUMBER})`;
export const CLOCK = String.raw`\d+:\d\d(?::\d\d)?`;
export const TIME_UNIT = String.raw`(?:h(?:ou)?rs?|hours?|h|min(?:ute)?s?|m(?=\s*\d+\s*s)|sec(?:ond)?s?|ms|s)(?![a-z])`;
export const WEIGHT_UNIT = String.raw`(?:kgs?|kilos?|kilograms?|lbs?|pounds?)(?![a-z])`;
export const DISTANCE_UNIT = String.raw`(?:k?m|k|met(?:er|re)s?|mi(?:les?)?|y(?:ar)?ds?|ft|cal(?:orie)?s?)(?![a-z])`;

const DURATION_PART_PATTERN = new RegExp(
  String.raw`^(${NUMBER})${RANGE_END}?\s*(${TIME_UNIT})\.?\s*`,
  'i',
);
const BARE_NUMBER_PATTERN = new RegExp(`^(${NUMBER})${RANGE_END}?$`);
const CLOCK_PATTERN = new RegExp(String.raw`^(${CLOCK})(?:\s*(?:min(?:ute)?s?|[-–].*))?$`, 'i');
const COUNT_PATTERN = new RegExp(
  String.raw`^[x×]?\s*(\d+)(?:\.0+)?(${RANGE_END}|\+)?(?:\s*[x×]|\s*(?!${DISTANCE_UNIT}|${TIME_UNIT})[a-z/(][^\d]*)?$`,
  'i',
);
const WEIGHT_PATTERN = new RegExp(
  String.raw`^\+?(?:(\d)\s*[x×]\s*)?(${NUMBER})${RANGE_END}?\s*(${WEIGHT_UNIT})?(?:\s+[a-z(][^\d]*)?$`,
  'i',
);
const PER_SET_LIST_PATTERN = /^\d+(?:\s*[,/]\s*\d+)+$|^\d+(?:\s*-\s*\d+){2,}$/;

function getSecondsPerUnit(unit: string): number {
  if (/^ms$/i.test(unit)) return 0.001;
  if (/^h/i.test(unit)) return 3600;
  return /^m/i.test(unit) ? 60 : 1;
}

export function isBareNumber(text: string): boolean {
  return BARE_NUMBER_PATTERN.test(text);
}

/** Parses "45s", "1 min 30 s", "1:30" or "PT45S". A bare number is in `defaultUnit`. */
export function parseDurationSec(text: string, defaultUnit: string): number | null {
  const clock = CLOCK_PATTERN.exec(text)?.[1];
  if (clock !== undefined)
    return clock.split(':').reduce((total, part) => total * 60 + Number(part), 0);

  let remainingText = isBareNumber(text) ? text + defaultUnit : text;
  if (/^PT\d/i.test(text)) remainingText = text.slice(2).replace(/M/i, 'min');
  let durationSec: number | null = null;
  for (
    let match;
    (match = DURATION_PART_PATTERN.exec(remainingText));
    remainingText = remainingText.slice(match[0].length)
  ) {
    const [, amountText = '', unit = ''] = match;
    durationSec = (durationSec ?? 0) + (parseDecimal(amountText) ?? 0) * getSecondsPerUnit(unit);
  }
  // Words may follow, as in "30 s each side", but no further number.
  return durationSec === null || /\d/.test(remainingText) ? null : Math.round(durationSec);
}

/** Parses "10", "10 each side" or "8-12". A range gives its lower bound. */
export function parseCount(text: string): { count: number; isRange: boolean } | null {
  const match = COUNT_PATTERN.exec(text);
  return match && { count: Number(match[1]), isRange: match[2] !== undefined };
}

/** Splits "12, 10, 8" or "21-15-9" into the value of each set. */
export function splitPerSetValues(text: string): string[] {
  return PER_SET_LIST_PATTERN.test(text) ? text.split(/\s*[,/-]\s*/) : [text];
}

/** Recognises a weight unit, or a system of units such as "imperial". */
export function parseWeightUnit(text: string | undefined): WeightUnit | null {
  if (/^(kg|kilo|metric)/i.test(text ?? '')) return 'kg';
  return /^(lb|pound|imperial)/i.test(text ?? '') ? 'lb' : null;
}

/** Parses "20 kg", "45lb" or "2 x 10 kg". A bare number is in `defaultUnit`. */
export function parseWeightKg(
  text: string,
  defaultUnit: WeightUnit | null,
): number | 'missing-unit' | null {
  const match = WEIGHT_PATTERN.exec(text);
  if (match === null) return null;
  const weight = Number(match[1] ?? 1) * (parseDecimal(match[2] ?? '') ?? 0);
  const unit = parseWeightUnit(match[3]) ?? defaultUnit;
  if (unit === null) return weight === 0 ? 0 : 'missing-unit';
  return unit === 'kg' ? weight : roundToDecimals(convertToKilograms(weight, unit), 3);
}
