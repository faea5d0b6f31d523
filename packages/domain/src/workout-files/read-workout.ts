import { createWorkoutDefinition } from '../workouts/create-workout';
import {
  REST_SEC_RANGE,
  type Step,
  STEP_COUNT_RANGE,
  workoutDefinitionSchema,
} from '../workouts/workout';
import { type Item, type Scope, StepLimitError } from './entry';
import { type Conversion, type ImportedWorkout, ImportError } from './import-result';
import { isInterleavedType, readEntries, repeatRounds } from './read-entries';
import { readFormat, readLevelScale } from './read-format';
import { readRepeatCount } from './read-values';
import { fitName } from './resolve-name';
import { createPair, findPair, getPairs, isBlank, type Pair } from './tree';

const STEP_LIMIT_MESSAGE = `It has more than ${STEP_COUNT_RANGE.max} steps, which is the limit.`;

/** Returns whether `pair` holds entries of a workout. */
export function isSection({ field, value }: Pair): boolean {
  if (field === 'steps')
    return !isBlank(value) && (value.kind !== 'text' || !/^\d+$/.test(value.text));
  if (field === 'bookend') return value.kind !== 'text' || /\d/.test(value.text);
  return (
    (field === 'interleaved' || field === 'rounds' || field === 'sets') && value.kind !== 'text'
  );
}

/** A list under an unknown key, such as `accessories`, is read too, so that it is not lost silently. */
function isUnknownSection({ field, value }: Pair): boolean {
  return (
    field === null &&
    value.kind === 'list' &&
    value.items.some(
      (item) =>
        item.kind === 'map' ||
        (item.kind === 'text' && /\d.*[a-z]|[a-z].*\d/i.test(item.text.slice(0, 80))),
    )
  );
}

/** Wraps a section in the entry `{key: value}`, unless it is a plain list of entries. */
function getSectionNode(pair: Pair) {
  const isPlain = pair.field === 'steps' || pair.field === 'sets' || pair.value.kind === 'list';
  return isPlain && pair.field !== 'interleaved'
    ? pair.value
    : ({
        kind: 'map',
        pairs: [pair],
        lineNumber: pair.lineNumber,
        nodeCount: 1,
      } as const satisfies Pair['value']);
}

function readStandardItems(
  pairs: readonly Pair[],
  sections: readonly Pair[],
  scope: Scope,
): Item[] {
  const roundsPair = pairs.find(
    ({ field, value }) =>
      (field === 'rounds' || field === 'interleaved' || field === 'sets') &&
      value.kind === 'text' &&
      /^\d/.test(value.text),
  );
  const workPair = findPair(pairs, 'work');
  const restPair = findPair(pairs, 'rest');
  // A workout's `rest` separates its rounds if it has any, and otherwise its exercises.
  const isRoundRest = roundsPair !== undefined && workPair === undefined;
  const stepRestPair =
    findPair(pairs, 'restBetweenExercises') ?? (isRoundRest ? undefined : restPair);
  const roundRestPair = findPair(pairs, 'restAfter') ?? (isRoundRest ? restPair : undefined);
  const defaults = [workPair, stepRestPair && { ...stepRestPair, field: 'rest' as const }].filter(
    (pair) => pair !== undefined,
  );

  return sections.flatMap((section) => {
    if (section.field === 'bookend') return readEntries(getSectionNode(section), scope).flat();
    const sets = readEntries(getSectionNode(section), {
      ...scope,
      defaults,
      isInterleaved: isInterleavedType(pairs),
    });
    const roundCount = readRepeatCount(roundsPair);
    return repeatRounds(
      roundCount === 1 && !isInterleavedType(pairs) ? [sets.flat()] : sets,
      roundCount,
      roundRestPair,
    ).flat();
  });
}

