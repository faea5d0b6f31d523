import { getLowestVisibility, type Joint } from '../landmarks/joints';
import { MIN_VISIBILITY, type BodySide } from '../landmarks/pose-frame';
import type { Body } from './body';
import type { Condition, SignalTerm } from './definitions/exercise-definition';
import type { Measure } from './measures';

/** A body whose required joints are visible on at least one side. */
export interface Observation {
  body: Body;
  /** The left side's share of the visibility, from 0 to 1. */
  leftWeight: number;
}

export type SideSelection = BodySide | 'both';

/** Returns null if one of `requiredJoints` is hidden on each side. */
export function observeBody(body: Body, requiredJoints: readonly Joint[]): Observation | null {
  const left = getLowestVisibility(body.landmarks, requiredJoints, 'left');
  const right = getLowestVisibility(body.landmarks, requiredJoints, 'right');
  return Math.max(left, right) >= MIN_VISIBILITY
    ? { body, leftWeight: left / (left + right) }
    : null;
}

/** For `both`, returns the mean of the two sides weighted by their visibility. */
export function evaluateMeasure(
  measure: Measure,
  { body, leftWeight }: Observation,
  side: SideSelection,
): number {
  if (side !== 'both') return body.getValue(measure, side);
  return (
    leftWeight * body.getValue(measure, 'left') + (1 - leftWeight) * body.getValue(measure, 'right')
  );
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

export function isWithinBounds(value: number, condition: Condition): boolean {
  return value >= (condition.min ?? -Infinity) && value <= (condition.max ?? Infinity);
}

export function meetsConditions(
  conditions: readonly Condition[],
  observation: Observation,
  side: SideSelection,
): boolean {
  return conditions.every((condition) =>
    isWithinBounds(evaluateMeasure(condition.measure, observation, side), condition),
  );
}
