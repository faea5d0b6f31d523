import { z } from 'zod';

import { roundToDecimals } from './numbers';

export const weightUnitSchema = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof weightUnitSchema>;

export const distanceUnitSchema = z.enum(['km', 'mi']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const METRES_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

export function convertToKilograms(weight: number, unit: WeightUnit): number {
  return weight * KILOGRAMS_PER_UNIT[unit];
}

export function convertFromKilograms(weightKg: number, unit: WeightUnit): number {
  return weightKg / KILOGRAMS_PER_UNIT[unit];
}

/** Rounds to the two decimals that are shown and typed, as in 46.25 lb. */
export function convertToDisplayWeight(weightKg: number, unit: WeightUnit): number {
  return roundToDecimals(convertFromKilograms(weightKg, unit), 2);
}

export function convertToMetres(distance: number, unit: DistanceUnit): number {
  return distance * METRES_PER_UNIT[unit];
}

export function convertFromMetres(distanceM: number, unit: DistanceUnit): number {
  return distanceM / METRES_PER_UNIT[unit];
}
