import type { Attempt } from '../counting/attempt';
import type { Body } from '../counting/body';
import { hasPosture } from '../counting/cycle-analysis';
import type { ExerciseDefinition } from '../counting/definitions/exercise-definition';
import { getExerciseDefinition, type CountedExerciseId } from '../counting/exercises';
import { RepDetector } from '../counting/rep-detector';
import type { Rep } from '../counting/types';
import { SIGNATURES } from './signatures';

/** A quicker cycle is a tracking error, and a slower one a stretch or an unrelated movement. */
const TYPICAL_DURATION_MS = { normal: { min: 500, max: 5500 }, fast: { min: 0, max: 2200 } };
/** The multiple of the exercise's `minRange` that a typical rep spans. */
const TYPICAL_RANGE_FACTOR = 1.25;
/** The longest rest between the two reps that start a set. */
const MAX_OPENING_REST_MS = 3000;

function getStartMs({ timestampMs, durationMs }: Rep): number {
  return timestampMs - durationMs;
}

function getMiddleMs({ timestampMs, durationMs }: Rep): number {
  return timestampMs - durationMs / 2;
}

/** Counts one exercise, and collects its reps until a set takes them. */
export class Candidate {
  private readonly definition: ExerciseDefinition;
  private readonly detector: RepDetector;
  private pendingReps: { rep: Rep; isTypical: boolean }[] = [];
  /** A counter can report its first rep late, after the rep that encloses it. */
  private lastEnclosingRepMs = -Infinity;

  constructor(readonly exerciseId: CountedExerciseId) {
    this.definition = getExerciseDefinition(exerciseId);
    this.detector = new RepDetector(this.definition);
  }

  /** Returns the rep that the frame completes, if it is typical. */
  addFrame(body: Body | null, timestampMs: number): Rep | null {
    const attempt = this.detector.addFrame(body, timestampMs);
    if (!attempt?.rep) return null;
    const { rep } = attempt;
    const isTypical = rep.timestampMs > this.lastEnclosingRepMs && this.isTypical(attempt, rep);
    const previousEndMs = this.pendingReps.at(-1)?.rep.timestampMs ?? Infinity;
    if (getStartMs(rep) - previousEndMs > MAX_OPENING_REST_MS) this.pendingReps = [];

    this.pendingReps.push({ rep, isTypical });
    return isTypical ? rep : null;
  }

  countTypicalReps(): number {
    return this.pendingReps.filter(({ isTypical }) => isTypical).length;
  }

  /** Removes and returns the reps that are in no set yet. */
  takeReps(): Rep[] {
    return this.pendingReps.splice(0).map(({ rep }) => rep);
  }

  /** Discards the reps that are mostly before `timestampMs`: another exercise's set explains them. */
  discardRepsBefore(timestampMs: number): void {
    this.pendingReps = this.pendingReps.filter(({ rep }) => getMiddleMs(rep) > timestampMs);
  }

  /** Stops counting the reps that end in `enclosingRep` as evidence, such as a push-up in a burpee. */
  demoteRepsDuring(enclosingRep: Rep): void {
    this.lastEnclosingRepMs = enclosingRep.timestampMs;
    for (const pending of this.pendingReps) {
      if (pending.rep.timestampMs >= getStartMs(enclosingRep)) pending.isTypical = false;
    }
  }

  private isTypical({ cycle, side }: Attempt, { durationMs }: Rep): boolean {
    const { min, max } = TYPICAL_DURATION_MS[this.definition.isFast ? 'fast' : 'normal'];
    return (
      durationMs >= min &&
      durationMs <= max &&
      cycle.range >= TYPICAL_RANGE_FACTOR * this.definition.minRange &&
      hasPosture(cycle, SIGNATURES[this.exerciseId] ?? {}, side)
    );
  }
}
