import { z } from 'zod';

export const competitionStateSchema = z.enum(['draft', 'upcoming', 'live', 'closed', 'cancelled']);
export type CompetitionState = z.infer<typeof competitionStateSchema>;

export interface CompetitionSchedule {
  state: CompetitionState;
  startsAt: string;
  endsAt: string;
}

/**
 * Returns the state at `nowMs`. A stored or cached `state` can lag behind the clock, so the result
 * is the later of the two. A competition is live from `startsAt` until just before `endsAt`.
 */
export function getCompetitionState(
  schedule: CompetitionSchedule,
  nowMs: number,
): CompetitionState {
  if (!isOpenState(schedule.state)) return schedule.state;
  if (nowMs >= Date.parse(schedule.endsAt)) return 'closed';
  return nowMs >= Date.parse(schedule.startsAt) ? 'live' : schedule.state;
}

/** Returns whether users can join, leave and be invited in `state`. */
export function isOpenState(state: CompetitionState): boolean {
  return state === 'upcoming' || state === 'live';
}
