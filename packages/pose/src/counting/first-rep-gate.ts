import type { Attempt } from './attempt';
import type { Rep } from './types';

/** A first rep with this multiple of the exercise's `minRange` counts at once. */
const CLEAR_RANGE_FACTOR = 1.7;
/** It never needs more than this range for that. */
const MAX_CLEAR_RANGE = 0.75;
const MAX_REST_MS = 2000;

/**
 * Withholds a shallow first rep until a second one follows it. Everyday movement produces single
 * shallow cycles, and rarely two in a row.
 */
export class FirstRepGate {
  private isOpen = false;
  private withheld: { attempt: Attempt; rep: Rep } | null = null;
  private queue: Attempt[] = [];
  private readonly clearRange: number;

  constructor(minRange: number) {
    this.clearRange = Math.min(MAX_CLEAR_RANGE, CLEAR_RANGE_FACTOR * minRange);
  }

  /** Call once a frame. Returns at most one attempt, so a second waits for the next frame. */
  passAttempt(attempt: Attempt | null): Attempt | null {
    if (attempt?.rep && !this.isOpen) this.addFirstRep(attempt, attempt.rep);
    else if (attempt !== null) this.queue.push(attempt);
    return this.queue.shift() ?? null;
  }

  private addFirstRep(attempt: Attempt, rep: Rep): void {
    const previous = this.withheld;
    const isSecond =
      previous !== null &&
      rep.timestampMs - rep.durationMs - previous.rep.timestampMs <= MAX_REST_MS;
    this.isOpen = isSecond || attempt.cycle.range >= this.clearRange;
    this.withheld = this.isOpen ? null : { attempt, rep };
    if (isSecond) this.queue.push(previous.attempt);
    if (this.isOpen) this.queue.push(attempt);
  }
}
