import { type CompetitionSettings, evaluateAttempt } from '@fitness/domain/competitions';
import type { RoutePoint, Session } from '@fitness/domain/sessions';

import { buildCompetitionSettings, buildRepSession, HOUR_MS } from '../competition-factories';

export const START = new Date('2026-03-04T12:00:00.000Z');
const NOW_MS = START.getTime() + HOUR_MS;

/** Returns the entry, or the rejection code. The default session is 40 squats in two minutes. */
export function evaluateTestAttempt(
  rules: Partial<CompetitionSettings>,
  fields: Partial<Session> = {},
  routePoints: RoutePoint[] = [],
) {
  const attempt = { session: buildRepSession(START, 40, fields), routePoints };
  const evaluation = evaluateAttempt(buildCompetitionSettings(START, rules), attempt, NOW_MS);
  return 'entry' in evaluation ? evaluation.entry : evaluation.rejectionCode;
}
