import { describe, expect, it } from 'vitest';

import { synthesizeSound } from './sounds';

const SAMPLE_RATE_HZ = 48_000;

describe.each(['beat', 'accent', 'countdown', 'start', 'pop'] as const)('%s sound', (soundName) => {
  const magnitudes = synthesizeSound(soundName, SAMPLE_RATE_HZ).map(Math.abs);

  it('is audible and does not clip', () => {
    expect(Math.max(...magnitudes)).toBeGreaterThan(0.4);
    expect(Math.max(...magnitudes)).toBeLessThanOrEqual(1);
  });

  it('starts and ends at zero amplitude, so that it does not click', () => {
    expect(magnitudes[0]).toBe(0);
    expect(magnitudes.at(-1)).toBeCloseTo(0, 4);
  });
});
