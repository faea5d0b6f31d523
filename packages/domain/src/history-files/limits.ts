/** A longer workout had a timer that nobody stopped. */
export const MAX_WORKOUT_DURATION_SEC = 8 * 3600;
export const MAX_SET_DURATION_SEC = 24 * 3600;
export const MAX_ACTIVITY_DURATION_SEC = 30 * 24 * 3600;
export const MAX_ACTIVITY_DISTANCE_M = 10_000_000;
export const MAX_ROW_LENGTH = 32 * 1024;
/** A file with more unreadable rows is not a training log. */
export const MAX_SKIPPED_ROW_COUNT = 10_000;
