import type { Attempt } from './attempt';
import { hasPosture } from './cycle-analysis';
import type { ExerciseDefinition } from './definitions/exercise-definition';
import type { Rep } from './types';

/** A first rep with this multiple of the exercise's `minRange` counts at once. */
const CLEAR_RANGE_FACTOR = 1.7;
/** It never needs more than this range for that. */
const MAX_CLEAR_RANGE = 0.75;
/** A quicker cycle may be a tracking error. */
const MIN_CLEAR_DURATION_MS = 300;
const MAX_REST_MS = 2000;
/** The fraction of the second rep's depth that a withheld rep needs. */
const MIN_DEPTH_FRACTION = 0.55;
/** A cycle that starts this early in the set may be truncated, so its depth is unknown. */
const MAX_TRUNCATED_START_MS = 1000;

/**
 * Withholds a shallow, very quick or atypical first rep until a similar one follows it. Everyday
 * movement produces single cycles of that kind, and rarely two in a row.
 */
export class FirstRepGate {
  private isOpen = false;
  private setStartMs = Infinity;
  private withheld: { attempt: Attempt; rep: Rep } | null = null;
  private queue: Attempt[] = [];

  constructor(private readonly definition: ExerciseDefinition) {}

  /** Call once a frame. Returns at most one attempt, so a second waits for the next frame. */
  passAttempt(attempt: Attempt | null, timestampMs: number): Attempt | null {
    this.setStartMs = Math.min(this.setStartMs, timestampMs);
    if (attempt?.rep && !this.isOpen) this.addFirstRep(attempt, attempt.rep);
    else if (attempt !== null) this.queue.push(attempt);
    return this.queue.shift() ?? null;
  }

  private isClear({ cycle, side }: Attempt, { durationMs }: Rep): boolean {
    const { minRange, clearPosture = {} } = this.definition;
    return (
      cycle.range >= Math.min(MAX_CLEAR_RANGE, CLEAR_RANGE_FACTOR * minRange) &&
      durationMs >= MIN_CLEAR_DURATION_MS &&
      hasPosture(cycle, clearPosture, side)
    );
  }

  private hasSimilarDepth({ cycle }: Attempt, second: Attempt): boolean {
    const startMs = (cycle.samples[0]?.timestampMs ?? NaN) - this.setStartMs;
    return (
      startMs < MAX_TRUNCATED_START_MS ||
      cycle.range >= MIN_DEPTH_FRACTION * Math.min(1, second.cycle.range)
    );
  }

  private addFirstRep(attempt: Attempt, rep: Rep): void {
    const previous = this.withheld;
    const isSecond =
      previous !== null &&
      rep.timestampMs - rep.durationMs - previous.rep.timestampMs <= MAX_REST_MS &&
      this.hasSimilarDepth(previous.attempt, attempt);
    this.isOpen = isSecond || this.isClear(attempt, rep);
    this.withheld = this.isOpen ? null : { attempt, rep };
    if (isSecond) this.queue.push(previous.attempt);
    if (this.isOpen) this.queue.push(attempt);
  }
}