/** Makes each rest the `restSec` of the step before it. Consecutive rests add up. */
function attachRests(items: readonly Item[], scope: Scope) {
  const steps: Step[] = [];
  const conversions: Conversion[] = [];
  items.forEach((item, itemIndex) => {
    const { lineNumber } = item;
    const previousStep = steps.at(-1);
    if (item.kind === 'step') {
      for (const message of item.conversions)
        conversions.push({ lineNumber, message, stepIndex: steps.length });
      steps.push({ ...item.step });
    } else if (previousStep === undefined) {
      scope.skipEntry(lineNumber, 'The rest has no exercise before it.');
    } else {
      const earlierRestSec = items[itemIndex - 1]?.kind === 'rest' ? previousStep.restSec : 0;
      previousStep.restSec = earlierRestSec + item.restSec;
      if (previousStep.restSec > REST_SEC_RANGE.max)
        throw new ImportError(`A rest is longer than ${REST_SEC_RANGE.max} seconds.`, lineNumber);
    }
  });
  return { steps, conversions };
}

function buildWorkout(
  ownPairs: readonly Pair[],
  name: string,
  lineNumber: number,
  outerScope: Scope,
): ImportedWorkout {
  const workoutConversions: Conversion[] = [];
  const scope: Scope = {
    ...outerScope,
    addConversion: (lineNumber, message) =>
      workoutConversions.push({ lineNumber, message, stepIndex: null }),
  };
  const settingsPairs = ownPairs
    .filter(({ field }) => field === 'tabata' || field === 'amrap' || field === 'pyramid')
    .flatMap(({ value }) => getPairs(value));
  const pairs = [...settingsPairs, ...ownPairs];
  const sections = pairs.filter((pair) => isSection(pair) || isUnknownSection(pair));
  const settings = readFormat(pairs, scope);

  // The format sets the targets of a Tabata or a pyramid, so their entries need only a name.
  const formatTarget = settings.tabata
    ? (['work', settings.tabata.workSec] as const)
    : settings.pyramid && (['reps', settings.pyramid.startReps] as const);
  const defaults = formatTarget
    ? [
        createPair(
          formatTarget[0],
          { kind: 'text', text: String(formatTarget[1]), lineNumber, nodeCount: 1 },
          lineNumber,
        ),
      ]
    : [];
  const items =
    settings.format === 'standard'
      ? readStandardItems(pairs, sections, scope)
      : sections.flatMap((section) =>
          readEntries(getSectionNode(section), { ...scope, defaults }).flat(),
        );

  const { steps, conversions } = attachRests(items, scope);
  if (steps.length === 0) throw new ImportError('It has no step that could be read.');
  if (settings.tabata && settings.tabata.roundCount < steps.length) {
    scope.addConversion(
      lineNumber,
      'It has fewer rounds than exercises, so each round covers all of them.',
    );
    settings.tabata.roundCount *= steps.length;
  }
  const definition = createWorkoutDefinition({
    ...settings,
    name: fitName(name, (message) => scope.addConversion(lineNumber, message)),
    steps,
    levelScale: readLevelScale(pairs),
  });

  const result = workoutDefinitionSchema.safeParse(definition);
  if (result.success)
    return { definition: result.data, conversions: [...workoutConversions, ...conversions] };
  const hasInvalidName = result.error.issues.some(
    ({ path }) => path.at(-1) === 'name' || path.at(-1) === 'customName',
  );
  throw new ImportError(
    hasInvalidName ? 'A name holds characters that cannot be stored.' : STEP_LIMIT_MESSAGE,
  );
}

/** Reads the workout that `pairs` describe. Throws `ImportError` if it must be skipped as a whole. */
export function readWorkout(
  pairs: readonly Pair[],
  name: string,
  lineNumber: number,
  scope: Scope,
): ImportedWorkout {
  try {
    return buildWorkout(pairs, name, lineNumber, scope);
  } catch (error) {
    throw error instanceof StepLimitError ? new ImportError(STEP_LIMIT_MESSAGE) : error;
  }
}
