import { z } from 'zod';

import {
  coordinatesSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  sportSchema,
  timestampSchema,
} from '../common/schemas';
import { exerciseReferenceSchema } from '../exercises/exercise-reference';
import { publicUserSchema } from '../friends/endpoints';
import { workoutDefinitionSchema } from '../workouts/workout';
import { standingSchema } from './leaderboard';
import { competitionStateSchema } from './state';

export const COMPETITION_TITLE_LENGTH_RANGE = { min: 2, max: 60 };
export const TARGET_DISTANCE_M_RANGE = { min: 400, max: 300_000 };
export const GOAL_VALUE_RANGE = { min: 1, max: 100_000_000 };

const metricSchema = z.enum(['reps', 'distance', 'time', 'score']);
export type Metric = z.infer<typeof metricSchema>;

/** `best` ranks each participant's best submitted session, and `total` the sum of all their sessions. */
const scoringSchema = z.enum(['best', 'total']);
export type Scoring = z.infer<typeof scoringSchema>;

const visibilitySchema = z.enum(['public', 'invite']);
export type Visibility = z.infer<typeof visibilitySchema>;

export const participantStatusSchema = z.enum(['invited', 'joined']);
export type ParticipantStatus = z.infer<typeof participantStatusSchema>;

/** A copy of a workout: editing or deleting the original leaves the competition unchanged. */
const linkedWorkoutSchema = workoutDefinitionSchema.safeExtend({ id: idSchema });
export type LinkedWorkout = z.infer<typeof linkedWorkoutSchema>;

/** The fields that cannot change once a competition is live. */
export const competitionRulesSchema = z.object({
  sport: sportSchema,
  metric: metricSchema,
  scoring: scoringSchema,
  /** The reps or metres that each participant of a `total` competition aims for. */
  goalValue: createIntegerSchema(GOAL_VALUE_RANGE).nullable(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  visibility: visibilitySchema,
  /** Restricts the `reps` metric to one exercise. */
  exerciseId: exerciseReferenceSchema.shape.exerciseId.nullable(),
  /** The distance over which a run or ride is timed. */
  targetDistanceM: createIntegerSchema(TARGET_DISTANCE_M_RANGE).nullable(),
  isCameraOnly: z.boolean(),
  isImportAllowed: z.boolean(),
  workout: linkedWorkoutSchema.nullable(),
});
export type CompetitionRules = z.infer<typeof competitionRulesSchema>;

/** Everything that the owner chooses. `findSettingsViolations` checks the combination. */
export const competitionSettingsSchema = competitionRulesSchema.extend({
  title: createTextSchema(COMPETITION_TITLE_LENGTH_RANGE.min, COMPETITION_TITLE_LENGTH_RANGE.max),
  location: coordinatesSchema.nullable(),
});
export type CompetitionSettings = z.infer<typeof competitionSettingsSchema>;

/** A competition as one user sees it. */
export const competitionSchema = competitionSettingsSchema.extend({
  id: idSchema,
  /** Null after the owner deleted their account. */
  owner: publicUserSchema.nullable(),
  state: competitionStateSchema,
  /** Increases with each edit of the settings. */
  revision: z.int(),
  participantCount: z.int(),
  /** Empty once the competition is published. */
  draftInviteeIds: z.array(idSchema),
  ownStatus: participantStatusSchema.nullable(),
  /** Null until the user has an entry, and after a cancellation. */
  ownStanding: standingSchema.nullable(),
  /** The `rank` of `ownStanding`. */
  ownRank: z.int().nullable(),
});
export type Competition = z.infer<typeof competitionSchema>;

/** The owner can always invite friends, and a participant can if the competition is public. */
export function canInviteFriends(
  competition: Pick<Competition, 'owner' | 'visibility' | 'ownStatus'>,
  userId: string,
): boolean {
  const { owner, visibility, ownStatus } = competition;
  return owner?.id === userId || (visibility === 'public' && ownStatus === 'joined');
}
