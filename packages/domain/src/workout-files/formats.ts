import { ImportError } from '../import-files/import-error';
import * as workouts from '../workouts';
import { DEFAULT_EMOM, DEFAULT_TABATA, type Step, type WorkoutDefinition } from '../workouts';
import { checkInteger, checkStepCount } from './create-sets';
import { type Entry, type Facts, getDurationSec } from './entry';

const getWorkSec = (facts: Facts) => (facts.isWorkTime ? getDurationSec(facts) : undefined);

/** Returns the length of an AMRAP or EMOM. A small number without a unit is minutes. */
function getLengthSec(facts: Facts): number | undefined {
  const timeSec = facts.isWorkTime ? undefined : getDurationSec(facts);
  const isMinutes =
    facts.isTimeUnitMissing && timeSec && timeSec < workouts.AMRAP_CAP_SEC_RANGE.min;
  return facts.capSec ?? (isMinutes ? timeSec * 60 : timeSec);
}

/** Returns what each exercise of a format has unless it says otherwise. */
export function getFormatDefaults(facts: Facts): Facts {
  const { format, targets, restsSec, startReps } = facts;
  const hasReps = targets && !getDurationSec(facts);
  if (format !== 'tabata')
    return { targets: hasReps ? targets : [{ repCount: startReps }], restsSec };
  const durationSec = getWorkSec(facts) ?? DEFAULT_TABATA.workSec;
  return { targets: [{ durationSec }], restsSec: restsSec ?? [DEFAULT_TABATA.restSec] };
}

/** Restates a Tabata, EMOM or AMRAP within a workout as rounds, since only a workout has a clock. */
export function convertFormatToRounds(entry: Entry, memberCount: number): Entry {
  const { format, intervalSec = DEFAULT_EMOM.intervalSec, ...ownFacts } = entry.facts;
  if (!format || format === 'pyramid' || (format === 'amrap' && memberCount === 0)) return entry;
  const lengthSec = getLengthSec(ownFacts);
  const clock = { isWorkTime: format === 'tabata', isTimeUnitMissing: false };
  const facts = { ...ownFacts, ...getFormatDefaults(entry.facts), ...clock };
  const intervalCount =
    format === 'tabata' ? DEFAULT_TABATA.roundCount : (lengthSec ?? 0) / intervalSec;
  if (format !== 'amrap' && intervalCount > 0 && !facts.setCount)
    facts.roundCount ??= Math.ceil(intervalCount / Math.max(1, memberCount));
  const title = `${format.toUpperCase()}${lengthSec ? ` ${Math.round(lengthSec / 60)} min` : ''}`;
  const flag = `The ${title} is part of a workout, so it runs as plain steps.`;
  return { ...entry, facts, flags: [...entry.flags, flag], notes: [title, ...entry.notes] };
}

type Settings = Partial<WorkoutDefinition>;

function readPyramid({ startReps = 0, peakReps = 0, repIncrement = 1 }: Facts, steps: Step[]) {
  const { min, max } = workouts.PYRAMID_REPS_RANGE;
  checkInteger(startReps, { min, max }, 'reps at the start');
  checkInteger(peakReps, { min: startReps + 1, max }, 'reps at the peak');
  checkInteger(repIncrement, workouts.PYRAMID_INCREMENT_RANGE, 'reps a level');
  const pyramid = { startReps, peakReps, repIncrement };
  checkStepCount(workouts.computePyramidLevels(pyramid).length * steps.length);
  return pyramid;
}

/** Reads the settings of a workout's format, and adds a message to `flags` for each ambiguity. */
export function readFormat(facts: Facts, steps: Step[], flags: string[]): Settings {
  const { format, roundCount = facts.setCount } = facts;
  if (format === 'pyramid') return { format, pyramid: readPyramid(facts, steps) };
  const lengthSec = getLengthSec(facts);
  if (lengthSec !== undefined && facts.isTimeUnitMissing && format !== 'tabata')
    flags.push(`Its length has no unit and is read as ${lengthSec / 60} minutes.`);
  function fitRounds(count: number): number {
    if (count >= steps.length) return checkStepCount(count, 'rounds');
    flags.push('It has fewer rounds than exercises, so each round covers all of them.');
    return checkStepCount(count * steps.length, 'rounds');
  }

  if (format === 'tabata') {
    const { targetSec, plannedRepCount, isOpen, restSec = 0 } = steps[0] ?? {};
    const workSec =
      getWorkSec(facts) ?? (plannedRepCount || isOpen ? null : targetSec) ?? DEFAULT_TABATA.workSec;
    checkInteger(workSec, workouts.TABATA_WORK_SEC_RANGE, 'seconds of work');
    checkInteger(restSec, workouts.TABATA_REST_SEC_RANGE, 'seconds of rest');
    if (steps.some((step) => step.targetSec !== workSec || step.restSec !== restSec))
      flags.push(`Every round is ${workSec} s of work and ${restSec} s of rest.`);
    const count = roundCount ?? DEFAULT_TABATA.roundCount;
    return { format, tabata: { workSec, restSec, roundCount: fitRounds(count) } };
  }
  if (format === 'emom') {
    const intervalSec = facts.intervalSec ?? getWorkSec(facts) ?? DEFAULT_EMOM.intervalSec;
    checkInteger(intervalSec, workouts.EMOM_INTERVAL_SEC_RANGE, 'seconds an interval');
    if (!lengthSec && (!roundCount || steps.length > 1))
      flags.push('The EMOM states no length. Check its number of rounds.');
    const count = lengthSec ? Math.ceil(lengthSec / intervalSec) : (roundCount ?? steps.length);
    return { format, emom: { intervalSec, roundCount: fitRounds(count) } };
  }
  if (lengthSec === undefined) throw new ImportError('The AMRAP has no time cap.');
  return { format, amrapCapSec: checkInteger(lengthSec, workouts.AMRAP_CAP_SEC_RANGE, 'seconds') };
}
