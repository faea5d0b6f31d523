import { BODY_SIDES, getPixel, getPoint, type Joint } from '../landmarks/joints';
import type { PoseFrame } from '../landmarks/pose-frame';

const SCALE_JOINTS: readonly Joint[] = ['shoulder', 'hip', 'knee'];

function getHipCenterPixel(frame: PoseFrame) {
  const left = getPixel(frame, 'hip', 'left');
  const right = getPixel(frame, 'hip', 'right');
  return { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 };
}

/** Compares the body's spread around the hip center in the image with the same spread in metres. */
export function estimatePixelsPerMetre(frame: PoseFrame): number {
  const hipCenter = getHipCenterPixel(frame);
  let spreadPixels = 0;
  let spreadM = 0;
  for (const joint of SCALE_JOINTS) {
    for (const side of BODY_SIDES) {
      const pixel = getPixel(frame, joint, side);
      const [xM, yM] = getPoint(frame.worldLandmarks, joint, side);
      spreadPixels += Math.hypot(pixel.x - hipCenter.x, pixel.y - hipCenter.y);
      spreadM += Math.hypot(xM, yM);
    }
  }
  return spreadPixels / spreadM;
}
