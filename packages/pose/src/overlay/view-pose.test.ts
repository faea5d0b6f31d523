import { describe, expect, it } from 'vitest';

import { type Landmark, LANDMARK_COUNT } from '../landmarks/pose-frame';
import { createPoseProjector } from './view-pose';

const SIZE = { width: 1000, height: 1000 };

function createFrame(timestampMs: number, y: number, visibility = 1) {
  const landmarks = new Array<Landmark>(LANDMARK_COUNT).fill([0.25, y, 0, visibility]);
  return { ...SIZE, timestampMs, landmarks, worldLandmarks: null };
}

/** Returns the view y of each frame of a 30 fps sequence. */
function projectSequence(yValues: number[]): number[] {
  const projectPose = createPoseProjector();
  return yValues.map((y, index) => projectPose(createFrame(index * 33, y), SIZE)[0]!.y);
}

describe('createPoseProjector', () => {
  it('mirrors the pose as the preview does', () => {
    expect(createPoseProjector()(createFrame(0, 0.5), SIZE)[0]).toEqual({ x: 750, y: 500 });
  });

  it('omits a landmark with a visibility below 0.5', () => {
    expect(createPoseProjector()(createFrame(0, 0.5, 0.49), SIZE)[0]).toBeNull();
  });

  it('more than halves the jitter of a landmark at rest', () => {
    const jitter = Array.from({ length: 60 }, (_, index) => (index % 2 === 0 ? 0.498 : 0.502));
    const yValues = projectSequence(jitter).slice(30);
    expect(Math.max(...yValues) - Math.min(...yValues)).toBeLessThan(2);
  });

  it('lags a fast landmark by less than a fifth of a frame', () => {
    const yValues = projectSequence(Array.from({ length: 10 }, (_, index) => index * 0.05));
    expect(yValues.at(-1)).toBeGreaterThan(440);
  });

  it('resets after a gap', () => {
    const projectPose = createPoseProjector();
    projectPose(createFrame(0, 0.5), SIZE);
    expect(projectPose(createFrame(2000, 0.501), SIZE)[0]?.y).toBeCloseTo(501);
  });
});
