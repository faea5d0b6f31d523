import { sumBy } from '../../common/numbers';
import type { EffortRating } from '../../sessions/plan-fields';
import type { Session } from '../../sessions/session';
import { assessTrack } from '../workouts/fitness-test';
import { getSetCount, type WorkoutLayout } from '../workouts/layout';
import { getPrescription, type Prescription, type Prescriptions } from '../workouts/prescription';
import { GOAL_TRACK_IDS, type Track } from '../workouts/tracks';
import { judgeTrack, type TrackOutcome } from './outcome';
import {
  type ChangeReason,
  isLightWeek,
  NO_STREAK,
  type PlanContext,
  type PlanProgress,
  type Streak,
  type TrackChange,
} from './progress';
import { findHarderStage, listEasierPrescriptions, listHigherTargets } from './steps';
import { fitsVolumeLimit, recordVolume } from './volume-limit';

/** After a break, a target falls to this share. */
const BREAK_FRACTION = 0.75;

interface Decision {
  reason: ChangeReason;
  /** Most preferred first. Without one that fits the weekly limit, the work stays the same. */
  candidates: Prescription[];
  streak?: Streak;
}

function countReps(layout: WorkoutLayout, prescriptions: Prescriptions, isLight: boolean): number {
  const getSetReps = (track: Track) =>
    track.range.unit === 'reps' ? getPrescription(prescriptions, track).target : 0;
  return getSetCount(layout, isLight) * sumBy(layout.tracks, getSetReps);
}

export function listRepVolumes(
  { layouts }: PlanContext,
  prescriptions: Prescriptions,
  isLight: boolean,
) {
  return layouts.map((layout) => countReps(layout, prescriptions, isLight));
}

function fitsWeek(
  context: PlanContext,
  progress: PlanProgress,
  track: Track,
  candidate: Prescription,
) {
  if (track.range.unit !== 'reps') return true;
  if (candidate.target <= getPrescription(progress.prescriptions, track).target) return true;
  // While the goal's exercise waits for room in the week, no other takes that room.
  const goalTrackId = GOAL_TRACK_IDS[context.plan.goal];
  const isGoalWaiting =
    goalTrackId && progress.trackChanges[goalTrackId]?.reason === 'weekly-limit';
  if (isGoalWaiting && track.id !== goalTrackId) return false;
  const prescriptions = { ...progress.prescriptions, [track.id]: candidate };
  return fitsVolumeLimit(progress.volumeHistory, {
    weekVolumes: listRepVolumes(context, prescriptions, isLightWeek(progress.weekIndex)),
    fullVolumes: listRepVolumes(context, prescriptions, false),
    stepVolume: sumBy(context.layouts, ({ tracks, setCount }) =>
      tracks.some(({ id }) => id === track.id) ? setCount : 0,
    ),
  });
}

function decideAfterSuccess(
  { weightUnit }: PlanContext,
  track: Track,
  performed: Prescription,
  streak: Streak,
  isTooEasy: boolean,
): Decision {
  if (performed.target < track.range.max) {
    const candidates = listHigherTargets(track, performed, isTooEasy ? 2 : 1);
    return { reason: isTooEasy ? 'too-easy' : 'met', candidates };
  }
  const harderStage = findHarderStage(track, performed, weightUnit);
  if (harderStage === null) return { reason: 'hardest', candidates: [] };
  if (isTooEasy) return { reason: 'too-easy', candidates: [harderStage] };
  return streak.metCount === 0
    ? { reason: 'met-once', candidates: [], streak: { ...NO_STREAK, metCount: 1 } }
    : { reason: 'met-twice', candidates: [harderStage] };
}

function decideAdaptation(
  context: PlanContext,
  track: Track,
  { verdict, performed, meanAmount }: TrackOutcome,
  streak: Streak,
  rating: EffortRating | undefined,
): Decision {
  const listEasier = (reachedAmount: number) =>
    listEasierPrescriptions(track, performed, reachedAmount, context.weightUnit);
  if (verdict === 'missed') return { reason: verdict, candidates: listEasier(meanAmount) };
  if (rating === 'too-hard') return { reason: rating, candidates: listEasier(performed.target) };
  if (verdict === 'met')
    return decideAfterSuccess(context, track, performed, streak, rating === 'too-easy');
  if (streak.shortCount === 0)
    return { reason: verdict, candidates: [], streak: { ...NO_STREAK, shortCount: 1 } };
  // Fewer reps would not deepen them, so a small range needs the easier variant.
  return verdict === 'shallow'
    ? { reason: verdict, candidates: listEasier(0) }
    : { reason: 'short-twice', candidates: listEasier(performed.target) };
}

