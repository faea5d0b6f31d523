import { ApiError } from '../api/errors';
import {
  type CompetitionRules,
  competitionRulesSchema,
  type CompetitionSettings,
} from './competition';
import { createCompetitionError } from './errors';
import { findSettingsViolations } from './settings';
import { type CompetitionSchedule, type CompetitionState, getCompetitionState } from './state';

type StoredCompetition = CompetitionSettings & { state: CompetitionState };

/** Throws unless the competition is a draft, upcoming or live at `nowMs`. */
export function assertNotEnded(schedule: CompetitionSchedule, nowMs: number): void {
  const state = getCompetitionState(schedule, nowMs);
  if (state === 'closed') {
    throw createCompetitionError('competition_closed', `competition ended at ${schedule.endsAt}`);
  }
  if (state === 'cancelled') {
    throw createCompetitionError('competition_cancelled', 'competition was cancelled by its owner');
  }
}

/** Throws unless the competition accepts entries at `nowMs`. */
export function assertLive(schedule: CompetitionSchedule, nowMs: number): void {
  assertNotEnded(schedule, nowMs);
  const state = getCompetitionState(schedule, nowMs);
  if (state !== 'live') {
    throw createCompetitionError('competition_not_started', `competition state is ${state}`);
  }
}

/** Serialises the rules with a fixed key order and timestamp format, for comparison. */
function serializeRules(rules: CompetitionRules): string {
  return JSON.stringify({
    ...competitionRulesSchema.parse(rules),
    startsAt: Date.parse(rules.startsAt),
    endsAt: Date.parse(rules.endsAt),
  });
}

function getLaterTimestamp(first: string, second: string): string {
  return Date.parse(first) > Date.parse(second) ? first : second;
}

/** Returns the competition to store for a save request, or throws the `ApiError` that rejects it. */
export function resolveCompetitionSave(
  existing: StoredCompetition | undefined,
  { settings, isDraft }: { settings: CompetitionSettings; isDraft: boolean },
  nowMs: number,
): StoredCompetition {
  const previousState = existing ? getCompetitionState(existing, nowMs) : 'draft';
  if (existing) assertNotEnded(existing, nowMs);
  if (isDraft && previousState !== 'draft') {
    throw createCompetitionError('competition_published', 'isDraft must be false once published');
  }
  if (existing && previousState === 'live') {
    // A repeated publication still holds the start from before it was moved to the present.
    const liveSettings = {
      ...settings,
      startsAt: getLaterTimestamp(settings.startsAt, existing.startsAt),
    };
    if (serializeRules(existing) !== serializeRules(liveSettings)) {
      throw createCompetitionError('rules_locked', 'only title and location can change once live');
    }
    return { ...liveSettings, state: 'live' };
  }

  const [violation] = findSettingsViolations(settings, nowMs);
  if (violation) {
    const message = `settings.${violation.field} violates the rule ${violation.rule}`;
    throw new ApiError(400, 'invalid_request', message);
  }
  if (isDraft) return { ...settings, state: 'draft' };
  if (Date.parse(settings.startsAt) > nowMs) return { ...settings, state: 'upcoming' };
  // A start in the past would admit sessions from before anybody knew of the competition.
  return { ...settings, startsAt: new Date(nowMs).toISOString(), state: 'live' };
}
