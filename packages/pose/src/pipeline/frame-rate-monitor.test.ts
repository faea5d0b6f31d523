import { expect, it } from 'vitest';

import { createFrameRateMonitor } from './frame-rate-monitor';

function createFrames(framesPerSec, startSec, endSec, landmarks = []) {
  return Array.from({ length: (endSec - startSec) * framesPerSec }, (_, index) => ({
    timestampMs: (startSec + index / framesPerSec) * 1000,
    landmarks,
  }));
}

const findSlowFrame = (frames) => frames.find(createFrameRateMonitor());

it('reports 12 fps after 5 seconds', () => {
  expect(findSlowFrame(createFrames(12, 100, 120)).timestampMs).toBe(105_000);
});

it('accepts every second frame of a camera at 29.97 fps', () => {
  expect(findSlowFrame(createFrames(14.985, 0, 60))).toBeUndefined();
});

it('ignores a slow second', () => {
  const frames = [...createFrames(20, 0, 3), ...createFrames(5, 3, 4), ...createFrames(20, 4, 12)];
  expect(findSlowFrame(frames)).toBeUndefined();
});

it('ignores the rate while nobody is tracked', () => {
  expect(findSlowFrame(createFrames(5, 0, 20, null))).toBeUndefined();
});

it('ignores a pause of the camera', () => {
  expect(findSlowFrame([...createFrames(20, 0, 3), ...createFrames(20, 30, 40)])).toBeUndefined();
});
