import { describe, expect, test } from 'vitest';

import {
  derivePose,
  interpolatePose,
  STANDING_POSE,
  swapSides,
} from '../../../../dev/pose-generator/body-pose';
import {
  createRepKeyframes,
  generateExerciseTrace,
} from '../../../../dev/pose-generator/generate-trace';
import {
  getPeakPose,
  getStartPose,
  moveTo,
  renderKeyframes,
  STAND,
} from '../../../../dev/pose-generator/keyframes';
import type { Occlusion } from '../../../../dev/pose-generator/render-trace';
import { CROUCH_POSE, PLANK_POSE, SQUAT_POSE } from '../../../../test/support/common-poses';
import { LANDMARK_INDEX } from '../landmarks/pose-frame';
import { findReps } from './find-reps';
import { createRepCounter } from './rep-counter';

describe('the cycle', () => {
  test('a squat without a return does not count', () => {
    expect(
      findReps('squat', renderKeyframes([STAND, moveTo(SQUAT_POSE), moveTo(SQUAT_POSE)])),
    ).toEqual([]);
  });

  test('a squat with a 15 s hold at the bottom counts', () => {
    const frames = renderKeyframes([STAND, moveTo(SQUAT_POSE), moveTo(SQUAT_POSE, 15_000), STAND]);
    expect(findReps('squat', frames)).toHaveLength(1);
  });

  test.each([8000, 9000, 18_000, 19_000])(
    'a squat counts after a rest of %i ms with bent knees',
    (restMs) => {
      const restPose = interpolatePose(STANDING_POSE, SQUAT_POSE, 0.25);
      const rest = [moveTo(restPose, 500), moveTo(restPose, restMs)];
      const frames = renderKeyframes([STAND, ...rest, moveTo(SQUAT_POSE), STAND]);
      expect(findReps('squat', frames)).toHaveLength(1);
    },
  );

  test('a timestamp that goes back discards the rep in progress', () => {
    const descent = renderKeyframes([STAND, moveTo(SQUAT_POSE)], { startTimestampMs: 60_000 });
    const counter = createRepCounter('squat');
    for (const frame of descent) counter.update(frame);
    const [firstFrame] = renderKeyframes([STAND]);
    expect(counter.update(firstFrame!).rangeOfMotion).toBe(0);
  });

  test('a pause on the way out adds little to the duration', () => {
    const pausePose = interpolatePose(STANDING_POSE, SQUAT_POSE, 0.2);
    const pause = [moveTo(pausePose, 300), moveTo(pausePose, 3000)];
    const [rep] = findReps('squat', renderKeyframes([STAND, ...pause, moveTo(SQUAT_POSE), STAND]));
    expect(rep?.durationMs).toBeLessThan(3000);
  });

  test('a bounce at the bottom adds no rep', () => {
    const bounce = [moveTo(interpolatePose(STANDING_POSE, SQUAT_POSE, 0.65)), moveTo(SQUAT_POSE)];
    const frames = renderKeyframes([STAND, moveTo(SQUAT_POSE), ...bounce, STAND]);
    expect(findReps('squat', frames)).toHaveLength(1);
  });

  test('a burpee with a push-up is one rep', () => {
    const plank = moveTo(PLANK_POSE, 600);
    const crouch = moveTo(CROUCH_POSE, 600);
    const frames = renderKeyframes([
      STAND,
      crouch,
      plank,
      moveTo(getPeakPose('push-up')),
      plank,
      crouch,
      STAND,
    ]);
    expect(findReps('burpee', frames)).toHaveLength(1);
  });

  test('single frames in the peak pose do not count', () => {
    const glitch = [
      moveTo(STANDING_POSE, 1000),
      moveTo(SQUAT_POSE, 0),
      moveTo(SQUAT_POSE, 66),
      moveTo(STANDING_POSE, 0),
    ];
    expect(findReps('squat', renderKeyframes([...glitch, ...glitch, STAND]))).toEqual([]);
  });

  test('a tracking error of two frames does not count as a first rep', () => {
    const raised = getPeakPose('lateral-raise');
    const glitch = [moveTo(raised, 0), moveTo(raised, 133), moveTo(STANDING_POSE, 0)];
    expect(findReps('lateral-raise', renderKeyframes([STAND, ...glitch, STAND]))).toEqual([]);
  });

  test('a push-up counts after two fifths of its return', () => {
    const bottomPose = getPeakPose('push-up');
    const partWay = moveTo(interpolatePose(bottomPose, PLANK_POSE, 0.4));
    const frames = renderKeyframes([moveTo(PLANK_POSE), moveTo(bottomPose), partWay, partWay]);
    expect(findReps('push-up', frames)).toHaveLength(1);
  });

  test('jumps with a rope count at three a second', () => {
    const frames = generateExerciseTrace('jump-rope', {
      repCount: 10,
      repDurationMs: 333,
      fps: 15,
    });
    expect(findReps('jump-rope', frames)).toHaveLength(10);
  });

  test('cycles faster than 0.4 s count at least 0.4 s apart', () => {
    const frames = generateExerciseTrace('jumping-jack', { repCount: 8, repDurationMs: 330 });
    const timestamps = findReps('jumping-jack', frames).map(({ timestampMs }) => timestampMs);
    const intervalsMs = timestamps
      .slice(1)
      .map((timestampMs, index) => timestampMs - (timestamps[index] ?? 0));
    expect(intervalsMs).not.toEqual([]);
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(400);
  });
});

