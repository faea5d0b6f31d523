import { z } from 'zod';

import { idSchema } from '../common/schemas';
import { competitionStateSchema } from './state';

export const LEADERBOARD_ROW_COUNT = 50;

export const entryResultSchema = z.object({
  /** Reps, metres, seconds or points, by the competition's metric. */
  metricValue: z.int(),
  hasManualReps: z.boolean(),
  hasImportedActivity: z.boolean(),
});
export type EntryResult = z.infer<typeof entryResultSchema>;

const leaderboardRowSchema = entryResultSchema.extend({
  userId: idSchema,
  displayName: z.string(),
  /** Set across a block. `userId` and `displayName` are then placeholders. */
  isAnonymous: z.boolean().optional(),
  rank: z.int(),
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

/** The part of a leaderboard that is the same for every viewer. */
export const leaderboardSchema = z.object({
  state: competitionStateSchema,
  /** See the competition's `revision`. */
  revision: z.int(),
  participantCount: z.int(),
  rows: z.array(leaderboardRowSchema),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

/** One user's result and rank, at any depth of the leaderboard. */
export const standingSchema = entryResultSchema.extend({
  rank: z.int(),
  /** The nearest better rank and its value. Null at rank 1. */
  next: z.object({ rank: z.int(), metricValue: z.int() }).nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

/** What a session is worth in one competition. */
export const sessionEntrySchema = z.object({
  competitionId: idSchema,
  /** `superseded`: a better entry counts instead. `removed`: by the organiser. */
  status: z.enum(['counted', 'superseded', 'removed']),
  metricValue: z.int().nullable(),
});
export type SessionEntry = z.infer<typeof sessionEntrySchema>;
