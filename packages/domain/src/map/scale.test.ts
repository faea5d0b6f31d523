import { expect, it } from 'vitest';

import { computeScaleBar } from './scale';

// At zoom 14, a pixel spans 4.777 m on the equator and half of that at 60 degrees.
it.each([
  [0, 14, 'km', 200, 'm', 41.9],
  [60, 14, 'km', 200, 'm', 83.7],
  [0, 10, 'km', 5, 'km', 65.4],
  [0, 14, 'mi', 1000, 'ft', 63.8],
  [0, 10, 'mi', 2, 'mi', 42.1],
])(
  'at latitude %d and zoom %d in %s, spans %d %s',
  (lat, zoom, unit, length, unitName, widthPx) => {
    expect(computeScaleBar({ center: { lat, lng: 0 }, zoom }, unit)).toEqual({
      length,
      unitName,
      widthPx: expect.closeTo(widthPx, 1),
    });
  },
);
