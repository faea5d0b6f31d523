import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getGroupKind } from '@fitness/domain/workouts';

import { formatCount } from '@/ui/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

const KIND_LABELS = { superset: 'Superset', circuit: 'Circuit' };

interface GroupFrameProps {
  exerciseCount: number;
  roundCount: number;
  /** At the right of a superset's heading. */
  headingAction?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The card of one exercise, or of a superset or circuit with its heading. */
export function GroupFrame({
  exerciseCount,
  roundCount,
  headingAction,
  style,
  children,
}: GroupFrameProps) {
  const kind = getGroupKind(exerciseCount);
  return (
    <View style={[styles.card, style]}>
      {kind !== 'exercise' && (
        <>
          <View style={styles.stripe} />
          <Row justify="space-between" style={styles.heading}>
            <Text role="heading" variant="label" color={colors.game} style={{ flexShrink: 1 }}>
              {`${KIND_LABELS[kind]} · ${formatCount(roundCount, 'round')}`}
            </Text>
            {headingAction}
          </Row>
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.game,
  },
  heading: { minHeight: 32, marginBottom: -spacing.xs, paddingLeft: spacing.lg },
});
