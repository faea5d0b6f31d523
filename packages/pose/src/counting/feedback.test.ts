import { describe, expect, test } from 'vitest';

import { derivePose } from '../../../../dev/pose-generator/body-pose';
import { EXERCISE_MOTIONS } from '../../../../dev/pose-generator/exercise-motions';
import {
  createRepKeyframes,
  generateExerciseTrace,
  generateIdleTrace,
  generateWalkingTrace,
} from '../../../../dev/pose-generator/generate-trace';
import { renderTrace, type RenderOptions } from '../../../../dev/pose-generator/render-trace';
import { LANDMARK_INDEX, type PoseFrame } from '../landmarks/pose-frame';
import { createBodyTracker } from './body';
import { COUNTED_EXERCISE_IDS, getExerciseDefinition, type CountedExerciseId } from './exercises';
import { findReps } from './find-reps';
import { checkFraming } from './framing';
import { createRepCounter } from './rep-counter';

function runCounter(exerciseId: CountedExerciseId, frames: readonly PoseFrame[]) {
  const counter = createRepCounter(exerciseId);
  return frames.map((frame) => counter.update(frame));
}

const findCues = (exerciseId: CountedExerciseId, frames: readonly PoseFrame[]) =>
  runCounter(exerciseId, frames).flatMap(({ cue }) => cue ?? []);

const generateStill = (exerciseId: CountedExerciseId, options?: RenderOptions) =>
  generateIdleTrace(exerciseId, { durationMs: 1, ...options });

const shiftDown = (frame: PoseFrame, offset: number): PoseFrame => ({
  ...frame,
  landmarks:
    frame.landmarks?.map(([x, y, z, visibility]) => [x, y + offset, z, visibility]) ?? null,
});

describe('range of motion', () => {
  const ranges = runCounter('squat', generateExerciseTrace('squat', { repCount: 1 })).map(
    ({ rangeOfMotion }) => rangeOfMotion,
  );

  test('goes from 0 to 1 and back in a full rep', () => {
    expect(ranges[0]).toBeCloseTo(0, 1);
    expect(Math.max(...ranges)).toEqual(1);
    expect(ranges.at(-1)).toBeCloseTo(0, 1);
  });

  test('does not jump when the rep registers', () => {
    const changes = ranges.slice(1).map((range, index) => Math.abs(range - (ranges[index] ?? 0)));
    expect(Math.max(...changes)).toBeLessThan(0.15);
  });

  test('stays below the threshold in a quarter squat', () => {
    const updates = runCounter(
      'squat',
      generateExerciseTrace('squat', { repCount: 1, amplitude: 0.35 }),
    );
    expect(updates.filter(({ rangeOfMotion, threshold }) => rangeOfMotion >= threshold)).toEqual(
      [],
    );
  });

  test('a shallower rep has less depth', () => {
    const [rep] = findReps(
      'squat',
      generateExerciseTrace('squat', { repCount: 1, amplitude: 0.7 }),
    );
    expect(rep?.depth).toBeGreaterThan(0.5);
    expect(rep?.depth).toBeLessThan(0.8);
  });
});

