import { expect, it } from 'vitest';

import { derivePose, STANDING_POSE, type BodyPose } from '../../../../dev/pose-generator/body-pose';
import { generateHoldTrace, HOLD_BODY_POSES } from '../../../../dev/pose-generator/hold-traces';
import { renderTrace } from '../../../../dev/pose-generator/render-trace';
import { createHoldDetector, measureHoldMs, type HoldId } from '.';

const HOLD_IDS = ['plank', 'high-plank', 'side-plank', 'wall-sit'] as const;
const PLANK = HOLD_BODY_POSES.plank;

function renderStillPose(pose: BodyPose, durationMs = 5000) {
  return renderTrace([{ pose, durationMs }], 'hips', { viewAngleDeg: 75, fps: 15 });
}

function listCues(holdId: HoldId, pose: BodyPose) {
  const detector = createHoldDetector(holdId);
  return renderStillPose(pose).flatMap((frame) => detector.update(frame)?.cue ?? []);
}

it.each(HOLD_IDS)('times a %s from its first frame to its last', (holdId) => {
  const frames = generateHoldTrace(holdId, { durationMs: 5000 });
  expect(measureHoldMs(holdId, frames)).toBeCloseTo(5000, -2.5);
});

it.each(HOLD_IDS)('does not time standing as a %s', (holdId) => {
  expect(measureHoldMs(holdId, renderStillPose(STANDING_POSE))).toBe(0);
});

it('does not time a plank as a side plank', () => {
  expect(measureHoldMs('side-plank', renderStillPose(PLANK))).toBe(0);
});

it('does not time a side plank as a plank', () => {
  expect(measureHoldMs('plank', generateHoldTrace('side-plank', { durationMs: 5000 }))).toBe(0);
});

it('does not time lying on the floor, propped on the elbows', () => {
  const pose = derivePose(PLANK, { torsoPitch: 60, both: { thigh: [-90, 2], shin: [-95, 2] } });
  expect(measureHoldMs('plank', renderStillPose(pose))).toBe(0);
});

it('does not time a plank on the knees', () => {
  const pose = derivePose(PLANK, { both: { thigh: [-55, 2], shin: [-110, 2] } });
  expect(measureHoldMs('plank', renderStillPose(pose))).toBe(0);
});

it('leaves out a break between two holds', () => {
  const occlusions = [{ startMs: 3000, endMs: 7000 }];
  const frames = generateHoldTrace('plank', { durationMs: 10_000, occlusions });
  expect(measureHoldMs('plank', frames)).toBeCloseTo(6000, -2.5);
});

it('keeps timing through a short loss of tracking', () => {
  const occlusions = [{ startMs: 2000, endMs: 2400 }];
  const frames = generateHoldTrace('plank', { durationMs: 5000, occlusions });
  expect(measureHoldMs('plank', frames)).toBeCloseTo(5000, -2.5);
});

it('gives one cue for a plank that sags', () => {
  const pose = derivePose(PLANK, { torsoPitch: 74, both: { thigh: [-87, 2], shin: [-87, 2] } });
  expect(listCues('plank', pose)).toEqual(['lift-hips']);
});

it('gives no cue for a straight plank', () => {
  expect(listCues('plank', PLANK)).toEqual([]);
});
