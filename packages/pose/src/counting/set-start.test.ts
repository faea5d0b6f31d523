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
import { findReps } from './find-reps';

const SQUAT_POSE = getPeakPose('squat');
const createSquats = (repCount: number) => createRepKeyframes('squat', { repCount });

describe('a rep that is under way on the first frame', () => {
  const startLate = (startMs: number, options = {}) =>
    generateExerciseTrace('squat', { repCount: 2, holdMs: 0, ...options }).filter(
      ({ timestampMs }) => timestampMs >= startMs,
    );

  test('counts when the next one follows', () => {
    expect(findReps('squat', startLate(1000))).toHaveLength(2);
  });

  test('keeps its own timestamp', () => {
    expect(findReps('squat', startLate(1000))[0]?.timestampMs).toBeLessThanOrEqual(2200);
  });

  test('counts if the model needs 0.5 s to find the body', () => {
    const frames = startLate(400, { occlusions: [{ startMs: 0, endMs: 900 }] });
    expect(findReps('squat', frames)).toHaveLength(2);
  });

  test('does not count if only its end was seen', () => {
    expect(findReps('squat', startLate(1800))).toHaveLength(1);
  });

  test('counts when the next one is on the other side', () => {
    const leftPose = { ...STANDING_POSE, left: getPeakPose('bicep-curl').left };
    const frames = renderKeyframes([
      moveTo(leftPose, 0),
      STAND,
      moveTo(swapSides(leftPose)),
      STAND,
    ]);
    expect(findReps('bicep-curl', frames)).toHaveLength(2);
  });

  test('makes the set count returns, so that ending at the peak adds no rep', () => {
    const peak = moveTo(getPeakPose('bicep-curl'));
    const frames = renderKeyframes([moveTo(peak.pose, 0), STAND, peak, STAND, peak, peak]);
    expect(findReps('bicep-curl', frames)).toHaveLength(2);
  });

  describe('in a shoulder press', () => {
    const [rack, lockout] = [getStartPose('shoulder-press'), getPeakPose('shoulder-press')];
    const countPresses = (firstFraction: number) => {
      const firstPose = moveTo(interpolatePose(rack, lockout, firstFraction), 0);
      const top = [moveTo(lockout, 500), moveTo(lockout, 500)];
      return findReps('shoulder-press', renderKeyframes([firstPose, ...top, moveTo(rack), ...top]))
        .length;
    };

    test('counts if part of the way up was seen', () => {
      expect(countPresses(0.5)).toBe(2);
    });

    test('does not count if only the way down was seen', () => {
      expect(countPresses(1)).toBe(0);
    });
  });

  test('may be a triceps extension whose weight is held behind the head', () => {
    const frames = renderKeyframes([
      moveTo(getPeakPose('triceps-extension'), 4000),
      moveTo(getStartPose('triceps-extension')),
      ...createRepKeyframes('triceps-extension', { repCount: 1 }),
    ]);
    expect(findReps('triceps-extension', frames)).toHaveLength(2);
  });
});

