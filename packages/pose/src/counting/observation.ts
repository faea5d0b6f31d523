import {
  MIN_VISIBILITY,
  type BodySide,
  type Landmark,
  type PoseFrame,
  type WorldLandmark,
} from '../landmarks/pose-frame';
import type { Condition, SignalTerm } from './definitions/exercise-definition';
import { getLandmark, type Joint, type Measure } from './measures';

/** A frame in which an exercise's required joints are visible on at least one side. */
export interface Observation {
  frame: PoseFrame;
  points: readonly WorldLandmark[];
  /** The lowest visibility among the required joints of each side. */
  visibility: Record<BodySide, number>;
}

export type SideSelection = BodySide | 'both';

function getLowestVisibility(
  landmarks: readonly Landmark[],
  joints: readonly Joint[],
  side: BodySide,
): number {
  return Math.min(...joints.map((joint) => getLandmark(landmarks, joint, side)[3]));
}

/** Returns null if `requiredJoints` fail the confidence rule on both sides. */
export function observeBody(
  frame: PoseFrame,
  requiredJoints: readonly Joint[],
): Observation | null {
  const { landmarks, worldLandmarks } = frame;
  if (landmarks === null || worldLandmarks === null) return null;
  const left = getLowestVisibility(landmarks, requiredJoints, 'left');
  const right = getLowestVisibility(landmarks, requiredJoints, 'right');
  return Math.max(left, right) >= MIN_VISIBILITY
    ? { frame, points: worldLandmarks, visibility: { left, right } }
    : null;
}

/** For `both`, returns the mean of the two sides weighted by their visibility. */
function evaluateMeasure(
  measure: Measure,
  { points, visibility }: Observation,
  side: SideSelection,
): number {
  if (side !== 'both') return measure(points, side);
  const leftWeight = visibility.left / (visibility.left + visibility.right);
  return leftWeight * measure(points, 'left') + (1 - leftWeight) * measure(points, 'right');
}

export function evaluateSignal(
  signal: readonly SignalTerm[],
  observation: Observation,
  side: SideSelection,
): number {
  let sum = 0;
  for (const { measure, start, full } of signal) {
    sum += (evaluateMeasure(measure, observation, side) - start) / (full - start);
  }
  return sum / signal.length;
}

export function meetsConditions(
  conditions: readonly Condition[],
  observation: Observation,
  side: SideSelection,
): boolean {
  return conditions.every(({ measure, min = -Infinity, max = Infinity }) => {
    const value = evaluateMeasure(measure, observation, side);
    return value >= min && value <= max;
  });
}
