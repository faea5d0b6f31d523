import { StyleSheet, View } from 'react-native';

import type { Standing } from '@fitness/domain/competitions';

import { formatMetricNumber, formatMetricValue } from '@/features/competitions/metric-text';
import { formatOrdinal } from '@/ui/format';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';
import { describeStanding, type StandingContext } from './leaderboard-text';

/** The user's own row, which stays on screen at any rank and scroll position. */
export function OwnStanding({ standing, ...context }: StandingContext & { standing: Standing }) {
  const rankText = formatOrdinal(standing.rank);
  const valueText = formatMetricValue(context.format, standing.metricValue);
  const [highlight, remainder] = describeStanding(standing, context);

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
        {formatMetricNumber(context.format, standing.metricValue)}
        {context.format.metric === 'distance' && (
          <Text variant="captionStrong"> {context.format.unit}</Text>
        )}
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
