import type { Rep } from '../counting/types';
import type { PoseFrame } from '../landmarks/pose-frame';
import { areJointsVisible } from './frame-measures';
import { removeSpikes } from './series';
import type { InvalidReason, Standard } from './types';

/** The time after the counter's report in which the end pose must appear. */
const END_POSE_TIMEOUT_MS = 2000;
/** A fall by this fraction of the reps' range is the beginning of the next rep. */
const REVERSAL_FRACTION = 0.25;

/** Between reps that are this close, the user has not walked to another distance. */
const MAX_REP_GAP_MS = 1000;
const RECENT_REP_COUNT = 3;
/** `Rep.durationMs` is an estimate, and can be short by this much. */
const DURATION_MARGIN_MS = 400;

type EndPoseStatus = 'reached' | 'missed' | 'pending';

/** Returns when the uninterrupted series of reps began that ends with `rep`. */
function findSeriesStartMs(rep: Rep, previousReps: readonly Rep[]): number {
  return previousReps
    .slice(-RECENT_REP_COUNT)
    .reduceRight(
      (startMs, { timestampMs, durationMs }) =>
        startMs - timestampMs <= MAX_REP_GAP_MS
          ? Math.min(startMs, timestampMs - durationMs)
          : startMs,
      rep.timestampMs - rep.durationMs,
    );
}

function findReversalIndex(returnValues: readonly number[], range: number): number {
  let highestValue = -Infinity;
  return removeSpikes(returnValues).findIndex((value) => {
    highestValue = Math.max(highestValue, value);
    return highestValue - value > REVERSAL_FRACTION * range;
  });
}

function getEndPoseStatus(
  { endPose }: Standard,
  recentFrames: readonly PoseFrame[],
  returnFrames: readonly PoseFrame[],
): EndPoseStatus {
  const recentValues = recentFrames.map(endPose.measureReturn);
  const range = Math.max(...recentValues) - Math.min(...recentValues);
  const reversalIndex = findReversalIndex(returnFrames.map(endPose.measureReturn), range);
  const candidateFrames = reversalIndex < 0 ? returnFrames : returnFrames.slice(0, reversalIndex);
  if (candidateFrames.some(endPose.createTest(recentFrames))) return 'reached';
  return reversalIndex < 0 ? 'pending' : 'missed';
}

/**
 * Judges `rep` from `frames`, which cover it and the time since. The verdict `isFinal` once later
 * frames cannot change it. Until then, `invalidReason` names only a fault that is already certain.
 */
export function judgeRep(
  standard: Standard,
  rep: Rep,
  previousReps: readonly Rep[],
  frames: readonly PoseFrame[],
): { invalidReason: InvalidReason | null; isFinal: boolean } {
  const selectFrames = (startMs: number, endMs: number) =>
    frames.filter(
      (frame) =>
        frame.timestampMs >= startMs &&
        frame.timestampMs <= endMs &&
        areJointsVisible(frame, standard.requiredJoints),
    );
  const deadlineMs = rep.timestampMs + END_POSE_TIMEOUT_MS;
  const previousEndMs = previousReps.at(-1)?.timestampMs ?? -Infinity;
  const estimatedStartMs = rep.timestampMs - rep.durationMs;
  const marginMs = Math.min(DURATION_MARGIN_MS, Math.max(0, estimatedStartMs - previousEndMs));
  const repFrames = selectFrames(estimatedStartMs - marginMs, rep.timestampMs);
  const recentFrames = selectFrames(findSeriesStartMs(rep, previousReps), rep.timestampMs);
  const status = getEndPoseStatus(
    standard,
    recentFrames,
    selectFrames(rep.timestampMs, deadlineMs),
  );
  const isExpired = frames.some((frame) => frame.timestampMs >= deadlineMs);
  const isEndPoseMissed = status === 'missed' || (status === 'pending' && isExpired);

  const failedRequirement = standard.requirements.find(({ isMet }) => !isMet(repFrames));
  return {
    invalidReason: failedRequirement?.reason ?? (isEndPoseMissed ? standard.endPose.reason : null),
    isFinal: failedRequirement !== undefined || isEndPoseMissed || status === 'reached',
  };
}
