import { ApiError } from '../api/errors';

/** The reasons for which a session does not count in a competition. */
export type SessionRejectionCode =
  | 'session_not_finished'
  | 'session_outside_period'
  | 'sport_mismatch'
  | 'workout_mismatch'
  | 'workout_incomplete'
  | 'clock_paused'
  | 'timing_changed'
  | 'reps_invalid'
  | 'import_not_allowed'
  | 'route_required'
  | 'game_mismatch'
  | 'camera_reps_required'
  | 'distance_too_short'
  | 'no_result'
  | 'implausible_session';

export type CompetitionErrorCode =
  | SessionRejectionCode
  | 'competition_not_started'
  | 'competition_closed'
  | 'competition_cancelled'
  | 'competition_published'
  | 'competition_limit_reached'
  | 'rules_locked'
  | 'not_joined'
  | 'entry_removed'
  | 'result_changed'
  | 'not_a_friend'
  | 'removed_by_organiser'
  | 'session_not_found';

export function createCompetitionError(errorCode: CompetitionErrorCode, message: string): ApiError {
  return new ApiError(409, errorCode, message);
}

export function createCompetitionNotFoundError(competitionId: string): ApiError {
  return new ApiError(404, 'not_found', `competition ${competitionId} does not exist`);
}
