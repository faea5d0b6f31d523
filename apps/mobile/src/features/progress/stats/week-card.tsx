import { format } from 'date-fns/format';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { computePercentChange } from '@fitness/domain/statistics';

import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { ColumnChart } from '@/ui/column-chart';
import { formatCompactNumber, formatCount, formatNumber } from '@/ui/format';
import { Metric } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import type { Measure } from './measures';
import type { WeekStatistics } from './read-week-statistics';

interface WeekCardProps {
  statistics: WeekStatistics;
  measure: Measure;
  /** 0 is the current week and -1 is last week. */
  weekOffset: number;
}

function describeWeekOffset(weekOffset: number): string {
  if (weekOffset === 0) return 'This week';
  return weekOffset === -1 ? 'Last week' : `${formatCount(-weekOffset, 'week')} ago`;
}

export function WeekCard({ statistics, measure, weekOffset }: WeekCardProps) {
  const { label, unit, color, decimalCount, getValue } = measure;
  const total = getValue(statistics.totals);
  const totalText = formatNumber(total, decimalCount);
  const isLongTotal = totalText.length > (useIsNarrowWindow() ? 4 : 6);
  const percent = computePercentChange(total, getValue(statistics.comparisonTotals));
  const columns = statistics.dailyTotals.map((totals) => {
    const value = getValue(totals);
    return {
      value,
      color,
      description: `${format(totals.period.start, 'EEEE')} ${formatNumber(value, decimalCount)}`,
      axisLabel: format(totals.period.start, 'EEEEE'),
      valueLabel: value > 0 ? formatCompactNumber(value, decimalCount) : '',
    };
  });

  return (
    <Card style={{ gap: spacing.sm }}>
      <Row align="flex-start" justify="space-between">
        <Metric
          label={describeWeekOffset(weekOffset)}
          value={totalText}
          unit={unit}
          size={isLongTotal ? 'number' : 'numberLarge'}
        />
        {percent !== null && percent !== 0 && total > 0 && (
          <Column align="flex-end" gap={spacing.xs}>
            <Badge
              label={`${percent > 0 ? '+' : '−'}${formatNumber(Math.abs(percent))}%`}
              icon={percent > 0 ? TrendingUp : TrendingDown}
              color={percent > 0 ? colors.accent : colors.textMuted}
            />
            <Text variant="caption" style={{ fontSize: 11, textAlign: 'right' }}>
              {weekOffset === 0 ? 'vs this time\nlast week' : 'vs the\nweek before'}
            </Text>
          </Column>
        )}
      </Row>
      <ColumnChart label={`${label} by day`} columns={columns} height={94} />
    </Card>
  );
}
