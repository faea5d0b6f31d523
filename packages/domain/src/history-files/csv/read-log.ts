import { formatNumber } from '../../common/numbers';
import { truncateText } from '../../common/truncate-text';
import { CUSTOM_NAME_MAX_LENGTH } from '../../exercises/custom-exercise';
import { catchImportError, ImportError, type Progress, quoteText } from '../../import-files';
import { MAX_STEP_RESULT_COUNT } from '../../sessions/session';
import { NAME_LENGTH_RANGE, NOTE_MAX_LENGTH } from '../../workouts/workout';
import {
  MAX_ACTIVITY_DURATION_SEC,
  MAX_SKIPPED_ROW_COUNT,
  MAX_WORKOUT_DURATION_SEC,
} from '../limits';
import type { History, LoggedSession } from '../types';
import { createCellGetter, type GetCell, isOwnExport } from './cells';
import { findLayout, type Layout } from './columns';
import { CONTINUED_SET_TYPE } from '../../history-export/export-history';
import { inferDateOrder } from './file-time';
import { interleaveSupersets } from './interleave-supersets';
import { readDetails, readElapsedSec, readStart } from './read-session';
import { hasUnexplainedTime, isAnnotationRow, readExerciseName, readSet } from './read-set';
import { parseRows } from './rows';

const NO_HEADER_MESSAGE =
  'The file has no header with a date, an exercise and reps. Choose the CSV export of Strong, Hevy or FitNotes.';
const ROWS_PER_STEP = 50;
const MAX_LOAD_COUNT = 1000;

/** Collects rows into sessions. `reportAdjustment` reports a value that was changed. */
function createLog(layout: Layout, reportAdjustment: (reason: string) => void) {
  const sessionsByKey = new Map<string, LoggedSession>();
  /** The notes of "Note" rows that precede the first set of their exercise. */
  const pendingNotesByKey = new Map<string, string | undefined>();
  const unreportedHeaders = new Map(isOwnExport(layout) ? [] : layout.unreadHeaders);
  const reportedReasons = new Set<string>();
  let previousExerciseKey = '';
  let previousNote = '';

  /** Reports a reading that applies to many rows, at the first of them. */
  function reportOnce(reason: string): void {
    if (!reportedReasons.has(reason)) reportAdjustment(reason);
    reportedReasons.add(reason);
  }

  function fitText(text: string, maxLength: number, label: string): string {
    if (text.length > maxLength)
      reportAdjustment(`The ${label} is cut to ${maxLength} characters.`);
    return truncateText(text, maxLength);
  }

  function joinNotes(...notes: (string | undefined)[]): string | undefined {
    const text = notes.filter(Boolean).join('\n');
    // Strong writes a line break as a backslash and an n.
    return (
      fitText(isOwnExport(layout) ? text : text.replaceAll('\\n', '\n'), NOTE_MAX_LENGTH, 'note') ||
      undefined
    );
  }

  function createSession(getCell: GetCell): LoggedSession {
    const start = readStart(getCell, reportOnce);
    const details = isOwnExport(layout) ? readDetails(getCell) : undefined;
    let elapsedSec = readElapsedSec(getCell, start, reportOnce);
    const durationCell = getCell('workoutDuration') || getCell('end');
    if (elapsedSec === null && /\d/.test(durationCell))
      reportAdjustment(
        `The duration or end, ${quoteText(durationCell)}, cannot be read and is left out.`,
      );
    if (
      elapsedSec !== null &&
      elapsedSec > (details ? MAX_ACTIVITY_DURATION_SEC : MAX_WORKOUT_DURATION_SEC)
    ) {
      reportAdjustment(
        `A duration of ${Math.round(elapsedSec / 3600)} hours is left out. The sets are imported.`,
      );
      elapsedSec = null;
    }
    const title = fitText(getCell('title'), NAME_LENGTH_RANGE.max, "workout's name") || null;
    return { start, elapsedSec, title, sets: [], details };
  }

  function reportUnreadColumns(cells: string[]): void {
    for (const [index, header] of unreportedHeaders) {
      if (/^[\s0.,]*$/.test(cells[index] ?? '')) continue;
      reportAdjustment(`The column ${quoteText(header)} is left out.`);
      unreportedHeaders.delete(index);
    }
  }

  function addRow(cells: string[]): void {
    const getCell = createCellGetter(layout, cells);
    reportUnreadColumns(cells);
    const sessionKey = `${getCell('start')}\n${getCell('title')}`;
    const session = sessionsByKey.get(sessionKey) ?? createSession(getCell);
    sessionsByKey.set(sessionKey, session);
    session.note ??= joinNotes(getCell('workoutNote'));
    if (session.details && getCell('exercise') === '') return;
    const exerciseKey = `${sessionKey}\n${getCell('exercise')}`;
    const pendingNote = pendingNotesByKey.get(exerciseKey);
    const previousSet = session.sets.at(-1);
    if (isAnnotationRow(getCell)) {
      if (hasUnexplainedTime(getCell))
        reportOnce(
          `Timed rows with the set order ${quoteText(getCell('setOrder'))} are left out as rest timers. Number them if they are sets.`,
        );
      if (previousSet && previousExerciseKey === exerciseKey)
        previousSet.note = joinNotes(previousSet.note, getCell('note'));
      else pendingNotesByKey.set(exerciseKey, joinNotes(pendingNote, getCell('note')));
      return;
    }

    const exerciseName = fitText(
      readExerciseName(getCell),
      CUSTOM_NAME_MAX_LENGTH,
      "exercise's name",
    );
    const set = readSet(getCell, layout, exerciseName, reportAdjustment);
    if (
      getCell('setType') === CONTINUED_SET_TYPE &&
      previousSet &&
      previousSet.loads.length < MAX_LOAD_COUNT
    ) {
      previousSet.loads.push(...set.loads);
      return;
    }
    if (session.sets.length === MAX_STEP_RESULT_COUNT)
      throw new ImportError(`A session holds at most ${formatNumber(MAX_STEP_RESULT_COUNT)} sets.`);

    // Hevy repeats an exercise's note on each of its rows.
    const isRepeatedNote =
      exerciseKey === previousExerciseKey &&
      getCell('note') === previousNote &&
      !isOwnExport(layout);
    session.sets.push({
      ...set,
      note: joinNotes(pendingNote, isRepeatedNote ? '' : getCell('note'), set.note),
    });
    previousExerciseKey = exerciseKey;
    previousNote = getCell('note');
    pendingNotesByKey.delete(exerciseKey);
  }

  return {
    addRow,
    listSessions: () =>
      [...sessionsByKey.values()].filter(({ sets, details }) => sets.length > 0 || details),
  };
}

