import type { StartAtPeak } from './definitions/exercise-definition';
import type { Observation } from './observation';

export interface Sample {
  timestampMs: number;
  /** The filtered signal. */
  value: number;
  /** The signal with less filtering and less delay, which detects the return. */
  fastValue: number;
  observation: Observation;
}

/** A movement away from the start pose and back. */
export interface Cycle {
  /** From the last sample in the start pose to the one that completed the cycle. */
  samples: readonly Sample[];
  startValue: number;
  /** The peak's value minus `startValue`. */
  range: number;
  /** True if `range` is below the far threshold. */
  isPartial: boolean;
}

export interface Thresholds {
  /** The range that a rep must reach. */
  far: number;
  /** The fraction of its range by which a rep must come back. */
  returnFraction: number;
}

/** Samples this close to the lowest value are in the start pose. */
const START_TOLERANCE = 0.05;
/** A smaller movement is noise or a bob. */
const MIN_PARTIAL_RANGE = 0.17;
/** Higher than for a rep, so that a hesitation on the way out does not end the cycle. */
const PARTIAL_RETURN_FRACTION = 0.8;
const MIN_CYCLE_DURATION_MS = 190;
/** Long enough for a hold or a rest at the peak. */
const MAX_CYCLE_DURATION_MS = 20_000;
/** Below the far threshold, older samples are forgotten, so the trough follows a resting user. */
const MAX_RISE_DURATION_MS = 5000;

/** A rep that began before the first sample is taken to have begun at this value. */
const ASSUMED_START_VALUE = 0.1;
/** For `if-moving`, that expires after `timeoutMs`, or if the signal has not moved after `holdMs`. */
const ASSUMED_START_LIMITS = { timeoutMs: 2000, holdMs: 800, minMovement: 0.05 };

/** Finds cycles between a trough and a peak that both follow the signal. */
export class CycleDetector {
  private samples: Sample[] = [];
  private troughValue = Infinity;
  private peakValue = -Infinity;
  private isStartAssumed: boolean;

  constructor(private readonly startAtPeak: StartAtPeak) {
    this.isStartAssumed = startAtPeak !== 'never';
  }

  addSample(sample: Sample, thresholds: Thresholds): Cycle | null {
    this.samples.push(sample);
    this.peakValue = Math.max(this.peakValue, sample.value);
    if (this.hasStartExpired(thresholds)) this.restartAtRecentTrough(sample);

    const elapsedMs = this.getElapsedMs();
    const cycle = this.findCompletedCycle(sample, thresholds);
    if (cycle !== null || elapsedMs > MAX_CYCLE_DURATION_MS) {
      this.troughValue = sample.value;
      this.restartAt(sample);
      return elapsedMs >= MIN_CYCLE_DURATION_MS ? cycle : null;
    }
    this.troughValue = Math.min(this.troughValue, sample.value);
    if (sample.value <= this.getStartValue() + START_TOLERANCE) this.restartAt(sample);
    return null;
  }

  getStartValue(): number {
    return this.isStartAssumed ? Math.min(ASSUMED_START_VALUE, this.troughValue) : this.troughValue;
  }

  private getElapsedMs(): number {
    return (this.samples.at(-1)?.timestampMs ?? 0) - (this.samples[0]?.timestampMs ?? 0);
  }

  private hasStartExpired({ far }: Thresholds): boolean {
    const elapsedMs = this.getElapsedMs();
    const movement = this.peakValue - this.troughValue;
    if (!this.isStartAssumed) return elapsedMs > MAX_RISE_DURATION_MS && movement < far;

    const { timeoutMs, holdMs, minMovement } = ASSUMED_START_LIMITS;
    const isHeld = elapsedMs >= holdMs && movement < minMovement;
    return this.startAtPeak === 'if-moving' && (isHeld || elapsedMs > timeoutMs);
  }

  /** Keeps only the movement since the lowest sample of the last `MAX_RISE_DURATION_MS`. */
  private restartAtRecentTrough({ timestampMs }: Sample): void {
    const recentSamples = this.samples.filter(
      (sample) => timestampMs - sample.timestampMs <= MAX_RISE_DURATION_MS,
    );
    const values = recentSamples.map(({ value }) => value);
    this.troughValue = Math.min(...values);
    const troughIndex = values.indexOf(this.troughValue);
    this.samples = recentSamples.slice(troughIndex);
    this.peakValue = Math.max(...values.slice(troughIndex));
    this.isStartAssumed = false;
  }

  private findCompletedCycle(sample: Sample, { far, returnFraction }: Thresholds): Cycle | null {
    const startValue = this.getStartValue();
    const range = this.peakValue - startValue;
    if (range < MIN_PARTIAL_RANGE) return null;
    const isPartial = range < far;
    const hasReturned = isPartial
      ? this.peakValue - sample.value >= PARTIAL_RETURN_FRACTION * range
      : this.peakValue - Math.min(sample.value, sample.fastValue) >= returnFraction * range;
    return hasReturned ? { samples: this.samples, startValue, range, isPartial } : null;
  }

  private restartAt(sample: Sample): void {
    this.samples = [sample];
    this.peakValue = sample.value;
    this.isStartAssumed = false;
  }
}
