import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import type { LeaderboardRow } from '@fitness/domain/competitions';

import { useProfile } from '@/data/hooks';
import { formatMetricNumber, type MetricFormat } from '@/features/competitions/metric-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { EntryMarksLegend } from './entry-marks';
import { describeRow, type DisplayRow } from './leaderboard-text';
import { Podium, PODIUM_ROW_COUNT } from './podium';
import { RankedRow } from './ranked-row';

const COLLAPSED_ROW_COUNT = 10;

function useDisplayRows({ rows, format, onRowPress }: LeaderboardViewProps): DisplayRow[] {
  const { id: userId } = useProfile();
  const [initialRanks] = useState(() => new Map(rows.map((row) => [row.userId, row.rank])));
  return rows.map((row) => ({
    ...row,
    isOwn: row.userId === userId,
    valueText: formatMetricNumber(format, row.metricValue),
    unit: format.metric === 'distance' ? format.unit : undefined,
    label: describeRow(row.userId === userId ? { ...row, displayName: 'You' } : row, format),
    rankChange: (initialRanks.get(row.userId) ?? row.rank) - row.rank,
    showMenu: row.userId === userId || row.isAnonymous ? undefined : () => onRowPress(row),
  }));
}

interface LeaderboardViewProps {
  rows: readonly LeaderboardRow[];
  format: MetricFormat;
  emptyMessage: string;
  onRowPress: (row: LeaderboardRow) => void;
}

export function LeaderboardView(props: LeaderboardViewProps) {
  const { rows, emptyMessage } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const allRows = useDisplayRows(props);
  const shownRows = isExpanded ? allRows : allRows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <LayoutAnimationConfig skipEntering>
      <Podium rows={shownRows} />
      {rows.length === 0 && (
        <Text color={colors.textMuted} isCentered>
          {emptyMessage}
        </Text>
      )}
      {rows.length > PODIUM_ROW_COUNT && (
        <Card style={styles.card}>
          {shownRows.slice(PODIUM_ROW_COUNT).map((row) => (
            <RankedRow key={row.userId} row={row} />
          ))}
          {rows.length > COLLAPSED_ROW_COUNT && (
            <Button
              label={`Show top ${isExpanded ? COLLAPSED_ROW_COUNT : rows.length}`}
              variant="plain"
              isCompact
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Card>
      )}
      <EntryMarksLegend entries={shownRows} />
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
});
