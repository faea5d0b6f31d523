import { findActiveInterval } from './cycle-analysis';
import type { Cycle, Sample } from './cycle-detector';
import type { StartAtPeak } from './definitions/exercise-definition';

/** How long after the set's first frame the body may still be near the peak. */
const MAX_PEAK_END_MS: Record<StartAtPeak, number> = {
  never: -Infinity,
  'if-moving': 2500,
  always: 6000,
};
const MAX_RETURN_DURATION_MS = 2000;

/** Finds a rep that was under way when the set began, so that only its return was seen. */
export class OpeningCycleFinder {
  private readonly samples: Sample[] = [];
  private readonly deadlineMs: number;

  constructor(startAtPeak: StartAtPeak, setStartMs: number) {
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
    const range = Math.max(...values.slice(0, sampleCount)) - startValue;
    if (range < minRange) return null;
    const cycle = { samples: this.samples.slice(0, sampleCount), startValue, range };
    return findActiveInterval(cycle).endMs <= this.deadlineMs ? cycle : null;
  }
}
