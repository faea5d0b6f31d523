import Papa from 'papaparse';

import { getExerciseName } from '../exercises/exercise-reference';
import { isSetDone } from '../sessions/activity';
import type { Session, StepResult } from '../sessions/session';
import { computeRepCount } from '../sessions/totals';
import { FORMULA_PATTERN } from './formula-escape';

/** Marks a row with further reps of the set above it, at another weight. */
export const CONTINUED_SET_TYPE = 'continued';

const HEADERS = [
  'Start time',
  'End time',
  'Activity',
  'Workout name',
  'Workout notes',
  'Active seconds',
  'Session distance (meters)',
  'Score',
  'Average heart rate',
  'Maximum heart rate',
  'Heart rate zone seconds',
  'Exercise',
  'Exercise id',
  'Exercise type',
  'Superset id',
  'Set type',
  'Weight (kg)',
  'Reps',
  'Seconds',
  'RPE',
  'Notes',
];

type Cell = string | number | null | undefined;

function listSetRows(result: StepResult): Cell[][] {
  const unloadedRepCount = result.repCount - computeRepCount(result.weightEntries);
  const loads = result.weightEntries.filter(
    ({ repCount }) => repCount > 0 || result.repCount === 0,
  );
  const hasUnloadedPart = unloadedRepCount > 0 || loads.length === 0;
  const parts = [
    ...(hasUnloadedPart ? [{ weightKg: null, repCount: unloadedRepCount }] : []),
    ...loads,
  ];
  const exerciseCells = [
    getExerciseName(result),
    result.exerciseId,
    result.customTraits?.type,
    result.supersetId,
  ];
  const setType = result.isWarmUp ? 'warmup' : 'normal';
  return parts.map(({ weightKg, repCount }, index) =>
    index === 0
      ? [...exerciseCells, setType, weightKg, repCount, result.durationSec, result.rpe, result.note]
      : [...exerciseCells, CONTINUED_SET_TYPE, weightKg, repCount],
  );
}

function listSessionRows(session: Session): Cell[][] {
  const sessionCells = [
    session.startedAt,
    session.endedAt,
    session.kind === 'bubble' ? `bubble ${session.gameMode ?? 'full-body'}` : session.sport,
    session.workoutName,
    session.note,
    session.activeSec,
    session.distanceM,
    session.score,
    session.hrAvg,
    session.hrMax,
    session.hrZoneSec.join(' '),
  ];
  // An imported set that has only a distance keeps it in its note.
  const setRows = session.stepResults
    .filter((result) => isSetDone(result) || result.note)
    .flatMap(listSetRows);
  return (setRows.length > 0 ? setRows : [[]]).map((setCells) => [...sessionCells, ...setCells]);
}

function formatRows(rows: Cell[][]): string {
  const paddedRows = rows.map((cells) => HEADERS.map((_, index) => cells[index]));
  return `${Papa.unparse(paddedRows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatCsvHeader(): string {
  return `\uFEFF${formatRows([HEADERS])}`;
}

/** Formats a row for each set, and one for a session without sets. */
export function formatCsvSession(session: Session): string {
  return formatRows(listSessionRows(session));
}
