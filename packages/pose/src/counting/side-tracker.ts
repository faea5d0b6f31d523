import { CycleDetector, type Cycle, type Thresholds } from './cycle-detector';
import type { ExerciseDefinition, StartAtPeak } from './definitions/exercise-definition';
import { evaluateSignal, type Observation, type SideSelection } from './observation';
import { createSignalFilter } from './signal-filter';

const FILTER_SETTINGS = {
  normal: { medianWindowMs: 140, timeConstantMs: 50 },
  fast: { medianWindowMs: 70, timeConstantMs: 15 },
};
/** Movement beyond the start pose, such as lowering a weight to the floor, is not range. */
const MIN_SIGNAL_VALUE = -0.1;

/** Filters the signal of one side, or of both sides merged, and finds its cycles. */
export class SideTracker {
  rangeOfMotion = 0;
  lastRepMs = -Infinity;

  private readonly detector: CycleDetector;
  private readonly filterValue;
  private readonly filterFastValue = createSignalFilter(FILTER_SETTINGS.fast);
  /** A cycle completes before the body is back, so the meter keeps that cycle's zero. */
  private previousStartValue = Infinity;

  constructor(
    private readonly definition: ExerciseDefinition,
    readonly side: SideSelection,
    startAtPeak: StartAtPeak,
  ) {
    this.detector = new CycleDetector(startAtPeak);
    this.filterValue = createSignalFilter(FILTER_SETTINGS[definition.isFast ? 'fast' : 'normal']);
  }

  addObservation(observation: Observation, thresholds: Thresholds): Cycle | null {
    const rawValue = evaluateSignal(this.definition.signal, observation, this.side);
    if (!Number.isFinite(rawValue)) return null;
    const { timestampMs } = observation.frame;
    const clampedValue = Math.max(rawValue, MIN_SIGNAL_VALUE);
    const value = this.filterValue(clampedValue, timestampMs);
    const fastValue = this.filterFastValue(clampedValue, timestampMs);
    const cycle = this.detector.addSample(
      { timestampMs, value, fastValue, observation },
      thresholds,
    );

    if (cycle !== null) this.previousStartValue = cycle.startValue;
    const zeroValue = Math.min(this.previousStartValue, this.detector.getStartValue());
    this.rangeOfMotion = Math.max(0, Math.min(1, value - zeroValue));
    return cycle;
  }
}
