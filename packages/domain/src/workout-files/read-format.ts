import { parseDecimal } from '../common/numbers';
import { DEFAULT_TABATA } from '../workouts/create-workout';
import {
  AMRAP_CAP_SEC_RANGE,
  LEVEL_SCALE_RANGE,
  PYRAMID_INCREMENT_RANGE,
  PYRAMID_REPS_RANGE,
  TABATA_REST_SEC_RANGE,
  TABATA_ROUND_COUNT_RANGE,
  TABATA_WORK_SEC_RANGE,
  type WorkoutDefinition,
} from '../workouts/workout';
import type { Scope } from './entry';
import { ImportError } from './import-result';
import { isBareNumber } from './quantities';
import { isInRange, quotePair, readCount, readDurationSec } from './read-values';
import { createTextPair, findPair, findText, formatValue, type Pair } from './tree';

export type FormatSettings = Pick<WorkoutDefinition, 'format'> &
  Partial<Pick<WorkoutDefinition, 'tabata' | 'amrapCapSec' | 'pyramid'>>;

function readTabata(pairs: readonly Pair[]): FormatSettings {
  const workPair = findPair(pairs, 'work');
  const restPair = findPair(pairs, 'rest');
  const roundsPair = findPair(pairs, 'rounds') ?? findPair(pairs, 'sets');
  const tabata = {
    workSec: workPair ? readDurationSec(workPair, TABATA_WORK_SEC_RANGE) : DEFAULT_TABATA.workSec,
    restSec: restPair ? readDurationSec(restPair, TABATA_REST_SEC_RANGE) : DEFAULT_TABATA.restSec,
    roundCount: roundsPair
      ? readCount(roundsPair, TABATA_ROUND_COUNT_RANGE)
      : DEFAULT_TABATA.roundCount,
  };
  return { format: 'tabata', tabata };
}

/** Finds the cap in a `type` such as "AMRAP 20" or "12 min AMRAP". */
function findCapInType(pairs: readonly Pair[]): Pair | undefined {
  const typePair = findPair(pairs, 'type');
  if (typePair === undefined) return undefined;
  const capText = /\d[\d:.]*(\s*(min|sec))?/i.exec(formatValue(typePair.value))?.[0];
  return capText ? createTextPair('time cap', capText, typePair.lineNumber) : undefined;
}

function readAmrap(pairs: readonly Pair[], scope: Scope): FormatSettings {
  const amrapPair = pairs.find(({ field, value }) => field === 'amrap' && value.kind === 'text');
  const capPair =
    findPair(pairs, 'timeCap') ?? findPair(pairs, 'duration') ?? amrapPair ?? findCapInType(pairs);
  if (capPair === undefined) throw new ImportError('The AMRAP has no time cap.');
  const capText = formatValue(capPair.value);
  const isInMinutes =
    capPair.unit === null &&
    isBareNumber(capText) &&
    (parseDecimal(capText) ?? 0) < AMRAP_CAP_SEC_RANGE.min;
  if (isInMinutes)
    scope.addConversion(
      capPair.lineNumber,
      `${quotePair(capPair)} has no unit and is read as minutes.`,
    );
  return {
    format: 'amrap',
    amrapCapSec: readDurationSec(
      isInMinutes ? { ...capPair, unit: 'min' } : capPair,
      AMRAP_CAP_SEC_RANGE,
    ),
  };
}

function readPyramid(pairs: readonly Pair[], startPair: Pair, peakPair: Pair): FormatSettings {
  const incrementPair = findPair(pairs, 'repIncrement');
  const pyramid = {
    startReps: readCount(startPair, PYRAMID_REPS_RANGE),
    peakReps: readCount(peakPair, PYRAMID_REPS_RANGE),
    repIncrement: incrementPair ? readCount(incrementPair, PYRAMID_INCREMENT_RANGE) : 1,
  };
  if (pyramid.peakReps <= pyramid.startReps)
    throw new ImportError('The pyramid’s peak is not above its start.', peakPair.lineNumber);
  return { format: 'pyramid', pyramid };
}

/** `pairs` are the workout's settings, without its sections. */
export function readFormat(pairs: readonly Pair[], scope: Scope): FormatSettings {
  const typeText = pairs
    .filter(({ field }) => field === 'type')
    .map(({ value }) => formatValue(value))
    .join(' ')
    .normalize('NFKC')
    .toLowerCase();
  const isFormat = (format: 'tabata' | 'amrap' | 'pyramid') =>
    typeText.includes(format) ||
    (findPair(pairs, format) !== undefined && findText(pairs, format) !== 'false');

  if (isFormat('tabata')) return readTabata(pairs);
  if (isFormat('amrap')) return readAmrap(pairs, scope);
  const [startPair, peakPair] = [findPair(pairs, 'startReps'), findPair(pairs, 'peakReps')];
  // A pyramid without these settings lists its sets one by one, like a standard workout.
  if (isFormat('pyramid') && startPair && peakPair) return readPyramid(pairs, startPair, peakPair);
  if (typeText.includes('emom'))
    scope.addConversion(
      pairs[0]?.lineNumber ?? 1,
      'The EMOM runs as plain steps, without its minute clock.',
    );
  return { format: 'standard' };
}

export function readLevelScale(pairs: readonly Pair[]): number {
  const pair = findPair(pairs, 'levelScale');
  if (pair === undefined) return 1;
  const levelScale = parseDecimal(formatValue(pair.value));
  if (isInRange(levelScale, LEVEL_SCALE_RANGE)) return levelScale;
  throw new ImportError(
    `${quotePair(pair)} is not a number from ${LEVEL_SCALE_RANGE.min} to ${LEVEL_SCALE_RANGE.max}.`,
    pair.lineNumber,
  );
}