function applyChange(
  progress: PlanProgress,
  change: TrackChange,
  streak = NO_STREAK,
): PlanProgress {
  const { id } = change.track;
  return {
    ...progress,
    prescriptions: { ...progress.prescriptions, [id]: change.after },
    trackStreaks: { ...progress.trackStreaks, [id]: streak },
    trackChanges: { ...progress.trackChanges, [id]: change },
  };
}

function adaptTrack(
  context: PlanContext,
  progress: PlanProgress,
  track: Track,
  setCount: number,
  session: Session,
): PlanProgress {
  const planned = getPrescription(progress.prescriptions, track);
  const outcome = judgeTrack(track, planned, setCount, session);
  const { performed, verdict } = outcome;
  if (performed.exercise.id !== planned.exercise.id && verdict !== 'missed')
    return applyChange(progress, {
      track,
      before: planned,
      after: performed,
      reason: 'variant-changed',
    });

  const streak = progress.trackStreaks[track.id] ?? NO_STREAK;
  const decision = decideAdaptation(context, track, outcome, streak, session.effortRating);
  const after = decision.candidates.find((candidate) =>
    fitsWeek(context, progress, track, candidate),
  );
  const reason = !after && decision.candidates.length > 0 ? 'weekly-limit' : decision.reason;
  const change = { track, before: performed, after: after ?? performed, reason };
  return applyChange(progress, change, decision.streak);
}

/** Returns the layout of `session`, unless the plan's settings have changed since it started. */
function findSessionLayout({ plan, layouts }: PlanContext, session: Session) {
  if (Date.parse(session.startedAt) < Date.parse(plan.changedAt)) return undefined;
  return layouts.find(({ template }) => template.id === session.workoutId);
}

/** Returns the tracks that `session` was meant to train, or else those that it did train. */
export function listSessionTracks(context: PlanContext, session: Session): Track[] {
  const isTrained = ({ exercises }: Track) =>
    session.stepResults.some(
      ({ exerciseId, isWarmUp }) => !isWarmUp && exercises.some(({ id }) => id === exerciseId),
    );
  return findSessionLayout(context, session)?.tracks ?? context.tracks.filter(isTrained);
}

export function adaptTracks(
  context: PlanContext,
  progress: PlanProgress,
  session: Session,
): PlanProgress {
  const isLight = isLightWeek(progress.weekIndex);
  const layout = findSessionLayout(context, session);
  const volumeHistory = layout
    ? recordVolume(
        progress.volumeHistory,
        context.layouts.indexOf(layout),
        countReps(layout, progress.prescriptions, isLight),
      )
    : progress.volumeHistory;
  const setCount = layout ? getSetCount(layout, isLight) : 1;
  return listSessionTracks(context, session).reduce(
    (nextProgress, track) => adaptTrack(context, nextProgress, track, setCount, session),
    { ...progress, volumeHistory },
  );
}

export function applyFitnessTest(
  context: PlanContext,
  progress: PlanProgress,
  session: Session,
): PlanProgress {
  return context.tracks.reduce((nextProgress, track) => {
    const after = assessTrack(track, session);
    const before = getPrescription(progress.prescriptions, track);
    return after
      ? applyChange(nextProgress, { track, before, after, reason: 'test' })
      : nextProgress;
  }, progress);
}

export function stepBackTracks(context: PlanContext, progress: PlanProgress): PlanProgress {
  return context.tracks.reduce((nextProgress, track) => {
    const before = getPrescription(progress.prescriptions, track);
    const reachedAmount = before.target * BREAK_FRACTION;
    const after = listEasierPrescriptions(track, before, reachedAmount, context.weightUnit).at(-1);
    return applyChange(nextProgress, { track, before, after: after ?? before, reason: 'break' });
  }, progress);
}
