import { LANDMARK_INDEX, type LandmarkName } from '../landmarks/pose-frame';
import type { Point } from './frame-transform';
import type { ViewPose } from './view-pose';

const BONES: readonly (readonly [LandmarkName, LandmarkName])[] = [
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
const JOINTS = [...new Set(BONES.flat())];

/** SVG path data, to be stroked with round caps. */
export interface SkeletonPaths {
  bones: string;
  joints: string;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createSkeletonPaths(pose: ViewPose): SkeletonPaths {
  // Path data must start with a command even when nothing is visible.
  const paths = { bones: 'M0 0', joints: 'M0 0' };
  for (const [startName, endName] of BONES) {
    const start = pose[LANDMARK_INDEX[startName]];
    const end = pose[LANDMARK_INDEX[endName]];
    if (start && end) paths.bones += `M${formatPoint(start)}L${formatPoint(end)}`;
  }
  for (const name of JOINTS) {
    const joint = pose[LANDMARK_INDEX[name]];
    if (joint) paths.joints += `M${formatPoint(joint)}h0.1`;
  }
  return paths;
}
