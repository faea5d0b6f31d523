import type { CompetitionErrorCode } from '@fitness/domain/competitions';

import { getErrorMessage } from '@/ui/error-message';

export const COMPETITION_ERROR_TEXTS: Record<CompetitionErrorCode, string> = {
  competition_closed: 'Competition closed',
  competition_cancelled: 'The organiser cancelled this competition.',
  competition_not_started: 'This competition has not started yet.',
  competition_published: 'This competition is already published.',
  competition_limit_reached: 'You organise too many competitions. End or delete one first.',
  rules_locked: 'The competition is live now, so its rules cannot change.',
  not_joined: 'Join the competition first.',
  removed_by_organiser: 'The organiser removed you from this competition.',
  not_a_friend: 'Only your friends can be invited.',
  session_not_found: 'This session has not synced yet. Check Sync in your profile.',
  session_not_finished: 'The session was too short to count.',
  session_outside_period: 'The session did not start while the competition was live.',
  sport_mismatch: 'The session is of a different sport.',
  workout_mismatch: 'The session must follow the competition’s workout exactly.',
  workout_incomplete: 'Every step must be completed, with none skipped.',
  clock_paused: 'The workout’s clock was paused or turned back.',
  timing_changed: 'A rest or a timed step was longer or shorter than the workout sets.',
  reps_invalid: 'Too few reps met the competition standard.',
  import_not_allowed: 'Imported sessions do not count in this competition.',
  route_required: 'Only a session with a GPS route counts.',
  entry_removed: 'The organiser removed this entry.',
  result_changed: 'This result has changed since you opened it. Check the new one first.',
  game_mismatch: 'Only the full-body bubble game counts.',
  camera_reps_required: 'Only reps that the camera counted are accepted.',
  distance_too_short: 'The session is shorter than the competition’s distance.',
  no_result: 'Nothing in this session counts toward the competition.',
  implausible_session: 'This result is faster than is possible, or the phone’s clock is wrong.',
};

export function getCompetitionErrorText(error: unknown): string {
  return getErrorMessage(error, COMPETITION_ERROR_TEXTS);
}
