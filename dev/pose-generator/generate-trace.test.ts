import { expect, test } from 'vitest';

import { LANDMARK_INDEX, mirrorFrame } from '@fitness/pose/landmarks';

import { generateExerciseTrace } from './generate-trace';

const generateSquat = (seed: number) =>
  generateExerciseTrace('squat', { repCount: 1, fps: 2, seed });

test('the same seed gives the same trace', () => {
  expect(generateSquat(3)).toEqual(generateSquat(3));
});

test('another seed gives other noise', () => {
  expect(generateSquat(3)).not.toEqual(generateSquat(4));
});

test('timestamps follow fps from startTimestampMs', () => {
  const frames = generateExerciseTrace('squat', { repCount: 1, fps: 1, startTimestampMs: 50 });
  expect(frames.map(({ timestampMs }) => timestampMs)).toEqual([50, 1050, 2050]);
});

test.each([
  ['leftEye', 'rightEye'],
  ['rightEar', 'leftEar'],
  ['leftToe', 'rightToe'],
] as const)('mirroring moves %s to the flipped position of %s', (name, oppositeName) => {
  const frames = generateSquat(1);
  expect(frames.map((frame) => mirrorFrame(frame).landmarks?.[LANDMARK_INDEX[name]]?.[0])).toEqual(
    frames.map((frame) => 1 - (frame.landmarks?.[LANDMARK_INDEX[oppositeName]]?.[0] ?? NaN)),
  );
});
