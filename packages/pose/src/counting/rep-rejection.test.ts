import { describe, expect, test } from 'vitest';

import { derivePose, STANDING_POSE } from '../../../../dev/pose-generator/body-pose';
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
