import { describe, expect, test } from 'vitest';

import {
  derivePose,
  interpolatePose,
  STANDING_POSE,
  swapSides,
} from '../../../../dev/pose-generator/body-pose';
import { EXERCISE_MOTIONS } from '../../../../dev/pose-generator/exercise-motions';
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
import { LANDMARK_INDEX } from '../landmarks/pose-frame';
import { findReps } from './find-reps';
import { createRepCounter } from './rep-counter';

const SQUAT_POSE = getPeakPose('squat');
const PLANK_POSE = getStartPose('push-up');
const [CROUCH_POSE = STANDING_POSE] = EXERCISE_MOTIONS.burpee.path;

describe('movements around a set', () => {
  test.each(['push-up', 'mountain-climber', 'sit-up', 'squat', 'lunge'] as const)(
    'getting down to the floor and standing up is no %s',
    (exerciseId) => {
      const onFloor = [moveTo(CROUCH_POSE), moveTo(PLANK_POSE), moveTo(PLANK_POSE, 2000)];
      const frames = renderKeyframes([STAND, ...onFloor, moveTo(CROUCH_POSE), STAND, STAND]);
      expect(findReps(exerciseId, frames)).toEqual([]);
    },
  );

  test.each(['squat', 'burpee', 'bicep-curl', 'front-raise', 'dumbbell-row'] as const)(
    'picking up a weight is no %s',
    (exerciseId) => {
      const frames = renderKeyframes([STAND, moveTo(CROUCH_POSE), moveTo(CROUCH_POSE, 400), STAND]);
      expect(findReps(exerciseId, frames)).toEqual([]);
    },
  );

  test('standing up from a held crouch does not count as a squat', () => {
    expect(findReps('squat', renderKeyframes([moveTo(SQUAT_POSE), STAND, STAND]))).toEqual([]);
  });

  test('standing up from a plank on the first frame does not count as a squat', () => {
    const standUp = [moveTo(CROUCH_POSE, 400), moveTo(SQUAT_POSE, 300), moveTo(STANDING_POSE, 700)];
    expect(findReps('squat', renderKeyframes([moveTo(PLANK_POSE, 0), ...standUp]))).toEqual([]);
  });

  test('bending forward with soft knees does not count as a squat', () => {
    const bend = derivePose(STANDING_POSE, {
      torsoPitch: 70,
      both: { thigh: [30, 4], shin: [-10, 0], forearm: [100, 5] },
    });
    expect(findReps('squat', renderKeyframes([STAND, moveTo(bend), STAND, STAND]))).toEqual([]);
  });

  test('lying down from sitting does not count as a sit-up', () => {
    const lieDown = moveTo(getStartPose('sit-up'));
    const frames = renderKeyframes([moveTo(getPeakPose('sit-up'), 0), lieDown, lieDown]);
    expect(findReps('sit-up', frames)).toEqual([]);
  });

  test('lowering the arms between overhead stretches does not count as a pulldown', () => {
    const overhead = moveTo(getPeakPose('shoulder-press'));
    const handsLow = moveTo(derivePose(STANDING_POSE, { both: { forearm: [48, 5] } }));
    const frames = renderKeyframes([overhead, handsLow, handsLow, overhead]);
    expect(findReps('lat-pulldown', frames)).toEqual([]);
  });

  test('a bent-over rise of the hips does not count as a step-up', () => {
    const bentOver = derivePose(STANDING_POSE, { torsoPitch: 75, liftM: 0.35 });
    expect(findReps('step-up', renderKeyframes([STAND, moveTo(bentOver), STAND]))).toEqual([]);
  });

  test('bending over with bent elbows does not count as a dip', () => {
    const bentOver = derivePose(STANDING_POSE, { torsoPitch: 80, both: { forearm: [50, 5] } });
    const frames = renderKeyframes([STAND, moveTo(bentOver), moveTo(bentOver), STAND]);
    expect(findReps('dip', frames)).toEqual([]);
  });

  test('raising weights to the shoulders does not count as a shoulder press', () => {
    const rack = moveTo(getStartPose('shoulder-press'));
    const presses = createRepKeyframes('shoulder-press', { repCount: 2 });
    expect(
      findReps('shoulder-press', renderKeyframes([STAND, rack, ...presses, STAND])),
    ).toHaveLength(2);
  });
});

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

describe('posture', () => {
  const bendingCurl = derivePose(getPeakPose('bicep-curl'), { both: { thigh: [75, 4] } });
  const renderBendingCurl = (occlusions: Occlusion[]) =>
    renderKeyframes([STAND, moveTo(bendingCurl), STAND, STAND], { occlusions });

  test('a curl during which the hips bend does not count', () => {
    expect(findReps('bicep-curl', renderBendingCurl([]))).toEqual([]);
  });

  test('a condition on hidden legs is waived', () => {
    const landmarkIndices = [LANDMARK_INDEX.leftKnee, LANDMARK_INDEX.rightKnee];
    const frames = renderBendingCurl([{ startMs: 0, endMs: 5000, landmarkIndices }]);
    expect(findReps('bicep-curl', frames)).toHaveLength(1);
  });

  test('a tuck jump does not count as a squat, because the hips rise', () => {
    const tuck = derivePose(SQUAT_POSE, { liftM: 0.9 });
    expect(findReps('squat', renderKeyframes([STAND, moveTo(tuck), STAND]))).toEqual([]);
  });

  test('a squat does not count as a hanging knee raise, because the hips sink', () => {
    const frames = generateExerciseTrace('squat', { repCount: 2 });
    expect(findReps('hanging-knee-raise', frames)).toEqual([]);
  });

  test('a row during which the hips extend by 38° counts', () => {
    const start = moveTo(getStartPose('dumbbell-row'));
    const [thighPitch] = start.pose.left.thigh;
    const pull = moveTo(
      derivePose(getPeakPose('dumbbell-row'), { both: { thigh: [thighPitch - 38, 4] } }),
    );
    const frames = renderKeyframes([start, pull, start]);
    expect(findReps('dumbbell-row', frames)).toHaveLength(1);
  });

  test('a push-up whose hands appear a little above the shoulders counts', () => {
    const top = moveTo(derivePose(PLANK_POSE, { both: { upperArm: [103, 5], forearm: [103, 5] } }));
    const bottom = derivePose(PLANK_POSE, { both: { upperArm: [55, 5], forearm: [165, 5] } });
    expect(findReps('push-up', renderKeyframes([top, moveTo(bottom), top, top]))).toHaveLength(1);
  });

  test('a row with one arm counts', () => {
    const start = moveTo(getStartPose('dumbbell-row'));
    const pull = moveTo({ ...start.pose, left: getPeakPose('dumbbell-row').left });
    expect(findReps('dumbbell-row', renderKeyframes([start, pull, start]))).toHaveLength(1);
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

  test('the threshold forgets all but the last five reps', () => {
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
