import type { ArmAngles, FigureAnimation, LegAngles, Point } from './animation';
import { addPoints, movePoint } from './geometry';
import type { Pose } from './pose';

const BACK_SEGMENT_LENGTH = 13.5;
const NECK_LENGTH = 12.6;
const UPPER_ARM_LENGTH = 15;
const FOREARM_LENGTH = 15.5;
const THIGH_LENGTH = 21;
const SHIN_LENGTH = 20.5;
const FOOT_LENGTHS = { side: 7, front: 4.5 };
const HALF_SHOULDER_WIDTHS = { side: 0, front: 7.5 };
const HALF_HIP_WIDTHS = { side: 0, front: 3.6 };
/** Shifts the far limbs of a side view, so that they show behind the near ones. */
const FAR_LIMB_OFFSETS = { side: [2.6, 0.9], front: [0, 0] } as const;

export interface ArmJoints {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
}

interface LegJoints {
  hip: Point;
  knee: Point;
  ankle: Point;
  toe: Point;
}

export interface Skeleton {
  pelvis: Point;
  waist: Point;
  chest: Point;
  head: Point;
  near: ArmJoints & LegJoints;
  far: ArmJoints & LegJoints;
}

function computeArmJoints(shoulder: Point, angles: ArmAngles, mirrorSign: number): ArmJoints {
  'worklet';
  const elbow = movePoint(shoulder, mirrorSign * angles[0], UPPER_ARM_LENGTH);
  return { shoulder, elbow, wrist: movePoint(elbow, mirrorSign * angles[1], FOREARM_LENGTH) };
}

function computeLegJoints(
  hip: Point,
  angles: LegAngles,
  mirrorSign: number,
  footLength: number,
): LegJoints {
  'worklet';
  const knee = movePoint(hip, mirrorSign * angles[0], THIGH_LENGTH);
  const ankle = movePoint(knee, mirrorSign * angles[1], SHIN_LENGTH);
  return { hip, knee, ankle, toe: movePoint(ankle, mirrorSign * angles[2], footLength) };
}

function computeJoints(pose: Pose, view: 'side' | 'front', pelvis: Point): Skeleton {
  'worklet';
  const [lowerBackLean, upperBackLean, neckLean] = pose.spine;
  const waist = movePoint(pelvis, 180 - lowerBackLean, BACK_SEGMENT_LENGTH);
  const chest = movePoint(waist, 180 - upperBackLean, BACK_SEGMENT_LENGTH);
  const shoulderCenter = movePoint(chest, 180 - upperBackLean, pose.shoulderLift);
  const locateShoulder = (sideSign: number) =>
    movePoint(shoulderCenter, 90 - upperBackLean, sideSign * HALF_SHOULDER_WIDTHS[view]);
  const locateHip = (sideSign: number) =>
    movePoint(pelvis, 90 - lowerBackLean, sideSign * HALF_HIP_WIDTHS[view]);
  const farOffset = FAR_LIMB_OFFSETS[view];
  const farSign = view === 'front' ? -1 : 1;
  return {
    pelvis,
    waist,
    chest,
    head: movePoint(chest, 180 - neckLean, NECK_LENGTH),
    near: {
      ...computeArmJoints(locateShoulder(1), pose.arm, 1),
      ...computeLegJoints(locateHip(1), pose.leg, 1, FOOT_LENGTHS[view]),
    },
    far: {
      ...computeArmJoints(addPoints(locateShoulder(-1), farOffset), pose.farArm, farSign),
      ...computeLegJoints(
        addPoints(locateHip(-1), farOffset),
        pose.farLeg,
        farSign,
        FOOT_LENGTHS[view],
      ),
    },
  };
}

/** Converts joint angles to positions, with the animation's anchor joint at `pose.offset`. */
export function computeSkeleton(animation: FigureAnimation, pose: Pose): Skeleton {
  'worklet';
  const view = animation.view ?? 'side';
  const anchor = computeJoints(pose, view, [0, 0]).near[animation.anchor];
  // A front view stays centered on its pelvis, so the anchor fixes its height only.
  const x = view === 'front' ? pose.offset[0] : pose.offset[0] - anchor[0];
  return computeJoints(pose, view, [x, pose.offset[1] - anchor[1]]);
}
