import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet } from 'react-native';

import type { PerformanceText } from '@/features/progress/records/describe-performance';
import { Card } from '@/ui/card';
import { QuantityText } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

export function NewRecordsCard({ records }: { records: readonly PerformanceText[] }) {
  return (
    <Card style={styles.card}>
      {records.map(({ label, metricLabel, value, unit }) => (
        <Row
          key={`${label} ${metricLabel}`}
          accessible
          role="group"
          aria-label={`${label}, ${metricLabel}: ${value} ${unit}`}
          accessibilityHint="New record"
        >
          <Trophy size={24} color={colors.textOnColor} />
          <Column gap={0} isFlexible>
            <Text variant="bodyStrong" color={colors.textOnColor}>
              {label} record
            </Text>
            <Text variant="caption" color={colors.textOnColor}>
              {metricLabel}
            </Text>
          </Column>
          <QuantityText value={value} unit={unit} isOnColor />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, backgroundColor: colors.record },
});
