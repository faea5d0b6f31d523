import { findExercise } from '../../exercises/catalogue/exercises';
import { createExerciseReference } from '../../exercises/exercise-reference';
import { changeExercise } from '../../workouts/create-step';
import type { Step, WorkoutDefinition } from '../../workouts/workout';

/** The id of the variant that replaces an exercise, by the id of that exercise. */
export type VariantChoices = Readonly<Record<string, string>>;

/** Replaces `fromId` with `toId`, also where `fromId` is itself a replacement. */
export function chooseVariant(
  choices: VariantChoices,
  fromId: string,
  toId: string,
): VariantChoices {
  return Object.fromEntries(
    Object.entries({ ...choices, [fromId]: toId })
      .map(([exerciseId, chosenId]) => [exerciseId, chosenId === fromId ? toId : chosenId] as const)
      .filter(([exerciseId, chosenId]) => exerciseId !== chosenId),
  );
}

/** A set with a weight, or under a name of its own, was written for exactly its exercise. */
export function canChangeVariant(step: Step): boolean {
  return step.plannedWeightKg === null && step.customName === null;
}

export function applyVariantChoices<Definition extends WorkoutDefinition>(
  workout: Definition,
  choices: VariantChoices = {},
): Definition {
  const steps = workout.steps.map((step) => {
    const variant = findExercise(choices[step.exerciseId] ?? '');
    if (!variant || step.isWarmUp || !canChangeVariant(step)) return step;
    return changeExercise(step, createExerciseReference(variant.id));
  });
  return { ...workout, steps };
}
