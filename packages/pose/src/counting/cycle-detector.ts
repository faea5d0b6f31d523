import type { Observation } from './observation';

export interface Sample {
  timestampMs: number;
  /** The filtered signal. */
  value: number;
  observation: Observation;
}

/** A movement away from the start pose and back. */
export interface Cycle {
  /** From the last sample in the start pose to the latest one. */
  samples: Sample[];
  startValue: number;
  /** The peak's value minus `startValue`. */
  range: number;
}

export interface Thresholds {
  /** The range that a rep must reach. */
  far: number;
  /** The fraction of its range by which a rep must come back. */
  returnFraction: number;
}

/**
 * | Phase       | Condition                 | Next phase  | Event     |
 * | ----------- | ------------------------- | ----------- | --------- |
 * | `start`     | leaves the start pose     | `outbound`  |           |
 * | `outbound`  | returns                   | `start`     | `partial` |
 * | `outbound`  | reaches the far threshold | `far`       | `far`     |
 * | `far`       | stops rising              | `returning` | `peak`    |
 * | `returning` | passes its peak           | `far`       |           |
 * | `returning` | returns                   | `start`     | `full`    |
 * | `returning` | times out                 | `start`     |           |
 */
export interface CycleState {
  phase: 'start' | 'outbound' | 'far' | 'returning';
  cycle: Cycle;
}

export interface CycleEvent {
  type: 'far' | 'peak' | 'partial' | 'full';
  cycle: Cycle;
}

export interface Transition {
  state: CycleState;
  event?: CycleEvent;
}

/** Samples this close to the lowest value are in the start pose. */
const START_TOLERANCE = 0.05;
/** The signal is at its peak once it rises by no more than `START_TOLERANCE` in this time. */
const PEAK_WINDOW_MS = 200;
/** Higher than for a rep, so that a hesitation on the way out does not end the cycle. */
const PARTIAL_RETURN_FRACTION = 0.8;
/** An outbound cycle discards older samples, so its start follows a user who rests in another pose. */
const MAX_OUTBOUND_DURATION_MS = 5000;
/** Allows a hold at the peak. A longer one is a rest, such as on a chair. */
const MAX_CYCLE_DURATION_MS = 20_000;

export function createCycleState(sample: Sample, startValue = sample.value): CycleState {
  return { phase: 'start', cycle: { samples: [sample], startValue, range: 0 } };
}

function getDurationMs({ samples }: Cycle): number {
  return (samples.at(-1)?.timestampMs ?? 0) - (samples[0]?.timestampMs ?? 0);
}

function extendCycle(cycle: Cycle, sample: Sample): void {
  cycle.samples.push(sample);
  cycle.range = Math.max(cycle.range, sample.value - cycle.startValue);
}

function hasReturned({ startValue, range }: Cycle, sample: Sample, fraction: number): boolean {
  return sample.value <= startValue + (1 - fraction) * range;
}

/** Keeps the movement since the lowest sample of the later half of `cycle`. */
function dropOldSamples(cycle: Cycle): Cycle {
  const samples = cycle.samples.slice(Math.floor(cycle.samples.length / 2));
  const values = samples.map(({ value }) => value);
  const startValue = Math.min(...values);
  const startIndex = values.indexOf(startValue);
  return {
    samples: samples.slice(startIndex),
    startValue,
    range: Math.max(...values.slice(startIndex)) - startValue,
  };
}

function advanceStart(cycle: Cycle, sample: Sample, thresholds: Thresholds): Transition {
  return sample.value > cycle.startValue + START_TOLERANCE
    ? advanceOutbound(cycle, sample, thresholds)
    : { state: createCycleState(sample, Math.min(cycle.startValue, sample.value)) };
}

function advanceOutbound(cycle: Cycle, sample: Sample, { far }: Thresholds): Transition {
  extendCycle(cycle, sample);
  if (cycle.range >= far) return { state: { phase: 'far', cycle }, event: { type: 'far', cycle } };
  if (hasReturned(cycle, sample, PARTIAL_RETURN_FRACTION)) {
    return { state: createCycleState(sample), event: { type: 'partial', cycle } };
  }
  const isStale = getDurationMs(cycle) > MAX_OUTBOUND_DURATION_MS;
  return { state: { phase: 'outbound', cycle: isStale ? dropOldSamples(cycle) : cycle } };
}

function advanceFar(cycle: Cycle, sample: Sample, thresholds: Thresholds): Transition {
  const earlierSample = cycle.samples.findLast(
    ({ timestampMs }) => sample.timestampMs - timestampMs >= PEAK_WINDOW_MS,
  );
  const isRising = sample.value - (earlierSample?.value ?? -Infinity) > START_TOLERANCE;
  const transition = advanceReturning(cycle, sample, thresholds);
  if (transition.state.phase === 'start') return transition;
  return isRising
    ? { state: { phase: 'far', cycle } }
    : { state: { phase: 'returning', cycle }, event: { type: 'peak', cycle } };
}

function advanceReturning(
  cycle: Cycle,
  sample: Sample,
  { returnFraction }: Thresholds,
): Transition {
  const isPastPeak = sample.value > cycle.startValue + cycle.range;
  extendCycle(cycle, sample);
  if (getDurationMs(cycle) > MAX_CYCLE_DURATION_MS) return { state: createCycleState(sample) };
  return hasReturned(cycle, sample, returnFraction)
    ? { state: createCycleState(sample), event: { type: 'full', cycle } }
    : { state: { phase: isPastPeak ? 'far' : 'returning', cycle } };
}

const TRANSITIONS = {
  start: advanceStart,
  outbound: advanceOutbound,
  far: advanceFar,
  returning: advanceReturning,
};

/** Returns the state after `sample`. It extends the cycle of `state` in place. */
export function advanceCycle(
  state: CycleState,
  sample: Sample,
  thresholds: Thresholds,
): Transition {
  return TRANSITIONS[state.phase](state.cycle, sample, thresholds);
}
