import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  listOfferedMinutes,
  listSettingsProblems,
  type PlanGoal,
  planGoalSchema,
  type PlanSettings,
  requiresNewPlan,
  type TrainingPlan,
} from '@fitness/domain/plans';
import type { FitnessLevel } from '@fitness/domain/profile';

import { useStoreWrite } from '@/components/sync';
import { useProfile } from '@/data/hooks';
import { useActivePlan } from '@/features/plans/plan-hooks';
import { GOAL_TEXTS } from '@/features/plans/plan-text';
import { ReminderFields } from '@/features/plans/reminders/reminder-fields';
import { useReminderSetting } from '@/features/plans/reminders/reminder-setting';
import { savePlanSettings } from '@/features/plans/save-plan';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SettingsFields } from './settings-fields';

const DEFAULT_WEEKDAYS = [1, 3, 5];
const DEFAULT_MINUTES = 20;

/** Keeps of the current plan what also suits `goal`. */
function getInitialSettings(
  goal: PlanGoal,
  level: FitnessLevel,
  plan: TrainingPlan | undefined,
): PlanSettings {
  const offeredMinutes = listOfferedMinutes(goal);
  const minutes = offeredMinutes.find((value) => value >= (plan?.minutes ?? DEFAULT_MINUTES));
  return {
    goal,
    level: plan?.level ?? level,
    weekdays: plan?.weekdays ?? DEFAULT_WEEKDAYS,
    minutes: minutes ?? Math.max(...offeredMinutes),
    equipment: plan?.equipment ?? (goal === 'first-pull-up' ? ['pull-up-bar'] : []),
    workoutIds: plan?.goal === goal ? plan.workoutIds : [],
  };
}

/** Creates a plan for the parameter `goal`, or changes the active plan. */
export function PlanSettingsScreen() {
  const parameters = useLocalSearchParams();
  const { device, dialogs } = useServices();
  const profile = useProfile();
  const writeToStore = useStoreWrite();
  const activePlan = useActivePlan();
  const [storedReminder, saveReminder] = useReminderSetting();
  const [plan] = useState(activePlan?.plan);
  const goal = planGoalSchema.catch(plan?.goal ?? 'fitness').parse(parameters.goal);
  const [settings, setSettings] = useState(() =>
    getInitialSettings(goal, profile.fitnessLevel, plan),
  );
  const [reminder, setReminder] = useState(
    plan ? storedReminder : { ...storedReminder, isEnabled: true },
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isNewPlan = !plan || requiresNewPlan(plan, settings);

  async function savePlan() {
    setIsSubmitted(true);
    if (listSettingsProblems(settings).length > 0) return;
    if (isNewPlan && activePlan?.progress.lastSession) {
      const isConfirmed = await dialogs.confirm({
        title: 'Start a new plan?',
        message:
          plan?.level === settings.level
            ? 'It starts at week 1. Exercises that stay in it keep their targets.'
            : 'Another level starts at week 1, with its own targets.',
        confirmLabel: 'Start new plan',
      });
      if (!isConfirmed) return;
    }
    const isSaved = writeToStore((store) =>
      savePlanSettings(store, profile, settings, device.generateId(), new Date()),
    );
    if (!isSaved) return;
    saveReminder(reminder);
    router.dismissTo('/');
    router.push('/plan');
  }

  return (
    <Screen
      header={<NavigationHeader title={plan ? 'Change plan' : 'Get a plan'} />}
      footer={
        <Button
          label={isNewPlan ? 'Create my plan' : 'Save changes'}
          variant="accent"
          onPress={() => void savePlan()}
        />
      }
    >
      <TitleHeader
        overline={parameters.goal ? 'Step 2 of 2' : 'Your goal'}
        title={GOAL_TEXTS[goal].title}
      >
        {!parameters.goal && (
          <Button label="Change goal" isCompact onPress={() => router.push('/plan/goal')} />
        )}
      </TitleHeader>
      <SettingsFields
        settings={settings}
        showsProblems={isSubmitted}
        onChange={(changes) => setSettings({ ...settings, ...changes })}
      />
      <ReminderFields reminder={reminder} onChange={setReminder} />
      <Text variant="caption">
        A plan is general training guidance, not medical advice. Stop if something hurts.
      </Text>
    </Screen>
  );
}
