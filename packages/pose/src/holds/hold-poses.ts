import { bodyElevation } from '../counting/definitions/common';
import { BODY_SIDES, getPixel, type Joint } from '../landmarks/joints';
import type { BodySide, PoseFrame } from '../landmarks/pose-frame';
import {
  averageSides,
  measureHipAngle,
  measureHipOverKnee,
  measureImageHeight,
  measureImageLength,
  measureInWorld,
  measureKneeAngle,
  measureTorsoLength,
  scaleToTorso,
  type FrameMeasure,
} from '../standards/frame-measures';

interface HoldPose {
  /** A frame shows the hold only if these are visible on at least one side. */
  requiredJoints: readonly Joint[];
  isHeld(frame: PoseFrame): boolean;
  isSagging?(frame: PoseFrame): boolean;
}

/** Each joint's position on the way from the shoulder to the ankle. */
const BODY_FRACTIONS = { hip: 0.38, knee: 0.7 };
/** In torso lengths. The hips of a good plank are on the line or up to 0.15 above it. */
const MAX_HIP_SAG = 0.08;

const measureBodyElevation = measureInWorld(['shoulder', 'ankle'], bodyElevation);
const measureTorsoRise = scaleToTorso(measureImageHeight('shoulder', 'hip'));
const measureKneeOverAnkle = measureImageHeight('knee', 'ankle');
const measureShinLength = measureImageLength('knee', 'ankle');

/** Torso lengths of `joint` above the line in the image from `getHeadEndY` to the ankle. */
function measureHeightOverLine(
  joint: keyof typeof BODY_FRACTIONS,
  getHeadEndY: (frame: PoseFrame, side: BodySide) => number,
): FrameMeasure {
  return scaleToTorso(
    averageSides([joint], (frame, side) => {
      const headEndY = getHeadEndY(frame, side);
      const lineY =
        headEndY + BODY_FRACTIONS[joint] * (getPixel(frame, 'ankle', side).y - headEndY);
      return lineY - getPixel(frame, joint, side).y;
    }),
  );
}

/** The lowest elbow or wrist is on the floor. */
function findSupportY(frame: PoseFrame): number {
  return Math.max(
    ...BODY_SIDES.flatMap((side) => [
      getPixel(frame, 'elbow', side).y,
      getPixel(frame, 'wrist', side).y,
    ]),
  );
}

const measureHipClearance = measureHeightOverLine('hip', findSupportY);
const measureKneeClearance = measureHeightOverLine('knee', findSupportY);
const measureHipLift = measureHeightOverLine(
  'hip',
  (frame, side) => getPixel(frame, 'shoulder', side).y,
);

/** True if one shoulder is above the other. */
function isOnSide(frame: PoseFrame): boolean {
  const offset = getPixel(frame, 'shoulder', 'left').y - getPixel(frame, 'shoulder', 'right').y;
  return Math.abs(offset) >= 0.35 * measureTorsoLength(frame);
}

/** True if the body is level and straight, with the hips and knees off the floor. */
function isSupportedLevel(frame: PoseFrame): boolean {
  return (
    Math.abs(measureBodyElevation(frame)) <= 0.7 &&
    measureHipAngle(frame) >= 135 &&
    measureKneeAngle(frame) >= 145 &&
    measureHipClearance(frame) >= 0.17 &&
    measureKneeClearance(frame) >= 0.02
  );
}

const isSagging = (frame: PoseFrame) => measureHipLift(frame) < -MAX_HIP_SAG;

const PLANK: HoldPose = {
  requiredJoints: ['shoulder', 'hip'],
  isHeld: (frame) => isSupportedLevel(frame) && !isOnSide(frame),
  isSagging,
};

const SIDE_PLANK: HoldPose = {
  requiredJoints: ['shoulder', 'hip'],
  isHeld: (frame) => isSupportedLevel(frame) && isOnSide(frame),
  isSagging,
};

const WALL_SIT: HoldPose = {
  requiredJoints: ['shoulder', 'hip', 'knee'],
  isHeld: (frame) =>
    measureTorsoRise(frame) >= 0.9 &&
    measureKneeAngle(frame) <= 135 &&
    measureKneeOverAnkle(frame) >= 0.75 * measureShinLength(frame) &&
    Math.abs(measureHipOverKnee(frame)) <= 0.45 * measureShinLength(frame),
};

/** Keyed by catalogue id. */
export const HOLD_POSES = {
  plank: PLANK,
  'high-plank': PLANK,
  'side-plank': SIDE_PLANK,
  'wall-sit': WALL_SIT,
};

export type HoldId = keyof typeof HOLD_POSES;

export function isHoldId(exerciseId: string): exerciseId is HoldId {
  return Object.hasOwn(HOLD_POSES, exerciseId);
}
