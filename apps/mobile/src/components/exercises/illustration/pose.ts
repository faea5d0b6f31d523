import type { FigureAnimation, Keyframe } from './animation';

/** A keyframe, or an instant between two keyframes, with every default applied. */
export type Pose = Required<Keyframe>;

export function createPose(keyframe: Keyframe): Pose {
  'worklet';
  return {
    farArm: keyframe.arm,
    farLeg: keyframe.leg,
    offset: [0, 0],
    shoulderLift: 0,
    ropeHeight: 0,
    ...keyframe,
  };
}

function interpolatePoses(from: Pose, to: Pose, fraction: number): Pose {
  'worklet';
  const interpolateValue = (start: number, end: number) => start + (end - start) * fraction;
  const mixPair = (field: 'arm' | 'farArm' | 'offset') =>
    [
      interpolateValue(from[field][0], to[field][0]),
      interpolateValue(from[field][1], to[field][1]),
    ] as const;
  const mixTriple = (field: 'spine' | 'leg' | 'farLeg') =>
    [
      interpolateValue(from[field][0], to[field][0]),
      interpolateValue(from[field][1], to[field][1]),
      interpolateValue(from[field][2], to[field][2]),
    ] as const;
  return {
    spine: mixTriple('spine'),
    arm: mixPair('arm'),
    farArm: mixPair('farArm'),
    leg: mixTriple('leg'),
    farLeg: mixTriple('farLeg'),
    offset: mixPair('offset'),
    shoulderLift: interpolateValue(from.shoulderLift, to.shoulderLift),
    ropeHeight: interpolateValue(from.ropeHeight, to.ropeHeight),
  };
}

/** Returns the pose at `progress`, from 0 to 1, through one pass of `animation`. */
export function computePose({ keyframes, isCycle }: FigureAnimation, progress: number): Pose {
  'worklet';
  const position = progress * (isCycle ? keyframes.length : keyframes.length - 1);
  const index = Math.floor(position);
  // An index past the last keyframe wraps to the first.
  const from = keyframes[index] ?? keyframes[0];
  const to = keyframes[index + 1] ?? keyframes[0];
  return interpolatePoses(createPose(from), createPose(to), position - index);
}

export function getStillPose({
  keyframes,
  stillIndex = keyframes.length - 1,
}: FigureAnimation): Pose {
  return createPose(keyframes[stillIndex] ?? keyframes[0]);
}
