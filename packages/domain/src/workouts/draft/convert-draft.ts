import { getExerciseKey } from '../../exercises/exercise-reference';
import { groupSteps, type StepGroup } from '../group-steps';
import type { Step, WorkoutDefinition, WorkoutFormat } from '../workout';
import {
  type Draft,
  type DraftExercise,
  type DraftGroup,
  getMainSet,
  getRoundCount,
  listWarmUpSets,
  listWorkingSets,
} from './draft';

function removeSupersetId({ supersetId: _supersetId, ...step }: Step): Step {
  return step;
}

function removeBlankNote({ note, ...step }: Step): Step {
  return note?.trim() ? { ...step, note: note.trim() } : step;
}

/** Returns the warm-up sets, and then one working set of each exercise a round. */
function interleaveSets(group: DraftGroup): Step[] {
  const workingSets = group.map(listWorkingSets);
  const rounds = Array.from({ length: getRoundCount(group) }, (_, roundIndex) =>
    workingSets.flatMap((sets) => sets[roundIndex] ?? []),
  );
  return [...group.flatMap(listWarmUpSets), ...rounds.flat()];
}

/** Returns the length of the shortest sequence of exercises that `steps` repeat. */
function findRoundLength(steps: readonly Step[]): number {
  const keys = steps.map(getExerciseKey);
  return (
    1 + keys.findIndex((_, last) => keys.every((key, index) => key === keys[index % (last + 1)]))
  );
}

function createDraftGroup({ exercises }: StepGroup, workoutSteps: readonly Step[]): DraftGroup {
  const createExercise = (sets: Step[]): DraftExercise => ({
    id: workoutSteps.indexOf(getMainSet({ sets })),
    sets: [...listWarmUpSets({ sets }), ...listWorkingSets({ sets })],
  });
  const group = exercises.map(({ sets }) => createExercise(sets.map(({ step }) => step)));
  const memberSteps = new Set(group.flatMap(listWorkingSets));
  const workingSteps = workoutSteps.filter((step) => memberSteps.has(step));
  const interleavedSteps = listWorkingSets({ sets: interleaveSets(group) });
  if (interleavedSteps.every((step, index) => step === workingSteps[index])) return group;

  // An exercise occurs more than once a round, so each occurrence needs its own card.
  const roundLength = findRoundLength(workingSteps);
  const occurrences = Array.from({ length: roundLength }, (_, position) =>
    workingSteps.filter((_step, index) => index % roundLength === position),
  );
  const warmUps = group.map(listWarmUpSets).filter((sets) => sets.length > 0);
  return [...warmUps, ...occurrences].map(createExercise);
}

/** Only a standard workout has sets. Any other format repeats its steps by itself. */
export function createDraft({ format, steps }: Pick<WorkoutDefinition, 'format' | 'steps'>): Draft {
  // A set is identified by its object, and `steps` can hold one object several times.
  const uniqueSteps = steps.map((step) => ({ ...step }));
  const groups =
    format === 'standard'
      ? groupSteps(uniqueSteps).map((group) => createDraftGroup(group, uniqueSteps))
      : uniqueSteps.map((step, id) => [{ id, sets: [step] }]);
  return groups.map((group) =>
    group.map(({ id, sets }) => ({ id, sets: sets.map(removeSupersetId) })),
  );
}

/** Returns the part of `draft` that `format` uses: outside a standard workout, one set an exercise. */
export function getDraftForFormat(draft: Draft, format: WorkoutFormat): Draft {
  if (format === 'standard') return draft;
  return draft.flat().map((exercise) => [{ id: exercise.id, sets: [getMainSet(exercise)] }]);
}

/** Returns the steps that a workout of `format` stores for `draft`. */
export function flattenDraft(draft: Draft, format: WorkoutFormat): Step[] {
  return getDraftForFormat(draft, format).flatMap((group, groupIndex) => {
    const steps = interleaveSets(group).map(removeBlankNote);
    if (group.length === 1) return steps;
    return steps.map((step) => ({ ...step, supersetId: String(groupIndex + 1) }));
  });
}
