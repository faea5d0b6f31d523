import { clampToRange } from '../common/numbers';
import { ImportError, quoteText, shortenText } from '../import-files';
import * as workouts from '../workouts';
import { checkInteger, checkStepCount, type StepItem, StepLimitError } from './create-sets';
import type { Entry } from './entry';
import { expandEntry, isStepItem, type Item, splitChildren } from './expand-entry';
import type { Plan } from './find-workouts';
import { getFormatDefaults, readFormat } from './formats';
import type { ImportedWorkout, SkipEntry } from './import-result';
import { isCatalogueName } from './names';

/** Makes each rest the `restSec` of the step before it. Consecutive rests add up. */
function attachRests(items: readonly Item[], skipEntry: SkipEntry): StepItem[] {
  const stepItems: StepItem[] = [];
  let restSec = 0;
  for (const item of items) {
    const previous = stepItems.at(-1);
    restSec = isStepItem(item) ? 0 : restSec + Math.round(item.restSec);
    if (isStepItem(item)) stepItems.push({ ...item, step: { ...item.step } });
    else if (!previous) skipEntry(item.lineNumber, 'The rest has no exercise before it.');
    else {
      previous.step.restSec = checkInteger(restSec, workouts.REST_SEC_RANGE, 'seconds of rest');
      previous.notes = [...previous.notes, ...item.notes.map((note) => `Rest: ${note}`)];
    }
  }
  return stepItems;
}

/** Adds each step's note, and names the supersets A, B, C and so on. */
function completeSteps(items: readonly StepItem[]): workouts.Step[] {
  let letterCode = 'A'.charCodeAt(0) - 1;
  return items.map((item, index) => {
    const step = { ...item.step };
    const note = [...new Set(item.notes.map((text) => text.trim()).filter(Boolean))].join(' · ');
    if (note) step.note = shortenText(note, workouts.NOTE_MAX_LENGTH);
    if (note && note !== step.note) item.flags = [...item.flags, 'The note is shortened.'];
    if (step.supersetId && step.supersetId !== items[index - 1]?.step.supersetId) letterCode += 1;
    if (step.supersetId) step.supersetId = String.fromCharCode(letterCode);
    return step;
  });
}

/** A workout whose only block or exercise has a format has that format. */
function adoptFormat(entry: Entry): Entry {
  const [member, ...otherMembers] = splitChildren(entry).members;
  if (!member || otherMembers.length > 0 || entry.facts.roundCount !== undefined) return entry;
  const block = adoptFormat(member);
  const { format, capSec, intervalSec, setCount, roundCount = setCount, ...ownFacts } = block.facts;
  const isExercise = splitChildren(block).members.length === 0;
  if (!format || (isExercise && format === 'amrap') || (entry.facts.format ?? format) !== format)
    return entry;
  const formatFacts = isExercise ? { format, capSec, intervalSec, roundCount } : block.facts;
  const plainBlock = { ...block, facts: isExercise ? ownFacts : {} };
  const children = entry.children.map((child) => (child === member ? plainBlock : child));
  return { ...entry, facts: { ...entry.facts, ...formatFacts }, children };
}

/** Returns what is left of a workout's entry for its steps, and reports the rest. */
function extractBody(entry: Entry, hasFormat: boolean, skipEntry: SkipEntry): Entry {
  const { name, label, childKind } = entry;
  const { members, properties } = splitChildren(entry);
  const { weightUnit, weights } = entry.facts;
  const facts = hasFormat ? { weightUnit, weights } : entry.facts;
  const isExercise = childKind ? childKind === 'sets' : isCatalogueName(name ?? label);
  if (isExercise || entry.isExerciseName || members.length === 0)
    return { ...entry, facts, label: name ? undefined : label };

  const sections = new Set(members.filter((member) => hasFormat && member.facts.section));
  for (const { lineNumber } of sections)
    skipEntry(lineNumber, 'Only a standard workout can have a warm-up or cool-down.');
  for (const { lineNumber, getText } of properties)
    skipEntry(lineNumber, `${quoteText(getText())} is not an exercise.`);
  const children = members.filter((member) => !sections.has(member));
  // A workout has no note, and its weight is its user's.
  const bodyFacts = { ...facts, weights: undefined, section: undefined, format: undefined };
  return { ...entry, name: undefined, label: undefined, notes: [], children, facts: bodyFacts };
}

function buildOrThrow(entry: Entry, plan: Plan, skipEntry: SkipEntry): ImportedWorkout {
  const { facts, lineNumber } = entry;
  // A pyramid without its settings lists its sets one by one, like a standard workout.
  const hasFormat =
    facts.format === 'pyramid' ? facts.peakReps !== undefined : Boolean(facts.format);
  const defaults = { ...plan.defaults, ...(hasFormat && getFormatDefaults(facts)) };
  const scope = { defaults, name: plan.exerciseName, skipEntry };
  const sets = expandEntry(extractBody(entry, hasFormat, skipEntry), scope);
  const items = attachRests(sets.flat(), skipEntry);
  if (checkStepCount(items.length) === 0)
    throw new ImportError('It has no step that could be read.');

  const steps = completeSteps(items);
  const name = shortenText(plan.name, workouts.NAME_LENGTH_RANGE.max);
  const levelScale = clampToRange(facts.levelScale ?? 1, workouts.LEVEL_SCALE_RANGE);
  const flags = name === plan.name ? [] : ['The name is shortened.'];
  if (levelScale !== (facts.levelScale ?? 1)) flags.push(`Its level is limited to ${levelScale}.`);
  const settings = hasFormat && readFormat(facts, steps, flags);
  const workoutConversions = flags.map((message) => ({ lineNumber, message, stepIndex: null }));
  const stepConversions = items.flatMap(({ lineNumber, flags }, stepIndex) =>
    [...new Set(flags)].map((message) => ({ lineNumber, message, stepIndex })),
  );
  return {
    definition: workouts.createWorkoutDefinition({ name, steps, levelScale, ...settings }),
    conversions: [...workoutConversions, ...stepConversions],
    stepSources: items.map(({ name, unitlessWeight }) => ({ name, unitlessWeight })),
  };
}

/** Returns no workout, and reports why through `skipEntry`, if it is skipped as a whole. */
export function buildWorkout(entry: Entry, plan: Plan, skipEntry: SkipEntry): ImportedWorkout[] {
  try {
    return [buildOrThrow(adoptFormat(entry), plan, skipEntry)];
  } catch (error) {
    if (!(error instanceof ImportError || error instanceof StepLimitError)) throw error;
    skipEntry(entry.lineNumber, `Workout ${quoteText(plan.name)}: ${error.message}`);
    return [];
  }
}
