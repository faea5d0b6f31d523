import { MIN_VISIBILITY } from '../landmarks/pose-frame';
import type { Cycle, Sample } from './cycle-detector';
import type { Condition, ExerciseDefinition } from './definitions/exercise-definition';
import { computeHipRiseM } from './image-geometry';
import { evaluateSignal, meetsConditions, type SideSelection } from './observation';
import { computeMedian } from './signal-filter';

export interface Interval {
  startMs: number;
  endMs: number;
}

/** Fractions of a cycle's range. */
const LEVEL = { start: 0.25, half: 0.5, peak: 0.75 };
/** Landmarks are noisy, so a condition holds if this fraction of the samples meets it. */
const MIN_CONFORMING_FRACTION = 0.4;
/** The model guesses a hidden limb, so only a large movement of one is believed. */
const MIN_HIDDEN_SIDE_RANGE = 0.7;
/** Of a smooth rep's time below half its range, about a third is the observed rise. */
const RISE_EXTRAPOLATION_FACTOR = 3;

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

export function conformsAtStart(
  cycle: Cycle,
  conditions: readonly Condition[],
  side: SideSelection,
): boolean {
  const maxValue = cycle.startValue + LEVEL.start * cycle.range;
  return isConforming(
    cycle.samples.filter(({ value }) => value <= maxValue),
    conditions,
    side,
  );
}

export function conformsAtPeak(
  cycle: Cycle,
  conditions: readonly Condition[],
  side: SideSelection,
): boolean {
  return isConforming(getSamplesAbove(cycle, LEVEL.peak), conditions, side);
}

export function isSideCredible(cycle: Cycle, side: SideSelection): boolean {
  if (side === 'both' || cycle.range >= MIN_HIDDEN_SIDE_RANGE) return true;
  const peakSamples = getSamplesAbove(cycle, LEVEL.peak);
  return (
    computeMedian(peakSamples.map(({ observation }) => observation.visibility[side])) >=
    MIN_VISIBILITY
  );
}

export function hasHipTravel(
  cycle: Cycle,
  direction: ExerciseDefinition['hipTravel'],
  minTravelM: number,
): boolean {
  const [firstSample] = cycle.samples;
  if (direction === undefined || firstSample === undefined) return true;
  const riseM = computeMedian(
    getSamplesAbove(cycle, LEVEL.peak).map(({ observation }) =>
      computeHipRiseM(firstSample.observation.frame, observation.frame),
    ),
  );
  const travelM = direction === 'up' ? riseM : -riseM;
  return travelM >= minTravelM;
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
      evaluateSignal(signal, observation, side === 'left' ? 'right' : 'left'),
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
 * A cycle completes before the body is back, and its slow beginning hides in the noise. Both ends
 * are extrapolated from the time that it took to reach half its range.
 */
export function estimateDurationMs(cycle: Cycle): number {
  const { startMs, endMs } = findActiveInterval(cycle);
  const activeMs = endMs - startMs;
  const riseMs = startMs - (cycle.samples[0]?.timestampMs ?? startMs);
  return activeMs + RISE_EXTRAPOLATION_FACTOR * Math.min(riseMs, activeMs / 2);
}

/** True if the intervals share at least half of the shorter one. */
export function areSimultaneous(first: Interval, second: Interval): boolean {
  const overlapMs = Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
  return overlapMs >= Math.min(first.endMs - first.startMs, second.endMs - second.startMs) / 2;
}