describe('form cues', () => {
  test.each(COUNTED_EXERCISE_IDS)('a good set of %s gets none', (exerciseId) => {
    expect(
      findCues(exerciseId, generateExerciseTrace(exerciseId, { repCount: 2, fps: 15 })),
    ).toEqual([]);
  });

  test('three quarter squats in a row get one go-lower', () => {
    expect(
      findCues('squat', generateExerciseTrace('squat', { repCount: 3, amplitude: 0.4 })),
    ).toEqual(['go-lower']);
  });

  test('a squat that is just too shallow to count gets go-lower', () => {
    const frames = generateExerciseTrace('squat', { repCount: 1, amplitude: 0.45 });
    expect(findCues('squat', frames)).toEqual(['go-lower']);
  });

  test('a low lateral raise gets go-higher', () => {
    const frames = generateExerciseTrace('lateral-raise', { repCount: 1, amplitude: 0.5 });
    expect(findCues('lateral-raise', frames)).toEqual(['go-higher']);
  });

  test('a small bob gets none', () => {
    expect(
      findCues('squat', generateExerciseTrace('squat', { repCount: 3, amplitude: 0.15 })),
    ).toEqual([]);
  });

  test('a twitch that is too brief for an attempt gets none', () => {
    const frames = generateExerciseTrace('squat', {
      repCount: 1,
      amplitude: 0.4,
      repDurationMs: 400,
    });
    expect(findCues('squat', frames)).toEqual([]);
  });

  test('a large movement in another posture gets none', () => {
    expect(findCues('hanging-knee-raise', generateExerciseTrace('squat', { repCount: 1 }))).toEqual(
      [],
    );
  });

  test('walking gets none', () => {
    expect(findCues('lunge', generateWalkingTrace({ durationMs: 5000 }))).toEqual([]);
  });

  test('sagging hips in a push-up get lift-hips', () => {
    const start = { pose: EXERCISE_MOTIONS['push-up'].startPose, durationMs: 0 };
    const keyframes = [start, ...createRepKeyframes('push-up', { repCount: 1 })].map(
      ({ pose, durationMs }) => ({
        pose: derivePose(pose, {
          torsoPitch: pose.torsoPitch - 18,
          both: { thigh: [pose.left.thigh[0] - 12, 2] },
        }),
        durationMs,
      }),
    );
    expect(findCues('push-up', renderTrace(keyframes, 'ankles', { viewAngleDeg: 90 }))).toEqual([
      'lift-hips',
    ]);
  });
});

describe('framing', () => {
  const checkFrames = (exerciseId: CountedExerciseId, frames: readonly PoseFrame[]) => [
    ...new Set(
      frames.map((frame) =>
        checkFraming(getExerciseDefinition(exerciseId), frame, createBodyTracker()(frame)),
      ),
    ),
  ];

  test.each(COUNTED_EXERCISE_IDS)('is ok throughout a well-framed %s', (exerciseId) => {
    expect(
      checkFrames(exerciseId, generateExerciseTrace(exerciseId, { repCount: 1, fps: 10 })),
    ).toEqual(['ok']);
  });

  test('asks an undetected user to step into view', () => {
    const frames = generateStill('squat', { occlusions: [{ startMs: 0, endMs: 100 }] });
    expect(checkFrames('squat', frames)).toEqual(['step-into-view']);
  });

  test('asks to step into view while a required joint is hidden', () => {
    const landmarkIndices = [LANDMARK_INDEX.leftKnee, LANDMARK_INDEX.rightKnee];
    const frames = generateStill('squat', {
      occlusions: [{ startMs: 0, endMs: 100, landmarkIndices }],
    });
    expect(checkFrames('squat', frames)).toEqual(['step-into-view']);
  });

  test('reports a body that cannot fit as too close', () => {
    expect(checkFrames('squat', generateStill('squat', { zoom: 2.5 }))).toEqual(['too-close']);
  });

  test('reports feet below the image', () => {
    const frames = generateStill('squat').map((frame) => shiftDown(frame, 0.3));
    expect(checkFrames('squat', frames)).toEqual(['feet-out-of-view']);
  });

  test('accepts feet below the image in an arm exercise', () => {
    const frames = generateStill('bicep-curl').map((frame) => shiftDown(frame, 0.3));
    expect(checkFrames('bicep-curl', frames)).toEqual(['ok']);
  });

  test('reports hands above the image', () => {
    const frames = generateStill('pull-up').map((frame) => shiftDown(frame, -0.25));
    expect(checkFrames('pull-up', frames)).toEqual(['hands-out-of-view']);
  });

  test.each(['push-up', 'sit-up', 'mountain-climber'] as const)(
    'asks a standing user to get on the floor for %s',
    (exerciseId) => {
      expect(checkFrames(exerciseId, generateStill('squat'))).toEqual(['get-on-floor']);
    },
  );

  test.each([
    ['hides a loss of 300 ms', 300, ['ok']],
    ['reports a loss of 1 s and the recovery', 1000, ['ok', 'step-into-view', 'ok']],
  ])('the counter %s', (_, lossMs, expectedStatuses) => {
    const frames = generateIdleTrace('squat', {
      durationMs: 2500,
      occlusions: [{ startMs: 500, endMs: 500 + lossMs }],
    });
    const statuses = runCounter('squat', frames).map(({ framing }) => framing);
    expect(statuses.filter((status, index) => status !== statuses[index - 1])).toEqual(
      expectedStatuses,
    );
  });
});
