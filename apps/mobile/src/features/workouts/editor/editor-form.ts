import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useRef } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  DEFAULT_AMRAP_CAP_SEC,
  DEFAULT_EMOM,
  DEFAULT_PYRAMID,
  DEFAULT_TABATA,
  type EmomSettings,
  type PyramidSettings,
  type Step,
  type TabataSettings,
  type WorkoutDefinition,
  workoutDefinitionSchema,
} from '@fitness/domain/workouts';

import { useProfile } from '@/data/hooks';
import { useDraftEditor } from './use-draft-editor';

/** Holds the settings of every format, so that switching the format loses none of them. */
export interface EditorValues extends Omit<WorkoutDefinition, 'steps'> {
  tabata: TabataSettings;
  amrapCapSec: number;
  pyramid: PyramidSettings;
  emom: EmomSettings;
}

export type EditorControl = Control<EditorValues, unknown, WorkoutDefinition>;

function createEditorValues(definition: WorkoutDefinition): EditorValues {
  return {
    name: definition.name,
    format: definition.format,
    levelScale: definition.levelScale,
    tabata: definition.tabata ?? DEFAULT_TABATA,
    amrapCapSec: definition.amrapCapSec ?? DEFAULT_AMRAP_CAP_SEC,
    pyramid: definition.pyramid ?? DEFAULT_PYRAMID,
    emom: definition.emom ?? DEFAULT_EMOM,
  };
}

function createDefinition(values: EditorValues, steps: Step[]): WorkoutDefinition {
  return {
    ...values,
    steps,
    tabata: values.format === 'tabata' ? values.tabata : null,
    amrapCapSec: values.format === 'amrap' ? values.amrapCapSec : null,
    pyramid: values.format === 'pyramid' ? values.pyramid : null,
    emom: values.format === 'emom' ? values.emom : undefined,
  };
}

/** The form holds the name and the settings, and validates them together with the draft's steps. */
export function useEditorForm(initialDefinition: WorkoutDefinition) {
  const { weightUnit } = useProfile();
  const stepsRef = useRef(initialDefinition.steps);
  const form = useForm<EditorValues, unknown, WorkoutDefinition>({
    resolver: (...parameters) =>
      zodResolver(
        z
          .custom<EditorValues>()
          .transform((formValues) => createDefinition(formValues, stepsRef.current))
          .pipe(workoutDefinitionSchema),
      )(...parameters),
    defaultValues: createEditorValues(initialDefinition),
  });
  const { control, trigger } = form;
  const values = useWatch({ control, compute: (currentValues: EditorValues) => currentValues });
  const { format, levelScale } = values;
  const editor = useDraftEditor(initialDefinition, { format, levelScale, weightUnit });
  const { steps } = editor;

  // Several rules span fields, and the form itself revalidates only the field that changed.
  useEffect(() => {
    stepsRef.current = steps;
    void trigger();
  }, [trigger, values, steps]);

  /** The workout to preview. It is null while anything but the name is invalid. */
  const previewDefinition = useMemo(() => {
    const definition = createDefinition({ ...values, name: 'Preview' }, steps);
    return workoutDefinitionSchema.safeParse(definition).data ?? null;
  }, [values, steps]);

  return { form, values, editor, previewDefinition };
}
