import { LANDMARK_INDEX, type LandmarkName } from '../landmarks/pose-frame';

export type BodyPart = 'torso' | 'arm' | 'thigh' | 'shin';

const BONES: readonly (readonly [start: LandmarkName, end: LandmarkName, bodyPart: BodyPart])[] = [
  ['leftShoulder', 'rightShoulder', 'torso'],
  ['leftHip', 'rightHip', 'torso'],
  ['leftShoulder', 'leftElbow', 'arm'],
  ['leftElbow', 'leftWrist', 'arm'],
  ['leftShoulder', 'leftHip', 'torso'],
  ['leftHip', 'leftKnee', 'thigh'],
  ['leftKnee', 'leftAnkle', 'shin'],
  ['rightShoulder', 'rightElbow', 'arm'],
  ['rightElbow', 'rightWrist', 'arm'],
  ['rightShoulder', 'rightHip', 'torso'],
  ['rightHip', 'rightKnee', 'thigh'],
  ['rightKnee', 'rightAnkle', 'shin'],
];

/** The landmark indices at the ends of each bone that the overlay draws. */
export const SKELETON_BONES = BONES.map(([startName, endName, bodyPart]) => ({
  bodyPart,
  startIndex: LANDMARK_INDEX[startName],
  endIndex: LANDMARK_INDEX[endName],
}));

/** The landmark index of each joint that the overlay draws. */
export const SKELETON_JOINTS = [
  ...new Set(SKELETON_BONES.flatMap(({ startIndex, endIndex }) => [startIndex, endIndex])),
];
