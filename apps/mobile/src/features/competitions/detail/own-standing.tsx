import { StyleSheet, View } from 'react-native';

import type { Metric, Standing } from '@fitness/domain/competitions';

import { useProfile } from '@/data/hooks';
import {
  formatMetricNumber,
  formatMetricValue,
  formatOrdinal,
} from '@/features/competitions/competition-text';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';
import { describeGap } from './leaderboard-text';

interface OwnStandingProps {
  metric: Metric;
  standing: Standing;
  isFinal: boolean;
}

/** The user's own row, which stays on screen at any rank and scroll position. */
export function OwnStanding({ metric, standing, isFinal }: OwnStandingProps) {
  const { distanceUnit } = useProfile();
  const rankText = formatOrdinal(standing.rank);
  const valueText = formatMetricValue(metric, standing.metricValue, distanceUnit);
  const finalText = standing.rank === 1 ? 'You won.' : `You finished ${rankText}.`;
  const [highlight, remainder] = isFinal
    ? [finalText, 'Well done']
    : describeGap(metric, standing, distanceUnit);

  return (
    <View
      accessible
      role="group"
      aria-live="polite"
      aria-label={`Your standing: ${rankText}, ${valueText}. ${highlight} ${remainder}`}
      style={styles.row}
    >
      <Text variant="numberSmall" color={colors.accent}>
        {rankText}
      </Text>
      <Text variant="captionStrong" color={colors.text} isCentered style={styles.sentence}>
        <Text variant="captionStrong" color={colors.accent}>
          {highlight}
        </Text>{' '}
        {remainder}
      </Text>
      <Text variant="numberSmall">
        {formatMetricNumber(metric, standing.metricValue, distanceUnit)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { flex: 1 },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.medium,
    backgroundColor: withOpacity(colors.accent, 0.1),
  },
});
