import { createBodyTracker, type Body } from '../counting/body';
import type { CountedExerciseId } from '../counting/exercises';
import type { Rep } from '../counting/types';
import type { PoseFrame } from '../landmarks/pose-frame';
import { Candidate } from './candidate';
import { RECOGNIZED_EXERCISE_IDS } from './signatures';

export interface RecognizedSet {
  /** Counts the recognizer's sets from 0. */
  index: number;
  exerciseId: CountedExerciseId;
  /** At least two. Later updates of the set only append to them. */
  reps: readonly Rep[];
}

interface ExerciseRecognizer {
  /** `set` is the set in progress, or null. It is the same object until it changes. */
  update(frame: PoseFrame): { set: RecognizedSet | null };
}

const MIN_REP_COUNT = 2;
/** A set ends when no rep completes for this long. */
const SET_TIMEOUT_MS = 10_000;

/** Passes a frame to `candidates`, and returns those that complete a typical rep with it. */
function findMatches(
  candidates: readonly Candidate[],
  body: Body | null,
  timestampMs: number,
): Candidate[] {
  const reps = candidates.map((candidate) => candidate.addFrame(body, timestampMs));
  reps.forEach((rep, index) => {
    if (rep === null) return;
    for (const laterCandidate of candidates.slice(index + 1)) laterCandidate.demoteRepsDuring(rep);
  });
  return candidates.filter((_, index) => reps[index] !== null);
}

/** Runs a counter for each exercise, and starts a set with the first that counts two typical reps. */
export function createExerciseRecognizer(): ExerciseRecognizer {
  const trackBody = createBodyTracker();
  const candidates = RECOGNIZED_EXERCISE_IDS.map((exerciseId) => new Candidate(exerciseId));
  let set: RecognizedSet | null = null;
  let setCount = 0;
  let lastRepMs = -Infinity;

  function creditReps(candidate: Candidate, previousSet: RecognizedSet, timestampMs: number): void {
    set = { ...previousSet, reps: [...previousSet.reps, ...candidate.takeReps()] };
    lastRepMs = timestampMs;
    for (const other of candidates) other.discardRepsBefore(timestampMs);
  }

  return {
    update(frame) {
      const { timestampMs } = frame;
      if (Math.abs(timestampMs - lastRepMs) > SET_TIMEOUT_MS) set = null;
      const matches = findMatches(candidates, trackBody(frame), timestampMs);

      const current = matches.find(({ exerciseId }) => exerciseId === set?.exerciseId);
      const next = matches.find((candidate) => candidate.countTypicalReps() >= MIN_REP_COUNT);
      if (set !== null && current !== undefined) {
        creditReps(current, set, timestampMs);
      } else if (next !== undefined) {
        creditReps(next, { index: setCount, exerciseId: next.exerciseId, reps: [] }, timestampMs);
        setCount += 1;
      }
      return { set };
    },
  };
}

/** Runs a new recognizer over `frames` and returns its sets. */
export function findSets(frames: readonly PoseFrame[]): RecognizedSet[] {
  const recognizer = createExerciseRecognizer();
  const sets: RecognizedSet[] = [];
  for (const frame of frames) {
    const { set } = recognizer.update(frame);
    if (set !== null) sets[set.index] = set;
  }
  return sets;
}

/** Returns the exercise with the most reps in `frames`, and those reps, or null if there is no set. */
export function findMainExercise(
  frames: readonly PoseFrame[],
): Omit<RecognizedSet, 'index'> | null {
  const sets = findSets(frames);
  const totals = sets.map(({ exerciseId }) => ({
    exerciseId,
    reps: sets.filter((set) => set.exerciseId === exerciseId).flatMap(({ reps }) => reps),
  }));
  return totals.sort((first, second) => second.reps.length - first.reps.length)[0] ?? null;
}
