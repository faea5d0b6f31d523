import { findExercise } from '@fitness/domain/exercises';
import { describe, expect, it } from 'vitest';

import {
  derivePose,
  interpolatePose,
  type BodyPose,
} from '../../../../dev/pose-generator/body-pose';
import { EXERCISE_MOTIONS } from '../../../../dev/pose-generator/exercise-motions';
import { generateExerciseTrace } from '../../../../dev/pose-generator/generate-trace';
import { renderTrace } from '../../../../dev/pose-generator/render-trace';
import { findReps } from '../counting';
import { createRepJudge, judgeReps } from '.';
import { STANDARD_EXERCISE_IDS } from './standard-exercises';

const JUDGED_IDS = [
  'squat',
  'push-up',
  'pull-up',
  'lunge',
  'sit-up',
  'burpee',
  'jumping-jack',
] as const;
type JudgedId = (typeof JUDGED_IDS)[number];

const getStartPose = (id: JudgedId) => EXERCISE_MOTIONS[id].startPose;
const getPeakPose = (id: JudgedId) => EXERCISE_MOTIONS[id].path.at(-1)!;
const getPartialPose = (id: JudgedId, fraction: number) =>
  interpolatePose(getStartPose(id), getPeakPose(id), fraction);

/** Moves through `poses`, one a second, and holds the last one. */
function renderPoses(id: JudgedId, poses: BodyPose[], viewAngleDeg = 60) {
  const keyframes = [...poses, poses.at(-1)!, poses.at(-1)!, poses.at(-1)!].map((pose) => ({
    pose,
    durationMs: 1000,
  }));
  return renderTrace(keyframes, EXERCISE_MOTIONS[id].anchor, { viewAngleDeg, fps: 15 });
}

/** The rep that a counter reports shortly before the third pose of `renderPoses`. */
const FIRST_REP = { timestampMs: 2700, durationMs: 2000, depth: 1, side: 'both' } as const;

function judgeFirstRep(id: JudgedId, poses: BodyPose[], exerciseId: string = id) {
  return judgeReps(exerciseId, [FIRST_REP], renderPoses(id, poses))[0]!.invalidReason;
}

describe.each(JUDGED_IDS)('%s', (id) => {
  it.each([10, 45, 85])('accepts full reps seen from %i°', (viewAngleDeg) => {
    const frames = generateExerciseTrace(id, { repCount: 3, fps: 15, viewAngleDeg });
    const reasons = judgeReps(id, findReps(id, frames), frames).map((rep) => rep.invalidReason);
    expect(reasons).toEqual([null, null, null]);
  });
});

it.each([
  ['squat', 0.75, 'hips-above-knees'],
  ['push-up', 0.6, 'chest-too-high'],
  ['pull-up', 0.5, 'chin-below-bar'],
  ['lunge', 0.65, 'back-knee-too-high'],
  ['sit-up', 0.5, 'torso-too-low'],
  ['jumping-jack', 0.65, 'hands-too-low'],
] as const)('rejects a %s of %f of the range as %s', (id, fraction, reason) => {
  const poses = [getStartPose(id), getPartialPose(id, fraction), getStartPose(id)];
  expect(judgeFirstRep(id, poses)).toBe(reason);
});

it.each([
  ['squat', 'not-upright'],
  ['push-up', 'arms-bent'],
  ['pull-up', 'arms-bent'],
  ['lunge', 'not-upright'],
  ['sit-up', 'shoulders-off-floor'],
  ['burpee', 'not-upright'],
  ['jumping-jack', 'not-closed'],
] as const)('rejects a %s that stops short of its end pose as %s', (id, reason) => {
  const poses = [
    getStartPose(id),
    getPeakPose(id),
    getPartialPose(id, id === 'burpee' ? 0.7 : 0.55),
  ];
  expect(judgeFirstRep(id, poses)).toBe(reason);
});

it('rejects each of several squats that stop just short of standing', () => {
  const [standing, bottom] = [getStartPose('squat'), getPeakPose('squat')];
  const bentKnees = derivePose(standing, {
    torsoPitch: 0,
    both: { thigh: [28, 4], shin: [-20, 2] },
  });
  const frames = renderPoses(
    'squat',
    [standing, bottom, bentKnees, bottom, bentKnees, bottom, bentKnees],
    90,
  );
  const reps = [2700, 4700, 6700].map((timestampMs) => ({
    ...FIRST_REP,
    timestampMs,
    durationMs: 1900,
  }));
  expect(judgeReps('squat', reps, frames).map((rep) => rep.invalidReason)).toEqual(
    Array(3).fill('not-upright'),
  );
});

