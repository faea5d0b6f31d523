import { hasActivity } from '../sessions/activity';
import type { Session } from '../sessions/session';

const HABIT_SESSION_COUNT = 5;

/**
 * Returns the run or ride to repeat for a user whose latest sessions were all outdoor, or null.
 *
 * @param recentSessions Finished sessions, latest first.
 */
export function suggestOutdoorSession(recentSessions: readonly Session[]): Session | null {
  const sessions = recentSessions.filter(hasActivity).slice(0, HABIT_SESSION_COUNT);
  return sessions.every(({ kind }) => kind === 'outdoor') ? (sessions[0] ?? null) : null;
}
