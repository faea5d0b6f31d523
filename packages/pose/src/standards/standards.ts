import { ankleSeparation, torsoElevation } from '../counting/definitions/common';
import { getPixel } from '../landmarks/joints';
import { LANDMARK_INDEX, type PoseFrame } from '../landmarks/pose-frame';
import {
  areJointsVisible,
  averageSides,
  measureElbowAngle,
  measureHipAngle,
  measureHipOverKnee,
  measureImageHeight,
  measureImageLength,
  measureInWorld,
  measureKneeAngle,
  measureTorsoLength,
  scaleToTorso,
  type FrameMeasure,
} from './frame-measures';
import { findPlateau } from './series';
import type { Standard } from './types';

// The model underestimates a straight joint by 15° to 35°, so every minimum angle is well below 180°.

const measureHipOverAnkle = measureImageHeight('hip', 'ankle');
const measureAnkleOverKnee = measureImageHeight('ankle', 'knee');
const measureShoulderOverKnee = measureImageHeight('shoulder', 'knee');
const measureShoulderOverAnkle = measureImageHeight('shoulder', 'ankle');
const measureShoulderOverElbow = measureImageHeight('shoulder', 'elbow');
const measureShoulderOverWrist = measureImageHeight('shoulder', 'wrist');
const measureHipY = averageSides(['hip'], (frame, side) => getPixel(frame, 'hip', side).y);
const measureUpperArmLength = measureImageLength('shoulder', 'elbow');
const measureHandRise = scaleToTorso(measureImageHeight('wrist', 'shoulder'));
const measureTorsoElevation = measureInWorld(['shoulder', 'hip'], torsoElevation);
const measureFootSeparationM = measureInWorld(['ankle'], ankleSeparation);
/** The model has no landmark for the chin or the bar. */
const measureMouthOverWrist = scaleToTorso(
  averageSides(['wrist'], (frame, side) => {
    const mouthY = frame.landmarks?.[LANDMARK_INDEX[`${side}Mouth`]]?.[1] ?? NaN;
    return getPixel(frame, 'wrist', side).y - mouthY * frame.height;
  }),
);

/** True if `measure` falls to `fraction` of the largest `reference` in some frame. */
function dropsTo(
  frames: readonly PoseFrame[],
  fraction: number,
  measure: FrameMeasure,
  reference = measure,
): boolean {
  return Math.min(...frames.map(measure)) <= fraction * findPlateau(frames.map(reference));
}

/** The model is often inaccurate for the legs of a prone body, so a fault must be visible in most frames. */
function hasLegFault(frames: readonly PoseFrame[], isFault: (frame: PoseFrame) => boolean) {
  const faultFrames = frames.filter(
    (frame) => areJointsVisible(frame, ['hip', 'knee', 'ankle']) && isFault(frame),
  );
  return faultFrames.length > (2 / 3) * frames.length;
}

function isKneeling(frame: PoseFrame): boolean {
  return measureKneeAngle(frame) < 145 && measureAnkleOverKnee(frame) > 0;
}

const SQUAT: Standard = {
  requiredJoints: ['hip', 'knee'],
  requirements: [
    // The landmark is the hip joint, above the crease that a judge compares with the knee.
    { reason: 'hips-above-knees', isMet: (frames) => dropsTo(frames, 0.2, measureHipOverKnee) },
  ],
  endPose: {
    reason: 'not-upright',
    measureReturn: measureHipOverKnee,
    createTest(recentFrames) {
      const standingHeight = findPlateau(recentFrames.map(measureShoulderOverKnee));
      return (frame) =>
        measureHipAngle(frame) >= 150 && measureShoulderOverKnee(frame) >= 0.95 * standingHeight;
    },
  },
};

const KNEE_PUSH_UP: Standard = {
  requiredJoints: ['shoulder', 'elbow'],
  requirements: [
    {
      reason: 'chest-too-high',
      isMet: (frames) =>
        dropsTo(frames, 0.25, measureShoulderOverElbow, measureUpperArmLength) ||
        frames.some((frame) => measureElbowAngle(frame) <= 90),
    },
  ],
  endPose: {
    reason: 'arms-bent',
    measureReturn: measureShoulderOverWrist,
    createTest: () => (frame) => measureElbowAngle(frame) >= 135,
  },
};

