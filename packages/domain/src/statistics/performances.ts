import {
  type ExerciseReference,
  getExercise,
  getExerciseKey,
} from '../exercises/exercise-reference';
import type { Session } from '../sessions/session';

/** A measure in which a higher value is a personal record. */
export type PerformanceMetric =
  'setRepCount' | 'weightKg' | 'setDurationSec' | 'distanceM' | 'bubbleScore';

/** The best value of one metric and one subject within a session. */
export interface Performance {
  metric: PerformanceMetric;
  /** An exercise key, a sport or a game mode. */
  subject: string;
  /** Set when the subject is an exercise. */
  exercise: ExerciseReference | null;
  value: number;
}

function listCandidates(session: Session): Performance[] {
  if (session.kind === 'outdoor') {
    return [
      {
        metric: 'distanceM',
        subject: session.sport,
        exercise: null,
        value: session.distanceM ?? 0,
      },
    ];
  }
  if (session.kind === 'bubble') {
    return [
      {
        metric: 'bubbleScore',
        subject: session.gameMode ?? 'full-body',
        exercise: null,
        value: session.score ?? 0,
      },
    ];
  }
  return session.stepResults.flatMap((stepResult): Performance[] => {
    const { exerciseId, customName, repCount, durationSec, targetSec, isSkipped, weightEntries } =
      stepResult;
    const identity = { subject: getExerciseKey(stepResult), exercise: { exerciseId, customName } };
    const isTimed = targetSec !== null && !isSkipped && repCount === 0;
    return [
      isTimed
        ? { ...identity, metric: 'setDurationSec', value: durationSec }
        : { ...identity, metric: 'setRepCount', value: repCount },
      ...weightEntries
        .filter((entry) => entry.repCount > 0)
        .map((entry): Performance => ({ ...identity, metric: 'weightKg', value: entry.weightKg })),
    ];
  });
}

/** Lists the best value above zero of each metric and subject. A discarded session has none. */
export function listPerformances(session: Session): Performance[] {
  if (session.state !== 'finished') return [];
  const performancesByKey = new Map<string, Performance>();
  for (const candidate of listCandidates(session)) {
    const key = `${candidate.metric}/${candidate.subject}`;
    if (candidate.value > (performancesByKey.get(key)?.value ?? 0))
      performancesByKey.set(key, candidate);
  }
  return [...performancesByKey.values()];
}

/** The duration of a set is an achievement only in a hold or a continuous movement. */
export function isRecordEligible({ metric, exercise }: Performance): boolean {
  return metric !== 'setDurationSec' || (exercise !== null && !getExercise(exercise).hasReps);
}
