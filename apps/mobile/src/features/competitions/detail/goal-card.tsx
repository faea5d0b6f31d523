import { StyleSheet, View } from 'react-native';

import {
  formatMetricGap,
  formatMetricNumber,
  formatTargetValue,
  type MetricFormat,
} from '@/features/competitions/metric-text';
import { Card } from '@/ui/card';
import { FillBar } from '@/ui/fill-bar';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

interface GoalCardProps {
  format: MetricFormat;
  goalValue: number;
  totalValue: number;
  isFinal: boolean;
}

export function GoalCard({ format, goalValue, totalValue, isFinal }: GoalCardProps) {
  const isReached = totalValue >= goalValue;
  const color = isReached ? colors.record : colors.accent;
  const totalText = formatMetricNumber(format, totalValue);
  const goalText = formatTargetValue(format.metric, goalValue, format.unit);
  const statusText = isReached
    ? 'Goal reached'
    : `${formatMetricGap(format, goalValue - totalValue)} ${isFinal ? 'short' : 'to go'}`;
  return (
    <View
      accessible
      role="group"
      aria-label={`Your goal: ${totalText} of ${goalText}. ${statusText}`}
    >
      <Card style={styles.card}>
        <Row justify="space-between" gap={spacing.xs} style={styles.row}>
          <Text variant="numberSmall" color={color}>
            {totalText}
            <Text variant="captionStrong"> / {goalText}</Text>
          </Text>
          <Text variant="captionStrong" color={isReached ? color : colors.text}>
            {statusText}
          </Text>
        </Row>
        <FillBar fraction={totalValue / goalValue} color={color} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexWrap: 'wrap' },
});