const PUSH_UP: Standard = {
  ...KNEE_PUSH_UP,
  requirements: [
    { reason: 'knees-down', isMet: (frames) => !hasLegFault(frames, isKneeling) },
    {
      reason: 'body-bent',
      isMet: (frames) => !hasLegFault(frames, (frame) => measureHipAngle(frame) < 135),
    },
    ...KNEE_PUSH_UP.requirements,
  ],
};

const PULL_UP: Standard = {
  requiredJoints: ['shoulder', 'elbow'],
  requirements: [
    // Otherwise the arms' movement alone, with the feet on the floor, would pass.
    {
      reason: 'body-not-lifted',
      isMet(frames) {
        const hipYs = frames.map(measureHipY);
        return (
          Math.max(...hipYs) - Math.min(...hipYs) >=
          0.3 * findPlateau(frames.map(measureTorsoLength))
        );
      },
    },
    {
      reason: 'chin-below-bar',
      isMet: (frames) => frames.some((frame) => measureMouthOverWrist(frame) >= -0.1),
    },
  ],
  endPose: {
    reason: 'arms-bent',
    measureReturn: measureHandRise,
    createTest: () => (frame) => measureElbowAngle(frame) >= 140,
  },
};

const LUNGE: Standard = {
  requiredJoints: ['hip', 'knee'],
  requirements: [
    // The front leg often hides the back knee, but the hips come down with it.
    { reason: 'back-knee-too-high', isMet: (frames) => dropsTo(frames, 0.66, measureHipOverAnkle) },
  ],
  endPose: {
    reason: 'not-upright',
    measureReturn: measureHipOverAnkle,
    createTest: () => (frame) => measureKneeAngle(frame) >= 138,
  },
};

const SIT_UP: Standard = {
  requiredJoints: ['shoulder', 'hip'],
  requirements: [
    {
      reason: 'torso-too-low',
      isMet: (frames) =>
        frames.some(
          (frame) => measureTorsoElevation(frame) >= 0.75 || measureHipAngle(frame) <= 75,
        ),
    },
  ],
  endPose: {
    reason: 'shoulders-off-floor',
    measureReturn: (frame) => -measureTorsoElevation(frame),
    createTest: () => (frame) => measureTorsoElevation(frame) <= 0.35,
  },
};

const BURPEE: Standard = {
  requiredJoints: ['shoulder', 'hip'],
  requirements: [
    {
      reason: 'no-plank',
      isMet(frames) {
        const standingHeight = findPlateau(frames.map(measureShoulderOverAnkle));
        return frames.some(
          (frame) =>
            measureShoulderOverAnkle(frame) <= 0.5 * standingHeight &&
            measureHipAngle(frame) >= 140 &&
            measureKneeAngle(frame) >= 135,
        );
      },
    },
  ],
  endPose: {
    reason: 'not-upright',
    measureReturn: measureShoulderOverAnkle,
    createTest: () => (frame) =>
      measureHipAngle(frame) >= 150 && measureTorsoElevation(frame) >= 0.7,
  },
};

const JUMPING_JACK: Standard = {
  requiredJoints: ['shoulder', 'elbow', 'knee'],
  requirements: [
    {
      reason: 'hands-too-low',
      isMet: (frames) => frames.some((frame) => measureHandRise(frame) >= 0.5),
    },
    {
      reason: 'feet-too-close',
      isMet: (frames) => frames.some((frame) => measureFootSeparationM(frame) >= 0.45),
    },
  ],
  endPose: {
    reason: 'not-closed',
    measureReturn: (frame) => -measureHandRise(frame),
    createTest: () => (frame) =>
      measureHandRise(frame) <= -0.6 && measureFootSeparationM(frame) <= 0.38,
  },
};

export const STANDARDS = {
  squat: SQUAT,
  'push-up': PUSH_UP,
  'knee-push-up': KNEE_PUSH_UP,
  'pull-up': PULL_UP,
  lunge: LUNGE,
  'sit-up': SIT_UP,
  burpee: BURPEE,
  'jumping-jack': JUMPING_JACK,
};

export type StandardId = keyof typeof STANDARDS;
