import { expect, test } from 'vitest';

import {
  DIFFICULTY_ORDERS,
  findEasierVariant,
  findHarderVariant,
  listVariantsByDifficulty,
} from './difficulty-order';

test('the variant below a push-up is the knee push-up', () => {
  expect(findEasierVariant('push-up')?.id).toBe('knee-push-up');
});

test('the variant above a wall push-up is the incline push-up', () => {
  expect(findHarderVariant('wall-push-up')?.id).toBe('incline-push-up');
});

test('the easiest variant has no easier one', () => {
  expect(findEasierVariant('wall-push-up')).toBeNull();
});

test('an exercise outside the orders has no harder variant', () => {
  expect(findHarderVariant('bench-press')).toBeNull();
});

test('a variant that fails isAllowed is skipped', () => {
  const variant = findHarderVariant(
    'lunge',
    ({ requiredEquipment }) => requiredEquipment.length === 0,
  );
  expect(variant?.id).toBe('jump-lunge');
});

test.each(Object.keys(DIFFICULTY_ORDERS))('the variants of %s share one target type', (id) => {
  expect(new Set(listVariantsByDifficulty(id).map(({ hasReps }) => hasReps)).size).toBe(1);
});
