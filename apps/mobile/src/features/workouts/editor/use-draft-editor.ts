import { useMemo, useState } from 'react';

import {
  createDraft,
  type Draft,
  type DraftExercise,
  flattenDraft,
  getDraftForFormat,
  type SetSelector,
  type Step,
  updateExercise,
  updateSets,
  type WorkoutDefinition,
} from '@fitness/domain/workouts';

import { useExerciseReplacement } from '@/components/exercises';
import type { TargetContext } from '@/features/workouts/describe-sets';

/** The sets whose options sheet is open: all of an exercise, or the one at an index. */
export interface OptionsTarget {
  exerciseId: number;
  selector: 'all' | number;
}

/** Holds the exercises of the open editor, and which of them is being edited. */
export function useDraftEditor(initialDefinition: WorkoutDefinition, context: TargetContext) {
  const { format } = context;
  const [initialDraft] = useState(() => createDraft(initialDefinition));
  const [draft, updateDraft] = useState<Draft>(initialDraft);
  const [expandedId, expandExercise] = useState<number | null>(null);
  const [optionsTarget, showOptions] = useState<OptionsTarget | null>(null);

  const groups = useMemo(() => getDraftForFormat(draft, format), [draft, format]);
  const isDirty = draft !== initialDraft;
  // Flattening renumbers the supersets, which would save untouched steps as an edit.
  const isUnchanged = !isDirty && format === initialDefinition.format;
  const steps = useMemo(
    () => (isUnchanged ? initialDefinition.steps : flattenDraft(draft, format)),
    [isUnchanged, initialDefinition.steps, draft, format],
  );

  useExerciseReplacement(steps, (replaceIn) =>
    updateDraft((current) =>
      current.map((group) =>
        group.map((exercise) => ({ ...exercise, sets: replaceIn(exercise.sets) })),
      ),
    ),
  );

  function editExercise(id: number, update: (exercise: DraftExercise) => DraftExercise): void {
    updateDraft((current) => updateExercise(current, id, update));
  }

  return {
    context,
    /** The cards that the format shows. */
    groups,
    /** The steps that Save stores. */
    steps,
    isDirty,
    expandedId,
    optionsTarget,
    expandExercise,
    showOptions,
    updateDraft,
    updateExercise: editExercise,
    updateSets(id: number, selector: SetSelector, updateSet: (step: Step) => Step): void {
      editExercise(id, (exercise) => updateSets(exercise, selector, updateSet));
    },
  };
}

export type DraftEditor = ReturnType<typeof useDraftEditor>;
