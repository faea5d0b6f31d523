import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/ui/avatar';
import { formatOrdinal } from '@/ui/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';
import { EntryMarks } from './entry-marks';
import type { DisplayRow } from './leaderboard-text';
import { RowFrame } from './row-frame';

/** Row indexes from left to right. */
const DISPLAY_ORDER = [1, 0, 2];
export const PODIUM_ROW_COUNT = DISPLAY_ORDER.length;

const AVATAR_SIZE = 52;
const MAX_LARGE_VALUE_LENGTH = 5;

/** By rank, so that tied users stand equally high. */
function getPedestal(rank: number): { height: number; color: string } {
  if (rank === 1) return { height: 130, color: colors.record };
  return rank === 2 ? { height: 102, color: colors.rest } : { height: 82, color: colors.game };
}

interface PedestalProps {
  rank: number;
  color: string;
  valueText: string;
  unit?: string;
}

function Pedestal({ rank, color, valueText, unit }: PedestalProps) {
  return (
    <LinearGradient
      colors={[withOpacity(color, 0.24), withOpacity(color, 0.05)]}
      style={[styles.pedestal, { minHeight: getPedestal(rank).height }]}
    >
      <Text
        variant={
          (valueText + (unit ?? '')).length > MAX_LARGE_VALUE_LENGTH ? 'numberSmall' : 'number'
        }
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {valueText}
        {unit && <Text variant="captionStrong"> {unit}</Text>}
      </Text>
      <Text variant="label" color={color}>
        {formatOrdinal(rank)}
      </Text>
    </LinearGradient>
  );
}

function OccupiedPosition({ row }: { row: DisplayRow }) {
  const color = row.isOwn ? colors.accent : getPedestal(row.rank).color;
  return (
    <RowFrame row={row} style={styles.column} contentStyle={styles.position}>
      <Avatar name={row.displayName} size={AVATAR_SIZE} color={color} />
      <Row gap={3} style={styles.nameRow}>
        <Text variant="captionStrong" color={colors.text} numberOfLines={1} style={styles.name}>
          {row.isOwn ? 'You' : row.displayName}
        </Text>
        <EntryMarks entry={row} />
      </Row>
      <Pedestal rank={row.rank} color={color} valueText={row.valueText} unit={row.unit} />
    </RowFrame>
  );
}

function VacantPosition({ rank }: { rank: number }) {
  return (
    <View aria-hidden style={[styles.column, styles.position]}>
      <View style={styles.vacantAvatar} />
      <Pedestal rank={rank} color={colors.textMuted} valueText="–" />
    </View>
  );
}

export function Podium({ rows }: { rows: readonly DisplayRow[] }) {
  return (
    <Row gap={spacing.sm} align="flex-end">
      {DISPLAY_ORDER.map((rowIndex) => {
        const row = rows[rowIndex];
        return row ? (
          <OccupiedPosition key={row.userId} row={row} />
        ) : (
          <VacantPosition key={rowIndex} rank={rowIndex + 1} />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0 },
  position: { alignItems: 'center', gap: 6 },
  nameRow: { maxWidth: '100%' },
  name: { flexShrink: 1 },
  pedestal: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.medium,
    borderTopRightRadius: radii.medium,
    borderBottomLeftRadius: spacing.xs,
    borderBottomRightRadius: spacing.xs,
  },
  vacantAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    marginBottom: spacing.xs,
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
});
