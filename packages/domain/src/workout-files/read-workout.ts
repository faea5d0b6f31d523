import { createWorkoutDefinition } from '../workouts/create-workout';
import { computePyramidLevels } from '../workouts/pyramid';
import {
  nameSchema,
  REST_SEC_RANGE,
  type Step,
  STEP_COUNT_RANGE,
  TABATA_REST_SEC_RANGE,
  TABATA_WORK_SEC_RANGE,
  type TabataSettings,
  type WorkoutDefinition,
} from '../workouts/workout';
import { type Item, type Scope, StepLimitError } from './entry';
import type { WorkoutSource } from './find-workouts';
import { type Conversion, type ImportedWorkout, ImportError } from './import-result';
import { readFormat, readLevelScale } from './read-format';
import { readSections, splitSections } from './read-sections';
import { isInRange } from './read-values';
import { fitName } from './resolve-name';
import { findPair, type Pair } from './tree';

const STEP_LIMIT_MESSAGE = `It has more than ${STEP_COUNT_RANGE.max} steps, which is the limit.`;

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

/** Takes the times that the workout does not set from its first step, and fits the rounds to its steps. */
function completeTabata(
  tabata: TabataSettings,
  settings: readonly Pair[],
  steps: readonly Step[],
  addConversion: (message: string) => void,
): TabataSettings {
  const completed = { ...tabata };
  const { targetSec, restSec, plannedRepCount } = steps[0] ?? {};
  if (
    !findPair(settings, 'work') &&
    !plannedRepCount &&
    isInRange(targetSec, TABATA_WORK_SEC_RANGE)
  )
    completed.workSec = targetSec;
  if (!findPair(settings, 'rest') && restSec !== 0 && isInRange(restSec, TABATA_REST_SEC_RANGE))
    completed.restSec = restSec;
  if (tabata.roundCount < steps.length) {
    addConversion('It has fewer rounds than exercises, so each round covers all of them.');
    completed.roundCount *= steps.length;
  }
  return completed;
}

/**
 * Checks the rules of `workoutDefinitionSchema` that the readers have not already applied to each
 * value. Running the whole schema would add a sixth to the time of an import.
 */
function checkDefinition({ name, steps, tabata, pyramid }: WorkoutDefinition): void {
  const levelCount = pyramid === null ? 1 : computePyramidLevels(pyramid).length;
  if ((tabata?.roundCount ?? steps.length * levelCount) > STEP_COUNT_RANGE.max)
    throw new ImportError(STEP_LIMIT_MESSAGE);
  const names = new Set([name, ...steps.map(({ customName }) => customName ?? name)]);
  if ([...names].some((text) => !nameSchema.safeParse(text).success))
    throw new ImportError('A name holds characters that cannot be stored.');
}

function buildWorkout(source: WorkoutSource): ImportedWorkout {
  const workoutConversions: Conversion[] = [];
  const scope: Scope = {
    ...source.scope,
    addConversion: (lineNumber, message) =>
      workoutConversions.push({ lineNumber, message, stepIndex: null }),
  };
  const addConversion = (message: string) => scope.addConversion(source.lineNumber, message);

  const { settings, sections } = splitSections(source.pairs);
  const format = readFormat(settings, scope);
  const items = readSections(sections, settings, format, scope);
  const { steps, conversions } = attachRests(items, scope);
  if (steps.length === 0) throw new ImportError('It has no step that could be read.');

  const definition = createWorkoutDefinition({
    ...format,
    tabata: format.tabata ? completeTabata(format.tabata, settings, steps, addConversion) : null,
    name: fitName(source.name, addConversion),
    steps,
    levelScale: readLevelScale(settings),
  });
  checkDefinition(definition);
  return {
    definition,
    conversions: [...workoutConversions, ...conversions],
  };
}

/** Throws `ImportError` if the workout must be skipped as a whole. */
export function readWorkout(source: WorkoutSource): ImportedWorkout {
  try {
    return buildWorkout(source);
  } catch (error) {
    throw error instanceof StepLimitError ? new ImportError(STEP_LIMIT_MESSAGE) : error;
  }
}
