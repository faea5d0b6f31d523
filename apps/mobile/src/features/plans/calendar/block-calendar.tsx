import { BLOCK_WEEK_COUNT, DAYS_PER_WEEK, getLocalDate, getWeekStart } from '@fitness/domain/plans';

import { describeWeek } from '@/features/plans/plan-text';
import type { ActivePlan } from '@/features/plans/read-plan';
import { Card } from '@/ui/card';
import { formatDayAndMonth } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { WeekdayLetters, WeekStrip } from './week-strip';

/** The four weeks of the current block. A week without a session is not one of them. */
export function BlockCalendar({ activePlan }: { activePlan: ActivePlan }) {
  const { plan, context, progress, doneDays, schedule, today } = activePlan;
  const plannedDays = schedule.map(({ day }) => day);
  const weekStarts = [
    ...new Set([...doneDays, ...plannedDays].map((day) => getWeekStart(day, context.firstWeekday))),
  ];
  const firstWeekIndex = progress.weekIndex - (progress.weekIndex % BLOCK_WEEK_COUNT);

  return (
    <Card>
      <WeekdayLetters weekStart={getWeekStart(today, context.firstWeekday)} />
      {weekStarts
        .slice(firstWeekIndex, firstWeekIndex + BLOCK_WEEK_COUNT)
        .map((weekStart, index) => {
          const weekEnd = weekStart + DAYS_PER_WEEK - 1;
          const isCurrent = today >= weekStart && today <= weekEnd;
          return (
            <Column key={weekStart} gap={spacing.xs}>
              <Row justify="space-between" style={{ flexWrap: 'wrap', rowGap: 0 }}>
                <Text variant="captionStrong" color={isCurrent ? colors.accent : colors.text}>
                  {describeWeek(firstWeekIndex + index)}
                </Text>
                <Text variant="caption">
                  {formatDayAndMonth(getLocalDate(weekStart))} –{' '}
                  {formatDayAndMonth(getLocalDate(weekEnd))}
                </Text>
              </Row>
              <WeekStrip
                weekStart={weekStart}
                today={today}
                doneDays={doneDays}
                plannedDays={plannedDays}
                isRunning={plan.goal === 'first-5k'}
              />
            </Column>
          );
        })}
    </Card>
  );
}
