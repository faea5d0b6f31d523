import { LANDMARK_INDEX, type BodySide } from '@fitness/pose/landmarks';

import type { BodyPose, Direction } from './body-pose';

/** Metres along the body's axes: x to its left, y up from the floor and z forward. */
export type Point = readonly [x: number, y: number, z: number];

/** The joints that stay in position while the rest of the body moves. */
export type Anchor = 'ankles' | 'hips' | 'wrists' | 'bar';

const SEGMENT_LENGTH_M = {
  torso: 0.5,
  upperArm: 0.28,
  forearm: 0.25,
  thigh: 0.42,
  shin: 0.41,
  foot: 0.17,
};
const SHOULDER_OFFSET_M = 0.18;
const BAR_HEIGHT_M = 2.15;
const RADIANS_PER_DEGREE = Math.PI / 180;

function createLimbs(pose: BodyPose, side: BodySide, points: Point[]): void {
  const sign = side === 'left' ? 1 : -1;
  const { upperArm, forearm, thigh, shin, foot } = pose[side];
  const extendPoint = ([x, y, z]: Point, [pitch, spread]: Direction, lengthM: number): Point => {
    const sagittalM = lengthM * Math.cos(spread * RADIANS_PER_DEGREE);
    return [
      x + sign * lengthM * Math.sin(spread * RADIANS_PER_DEGREE),
      y - sagittalM * Math.cos(pitch * RADIANS_PER_DEGREE),
      z + sagittalM * Math.sin(pitch * RADIANS_PER_DEGREE),
    ];
  };
  const createTorsoPoint = (lateralM: number, upM: number, forwardM: number): Point => {
    const spinePoint = extendPoint([sign * lateralM, 0, 0], [180 - pose.torsoPitch, 0], upM);
    return extendPoint(spinePoint, [90 - pose.torsoPitch, 0], forwardM);
  };

  const twistRadians = pose.torsoTwist * RADIANS_PER_DEGREE;
  const shoulder = createTorsoPoint(
    SHOULDER_OFFSET_M * Math.cos(twistRadians),
    SEGMENT_LENGTH_M.torso,
    sign * SHOULDER_OFFSET_M * Math.sin(twistRadians),
  );
  const elbow = extendPoint(shoulder, upperArm, SEGMENT_LENGTH_M.upperArm);
  const wrist = extendPoint(elbow, forearm, SEGMENT_LENGTH_M.forearm);
  const hip = createTorsoPoint(0.1, 0, 0);
  const knee = extendPoint(hip, thigh, SEGMENT_LENGTH_M.thigh);
  const ankle = extendPoint(knee, shin, SEGMENT_LENGTH_M.shin);

  points[LANDMARK_INDEX.nose] = createTorsoPoint(0, 0.68, 0.11);
  points[LANDMARK_INDEX[`${side}EyeInner`]] = createTorsoPoint(0.018, 0.72, 0.095);
  points[LANDMARK_INDEX[`${side}Eye`]] = createTorsoPoint(0.032, 0.72, 0.09);
  points[LANDMARK_INDEX[`${side}EyeOuter`]] = createTorsoPoint(0.045, 0.72, 0.08);
  points[LANDMARK_INDEX[`${side}Ear`]] = createTorsoPoint(0.075, 0.7, 0);
  points[LANDMARK_INDEX[`${side}Mouth`]] = createTorsoPoint(0.025, 0.645, 0.095);
  points[LANDMARK_INDEX[`${side}Shoulder`]] = shoulder;
  points[LANDMARK_INDEX[`${side}Elbow`]] = elbow;
  points[LANDMARK_INDEX[`${side}Wrist`]] = wrist;
  points[LANDMARK_INDEX[`${side}Pinky`]] = extendPoint(wrist, [forearm[0] - 12, forearm[1]], 0.07);
  points[LANDMARK_INDEX[`${side}Index`]] = extendPoint(wrist, [forearm[0] + 8, forearm[1]], 0.08);
  points[LANDMARK_INDEX[`${side}Thumb`]] = extendPoint(wrist, [forearm[0] + 30, forearm[1]], 0.05);
  points[LANDMARK_INDEX[`${side}Hip`]] = hip;
  points[LANDMARK_INDEX[`${side}Knee`]] = knee;
  points[LANDMARK_INDEX[`${side}Ankle`]] = ankle;
  points[LANDMARK_INDEX[`${side}Heel`]] = extendPoint(ankle, [foot[0] - 105, 0], 0.07);
  points[LANDMARK_INDEX[`${side}Toe`]] = extendPoint(ankle, foot, SEGMENT_LENGTH_M.foot);
}

export function getMidpoint(points: readonly Point[], joint: 'Ankle' | 'Hip' | 'Wrist'): Point {
  const left = points[LANDMARK_INDEX[`left${joint}`]] ?? [0, 0, 0];
  const right = points[LANDMARK_INDEX[`right${joint}`]] ?? [0, 0, 0];
  return [(left[0] + right[0]) / 2, (left[1] + right[1]) / 2, (left[2] + right[2]) / 2];
}

const ANCHOR_JOINTS = { ankles: 'Ankle', hips: 'Hip', wrists: 'Wrist', bar: 'Wrist' } as const;

/** Returns the position of each landmark, by forward kinematics from the hip center. */
export function createSkeleton(pose: BodyPose, anchor: Anchor): Point[] {
  const points: Point[] = [];
  createLimbs(pose, 'left', points);
  createLimbs(pose, 'right', points);

  const [, anchorY, anchorZ] = getMidpoint(points, ANCHOR_JOINTS[anchor]);
  const lowestY = Math.min(...points.map(([, y]) => y));
  const offsetY = anchor === 'bar' ? BAR_HEIGHT_M - anchorY : pose.liftM - lowestY;
  return points.map(([x, y, z]) => [x, y + offsetY, z - anchorZ + pose.advanceM]);
}
