import { Resvg } from '@resvg/resvg-js';
import fc from 'fast-check';
import jsQR from 'jsqr';
import { describe, expect, it } from 'vitest';

import { createLabelSheetHtml } from './label-sheet';
import { addToLoad } from './load';
import { createScanFilter } from './scan-filter';
import { parseWeightCode } from './weight-code';

describe('parseWeightCode', () => {
  it.each([
    ['20', 20],
    ['20kg', 20],
    ['20,5 KG', 20.5],
    ['45 lb', 20.412],
    ['45LBS', 20.412],
    [' 0.5 kg\n', 0.5],
    ['500', 500],
  ])('reads %j as %d kg', (code, expectedWeightKg) => {
    expect(parseWeightCode(code)).toBe(expectedWeightKg);
  });

  it.each([
    '',
    '0.4',
    '500.5',
    '1 lb',
    '-20',
    '2e1',
    '20 g',
    '4006381333931',
    '00000020',
    'https://example.com/20kg',
  ])('rejects %j', (code) => {
    expect(parseWeightCode(code)).toBeNull();
  });

  it('never returns a weight outside 0.5 to 500 kg', () => {
    const codes = fc.oneof(fc.string(), fc.stringMatching(/^\d{1,5}([.,]\d{1,3})? ?(kg|lb)?$/));
    fc.assert(
      fc.property(codes, (code) => {
        const weightKg = parseWeightCode(code);
        return weightKg === null || (weightKg >= 0.5 && weightKg <= 500);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('addToLoad', () => {
  const load = { weightKg: 20, scannedCode: '20kg' };

  it('adds a weight to a load', () => {
    expect(addToLoad(load, 2.5)).toEqual({ weightKg: 22.5, scannedCode: '20kg' });
  });

  it('rejects a sum above 500 kg', () => {
    expect(addToLoad(load, 481)).toBeNull();
  });
});

describe('createScanFilter', () => {
  it('accepts a code once while it stays in view', () => {
    const acceptCode = createScanFilter();
    const timestampsMs = Array.from({ length: 100 }, (_, frameIndex) => frameIndex * 100);

    expect(timestampsMs.filter((timestampMs) => acceptCode('20kg', timestampMs))).toEqual([0]);
  });

  it('accepts a code again after it has left the view', () => {
    const acceptCode = createScanFilter();
    acceptCode('20kg', 0);

    expect(acceptCode('20kg', 2000)).toBe(true);
  });

  it('accepts each of two codes in view once', () => {
    const acceptCode = createScanFilter();
    const codes = ['20kg', '5kg', '20kg', '5kg'];

    expect(codes.filter((code, index) => acceptCode(code, index * 50))).toEqual(['20kg', '5kg']);
  });
});

describe('createLabelSheetHtml', () => {
  function decodeWeightsKg(html: string) {
    return [...html.matchAll(/<svg.*?<\/svg>/gs)].map(([svg]) => {
      const image = new Resvg(svg, {
        fitTo: { mode: 'width', value: 145 },
        font: { loadSystemFonts: false },
      }).render();
      const code = jsQR(new Uint8ClampedArray(image.pixels), image.width, image.height);
      return parseWeightCode(code?.data ?? '');
    });
  }

  it('prints codes that decode to the chosen kilograms', () => {
    expect(decodeWeightsKg(createLabelSheetHtml([1.25, 20, 500], 'kg', 1))).toEqual([
      1.25, 20, 500,
    ]);
  });

  it('prints each copy of a label in pounds', () => {
    expect(decodeWeightsKg(createLabelSheetHtml([45], 'lb', 2))).toEqual([20.412, 20.412]);
  });
});
