import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  type CompetitionSettings,
  competitionSettingsSchema,
  findSettingsViolations,
  getApplicableRules,
  normalizeRules,
  saveCompetitionEndpoint,
  type SettingsRule,
} from '@fitness/domain/competitions';

const RULE_TEXTS: Record<SettingsRule, string> = {
  metric_fits_sport: 'Choose a ranking that fits the sport.',
  end_in_future: 'Choose an end in the future.',
  duration_in_range: 'End between 5 minutes and a year after the start.',
  field_applies: 'This does not apply to the chosen ranking.',
  target_distance_required: 'Choose the distance to be timed.',
  workout_required: 'Choose the workout to be timed.',
  workout_fits_metric: 'This workout does not fit the chosen ranking.',
  exercise_is_counted: 'Choose an exercise that the camera can count.',
  exercise_in_workout: 'The workout does not include this exercise.',
};

const settingsWithRulesSchema = competitionSettingsSchema.superRefine((settings, context) => {
  for (const { field, rule } of findSettingsViolations(settings, Date.now())) {
    context.addIssue({ code: 'custom', path: [field], message: RULE_TEXTS[rule] });
  }
});

function createFormSchema(areRulesLocked: boolean) {
  return z.object({
    settings: areRulesLocked ? competitionSettingsSchema : settingsWithRulesSchema,
    inviteeIds: saveCompetitionEndpoint.body.shape.inviteeIds,
  });
}

export type CompetitionFormValues = z.infer<ReturnType<typeof createFormSchema>>;

export type SettingsErrors = Partial<Record<keyof CompetitionSettings, { message?: string }>>;

/** What each group of fields receives. */
export interface SettingsFieldsProps {
  settings: CompetitionSettings;
  errors: SettingsErrors;
  onChange: (change: Partial<CompetitionSettings>) => void;
}

/** A goal does not carry over to another metric, and the camera-only rule starts switched on. */
function applyChange(
  previous: CompetitionSettings,
  change: Partial<CompetitionSettings>,
): CompetitionSettings {
  const isCameraOnly = previous.isCameraOnly || !getApplicableRules(previous).isCameraOnly;
  const settings = { ...previous, isCameraOnly, ...change };
  const rules = normalizeRules(settings);
  const isGoalOutdated = rules.metric !== previous.metric && change.goalValue === undefined;
  return { ...settings, ...rules, ...(isGoalOutdated && { goalValue: null }) };
}

/** The settings are one field, because a change of one rule can reset others. */
export function useCompetitionForm(initialValues: CompetitionFormValues, areRulesLocked: boolean) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createFormSchema(areRulesLocked)),
    defaultValues: initialValues,
  });
  const { field: settingsField } = useController({ control, name: 'settings' });
  const { field: inviteesField } = useController({ control, name: 'inviteeIds' });

  const fieldsProps: SettingsFieldsProps = {
    settings: settingsField.value,
    errors: formState.errors.settings ?? {},
    onChange(change) {
      settingsField.onChange(applyChange(settingsField.value, change));
    },
  };
  return { fieldsProps, inviteesField, isDirty: formState.isDirty, handleSubmit };
}
