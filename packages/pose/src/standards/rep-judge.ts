import type { Rep } from '../counting/types';
import type { PoseFrame } from '../landmarks/pose-frame';
import { judgeRep } from './judge-rep';
import { findStandardId } from './standard-exercises';
import { STANDARDS } from './standards';
import type { JudgedRep } from './types';

/** Covers the longest rep, and the reps that are reported only once their exercise is recognised. */
const HISTORY_MS = 30_000;

type SubmittedRep = Omit<JudgedRep, 'invalidReason'>;

/** Judges the reps of one camera stream. Verdicts come in the order of submission. */
export interface RepJudge {
  /** `exerciseId` is a catalogue id. */
  submitRep(rep: Rep, exerciseId: string): void;
  /** Takes every frame, after the reps that it completed. Returns the verdicts that became final. */
  update(frame: PoseFrame): JudgedRep[];
  /** Ends the stream. A rep that was cut off on the way to its end pose is valid. */
  flush(): JudgedRep[];
}

function getVerdict(rep: SubmittedRep, previousReps: readonly Rep[], frames: readonly PoseFrame[]) {
  const standardId = findStandardId(rep.exerciseId);
  return standardId === null
    ? { invalidReason: null, isFinal: true }
    : judgeRep(STANDARDS[standardId], rep, previousReps, frames);
}

export function createRepJudge(): RepJudge {
  let frames: PoseFrame[] = [];
  const pendingReps: SubmittedRep[] = [];
  const previousReps: Rep[] = [];

  function takeJudgedReps({ isStreamEnded }: { isStreamEnded: boolean }): JudgedRep[] {
    const judgedReps: JudgedRep[] = [];
    for (const rep of pendingReps) {
      const { invalidReason, isFinal } = getVerdict(rep, previousReps, frames);
      if (!isFinal && !isStreamEnded) break;
      judgedReps.push({ ...rep, invalidReason });
      previousReps.push(rep);
    }
    pendingReps.splice(0, judgedReps.length);
    return judgedReps;
  }

  return {
    submitRep(rep, exerciseId) {
      pendingReps.push({ ...rep, exerciseId });
    },
    update(frame) {
      frames = frames.filter(
        ({ timestampMs }) =>
          timestampMs <= frame.timestampMs && timestampMs >= frame.timestampMs - HISTORY_MS,
      );
      frames.push(frame);
      return takeJudgedReps({ isStreamEnded: false });
    },
    flush: () => takeJudgedReps({ isStreamEnded: true }),
  };
}

/** Judges `reps`, which a counter found in `frames`. */
export function judgeReps(
  exerciseId: string,
  reps: readonly Rep[],
  frames: readonly PoseFrame[],
): JudgedRep[] {
  return reps.map((rep, index) => ({
    ...rep,
    exerciseId,
    invalidReason: getVerdict({ ...rep, exerciseId }, reps.slice(0, index), frames).invalidReason,
  }));
}
