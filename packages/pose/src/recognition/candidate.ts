import type { Body } from '../counting/body';
import type { CountedExerciseId } from '../counting/exercises';
import { RepDetector } from '../counting/rep-detector';
import type { Rep } from '../counting/types';

/** The longest rest between the two reps that start a set. */
const MAX_OPENING_REST_MS = 3000;

/** Counts one exercise, and collects its reps until a set takes them. */
export class Candidate {
  private readonly detector: RepDetector;
  private pendingReps: { rep: Rep; isTypical: boolean }[] = [];

  constructor(readonly exerciseId: CountedExerciseId) {
    this.detector = new RepDetector(exerciseId);
  }

  /** Returns true if the frame completes a typical rep. */
  addFrame(body: Body | null, timestampMs: number): boolean {
    const attempt = this.detector.addFrame(body, timestampMs);
    if (!attempt?.rep) return false;
    const { rep, isTypical } = attempt;
    const previousEndMs = this.pendingReps.at(-1)?.rep.timestampMs ?? Infinity;
    if (rep.timestampMs - rep.durationMs - previousEndMs > MAX_OPENING_REST_MS)
      this.pendingReps = [];

    this.pendingReps.push({ rep, isTypical });
    return isTypical;
  }

  countTypicalReps(): number {
    return this.pendingReps.filter(({ isTypical }) => isTypical).length;
  }

  /** Removes and returns the reps that are in no set yet. */
  takeReps(): Rep[] {
    return this.pendingReps.splice(0).map(({ rep }) => rep);
  }

  /** Forgets the reps that are mostly before `timestampMs`: another exercise explains them. */
  discardRepsBefore(timestampMs: number): void {
    this.pendingReps = this.pendingReps.filter(
      ({ rep }) => rep.timestampMs - rep.durationMs / 2 > timestampMs,
    );
  }
}