it('rejects a pull-up with the feet on the floor', () => {
  const [hanging, top] = [getStartPose('pull-up'), getPeakPose('pull-up')];
  const frames = renderPoses('squat', [hanging, top, hanging]);
  expect(judgeReps('pull-up', [FIRST_REP], frames)[0]!.invalidReason).toBe('body-not-lifted');
});

it('rejects a burpee that only crouches', () => {
  const { startPose, path } = EXERCISE_MOTIONS.burpee;
  expect(judgeFirstRep('burpee', [startPose, path[0]!, startPose])).toBe('no-plank');
});

it('rejects a jumping jack of the arms alone', () => {
  const startPose = getStartPose('jumping-jack');
  const { thigh, shin } = startPose.left;
  const armsUp = derivePose(getPeakPose('jumping-jack'), { both: { thigh, shin } });
  expect(judgeFirstRep('jumping-jack', [startPose, armsUp, startPose])).toBe('feet-too-close');
});

describe('push-up form', () => {
  const fullRep = [getStartPose('push-up'), getPeakPose('push-up'), getStartPose('push-up')];
  const kneeRep = fullRep.map((pose) => derivePose(pose, { both: { shin: [-130, 0] } }));

  it('rejects a push-up on the knees', () => {
    expect(judgeFirstRep('push-up', kneeRep)).toBe('knees-down');
  });

  it('accepts the same movement as a knee push-up', () => {
    expect(judgeFirstRep('push-up', kneeRep, 'knee-push-up')).toBeNull();
  });

  it('rejects a push-up with the hips raised', () => {
    const pikedRep = fullRep.map((pose) =>
      derivePose(pose, { both: { thigh: [-20, 0], shin: [-20, 0] } }),
    );
    expect(judgeFirstRep('push-up', pikedRep)).toBe('body-bent');
  });
});

it('names only counted exercises of the catalogue', () => {
  const exerciseIds = Object.values(STANDARD_EXERCISE_IDS).flat();
  expect(exerciseIds.filter((id) => !findExercise(id)?.poseModelKey)).toEqual([]);
});

it('accepts any counted rep of an exercise without a standard', () => {
  const poses = [getStartPose('squat'), getPartialPose('squat', 0.6), getStartPose('squat')];
  expect(judgeFirstRep('squat', poses, 'chair-squat')).toBeNull();
});

describe('createRepJudge', () => {
  const [standing, bottom] = [getStartPose('squat'), getPeakPose('squat')];

  /** Returns each verdict with the timestamp of the frame that gave it. */
  function streamSquat(poses: BodyPose[], submissionMs = FIRST_REP.timestampMs) {
    const judge = createRepJudge();
    const frames = renderPoses('squat', poses);
    const submissionFrame = frames.find(({ timestampMs }) => timestampMs >= submissionMs);
    return frames.flatMap((frame) => {
      if (frame === submissionFrame) judge.submitRep(FIRST_REP, 'squat');
      return judge
        .update(frame)
        .map(({ invalidReason }) => ({ invalidReason, atMs: frame.timestampMs }));
    });
  }

  it('accepts a rep once, before its movement has ended', () => {
    const verdicts = streamSquat([standing, bottom, standing]);
    expect(verdicts).toMatchObject([{ invalidReason: null }]);
    expect(verdicts[0]!.atMs).toBeLessThan(3000);
  });

  it('rejects a rep without its end pose as soon as the next one begins', () => {
    const [verdict] = streamSquat([
      standing,
      bottom,
      getPartialPose('squat', 0.35),
      bottom,
      standing,
    ]);
    expect(verdict!.invalidReason).toBe('not-upright');
    expect(verdict!.atMs).toBeLessThan(3700);
  });

  it('judges a rep that is submitted seconds late by its own frames', () => {
    const poses = [standing, getPartialPose('squat', 0.7), standing, bottom, standing];
    expect(streamSquat(poses, 5000)).toMatchObject([{ invalidReason: 'hips-above-knees' }]);
  });
});