describe('counting at the peak', () => {
  const [rack, lockout] = [getStartPose('shoulder-press'), getPeakPose('shoulder-press')];
  const onePress = [moveTo(rack), moveTo(lockout), moveTo(rack)];
  const countPresses = (keyframes: typeof onePress) =>
    findReps('shoulder-press', renderKeyframes(keyframes)).length;

  test('the last press of a set counts at lockout', () => {
    expect(countPresses([...onePress, moveTo(lockout), moveTo(lockout)])).toBe(2);
  });

  test('the last glute bridge of a set counts at the top', () => {
    const floor = moveTo(getStartPose('glute-bridge'));
    const top = moveTo(getPeakPose('glute-bridge'));
    const frames = renderKeyframes([floor, top, floor, top, top]);
    expect(findReps('glute-bridge', frames)).toHaveLength(2);
  });

  test('the backswing that opens a set of swings adds no rep', () => {
    const back = moveTo(getStartPose('kettlebell-swing'), 700);
    const top = moveTo(getPeakPose('kettlebell-swing'), 700);
    const frames = renderKeyframes([{ ...top, durationMs: 0 }, back, top, back, top, back]);
    expect(findReps('kettlebell-swing', frames)).toHaveLength(2);
  });

  test('reaching overhead once does not count as a press', () => {
    expect(countPresses([moveTo(rack), moveTo(lockout), moveTo(lockout)])).toBe(0);
  });

  test('returning to the center after the last twist adds no rep', () => {
    const frames = generateExerciseTrace('russian-twist', { repCount: 4, holdMs: 2000 });
    expect(findReps('russian-twist', frames)).toHaveLength(4);
  });

  test('standing up from the last landing adds no jump squat', () => {
    const jumps = createRepKeyframes('jump-squat', { repCount: 2 });
    const frames = renderKeyframes([
      STAND,
      moveTo(SQUAT_POSE),
      ...jumps,
      STAND,
      moveTo(SQUAT_POSE),
    ]);
    expect(findReps('jump-squat', frames)).toHaveLength(2);
  });
});

