import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet } from 'react-native';

import type { usePersonalRecords } from '@/features/progress/records/use-personal-records';
import { Card } from '@/ui/card';
import { QuantityText } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

export function NewRecordsCard({ records }: { records: ReturnType<typeof usePersonalRecords> }) {
  return (
    <Card style={styles.card}>
      <Row gap={6}>
        <Trophy size={16} color={colors.textOnColor} />
        <Text role="heading" variant="label" color={colors.textOnColor}>
          {records.length === 1 ? 'New record' : `${records.length} new records`}
        </Text>
      </Row>
      {records.map(({ label, metricLabel, value, unit }) => (
        <Row
          key={`${label} ${metricLabel}`}
          accessible
          role="group"
          aria-label={`${label}, ${metricLabel}: ${value} ${unit}`}
        >
          <Column gap={0} isFlexible>
            <Text variant="heading" color={colors.textOnColor}>
              {label}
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
  card: { gap: spacing.sm, backgroundColor: colors.record },
});
