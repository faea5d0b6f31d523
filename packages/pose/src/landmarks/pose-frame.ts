/** `x` and `y` are fractions of the image size, with y down. `visibility` is a probability. */
export type Landmark = readonly [x: number, y: number, z: number, visibility: number];

/** Metres from the hip center along the camera's axes: y is down and z points away from it. */
export type WorldLandmark = readonly [x: number, y: number, z: number];

/** The pose in one upright camera image. Both lists are null when nobody was detected. */
export interface PoseFrame {
  timestampMs: number;
  width: number;
  height: number;
  landmarks: readonly Landmark[] | null;
  worldLandmarks: readonly WorldLandmark[] | null;
}

export const LANDMARK_COUNT = 33;

/** A landmark with a lower visibility is treated as not seen. */
export const MIN_VISIBILITY = 0.5;

/** BlazePose's landmark order. Left and right are the subject's own. */
export const LANDMARK_INDEX = {
  nose: 0,
  leftEyeInner: 1,
  leftEye: 2,
  leftEyeOuter: 3,
  rightEyeInner: 4,
  rightEye: 5,
  rightEyeOuter: 6,
  leftEar: 7,
  rightEar: 8,
  leftMouth: 9,
  rightMouth: 10,
  leftShoulder: 11,
  rightShoulder: 12,
  leftElbow: 13,
  rightElbow: 14,
  leftWrist: 15,
  rightWrist: 16,
  leftPinky: 17,
  rightPinky: 18,
  leftIndex: 19,
  rightIndex: 20,
  leftThumb: 21,
  rightThumb: 22,
  leftHip: 23,
  rightHip: 24,
  leftKnee: 25,
  rightKnee: 26,
  leftAnkle: 27,
  rightAnkle: 28,
  leftHeel: 29,
  rightHeel: 30,
  leftToe: 31,
  rightToe: 32,
} as const;

export type LandmarkName = keyof typeof LANDMARK_INDEX;

export type BodySide = 'left' | 'right';