describe('getting into position', () => {
  test.each(['squat', 'lunge'] as const)(
    'standing up from a chair does not count as a %s',
    (exerciseId) => {
      expect(findReps(exerciseId, renderKeyframes([moveTo(SQUAT_POSE, 0), STAND, STAND]))).toEqual(
        [],
      );
    },
  );

  test('standing up after sitting for 3 s adds no squat to the set', () => {
    const frames = renderKeyframes([moveTo(SQUAT_POSE, 3000), STAND, ...createSquats(2)]);
    expect(findReps('squat', frames)).toHaveLength(2);
  });

  test.each([
    ['adds no triceps extension', 0, 2],
    ['is the start of a triceps extension if it is held there', 1000, 3],
  ])('lifting a weight behind the head %s', (_, holdMs, expectedCount) => {
    const behindHead = getPeakPose('triceps-extension');
    const frames = renderKeyframes([
      moveTo(STANDING_POSE, 1500),
      moveTo(behindHead, 0),
      moveTo(behindHead, holdMs),
      moveTo(getStartPose('triceps-extension'), 600),
      ...createRepKeyframes('triceps-extension', { repCount: 2 }),
    ]);
    expect(findReps('triceps-extension', frames)).toHaveLength(expectedCount);
  });

  test('a shallow bend before deep squats adds no rep', () => {
    const bend = createRepKeyframes('squat', { repCount: 1, amplitude: 0.42 });
    const frames = renderKeyframes([STAND, STAND, ...bend, ...createSquats(2), STAND]);
    expect(findReps('squat', frames)).toHaveLength(2);
  });

  test('bending to the bar and standing up without it add no deadlift', () => {
    const lifts = createRepKeyframes('deadlift', { repCount: 2 });
    const bend = moveTo(getStartPose('deadlift'));
    const frames = renderKeyframes([moveTo(STANDING_POSE, 0), bend, ...lifts, STAND, STAND]);
    expect(findReps('deadlift', frames)).toHaveLength(2);
  });
});

describe('a first rep that resembles a stretch', () => {
  const standWith = (changes: Parameters<typeof derivePose>[1]) =>
    derivePose(STANDING_POSE, changes);
  const poseArms = (upperArmDeg: number, forearmDeg: number) =>
    standWith({ both: { upperArm: [upperArmDeg, 5], forearm: [forearmDeg, 5] } });
  const bendOver = (pose: typeof STANDING_POSE) => derivePose(pose, { torsoPitch: 98 });

  describe.each([
    ['romanian-deadlift', 'the head down', STANDING_POSE, standWith({ torsoPitch: 105 })],
    ['deadlift', 'the head down', standWith({ torsoPitch: 105 }), STANDING_POSE],
    [
      'dumbbell-row',
      'the head down',
      bendOver(getStartPose('dumbbell-row')),
      bendOver(getPeakPose('dumbbell-row')),
    ],
    [
      'front-raise',
      'the hands low',
      STANDING_POSE,
      derivePose(poseArms(60, 60), { torsoPitch: 25 }),
    ],
    ['pull-up', 'the hands at the waist', getPeakPose('shoulder-press'), poseArms(0, 70)],
  ] as const)('a %s with %s', (exerciseId, _, startPose, peakPose) => {
    const start = moveTo(startPose);
    const cycle = [moveTo(peakPose), moveTo(peakPose, 500), start];
    const countReps = (keyframes: typeof cycle) =>
      findReps(exerciseId, renderKeyframes([start, ...keyframes, start])).length;

    test('does not count alone', () => {
      expect(countReps(cycle)).toBe(0);
    });

    test('counts with a second one', () => {
      expect(countReps([...cycle, ...cycle])).toBe(2);
    });
  });
});

describe('a shallow first rep', () => {
  const countRaises = (amplitude: number) =>
    findReps('lateral-raise', generateExerciseTrace('lateral-raise', { repCount: 1, amplitude }))
      .length;
  const createShallowCrunch = () => createRepKeyframes('crunch', { repCount: 1, amplitude: 0.4 });
  const countCrunches = (restMs: number, repCount: number) => {
    const rest = moveTo(getStartPose('crunch'), restMs);
    const crunches = Array.from({ length: repCount }, () => [rest, ...createShallowCrunch()]);
    return findReps('crunch', renderKeyframes([...crunches.flat(), moveTo(rest.pose)])).length;
  };

  test('does not count alone', () => {
    expect(countCrunches(500, 1)).toBe(0);
  });

  test('counts with a second one', () => {
    expect(countCrunches(500, 2)).toBe(2);
  });

  test('does not count with one that comes 4 s later', () => {
    expect(countCrunches(4000, 2)).toBe(0);
  });

  test('needs no second one from three quarters of the full range', () => {
    expect(countRaises(0.85)).toBe(1);
  });
});
