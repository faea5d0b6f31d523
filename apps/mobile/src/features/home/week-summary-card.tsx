import { router } from 'expo-router';

import { type DayNumber, getDayNumber, getWeeklyGoal, getWeekStart } from '@fitness/domain/plans';
import type { Profile } from '@fitness/domain/profile';
import type { Totals } from '@fitness/domain/statistics';

import { useProfile } from '@/data/hooks';
import { type ActivePlan, WeekdayLetters, WeekStrip } from '@/features/plans';
import { TouchableCard } from '@/ui/card';
import {
  formatCount,
  formatNumber,
  getDistanceQuantity,
  getShortTonnageQuantity,
} from '@/ui/format';
import { Metric, type MetricProps } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import type { HomeData } from './read-home-data';

/** The training days of a week for a user without a plan. */
const DEFAULT_WEEKLY_GOAL = 3;

const METRIC_COUNT = 3;

/** Returns the first totals that are not zero, so that no one sees a measure that they do not use. */
function listMetrics(totals: Totals, { weightUnit, distanceUnit }: Profile): MetricProps[] {
  const { repCount, activeSec, tonnageKg, distanceM, sessionCount } = totals;
  return [
    repCount > 0 && { label: 'Reps', value: formatNumber(repCount) },
    activeSec > 0 && { label: 'Active', value: formatNumber(activeSec / 60), unit: 'min' },
    tonnageKg > 0 && { label: 'Moved', ...getShortTonnageQuantity(tonnageKg, weightUnit) },
    distanceM > 0 && { label: 'Distance', ...getDistanceQuantity(distanceM, distanceUnit, 1) },
    sessionCount > 0 && { label: 'Sessions', value: formatNumber(sessionCount) },
  ]
    .filter((metric) => metric !== false)
    .slice(0, METRIC_COUNT);
}

function describeGoal(doneCount: number, goalCount: number): string {
  if (doneCount > goalCount) return `${formatCount(doneCount, 'day')} this week`;
  return goalCount === 0 ? 'Nothing planned this week' : `${doneCount} of ${goalCount} this week`;
}

interface WeekSummaryCardProps {
  data: HomeData;
  activePlan: ActivePlan | null;
  today: DayNumber;
}

/** With a plan, the days and the goal are the plan's. The totals count every session. */
export function WeekSummaryCard({ data, activePlan, today }: WeekSummaryCardProps) {
  const profile = useProfile();
  const weekStart = getWeekStart(today, profile.firstWeekday);
  const doneDays =
    activePlan?.progress.weekSessionDays ??
    data.dailyTotals
      .filter(({ sessionCount }) => sessionCount > 0)
      .map(({ period }) => getDayNumber(period.start));
  const goalText = describeGoal(
    doneDays.length,
    activePlan
      ? getWeeklyGoal(activePlan.context, activePlan.progress, today)
      : DEFAULT_WEEKLY_GOAL,
  );
  const metrics = listMetrics(data.weekTotals, profile);
  const metricTexts = metrics.map(({ label, value, unit = '' }) =>
    `${label} ${value} ${unit}`.trim(),
  );
  const linkText = activePlan ? 'See plan' : 'See stats';

  return (
    <TouchableCard
      label={[goalText, ...metricTexts, linkText].join(', ')}
      onPress={() => router.navigate(activePlan ? '/plan' : '/stats')}
    >
      <Row justify="space-between">
        <Text variant="heading" style={{ flexShrink: 1 }}>
          {goalText}
        </Text>
        <Text variant="caption">{linkText}</Text>
      </Row>
      <Column gap={spacing.xs}>
        <WeekdayLetters weekStart={weekStart} />
        <WeekStrip
          weekStart={weekStart}
          today={today}
          doneDays={doneDays}
          plannedDays={activePlan?.schedule.map(({ day }) => day) ?? []}
          isRunning={activePlan?.plan.goal === 'first-5k'}
        />
      </Column>
      {metrics.length > 0 && (
        <Row align="flex-start" gap={spacing.xs} style={{ marginTop: spacing.xs }}>
          {metrics.map((metric) => (
            <Column key={metric.label} isFlexible>
              <Metric {...metric} />
            </Column>
          ))}
        </Row>
      )}
    </TouchableCard>
  );
}
