import {
  createHistoryPreview,
  hasHistoryExtension,
  type History,
  type HistoryPreview,
  isHistoryFile,
  READING_FRACTION,
  readHistoryFile,
} from '@fitness/domain/history-files';
import {
  type FileReader,
  type Progress,
  readFiles,
  scaleProgress,
} from '@fitness/domain/import-files';
import {
  type ImportPreview,
  mergeWorkoutFiles,
  WORKOUT_FILE_READER,
} from '@fitness/domain/workout-files';

/** A zip can hold both. At least one is set. */
export interface ImportContent {
  history: HistoryPreview | null;
  workouts: ImportPreview | null;
}

const FILE_READER: FileReader<History | ImportPreview> = {
  findSkipReason: (name) =>
    hasHistoryExtension(name) || WORKOUT_FILE_READER.findSkipReason(name) === null
      ? null
      : 'It is not a YAML, CSV, GPX, TCX or FIT file.',
  readFile: (name, bytes) =>
    isHistoryFile(name, bytes)
      ? readHistoryFile(name, bytes)
      : WORKOUT_FILE_READER.readFile(name, bytes),
};

/** Reads any file that the Import screen takes. */
export function* readImport(
  name: string,
  bytes: Uint8Array,
): Progress<ImportContent | { error: string }> {
  const result = yield* scaleProgress(readFiles(name, bytes, FILE_READER), 0, READING_FRACTION);
  if ('error' in result) return result;
  const histories = result.contents.filter((content) => 'sessions' in content);
  const workoutFiles = result.contents.filter((content) => 'workouts' in content);
  const hasHistory = histories.length > 0;
  return {
    history: hasHistory ? yield* createHistoryPreview(histories, result.skippedFiles) : null,
    workouts:
      workoutFiles.length > 0
        ? mergeWorkoutFiles(workoutFiles, hasHistory ? [] : result.skippedFiles)
        : null,
  };
}
