import { useProfile } from '@/data/hooks';
import type { DatedPerformance } from '@/data/statistics/performance-queries';
import { Card } from '@/ui/card';
import { ColumnChart } from '@/ui/column-chart';
import { formatCount, formatDayAndMonth, formatQuantity } from '@/ui/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { describePerformance } from './describe-performance';

/** With more columns, only every third one has room for its labels. */
const MAX_LABELLED_COLUMN_COUNT = 5;

interface ProgressChartProps {
  /** Of one metric and subject, latest first. */
  performances: readonly DatedPerformance[];
  record: DatedPerformance;
}

export function ProgressChart({ performances, record }: ProgressChartProps) {
  const profile = useProfile();
  if (performances.length < 2) return null;

  const { metricLabel } = describePerformance(record, profile);
  const columns = [...performances].reverse().map((performance, index) => {
    const dateText = formatDayAndMonth(new Date(performance.startedAtMs));
    const text = describePerformance(performance, profile);
    const isLabelled = performances.length <= MAX_LABELLED_COLUMN_COUNT || index % 3 === 1;
    return {
      value: performance.value,
      description: `${dateText}: ${formatQuantity(text)}`,
      color: performance.sessionId === record.sessionId ? colors.record : colors.accent,
      ...(isLabelled && { axisLabel: dateText, valueLabel: text.value }),
    };
  });
  return (
    <Card>
      <Row justify="space-between" gap={0} style={{ flexWrap: 'wrap' }}>
        <Text variant="label">{metricLabel}</Text>
        <Text variant="caption">Last {formatCount(performances.length, 'session')}</Text>
      </Row>
      <ColumnChart label={metricLabel} columns={columns} height={110} />
    </Card>
  );
}
