import { parseDecimal, roundToDecimals } from '../common/numbers';
import { convertToKilograms, type WeightUnit } from '../common/units';
import { weightKgSchema } from '../workouts/workout';

// At most four integer digits, so that a zero-padded product barcode is not read as a weight.
const WEIGHT_CODE_PATTERN = /^(\d{1,4}(?:[.,]\d{1,3})?) ?(kgs?|lbs?)?$/i;

/** Returns `weight` in kilograms, or null if it is outside 0.5 to 500 kg. */
export function convertToValidWeightKg(weight: number, unit: WeightUnit): number | null {
  const weightKg = roundToDecimals(convertToKilograms(weight, unit), 3);
  return weightKgSchema.safeParse(weightKg).success ? weightKg : null;
}

/** Returns the kilograms that a scanned or typed `code` states, or null. */
export function parseWeightCode(code: string, defaultUnit: WeightUnit = 'kg'): number | null {
  const [, numberText = '', unitText = defaultUnit] = WEIGHT_CODE_PATTERN.exec(code.trim()) ?? [];
  const weight = parseDecimal(numberText);
  const unit = unitText.toLowerCase().startsWith('lb') ? 'lb' : 'kg';
  return weight === null ? null : convertToValidWeightKg(weight, unit);
}

export function formatWeightCode(weight: number, unit: WeightUnit): string {
  return `${roundToDecimals(weight, 3)} ${unit}`;
}
