import { getOppositeSide } from '../landmarks/joints';
import type { Cycle, CycleEvent, Sample } from './cycle-detector';
import type { Condition, ExerciseDefinition, Posture } from './definitions/exercise-definition';
import {
  evaluateMeasure,
  evaluateSignal,
  isWithinBounds,
  meetsConditions,
  observeBody,
  type SideSelection,
} from './observation';
import { computeMedian } from './signal-filter';

export interface Interval {
  startMs: number;
  endMs: number;
}

/** Fractions of a cycle's range. */
const LEVEL = { start: 0.25, half: 0.5, peak: 0.75 };
/** Landmarks are noisy, so a condition holds if this fraction of the samples meets it. */
const MIN_CONFORMING_FRACTION = 0.4;
/** Of a smooth rep's time below half its range, about a third is the observed rise. */
const RISE_EXTRAPOLATION_FACTOR = 3;
/** Relative to the time beyond half the range. A longer rise includes a rest. */
const MAX_RISE_FRACTION = 0.44;

function getSamplesAbove({ samples, startValue, range }: Cycle, level: number): Sample[] {
  return samples.filter(({ value }) => value >= startValue + level * range);
}

function isConforming(
  samples: readonly Sample[],
  conditions: readonly Condition[],
  side: SideSelection,
): boolean {
  const conforming = samples.filter(({ observation }) =>
    meetsConditions(conditions, observation, side),
  );
  return conforming.length >= MIN_CONFORMING_FRACTION * samples.length;
}

function isWaived({ samples }: Cycle, { ifVisible }: Condition): boolean {
  if (ifVisible === undefined) return false;
  const hidden = samples.filter(
    ({ observation }) => observeBody(observation.body, [ifVisible]) === null,
  );
  return hidden.length > MIN_CONFORMING_FRACTION * samples.length;
}

export function hasPosture(cycle: Cycle, posture: Posture, side: SideSelection): boolean {
  const { atStart = [], atPeak = [], change = [] } = posture;
  const maxStartValue = cycle.startValue + LEVEL.start * cycle.range;
  const startSamples = cycle.samples.filter(({ value }) => value <= maxStartValue);
  const peakSamples = getSamplesAbove(cycle, LEVEL.peak);
  const computeTypicalValue = (samples: readonly Sample[], { measure }: Condition) =>
    computeMedian(samples.map(({ observation }) => evaluateMeasure(measure, observation, side)));

  return (
    isConforming(startSamples, atStart, side) &&
    isConforming(peakSamples, atPeak, side) &&
    change.every(
      (condition) =>
        isWaived(cycle, condition) ||
        isWithinBounds(
          computeTypicalValue(peakSamples, condition) -
            computeTypicalValue(startSamples, condition),
          condition,
        ),
    )
  );
}

/** Returns `both` if the opposite side was also beyond half the range at the peak. */
export function findMovingSide(
  cycle: Cycle,
  signal: ExerciseDefinition['signal'],
  side: SideSelection,
): SideSelection {
  if (side === 'both') return side;
  const oppositeValue = computeMedian(
    getSamplesAbove(cycle, LEVEL.peak).map(({ observation }) =>
      evaluateSignal(signal, observation, getOppositeSide(side)),
    ),
  );
  return oppositeValue >= cycle.startValue + LEVEL.half * cycle.range ? 'both' : side;
}

/** Returns the time that `cycle` spent beyond half its range. */
export function findActiveInterval(cycle: Cycle): Interval {
  const samples = getSamplesAbove(cycle, LEVEL.half);
  return { startMs: samples[0]?.timestampMs ?? NaN, endMs: samples.at(-1)?.timestampMs ?? NaN };
}

/**
 * A cycle completes before the body is back, and its slow beginning is below the noise level. Both ends
 * are extrapolated from the time that it took to reach half its range. At the peak, the return is
 * taken to mirror the way out.
 */
export function estimateDurationMs(cycle: Cycle, eventType: CycleEvent['type']): number {
  const { startMs, endMs } = findActiveInterval(cycle);
  const activeMs = (eventType === 'peak' ? 2 : 1) * (endMs - startMs);
  const riseMs = startMs - (cycle.samples[0]?.timestampMs ?? startMs);
  return activeMs + RISE_EXTRAPOLATION_FACTOR * Math.min(riseMs, MAX_RISE_FRACTION * activeMs);
}

/** True if the intervals share at least half of the shorter one. */
export function areSimultaneous(first: Interval, second: Interval): boolean {
  const overlapMs = Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
  return overlapMs >= Math.min(first.endMs - first.startMs, second.endMs - second.startMs) / 2;
}
