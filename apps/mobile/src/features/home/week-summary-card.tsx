import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { convertFromKilograms, type WeightUnit } from '@fitness/domain/common';
import type { Profile } from '@fitness/domain/profile';
import { isInPeriod, type Totals } from '@fitness/domain/statistics';

import { useProfile } from '@/data/hooks';
import { TouchableCard } from '@/ui/card';
import {
  formatCompactNumber,
  formatCount,
  formatNumber,
  getDistanceQuantity,
  type Quantity,
} from '@/ui/format';
import { Metric, type MetricProps } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import type { HomeData } from './read-home-data';

function getTonnageQuantity(tonnageKg: number, unit: WeightUnit): Quantity {
  if (unit === 'kg' && tonnageKg >= 1000)
    return { value: formatNumber(tonnageKg / 1000, 1), unit: 't' };
  return { value: formatCompactNumber(convertFromKilograms(tonnageKg, unit)), unit };
}

/** The third total is the weight moved, or the distance in a week without weights. */
function listMetrics(totals: Totals, { weightUnit, distanceUnit }: Profile): MetricProps[] {
  const hasDistanceOnly = totals.tonnageKg === 0 && totals.distanceM > 0;
  return [
    { label: 'Reps', value: formatNumber(totals.repCount) },
    { label: 'Active', value: formatNumber(totals.activeSec / 60), unit: 'min' },
    hasDistanceOnly
      ? { label: 'Distance', ...getDistanceQuantity(totals.distanceM, distanceUnit, 1) }
      : { label: 'Moved', ...getTonnageQuantity(totals.tonnageKg, weightUnit) },
  ];
}

export function WeekSummaryCard({
  data: { weekTotals, dailyTotals },
  now,
}: {
  data: HomeData;
  now: Date;
}) {
  const metrics = listMetrics(weekTotals, useProfile());
  const metricTexts = metrics.map(({ label, value, unit = '' }) =>
    `${label} ${value} ${unit}`.trim(),
  );
  return (
    <TouchableCard
      label={`This week: ${formatCount(weekTotals.sessionCount, 'session')}, ${metricTexts.join(', ')}`}
      onPress={() => router.navigate('/stats')}
    >
      <Row justify="space-between" gap={0}>
        {dailyTotals.map(({ period, sessionCount }) => {
          const hasTrained = sessionCount > 0;
          const isToday = isInPeriod(now, period);
          const idleColor = isToday ? colors.text : colors.textMuted;
          return (
            <View
              key={period.start.getTime()}
              style={[styles.day, hasTrained && styles.trainedDay, isToday && styles.today]}
            >
              <Text
                variant="captionStrong"
                color={hasTrained ? colors.textOnColor : idleColor}
                maxFontSizeMultiplier={1.2}
              >
                {format(period.start, 'EEEEE')}
              </Text>
            </View>
          );
        })}
      </Row>
      <Row align="flex-start" gap={spacing.xs}>
        {metrics.map((metric) => (
          <Column key={metric.label} isFlexible>
            <Metric {...metric} />
          </Column>
        ))}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '12%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  trainedDay: { backgroundColor: colors.accent },
  today: { borderWidth: 2, borderColor: colors.text },
});
