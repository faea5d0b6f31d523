import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { heartRateBpmSchema } from '../sessions/session';
import { parseHeartRatePacket } from './packet';

const parseBytes = (bytes: number[]) => parseHeartRatePacket(Uint8Array.from(bytes));

describe('parseHeartRatePacket', () => {
  it.each([
    ['an 8-bit value', [0x00, 72], 72],
    ['a little-endian 16-bit value', [0x01, 180, 0], 180],
    ['a value with contact detected', [0x06, 95], 95],
    ['a value whose contact bit is set without contact support', [0x02, 95], 95],
    ['a value before energy and RR intervals', [0x1e, 140, 10, 0, 0xb0, 1, 0xb4, 1], 140],
    ['a value with the RR flag and no interval', [0x10, 140], 140],
    ['the lowest valid value', [0x00, 30], 30],
    ['the highest valid value', [0x00, 230], 230],
  ])('reads %s', (_, bytes, bpm) => {
    expect(parseBytes(bytes)).toEqual({ hasContact: true, bpm });
  });

  it('reports no contact instead of the value', () => {
    expect(parseBytes([0x04, 80])).toEqual({ hasContact: false });
  });

  it.each([
    ['a value below 30', [0x00, 29]],
    ['a value above 230', [0x00, 231]],
    ['a 16-bit value whose low byte alone is in range', [0x01, 80, 1]],
    ['an empty packet', []],
    ['flags without a value', [0x06]],
    ['half of a 16-bit value', [0x01, 80]],
    ['half of the energy field', [0x08, 80, 10]],
    ['half of an RR interval', [0x10, 80, 0xb0]],
  ])('drops %s', (_, bytes) => {
    expect(parseBytes(bytes)).toBeNull();
  });

  it('returns only storable values for arbitrary bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 20 }), (packet) => {
      const measurement = parseHeartRatePacket(packet);
      return !measurement?.hasContact || heartRateBpmSchema.safeParse(measurement.bpm).success;
    });
    expect(fc.check(property, { seed: 1, numRuns: 2000 }).failed).toBe(false);
  });
});
