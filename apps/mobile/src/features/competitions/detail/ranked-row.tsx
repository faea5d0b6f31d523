import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/ui/avatar';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';
import { EntryMarks } from './entry-marks';
import type { DisplayRow } from './leaderboard-text';
import { RowFrame } from './row-frame';

function RankChange({ rankChange }: { rankChange: number }) {
  const [Arrow, color] = rankChange > 0 ? [ArrowUp, colors.accent] : [ArrowDown, colors.textMuted];
  return (
    <Row gap={1}>
      <Arrow size={13} color={color} />
      <Text variant="captionStrong" color={color}>
        {Math.abs(rankChange)}
      </Text>
    </Row>
  );
}

/** A row below the podium. */
export function RankedRow({ row }: { row: DisplayRow }) {
  return (
    <RowFrame row={row} contentStyle={[styles.row, row.isOwn && styles.ownRow]}>
      <Text
        variant="numberSmall"
        color={row.isOwn ? colors.accent : colors.textMuted}
        style={styles.rank}
      >
        {row.rank}
      </Text>
      <Avatar name={row.displayName} size={38} color={row.isOwn ? colors.accent : undefined} />
      <Row gap={6} isFlexible>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {row.isOwn ? 'You' : row.displayName}
        </Text>
        <EntryMarks entry={row} />
      </Row>
      {row.rankChange !== 0 && <RankChange rankChange={row.rankChange} />}
      <Text variant="numberSmall">
        {row.valueText}
        {row.unit && <Text variant="captionStrong"> {row.unit}</Text>}
      </Text>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.medium,
  },
  ownRow: { backgroundColor: withOpacity(colors.accent, 0.1) },
  rank: { minWidth: 22, fontSize: 20 },
  name: { flexShrink: 1 },
});
