import { router } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { createExerciseReference, getExerciseName } from '@fitness/domain/exercises';
import { canTakeFitnessTest, setExerciseExcluded } from '@fitness/domain/plans';

import { ExerciseTile } from '@/components/exercises';
import { useStoreWrite } from '@/components/sync';
import {
  useActivePlan,
  useStartScheduledWorkout,
  useUpdatePlan,
} from '@/features/plans/plan-hooks';
import { GOAL_TEXTS } from '@/features/plans/plan-text';
import { ReminderFields } from '@/features/plans/reminders/reminder-fields';
import { useReminderSetting } from '@/features/plans/reminders/reminder-setting';
import { endPlans } from '@/features/plans/save-plan';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { formatCount } from '@/ui/format';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { navigateBack } from '@/ui/navigate-back';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { colors } from '@/ui/tokens';
import { BlockCalendar } from './block-calendar';
import { FitnessTestCard } from './fitness-test-card';
import { NoPlanScreen } from './no-plan-screen';
import { UpcomingDays } from './upcoming-days';

function ExcludedExercises({ exerciseIds }: { exerciseIds: readonly string[] }) {
  const updatePlan = useUpdatePlan();
  if (exerciseIds.length === 0) return null;
  return (
    <>
      <SectionHeader title="Left out" />
      <ListGroup>
        {exerciseIds.map(createExerciseReference).map((reference) => (
          <ListRow
            key={reference.exerciseId}
            title={getExerciseName(reference)}
            leading={<ExerciseTile exercise={reference} size={44} color={colors.textMuted} />}
            trailing={
              <Button
                label="Allow"
                accessibilityLabel={`Allow ${getExerciseName(reference)}`}
                isCompact
                onPress={() =>
                  updatePlan((plan) =>
                    setExerciseExcluded(plan, reference.exerciseId, false, new Date()),
                  )
                }
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

export function PlanScreen() {
  const { dialogs } = useServices();
  const activePlan = useActivePlan();
  const writeToStore = useStoreWrite();
  const startWorkout = useStartScheduledWorkout();
  const [reminder, saveReminder] = useReminderSetting();
  if (activePlan === null) return <NoPlanScreen />;
  const { plan, context, progress, sessions, schedule, today } = activePlan;
  const [next] = schedule;

  async function confirmEnd() {
    const isConfirmed = await dialogs.confirm({
      title: 'End this plan?',
      message: 'Its reminders stop. Your sessions stay in your history.',
      confirmLabel: 'End plan',
      isDestructive: true,
    });
    if (isConfirmed && writeToStore(endPlans)) navigateBack();
  }

  const dayText = `${formatCount(plan.weekdays.length, 'day')} a week`;
  return (
    <Screen
      header={<NavigationHeader title="Your plan" />}
      footer={
        next?.day === today && (
          <Button
            label="Start today's workout"
            icon={Play}
            variant="accent"
            onPress={() => startWorkout(activePlan, next)}
          />
        )
      }
    >
      <TitleHeader
        overline={plan.goal === 'rotation' ? dayText : `${dayText} · ${plan.minutes} min`}
        title={GOAL_TEXTS[plan.goal].title}
      />
      {canTakeFitnessTest(context, progress) && <FitnessTestCard isRepeat={sessions.length > 0} />}
      {context.plan.goal === 'rotation' && context.plan.workoutIds.length === 0 ? (
        <Notice
          title="Nothing to schedule"
          message="The workouts of this rotation were deleted. Change the plan to add others."
          color={colors.warning}
        />
      ) : (
        <>
          <BlockCalendar activePlan={activePlan} />
          <UpcomingDays activePlan={activePlan} />
        </>
      )}
      <ExcludedExercises exerciseIds={plan.excludedExerciseIds} />
      <SectionHeader title="Settings" />
      <ReminderFields reminder={reminder} onChange={saveReminder} />
      <ListGroup>
        <ListRow
          title="Change plan"
          icon={SlidersHorizontal}
          onPress={() => router.push('/plan/edit')}
        />
        <ListRow
          title="End plan"
          icon={CircleStop}
          isDestructive
          onPress={() => void confirmEnd()}
        />
      </ListGroup>
    </Screen>
  );
}
