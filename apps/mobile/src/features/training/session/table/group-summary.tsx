import { StyleSheet } from 'react-native';

import { ExerciseTile } from '@/components/exercises';
import { getGroupName } from '@/features/training/session/session-text';
import type { SetGroup } from '@/features/training/session/set-groups';
import { TouchableCard } from '@/ui/card';
import type { Icon } from '@/ui/icon';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, sizes, spacing } from '@/ui/tokens';

interface GroupSummaryProps {
  group: SetGroup;
  overline: string;
  /** The color of the overline and the picture. */
  color?: string;
  icon: Icon;
  onPress: () => void;
}

/** One line for a group whose sets are not shown. */
export function GroupSummary({
  group,
  overline,
  color,
  icon: IconComponent,
  onPress,
}: GroupSummaryProps) {
  const name = getGroupName(group);
  return (
    <TouchableCard label={`${overline}: ${name}`} onPress={onPress} style={styles.card}>
      {group.exercises[0] && (
        <ExerciseTile exercise={group.exercises[0].reference} size={44} color={color} />
      )}
      <Column gap={0} isFlexible>
        <Text variant="label" color={color}>
          {overline}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
      </Column>
      <IconComponent size={sizes.icon} color={colors.textMuted} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: spacing.md,
  },
});
