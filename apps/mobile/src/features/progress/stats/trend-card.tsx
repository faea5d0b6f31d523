import { sumBy } from '@fitness/domain/common';

import type { PeriodTotals } from '@/data/statistics/total-queries';
import { Card } from '@/ui/card';
import { ColumnChart } from '@/ui/column-chart';
import { formatDayAndMonth, formatNumber } from '@/ui/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { withOpacity } from '@/ui/tokens';
import type { Measure } from './measures';

const AXIS_LABEL_INTERVAL = 3;

export function TrendCard({
  weeklyTotals,
  measure,
}: {
  weeklyTotals: PeriodTotals[];
  measure: Measure;
}) {
  const { label, unit, color, decimalCount, getValue } = measure;
  const columns = weeklyTotals.map((totals, index) => ({
    value: getValue(totals),
    color: index === weeklyTotals.length - 1 ? color : withOpacity(color, 0.45),
    description: `week of ${formatDayAndMonth(totals.period.start)} ${formatNumber(getValue(totals), decimalCount)}`,
    axisLabel:
      index % AXIS_LABEL_INTERVAL === 1 ? formatDayAndMonth(totals.period.start) : undefined,
  }));
  return (
    <Card>
      <Row justify="space-between" style={{ flexWrap: 'wrap', rowGap: 0 }}>
        <Text variant="label">{weeklyTotals.length}-week trend</Text>
        <Text variant="caption">
          {formatNumber(sumBy(weeklyTotals, getValue), decimalCount)} {unit} in all
        </Text>
      </Row>
      <ColumnChart label={`${label} by week`} columns={columns} height={80} />
    </Card>
  );
}
