import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import { changeTrainingDay, type DayNumber, listMoveTargets } from '@fitness/domain/plans';

import { useUpdatePlan } from '@/features/plans/plan-hooks';
import { formatUpcomingDay } from '@/features/plans/plan-text';
import type { ActivePlan, ScheduledWorkout } from '@/features/plans/read-plan';
import { useShowActionSheet } from '@/ui/action-sheet';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { Row } from '@/ui/stack';
import { useShowToast } from '@/ui/toast';
import { spacing } from '@/ui/tokens';

interface DayActionsProps {
  activePlan: ActivePlan;
  scheduled: ScheduledWorkout;
}

/** Moves or skips a training day. */
export function DayActions({ activePlan, scheduled }: DayActionsProps) {
  const { context, progress, today } = activePlan;
  const updatePlan = useUpdatePlan();
  const showActionSheet = useShowActionSheet();
  const showToast = useShowToast();

  function changeDay(newDay: DayNumber | null) {
    if (!updatePlan((plan) => changeTrainingDay(plan, scheduled.originalDay, newDay, today)))
      return;
    showToast(newDay === null ? 'Day skipped. This workout comes next.' : 'Workout moved');
    navigateBack();
  }

  function showMoveTargets() {
    const days = listMoveTargets(context, progress, scheduled, today);
    if (days.length === 0)
      return showToast('No other day of this week leaves enough rest. You can skip it.', 'error');
    showActionSheet({
      title: 'Move to',
      actions: days.map((day) => ({
        label: formatUpcomingDay(day, today),
        icon: CalendarClock,
        onPress: () => changeDay(day),
      })),
    });
  }

  return (
    <Row gap={spacing.sm}>
      <Button
        label="Move"
        accessibilityLabel="Move to another day"
        icon={CalendarClock}
        isCompact
        isFlexible
        onPress={showMoveTargets}
      />
      <Button
        label="Skip"
        accessibilityLabel="Skip this day"
        icon={CalendarX}
        isCompact
        isFlexible
        onPress={() => changeDay(null)}
      />
    </Row>
  );
}
