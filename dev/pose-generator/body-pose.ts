/**
 * A limb segment's direction in degrees. A `pitch` of 0 points down, 90 forward and 180 up.
 * `spread` turns the segment away from the body's midline.
 */
export type Direction = readonly [pitch: number, spread: number];

interface LimbPose {
  upperArm: Direction;
  forearm: Direction;
  thigh: Direction;
  shin: Direction;
  foot: Direction;
}

export interface BodyPose {
  /** Degrees from upright: 90 is prone and -90 is supine. */
  torsoPitch: number;
  /** Degrees by which the shoulders turn around the spine. The left one goes forward. */
  torsoTwist: number;
  left: LimbPose;
  right: LimbPose;
  /** The height of the body's lowest point above the floor. */
  liftM: number;
  /** The displacement in the direction that the body faces. */
  advanceM: number;
}

/** The body moves to `pose` from the previous keyframe's pose in `durationMs`. */
export interface Keyframe {
  pose: BodyPose;
  durationMs: number;
}

const STANDING_LIMBS: LimbPose = {
  upperArm: [-3, 9],
  forearm: [10, 5],
  thigh: [1, 4],
  shin: [-2, 2],
  foot: [70, 12],
};

type PoseChanges = Partial<Omit<BodyPose, 'left' | 'right'>> & {
  both?: Partial<LimbPose>;
  left?: Partial<LimbPose>;
  right?: Partial<LimbPose>;
};

export const STANDING_POSE: BodyPose = {
  torsoPitch: 0,
  torsoTwist: 0,
  left: STANDING_LIMBS,
  right: STANDING_LIMBS,
  liftM: 0,
  advanceM: 0,
};

export function derivePose(base: BodyPose, { both, left, right, ...rest }: PoseChanges): BodyPose {
  return {
    ...base,
    ...rest,
    left: { ...base.left, ...both, ...left },
    right: { ...base.right, ...both, ...right },
  };
}

export function swapSides(pose: BodyPose): BodyPose {
  return { ...pose, torsoTwist: -pose.torsoTwist, left: pose.right, right: pose.left };
}

/** Interpolates angles instead of positions, so that limbs keep their length. */
export function interpolatePose(from: BodyPose, to: BodyPose, fraction: number): BodyPose {
  const mixNumbers = (first: number, second: number) => first + (second - first) * fraction;
  const mixDirections = (first: Direction, second: Direction): Direction => [
    mixNumbers(first[0], second[0]),
    mixNumbers(first[1], second[1]),
  ];
  const mixLimbs = (first: LimbPose, second: LimbPose): LimbPose => ({
    upperArm: mixDirections(first.upperArm, second.upperArm),
    forearm: mixDirections(first.forearm, second.forearm),
    thigh: mixDirections(first.thigh, second.thigh),
    shin: mixDirections(first.shin, second.shin),
    foot: mixDirections(first.foot, second.foot),
  });
  return {
    torsoPitch: mixNumbers(from.torsoPitch, to.torsoPitch),
    torsoTwist: mixNumbers(from.torsoTwist, to.torsoTwist),
    left: mixLimbs(from.left, to.left),
    right: mixLimbs(from.right, to.right),
    liftM: mixNumbers(from.liftM, to.liftM),
    advanceM: mixNumbers(from.advanceM, to.advanceM),
  };
}

/** Returns the pose at `timeMs`, easing in and out of each keyframe and holding the last one. */
export function samplePose(keyframes: readonly Keyframe[], timeMs: number): BodyPose {
  let previousPose = keyframes[0]?.pose ?? STANDING_POSE;
  let remainingMs = timeMs;
  for (const { pose, durationMs } of keyframes) {
    if (remainingMs < durationMs) {
      const fraction = (1 - Math.cos((Math.PI * remainingMs) / durationMs)) / 2;
      return interpolatePose(previousPose, pose, fraction);
    }
    remainingMs -= durationMs;
    previousPose = pose;
  }
  return previousPose;
}
