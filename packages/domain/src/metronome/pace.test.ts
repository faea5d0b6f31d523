import { describe, expect, it } from 'vitest';

import { getPaceDeviation } from './pace';

const TWO_SECOND_TEMPO = { bpm: 60, beatsPerRep: 2 };

describe('getPaceDeviation', () => {
  it.each([
    ['three fast reps', [1200, 1300, 1100], 'ahead'],
    ['three slow reps', [3000, 3200, 3100], 'behind'],
    ['reps near the beat', [1700, 2300, 2000], null],
    ['a single long interval', [2000, 9000, 2000], null],
    ['fewer than three intervals', [1000, 1000], null],
    ['a user who has returned to the beat', [1000, 1000, 1000, 2000], null],
  ])('classifies %s', (_, repIntervalsMs, expectedDeviation) => {
    expect(getPaceDeviation(repIntervalsMs, TWO_SECOND_TEMPO)).toBe(expectedDeviation);
  });
});
