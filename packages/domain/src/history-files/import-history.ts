import { type Progress, readFiles, scaleProgress, type SkippedEntry } from '../import-files';
import { type LoggedExercise, matchExercises } from './exercise-matches';
import { hasHistoryExtension, mergeHistories, readHistoryFile } from './read-history';
import type { History } from './types';

export interface HistoryPreview {
  history: History;
  exercises: LoggedExercise[];
}

/** The share of an import's progress that reading takes. Matching the exercises takes the rest. */
export const READING_FRACTION = 0.9;

export function* createHistoryPreview(
  histories: readonly History[],
  skippedFiles: readonly SkippedEntry[],
): Progress<HistoryPreview> {
  const history = mergeHistories(histories);
  history.skippedEntries.unshift(...skippedFiles);
  return {
    history,
    exercises: yield* scaleProgress(
      matchExercises(history),
      READING_FRACTION,
      1 - READING_FRACTION,
    ),
  };
}

/** Reads a log, an activity or a zip of them. Bad input gives `{ error }`; it never throws. */
export function* importHistory(
  name: string,
  bytes: Uint8Array,
): Progress<HistoryPreview | { error: string }> {
  const reading = readFiles(name, bytes, {
    findSkipReason: (entryName) =>
      hasHistoryExtension(entryName) ? null : 'It is not a CSV, GPX, TCX or FIT file.',
    readFile: readHistoryFile,
  });
  const result = yield* scaleProgress(reading, 0, READING_FRACTION);
  return 'error' in result
    ? result
    : yield* createHistoryPreview(result.contents, result.skippedFiles);
}
