import { findActiveInterval } from './cycle-analysis';
import type { Cycle, Sample } from './cycle-detector';
import type { StartAtPeak } from './definitions/exercise-definition';

/** How long after the set's first frame the body may still be near the peak. */
const MAX_PEAK_END_MS: Record<StartAtPeak, number> = {
  'if-rising': 2500,
  'if-moving': 2500,
  always: 6000,
};
const MAX_RETURN_DURATION_MS = 2000;
/** With `always`, a body that reaches the peak later than this may be getting into position. */
const MAX_POSTURE_DELAY_MS = 800;
/** It begins the set at the peak only if it stays there this long. */
const MIN_PEAK_HOLD_MS = 400;

/** Finds a rep that was under way when the set began, so that its start was not seen. */
export class OpeningCycleFinder {
  private readonly samples: Sample[] = [];
  private readonly deadlineMs: number;

  constructor(
    private readonly startAtPeak: StartAtPeak,
    private readonly setStartMs: number,
  ) {
    this.deadlineMs = setStartMs + MAX_PEAK_END_MS[startAtPeak];
  }

  addSample(sample: Sample): void {
    if (sample.timestampMs <= this.deadlineMs + MAX_RETURN_DURATION_MS) this.samples.push(sample);
  }

  /** Returns the movement to the lowest sample so far, if it spans `minRange`. */
  findCycle(minRange: number): Cycle | null {
    const values = this.samples.map(({ value }) => value);
    const startValue = Math.min(...values);
    const sampleCount = values.indexOf(startValue) + 1;
    const peakValue = Math.max(...values.slice(0, sampleCount));
    const range = peakValue - startValue;
    const rise = peakValue - (values[0] ?? peakValue);
    if ((this.startAtPeak === 'if-rising' ? rise : range) < minRange) return null;
    const cycle = { samples: this.samples.slice(0, sampleCount), startValue, range };
    const { startMs, endMs } = findActiveInterval(cycle);
    const isGettingIntoPosition =
      this.startAtPeak === 'always' &&
      startMs - this.setStartMs > MAX_POSTURE_DELAY_MS &&
      endMs - startMs < MIN_PEAK_HOLD_MS;
    return endMs <= this.deadlineMs && !isGettingIntoPosition ? cycle : null;
  }
}