describe('thresholds', () => {
  const halfSquats = createRepKeyframes('squat', { repCount: 3, amplitude: 0.52 });

  test('a user with a short range is counted', () => {
    expect(findReps('squat', renderKeyframes([STAND, ...halfSquats, STAND]))).toHaveLength(3);
  });

  test('the same range does not count after deep reps', () => {
    const deepSquats = createRepKeyframes('squat', { repCount: 2 });
    expect(
      findReps('squat', renderKeyframes([STAND, ...deepSquats, ...halfSquats, STAND])),
    ).toHaveLength(2);
  });

  test('the threshold depends on the last five reps only', () => {
    const squats = [
      ...createRepKeyframes('squat', { repCount: 8 }),
      ...createRepKeyframes('squat', { repCount: 5, amplitude: 0.62 }),
      ...createRepKeyframes('squat', { repCount: 1, amplitude: 0.52 }),
    ];
    expect(findReps('squat', renderKeyframes([STAND, ...squats, STAND]))).toHaveLength(14);
  });

  test('the threshold follows a range that shrinks over 30 reps', () => {
    const squats = Array.from({ length: 30 }).flatMap((_, repIndex) =>
      createRepKeyframes('squat', { repCount: 1, amplitude: 1 - 0.016 * repIndex }),
    );
    expect(findReps('squat', renderKeyframes([STAND, ...squats, STAND]))).toHaveLength(30);
  });
});

describe('sides', () => {
  const leftCurlPose = derivePose(STANDING_POSE, { left: getPeakPose('bicep-curl').left });

  test('each arm of an alternating curl is a rep', () => {
    const frames = renderKeyframes([
      STAND,
      moveTo(leftCurlPose),
      moveTo(swapSides(leftCurlPose)),
      STAND,
    ]);
    expect(findReps('bicep-curl', frames).map(({ side }) => side)).toEqual(['left', 'right']);
  });

  test('both arms together are one rep', () => {
    const frames = generateExerciseTrace('bicep-curl', { repCount: 1 });
    expect(findReps('bicep-curl', frames).map(({ side }) => side)).toEqual(['both']);
  });

  test.each(['high-knees', 'mountain-climber'] as const)(
    'the 0.4 s minimum applies per side in %s',
    (exerciseId) => {
      const peakPose = getPeakPose(exerciseId);
      const start = moveTo(getStartPose(exerciseId), 300);
      const strides = Array.from({ length: 10 }, (_, index) =>
        moveTo(index % 2 === 0 ? peakPose : swapSides(peakPose), 300),
      );
      expect(findReps(exerciseId, renderKeyframes([start, ...strides, start, start]))).toHaveLength(
        10,
      );
    },
  );
});

describe('occlusion', () => {
  const { leftKnee, rightKnee, leftWrist, rightWrist } = LANDMARK_INDEX;
  /** The three squats last from 500 to 2500, 4500 and 6500 ms. */
  const countSquats = (occlusion: Occlusion) =>
    findReps(
      'squat',
      generateExerciseTrace('squat', { repCount: 3, fps: 15, occlusions: [occlusion] }),
    ).length;

  test('a brief loss of tracking does not lose the rep', () => {
    expect(countSquats({ startMs: 3600, endMs: 4000 })).toBe(3);
  });

  test('a slow rep is counted despite 2 s without tracking at the bottom', () => {
    const frames = generateExerciseTrace('squat', {
      repCount: 1,
      repDurationMs: 6000,
      fps: 15,
      occlusions: [{ startMs: 2500, endMs: 4500 }],
    });
    expect(findReps('squat', frames)).toHaveLength(1);
  });

  test('counting pauses while a required joint is hidden on both sides', () => {
    expect(
      countSquats({ startMs: 2500, endMs: 4500, landmarkIndices: [leftKnee, rightKnee] }),
    ).toBe(2);
  });

  test('one visible side is enough', () => {
    expect(countSquats({ startMs: 0, endMs: 7000, landmarkIndices: [leftKnee] })).toBe(3);
  });

  test('joints that the exercise does not need may be hidden', () => {
    expect(countSquats({ startMs: 0, endMs: 7000, landmarkIndices: [leftWrist, rightWrist] })).toBe(
      3,
    );
  });

  test('tracking that returns in mid-rep adds no rep', () => {
    expect(countSquats({ startMs: 1500, endMs: 5500 })).toBe(0);
  });
});
