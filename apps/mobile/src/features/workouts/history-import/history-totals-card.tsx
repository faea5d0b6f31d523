import type { HistorySummary } from '@fitness/domain/history-files';

import { useProfile } from '@/data/hooks';
import { Card } from '@/ui/card';
import { formatNumber, getDistanceQuantity } from '@/ui/format';
import { Metric } from '@/ui/metric';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { formatDateRange } from './history-text';

export function HistoryTotalsCard({ summary }: { summary: HistorySummary }) {
  const { distanceUnit } = useProfile();
  const { sessionCount, setCount, repCount, distanceM, firstStartMs, lastStartMs } = summary;
  return (
    <Card>
      <Text variant="heading">
        {formatDateRange(new Date(firstStartMs), new Date(lastStartMs))}
      </Text>
      <Row style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
        <Metric label="Sessions" value={formatNumber(sessionCount)} />
        {setCount > 0 && <Metric label="Sets" value={formatNumber(setCount)} />}
        {repCount > 0 && <Metric label="Reps" value={formatNumber(repCount)} />}
        {distanceM > 0 && (
          <Metric label="Distance" {...getDistanceQuantity(distanceM, distanceUnit, 1)} />
        )}
      </Row>
    </Card>
  );
}
