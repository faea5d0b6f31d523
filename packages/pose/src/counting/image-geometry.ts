import { LANDMARK_INDEX, type PoseFrame } from '../landmarks/pose-frame';

const { leftShoulder, rightShoulder, leftHip, rightHip, leftKnee, rightKnee } = LANDMARK_INDEX;
const SCALE_LANDMARK_INDICES = [
  leftShoulder,
  rightShoulder,
  leftHip,
  rightHip,
  leftKnee,
  rightKnee,
];

function getPixel({ landmarks, width, height }: PoseFrame, index: number) {
  const [x, y] = landmarks?.[index] ?? [NaN, NaN];
  return { x: x * width, y: y * height };
}

function getHipCenterPixel(frame: PoseFrame) {
  const left = getPixel(frame, leftHip);
  const right = getPixel(frame, rightHip);
  return { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 };
}

/** Compares the body's spread around the hip center in the image with the same spread in metres. */
export function estimatePixelsPerMetre(frame: PoseFrame): number {
  const hipCenter = getHipCenterPixel(frame);
  let spreadPixels = 0;
  let spreadM = 0;
  for (const index of SCALE_LANDMARK_INDICES) {
    const pixel = getPixel(frame, index);
    const [xM, yM] = frame.worldLandmarks?.[index] ?? [NaN, NaN];
    spreadPixels += Math.hypot(pixel.x - hipCenter.x, pixel.y - hipCenter.y);
    spreadM += Math.hypot(xM, yM);
  }
  return spreadPixels / spreadM;
}
