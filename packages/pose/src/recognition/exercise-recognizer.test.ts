import { describe, expect, test } from 'vitest';

import { derivePose, STANDING_POSE, type Keyframe } from '../../../../dev/pose-generator/body-pose';
import { EXERCISE_MOTIONS } from '../../../../dev/pose-generator/exercise-motions';
import {
  createRepKeyframes,
  generateExerciseTrace,
  generateWalkingTrace,
} from '../../../../dev/pose-generator/generate-trace';
import {
  getPeakPose,
  getStartPose,
  moveTo,
  renderKeyframes,
  STAND,
} from '../../../../dev/pose-generator/keyframes';
import type { CountedExerciseId } from '../counting/exercises';
import type { PoseFrame } from '../landmarks/pose-frame';
import { createExerciseRecognizer, findMainExercise, findSets } from './exercise-recognizer';
import { RECOGNIZED_EXERCISE_IDS } from './signatures';

const describeSets = (frames: readonly PoseFrame[]) =>
  findSets(frames).map(({ exerciseId, reps }) => `${reps.length} ${exerciseId}`);
const describeKeyframes = (...parts: (Keyframe | Keyframe[])[]) =>
  describeSets(renderKeyframes([STAND, ...parts.flat(), STAND]));
const createReps = (exerciseId: CountedExerciseId, repCount: number, options = {}) =>
  createRepKeyframes(exerciseId, { repCount, ...options });
const rest = (durationMs: number) => moveTo(STANDING_POSE, durationMs);

test.each(RECOGNIZED_EXERCISE_IDS)('names %s by the second rep and credits both', (exerciseId) => {
  const frames = generateExerciseTrace(exerciseId, { repCount: 2, fps: 15 });
  expect(describeSets(frames)).toEqual([`2 ${exerciseId}`]);
});

test('names a burpee that includes a push-up', () => {
  const [crouch, plank] = EXERCISE_MOTIONS.burpee.path.map((pose) => moveTo(pose, 500));
  const pushUp = moveTo(getPeakPose('push-up'), 700);
  const burpee = [crouch!, plank!, pushUp, plank!, crouch!, rest(600)];
  expect(describeKeyframes(burpee, burpee, burpee)).toEqual(['3 burpee']);
});

test('names a deadlift that begins with bending to the bar', () => {
  const bend = moveTo(getStartPose('deadlift'));
  expect(describeKeyframes(bend, createReps('deadlift', 3))).toEqual(['3 deadlift']);
});

test('names a thruster whose first frame is in the squat', () => {
  const frames = generateExerciseTrace('thruster', { repCount: 3, fps: 15, holdMs: 0 });
  expect(describeSets(frames)).toEqual(['3 thruster']);
});

test('names a squat with hanging arms', () => {
  const { upperArm, forearm } = STANDING_POSE.left;
  const bottom = moveTo(derivePose(getPeakPose('squat'), { both: { upperArm, forearm } }));
  expect(describeKeyframes(bottom, STAND, bottom, STAND, bottom)).toEqual(['3 squat']);
});

describe('sets', () => {
  test('later reps extend the set', () => {
    expect(describeKeyframes(createReps('squat', 5))).toEqual(['5 squat']);
  });

  test('a rest of 5 s stays in the set', () => {
    expect(describeKeyframes(createReps('squat', 2), rest(5000), createReps('squat', 1))).toEqual([
      '3 squat',
    ]);
  });

  test('a rest of 15 s starts a new set', () => {
    expect(describeKeyframes(createReps('squat', 2), rest(15_000), createReps('squat', 3))).toEqual(
      ['2 squat', '3 squat'],
    );
  });

  test.each([
    ['squat', 'lunge'],
    ['lunge', 'squat'],
    ['bicep-curl', 'lateral-raise'],
  ] as const)('a change from %s to %s starts a new set', (firstId, secondId) => {
    expect(describeKeyframes(createReps(firstId, 3), createReps(secondId, 2))).toEqual([
      `3 ${firstId}`,
      `2 ${secondId}`,
    ]);
  });

  test('a slow rep between typical ones is credited', () => {
    const slowSquat = createReps('squat', 1, { repDurationMs: 8000 });
    expect(describeKeyframes(createReps('squat', 2), slowSquat, createReps('squat', 1))).toEqual([
      '4 squat',
    ]);
  });

  test('the set is the same object until a rep changes it', () => {
    const recognizer = createExerciseRecognizer();
    const frames = generateExerciseTrace('squat', { repCount: 3, fps: 15 });
    const sets = new Set(frames.map((frame) => recognizer.update(frame).set));
    expect([...sets].map((set) => set?.reps.length)).toEqual([undefined, 2, 3]);
  });

  test('the main exercise has the most reps over all its sets', () => {
    const squats = createReps('squat', 2);
    const frames = renderKeyframes([STAND, ...squats, ...createReps('lunge', 3), ...squats, STAND]);
    expect(findMainExercise(frames)).toMatchObject({ exerciseId: 'squat', reps: { length: 4 } });
  });
});

describe('starts no set', () => {
  test('for one rep', () => {
    expect(describeKeyframes(createReps('squat', 1))).toEqual([]);
  });

  test('for two reps that are 6 s apart', () => {
    expect(describeKeyframes(createReps('squat', 1), rest(6000), createReps('squat', 1))).toEqual(
      [],
    );
  });

  test('for walking', () => {
    expect(describeSets(generateWalkingTrace({ durationMs: 10_000, fps: 15 }))).toEqual([]);
  });

  test('for held lunge stretches', () => {
    const stretch = [moveTo(getPeakPose('lunge')), moveTo(getPeakPose('lunge'), 6000), STAND];
    expect(describeKeyframes(stretch, stretch)).toEqual([]);
  });

  test('for quadriceps stretches', () => {
    const heelUp = derivePose(getPeakPose('butt-kicks'), { liftM: 0 });
    const stretch = [moveTo(heelUp), moveTo(heelUp, 2000), STAND];
    expect(describeKeyframes(stretch, stretch)).toEqual([]);
  });

  test('for a slight rocking while lying down', () => {
    const lying = moveTo(getStartPose('crunch'));
    const frames = renderKeyframes([lying, ...createReps('crunch', 3, { amplitude: 0.32 }), lying]);
    expect(describeSets(frames)).toEqual([]);
  });

  test('for jumps of the skeleton', () => {
    const raised = getPeakPose('lateral-raise');
    const jump = [moveTo(raised, 0), moveTo(raised, 250), rest(0), rest(700)];
    expect(describeKeyframes(jump, jump, jump)).toEqual([]);
  });
});
