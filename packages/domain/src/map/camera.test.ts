import { describe, expect, it } from 'vitest';

import { projectToView } from '../../../../test/project-to-view';
import { fitCamera } from './camera';

const SIZE = { width: 300, height: 200 };

describe('fitCamera', () => {
  it.each([
    ['in one hemisphere', 16.4, 16.5],
    ['across the antimeridian', 179.95, -179.95],
  ])('puts the ends of a route %s on the padding', (_name, startLng, endLng) => {
    const points = [startLng, endLng].map((lng) => ({ lat: 43.5, lng }));
    const camera = fitCamera(points, SIZE, 20);

    const xs = points.map((point) => Math.round(projectToView(point, camera, SIZE).x));
    expect(xs).toEqual([20, 280]);
  });

  it('shows a single point at street level', () => {
    expect(fitCamera([{ lat: 1, lng: 2 }], SIZE, 20).zoom).toBe(16);
  });
});
