import {
  advanceCycle,
  createCycleState,
  type CycleEvent,
  type CycleState,
  type Thresholds,
} from './cycle-detector';
import type { ExerciseDefinition } from './definitions/exercise-definition';
import { evaluateSignal, type Observation, type SideSelection } from './observation';
import type { OpeningCycleFinder } from './opening-cycle';
import { createSignalFilter } from './signal-filter';

const FILTER_SETTINGS = {
  normal: { medianWindowMs: 140, timeConstantMs: 40 },
  fast: { medianWindowMs: 70, timeConstantMs: 15 },
};

/** Filters the signal of one side, or of both sides merged, and finds its cycles. */
export class SideTracker {
  rangeOfMotion = 0;
  lastRepMs = -Infinity;

  private state: CycleState | null = null;
  private readonly filterValue;
  /** A cycle completes before the body is back, so the meter keeps that cycle's zero. */
  private previousStartValue = Infinity;

  constructor(
    private readonly definition: ExerciseDefinition,
    readonly side: SideSelection,
    readonly openingCycleFinder: OpeningCycleFinder,
  ) {
    this.filterValue = createSignalFilter(FILTER_SETTINGS[definition.isFast ? 'fast' : 'normal']);
  }

  addObservation(observation: Observation, thresholds: Thresholds): CycleEvent | null {
    const rawValue = evaluateSignal(this.definition.signal, observation, this.side);
    if (!Number.isFinite(rawValue)) return null;
    const { timestampMs } = observation.body;
    const sample = { timestampMs, value: this.filterValue(rawValue, timestampMs), observation };
    this.openingCycleFinder.addSample(sample);
    const { state, event } = advanceCycle(
      this.state ?? createCycleState(sample),
      sample,
      thresholds,
    );
    this.state = state;

    if (event?.type === 'full') this.previousStartValue = event.cycle.startValue;
    const zeroValue = Math.min(this.previousStartValue, state.cycle.startValue);
    this.rangeOfMotion = Math.max(0, Math.min(1, sample.value - zeroValue));

    return event ?? null;
  }
}