/** Settles the order of day and month for the whole file, if one of its dates shows it. */
function applyDateOrder(sessions: LoggedSession[]): void {
  const dateOrder = inferDateOrder(sessions.map(({ start }) => start));
  if (dateOrder === null) return;
  for (const { start } of sessions) {
    const timeMs = start.timesMs[dateOrder];
    start.timesMs = { dayFirst: timeMs, monthFirst: timeMs };
  }
}

const normalizeLineEnds = (text: string) => text.replace(/\r\n?/g, '\n');

export function hasLogHeader(text: string): boolean {
  return findLayout(normalizeLineEnds(text)) !== null;
}

/** Reads a CSV export of Strong, Hevy, FitNotes or this app. */
export function* readLog(file: string, fileText: string): Progress<History> {
  const text = normalizeLineEnds(fileText);
  const layout = findLayout(text);
  if (layout === null) throw new ImportError(NO_HEADER_MESSAGE);

  const history: History = {
    sessions: [],
    activities: [],
    skippedEntries: [],
    adjustedEntries: [],
  };
  let lineNumber = 0;
  let rowCount = 0;
  const log = createLog(layout, (reason) =>
    history.adjustedEntries.push({ file, lineNumber, reason }),
  );
  for (const row of parseRows(text, layout.delimiter)) {
    lineNumber = row.lineNumber;
    rowCount += 1;
    if (rowCount % ROWS_PER_STEP === 0) yield row.endOffset / text.length;
    if (lineNumber <= layout.headerLineNumber || row.cells.every((cell) => cell.trim() === ''))
      continue;
    const error = catchImportError(() => log.addRow(row.cells));
    if (!error) continue;
    if (
      history.skippedEntries.push({ file, lineNumber, reason: error.message }) >
      MAX_SKIPPED_ROW_COUNT
    )
      throw new ImportError(
        `More than ${formatNumber(MAX_SKIPPED_ROW_COUNT)} rows cannot be read. ${error.message}`,
        lineNumber,
      );
  }

  history.sessions = log.listSessions();
  if (history.sessions.length === 0) {
    const [firstSkipped] = history.skippedEntries;
    throw new ImportError(
      firstSkipped?.reason ?? 'The file has a header but no sets.',
      firstSkipped?.lineNumber,
    );
  }
  applyDateOrder(history.sessions);
  if (!isOwnExport(layout))
    for (const session of history.sessions) session.sets = interleaveSupersets(session.sets);
  return history;
}
