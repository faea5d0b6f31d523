import { LANDMARK_INDEX, type LandmarkName } from '../landmarks/pose-frame';

const BONE_ENDS: readonly (readonly [LandmarkName, LandmarkName])[] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ['leftShoulder', 'leftElbow'],
  ['leftElbow', 'leftWrist'],
  ['leftShoulder', 'leftHip'],
  ['leftHip', 'leftKnee'],
  ['leftKnee', 'leftAnkle'],
  ['rightShoulder', 'rightElbow'],
  ['rightElbow', 'rightWrist'],
  ['rightShoulder', 'rightHip'],
  ['rightHip', 'rightKnee'],
  ['rightKnee', 'rightAnkle'],
];

/** The landmark indices at the ends of each bone that the overlay draws. */
export const SKELETON_BONES = BONE_ENDS.map(([startName, endName]) => ({
  startIndex: LANDMARK_INDEX[startName],
  endIndex: LANDMARK_INDEX[endName],
}));

/** The landmark index of each joint that the overlay draws. */
export const SKELETON_JOINTS = [...new Set(BONE_ENDS.flat())].map((name) => LANDMARK_INDEX[name]);
