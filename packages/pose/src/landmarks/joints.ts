import {
  LANDMARK_INDEX,
  type BodySide,
  type Landmark,
  type PoseFrame,
  type WorldLandmark,
} from './pose-frame';

export type Joint = 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle' | 'heel' | 'toe';

export const BODY_SIDES: readonly BodySide[] = ['left', 'right'];

const JOINT_INDEX: Record<Joint, Record<BodySide, number>> = {
  shoulder: { left: LANDMARK_INDEX.leftShoulder, right: LANDMARK_INDEX.rightShoulder },
  elbow: { left: LANDMARK_INDEX.leftElbow, right: LANDMARK_INDEX.rightElbow },
  wrist: { left: LANDMARK_INDEX.leftWrist, right: LANDMARK_INDEX.rightWrist },
  hip: { left: LANDMARK_INDEX.leftHip, right: LANDMARK_INDEX.rightHip },
  knee: { left: LANDMARK_INDEX.leftKnee, right: LANDMARK_INDEX.rightKnee },
  ankle: { left: LANDMARK_INDEX.leftAnkle, right: LANDMARK_INDEX.rightAnkle },
  heel: { left: LANDMARK_INDEX.leftHeel, right: LANDMARK_INDEX.rightHeel },
  toe: { left: LANDMARK_INDEX.leftToe, right: LANDMARK_INDEX.rightToe },
};
const MISSING_LANDMARK: Landmark = [NaN, NaN, NaN, 0];
const MISSING_POINT: WorldLandmark = [NaN, NaN, NaN];

export function getOppositeSide(side: BodySide): BodySide {
  return side === 'left' ? 'right' : 'left';
}

export function getLandmark(
  landmarks: PoseFrame['landmarks'],
  joint: Joint,
  side: BodySide,
): Landmark {
  return landmarks?.[JOINT_INDEX[joint][side]] ?? MISSING_LANDMARK;
}

export function getPoint(
  points: PoseFrame['worldLandmarks'],
  joint: Joint,
  side: BodySide,
): WorldLandmark {
  return points?.[JOINT_INDEX[joint][side]] ?? MISSING_POINT;
}

export function getPixel({ landmarks, width, height }: PoseFrame, joint: Joint, side: BodySide) {
  const [x, y] = getLandmark(landmarks, joint, side);
  return { x: x * width, y: y * height };
}

export function getLowestVisibility(
  landmarks: PoseFrame['landmarks'],
  joints: readonly Joint[],
  side: BodySide,
): number {
  let visibility = 1;
  for (const joint of joints) {
    visibility = Math.min(visibility, getLandmark(landmarks, joint, side)[3]);
  }
  return visibility;
}
