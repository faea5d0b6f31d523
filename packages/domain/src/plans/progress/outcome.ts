import { sumBy } from '../../common/numbers';
import type { Exercise } from '../../exercises/exercise';
import { computeMeanForm } from '../../sessions/form';
import type { Session, StepResult } from '../../sessions/session';
import { getPacedRepSec, type Prescription } from '../workouts/prescription';
import type { Track } from '../workouts/tracks';
import { measureSet } from './measure-set';

/** Sets that reach less of their target are `missed`. */
const MIN_COMPLETION_RATIO = 0.8;
const MIN_MEAN_DEPTH = 0.7;

/** `short`: nearly met, or not all sets were done. `shallow`: met with a small range of motion. */
export type Verdict = 'met' | 'short' | 'shallow' | 'missed';

export interface TrackOutcome {
  verdict: Verdict;
  /** What the sets asked for. It differs from the plan after a change of variant or weight. */
  performed: Prescription;
  /** The mean of a set, in the unit of the target. */
  meanAmount: number;
}

/** A timed set of a track of reps is paced, so its seconds convert to reps. */
function measureInTrackUnit({ range }: Track, exercise: Exercise, result: StepResult) {
  const { unit, target, amount } = measureSet(result);
  const divisor = unit === 'seconds' && range.unit === 'reps' ? getPacedRepSec(exercise) : 1;
  return { target: Math.round(target / divisor), amount: Math.round(amount / divisor) };
}

function getVerdict(ratio: number, results: StepResult[], setCount: number): Verdict {
  if (ratio < MIN_COMPLETION_RATIO) return 'missed';
  if (ratio < 1 || results.length < setCount) return 'short';
  return (computeMeanForm(results)?.depth ?? 1) < MIN_MEAN_DEPTH ? 'shallow' : 'met';
}

/** Judges the sets of the variant with which `session` ended `track`. */
export function judgeTrack(
  track: Track,
  planned: Prescription,
  setCount: number,
  session: Session,
): TrackOutcome {
  const findVariant = ({ exerciseId }: StepResult) =>
    track.exercises.find(({ id }) => id === exerciseId);
  const trackResults = session.stepResults.filter(
    (result) => !result.isWarmUp && findVariant(result),
  );
  const lastResult = trackResults.at(-1);
  if (!lastResult) return { verdict: 'short', performed: planned, meanAmount: 0 };

  const exercise = findVariant(lastResult) ?? planned.exercise;
  const results = trackResults.filter(({ exerciseId }) => exerciseId === exercise.id);
  const sets = results.map((result) => measureInTrackUnit(track, exercise, result));
  // A set that was swapped from a timed variant, or edited by hand, has no target of the plan.
  const lastTarget = sets.at(-1)?.target ?? 0;
  const isPlanTarget = lastTarget >= track.range.min && lastTarget <= track.range.max;
  const target = isPlanTarget && exercise.id === planned.exercise.id ? lastTarget : planned.target;
  const meanAmount = sumBy(sets, ({ amount }) => Math.min(amount, target)) / sets.length;
  const liftedKg = results.flatMap((result) => result.weightEntries).at(-1)?.weightKg;
  const weightKg = exercise.loadType === 'external' ? (liftedKg ?? planned.weightKg) : null;
  return {
    verdict: getVerdict(meanAmount / target, results, setCount),
    performed: { exercise, target, weightKg },
    meanAmount,
  };
}
