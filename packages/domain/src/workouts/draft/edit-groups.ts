import { isLoadedEquipment } from '../../exercises/equipment';
import { type ExerciseReference, getExercise } from '../../exercises/exercise-reference';
import { createDefaultStep } from '../create-step';
import type { Step, WorkoutFormat } from '../workout';
import {
  type Draft,
  type DraftExercise,
  type DraftGroup,
  getMainSet,
  getRoundCount,
  listWorkingSets,
} from './draft';
import { resizeWorkingSets, updateSets } from './edit-sets';

const DEFAULT_SET_COUNT = 3;
const LOADED_REST_SEC = 90;
const UNLOADED_REST_SEC = 45;

function createDefaultSet(reference: ExerciseReference, format: WorkoutFormat): Step {
  const step = createDefaultStep(reference);
  if (format !== 'standard') return step;
  const isLoaded = isLoadedEquipment(getExercise(reference).equipment);
  return { ...step, restSec: isLoaded ? LOADED_REST_SEC : UNLOADED_REST_SEC };
}

/** Returns the id that the next added exercise gets. */
export function getNextExerciseId(draft: Draft): number {
  return Math.max(-1, ...draft.flat().map(({ id }) => id)) + 1;
}

export function addExercises(
  draft: Draft,
  references: readonly ExerciseReference[],
  format: WorkoutFormat,
): Draft {
  const firstId = getNextExerciseId(draft);
  const groups = references.map((reference, index) => {
    const sets = Array.from({ length: DEFAULT_SET_COUNT }, () =>
      createDefaultSet(reference, format),
    );
    return [{ id: firstId + index, sets }];
  });
  return [...draft, ...groups];
}

export function updateExercise(
  draft: Draft,
  exerciseId: number,
  update: (exercise: DraftExercise) => DraftExercise,
): Draft {
  return replaceGroup(draft, exerciseId, (group) => [
    group.map((exercise) => (exercise.id === exerciseId ? update(exercise) : exercise)),
  ]);
}

/** Sets the number of working sets of the exercise, and of the others in its superset. */
export function changeRoundCount(draft: Draft, exerciseId: number, roundCount: number): Draft {
  return replaceGroup(draft, exerciseId, (group) => [resizeGroup(group, roundCount)]);
}

/** Joins the exercise's group with the next one. Its rest then comes only after a whole round. */
export function linkWithNextGroup(draft: Draft, exerciseId: number): Draft {
  const groupIndex = findGroupIndex(draft, exerciseId);
  const [group, nextGroup] = draft.slice(groupIndex);
  if (group === undefined || nextGroup === undefined) return draft;
  const linkedGroup = [...changeRoundRest(group, 0), ...nextGroup];
  return [
    ...draft.slice(0, groupIndex),
    resizeGroup(linkedGroup, getRoundCount(linkedGroup)),
    ...draft.slice(groupIndex + 2),
  ];
}

/** Takes the exercise out of its superset: before it if it was the first, and otherwise after it. */
export function unlinkExercise(draft: Draft, exerciseId: number): Draft {
  return replaceGroup(draft, exerciseId, (group) => {
    const unlinked = group.filter(({ id }) => id === exerciseId);
    const others = group.filter(({ id }) => id !== exerciseId);
    const groups = group[0]?.id === exerciseId ? [unlinked, others] : [others, unlinked];
    return groups.map((part) => keepRoundRest(group, part));
  });
}

export function removeExercise(draft: Draft, exerciseId: number): Draft {
  return replaceGroup(draft, exerciseId, (group) => [
    keepRoundRest(
      group,
      group.filter(({ id }) => id !== exerciseId),
    ),
  ]);
}

/** Moves an exercise within its superset. The rest after a round stays at the round's end. */
export function moveWithinGroup(draft: Draft, exerciseId: number, toIndex: number): Draft {
  return replaceGroup(draft, exerciseId, (group) => {
    const fromIndex = group.findIndex(({ id }) => id === exerciseId);
    const movedGroup = moveItem(group, fromIndex, toIndex);
    if (movedGroup.at(-1) === group.at(-1)) return [movedGroup];
    const groupWithoutRest = moveItem(changeRoundRest(group, 0), fromIndex, toIndex);
    return [changeRoundRest(groupWithoutRest, getRoundRestSec(group))];
  });
}

/** The indexes are those of `getDraftForFormat`, which has no supersets outside a standard workout. */
export function moveGroup(
  draft: Draft,
  format: WorkoutFormat,
  fromIndex: number,
  toIndex: number,
): Draft {
  const groups = format === 'standard' ? draft : draft.flat().map((exercise) => [exercise]);
  return moveItem(groups, fromIndex, toIndex);
}

function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

function findGroupIndex(draft: Draft, exerciseId: number): number {
  return draft.findIndex((group) => group.some(({ id }) => id === exerciseId));
}

/** Replaces the group of the exercise with the non-empty groups that `replace` returns. */
function replaceGroup(
  draft: Draft,
  exerciseId: number,
  replace: (group: DraftGroup) => DraftGroup[],
): Draft {
  const groupIndex = findGroupIndex(draft, exerciseId);
  return draft
    .flatMap((group, index) => (index === groupIndex ? replace(group) : [group]))
    .filter((group) => group.length > 0);
}

/** An exercise that is only a warm-up within a superset takes no part in its rounds. */
function resizeGroup(group: DraftGroup, roundCount: number): DraftGroup {
  return group.map((exercise) =>
    group.length > 1 && listWorkingSets(exercise).length === 0
      ? exercise
      : resizeWorkingSets(exercise, roundCount),
  );
}

function getRoundRestSec(group: DraftGroup): number {
  const lastExercise = group.at(-1);
  return lastExercise === undefined ? 0 : getMainSet(lastExercise).restSec;
}

function changeRoundRest(group: DraftGroup, restSec: number): DraftGroup {
  return group.map((exercise, index) =>
    index === group.length - 1
      ? updateSets(exercise, 'working', (step) => ({ ...step, restSec }))
      : exercise,
  );
}

/** Gives `part` of `group` the group's rest after a round, unless it ends with a rest of its own. */
function keepRoundRest(group: DraftGroup, part: DraftGroup): DraftGroup {
  return getRoundRestSec(part) === 0 ? changeRoundRest(part, getRoundRestSec(group)) : part;
}
