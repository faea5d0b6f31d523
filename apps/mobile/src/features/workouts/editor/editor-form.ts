import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  DEFAULT_AMRAP_CAP_SEC,
  DEFAULT_EMOM,
  DEFAULT_PYRAMID,
  type EmomSettings,
  DEFAULT_TABATA,
  getWorkoutDefinition,
  type PyramidSettings,
  type TabataSettings,
  type WorkoutDefinition,
  workoutDefinitionSchema,
} from '@fitness/domain/workouts';

/** Holds the settings of every format, so that switching the format loses none of them. */
export interface EditorValues extends WorkoutDefinition {
  tabata: TabataSettings;
  amrapCapSec: number;
  pyramid: PyramidSettings;
  emom: EmomSettings;
}

export type EditorControl = Control<EditorValues, unknown, WorkoutDefinition>;

function createEditorValues(definition: WorkoutDefinition): EditorValues {
  return {
    ...getWorkoutDefinition(definition),
    tabata: definition.tabata ?? DEFAULT_TABATA,
    amrapCapSec: definition.amrapCapSec ?? DEFAULT_AMRAP_CAP_SEC,
    pyramid: definition.pyramid ?? DEFAULT_PYRAMID,
    emom: definition.emom ?? DEFAULT_EMOM,
  };
}

function dropUnusedSettings(values: EditorValues): WorkoutDefinition {
  return {
    ...values,
    tabata: values.format === 'tabata' ? values.tabata : null,
    amrapCapSec: values.format === 'amrap' ? values.amrapCapSec : null,
    pyramid: values.format === 'pyramid' ? values.pyramid : null,
    emom: values.format === 'emom' ? values.emom : undefined,
  };
}

const editorSchema = z
  .custom<EditorValues>()
  .transform(dropUnusedSettings)
  .pipe(workoutDefinitionSchema);

export function useEditorForm(initialDefinition: WorkoutDefinition) {
  const form = useForm<EditorValues, unknown, WorkoutDefinition>({
    resolver: zodResolver(editorSchema),
    defaultValues: createEditorValues(initialDefinition),
  });
  const { control, trigger } = form;
  const values = useWatch({ control, compute: (currentValues: EditorValues) => currentValues });

  // Several rules span fields, and the form itself revalidates only the field that changed.
  useEffect(() => void trigger(), [trigger, values]);

  /** The workout to preview. It is null while anything but the name is invalid. */
  const previewDefinition = useMemo(
    () => editorSchema.safeParse({ ...values, name: 'Preview' }).data ?? null,
    [values],
  );

  return { form, values, previewDefinition };
}
