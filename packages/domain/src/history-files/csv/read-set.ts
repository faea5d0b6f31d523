import { formatNumber, parseDecimal } from '../../common/numbers';
import { truncateText } from '../../common/truncate-text';
import type { WeightUnit } from '../../common/units';
import { findExercise } from '../../exercises/catalogue/exercises';
import { CUSTOM_EXERCISE_TYPES } from '../../exercises/custom-exercise';
import { CUSTOM_EXERCISE_ID, type ExerciseReference } from '../../exercises/exercise-reference';
import { ImportError, quoteText } from '../../import-files';
import { ENTERED_REP_COUNT_RANGE, RPE_RANGE } from '../../sessions/session';
import { MAX_SET_DURATION_SEC } from '../limits';
import type { LoggedSet } from '../types';
import { type GetCell, isOwnExport, parseDurationSec, parseNumberCell } from './cells';
import type { Layout } from './columns';

const SET_MARKER_PATTERN = /^(\d.*|.?|warm[_ -]?up|failure|drop[_ -]?set)$/i;
const REST_TIMER_PATTERN = /^(rest( timer)?|ruhezeit)$/i;
const WARM_UP_PATTERN = /^(w|warm[_ -]?up)$/i;
const MAX_SUPERSET_ID_LENGTH = 40;

/** A file can have a column for each unit, and fill any of them. */
const WEIGHT_COLUMNS = [
  { column: 'weightKg', unit: 'kg' },
  { column: 'weightLb', unit: 'lb' },
  { column: 'weight', unit: null },
] as const;
const DISTANCE_COLUMNS = [
  { column: 'distanceKm', unit: 'km' },
  { column: 'distanceMi', unit: 'mi' },
  { column: 'distanceM', unit: 'm' },
  { column: 'distance', unit: '' },
] as const;

/** Strong writes rest timers and notes as rows, with a translated word in place of the set's number. */
export function isAnnotationRow(getCell: GetCell): boolean {
  return (
    !SET_MARKER_PATTERN.test(getCell('setOrder')) &&
    !parseDecimal(getCell('reps')) &&
    describeDistance(getCell) === null
  );
}

/** True for an annotation row that can be a timed set, or a rest timer in another language. */
export function hasUnexplainedTime(getCell: GetCell): boolean {
  return /[1-9]/.test(getCell('seconds')) && !REST_TIMER_PATTERN.test(getCell('setOrder'));
}

export function readExerciseName(getCell: GetCell): string {
  const equipment = getCell('equipment');
  const name = getCell('exercise').normalize().replace(/\s+/g, ' ');
  if (name === '') throw new ImportError('The row names no exercise.');
  const needsEquipment =
    !/^(none|other|)$/i.test(equipment) && !name.toLowerCase().includes(equipment.toLowerCase());
  return needsEquipment ? `${name} (${equipment})` : name;
}

function readExportedExercise(getCell: GetCell, name: string): ExerciseReference | undefined {
  const exerciseId = getCell('exerciseId');
  const exercise = findExercise(exerciseId);
  if (exercise) return { exerciseId, customName: exercise.name === name ? null : name };
  if (exerciseId !== CUSTOM_EXERCISE_ID) return undefined;
  const type = CUSTOM_EXERCISE_TYPES.find((candidate) => candidate === getCell('exerciseType'));
  const customTraits = type && { type, primaryMuscles: [], secondaryMuscles: [] };
  return { exerciseId, customName: name, ...(customTraits && { customTraits }) };
}

function readRepCount(getCell: GetCell): number {
  const repCount = parseNumberCell(getCell('reps'), 'rep count') ?? 0;
  if (repCount < 0 || repCount > ENTERED_REP_COUNT_RANGE.max)
    throw new ImportError(`${formatNumber(repCount)} reps looks like a typo.`);
  return repCount;
}

function readDurationSec(getCell: GetCell): number {
  const cell = getCell('seconds');
  const durationSec = cell === '' ? 0 : parseDurationSec(cell);
  if (durationSec === null) throw new ImportError(`The time, ${quoteText(cell)}, cannot be read.`);
  if (durationSec > MAX_SET_DURATION_SEC)
    throw new ImportError(`A set of ${quoteText(cell)} looks like a typo.`);
  return durationSec;
}

function findWeightUnit(text: string): WeightUnit | null {
  if (/kgs?\.?$/i.test(text)) return 'kg';
  return /lbs?\.?$/i.test(text) ? 'lb' : null;
}

function readWeight(getCell: GetCell) {
  const source = WEIGHT_COLUMNS.find(({ column }) => /[^0.,]/.test(getCell(column)));
  if (source === undefined) return { weight: null, unit: null };
  const cell = getCell(source.column);
  const cellUnit = findWeightUnit(cell);
  const weight = parseNumberCell(cell.replace(/ ?(kg|lb)s?\.?$/i, ''), 'weight');
  const isBodyMass =
    weight === parseDecimal(getCell('bodyWeight')) && /^none$/i.test(getCell('equipment'));
  if (!weight || isBodyMass) return { weight: null, unit: null };
  const unitCell = getCell('weightUnit');
  const unit = cellUnit ?? (unitCell === '' ? source.unit : findWeightUnit(unitCell));
  if (unitCell !== '' && unit === null)
    throw new ImportError(`The weight unit, ${quoteText(unitCell)}, is neither kg nor lb.`);
  return { weight, unit };
}

/** A set stores no distance, so it is kept as text. */
function describeDistance(getCell: GetCell): string | null {
  const source = DISTANCE_COLUMNS.find(({ column }) => /[1-9]/.test(getCell(column)));
  if (source === undefined) return null;
  const cell = getCell(source.column);
  const unit = /^(km|mi|m|ft|yd)/i.exec(getCell('distanceUnit') || source.unit)?.[0];
  return `Distance: ${parseDecimal(cell) ?? cell}${unit ? ` ${unit}` : ''}`;
}

/** Returns the set without the row's own note. Throws `ImportError` if the row is not a set. */
export function readSet(
  getCell: GetCell,
  layout: Layout,
  exerciseName: string,
  reportAdjustment: (reason: string) => void,
): LoggedSet {
  if (/^not ?started$/i.test(getCell('status'))) throw new ImportError('The set was not started.');
  const statedRepCount = readRepCount(getCell);
  const repCount = Math.floor(statedRepCount);
  const durationSec = readDurationSec(getCell);
  const distanceText = describeDistance(getCell);
  const isExportedNote = isOwnExport(layout) && getCell('note') !== '';
  if (repCount === 0 && durationSec === 0 && distanceText === null && !isExportedNote)
    throw new ImportError('The row has no reps, time or distance.');
  const load = { repCount, ...readWeight(getCell) };
  if (repCount !== statedRepCount)
    reportAdjustment(`${statedRepCount} reps are rounded down to ${repCount}.`);
  const rpe = parseDecimal(getCell('rpe')) ?? 0;
  return {
    exerciseName,
    exercise: readExportedExercise(getCell, exerciseName),
    loads: [load],
    durationSec,
    isWarmUp:
      WARM_UP_PATTERN.test(getCell('setOrder') || getCell('setType')) ||
      /^(true|1|yes)$/i.test(getCell('isWarmUp')),
    rpe: rpe >= RPE_RANGE.min && rpe <= RPE_RANGE.max ? rpe : undefined,
    note: distanceText ?? undefined,
    supersetId: truncateText(getCell('superset'), MAX_SUPERSET_ID_LENGTH) || undefined,
  };
}
