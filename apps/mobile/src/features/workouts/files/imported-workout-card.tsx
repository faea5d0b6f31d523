import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportedWorkout } from '@fitness/domain/workout-files';

import { describeWorkout } from '@/features/workouts/describe-workout';
import { FORMAT_COLORS, FORMAT_LABELS } from '@/features/workouts/formats';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatCount } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ImportedSteps } from './imported-steps';

interface ImportedWorkoutCardProps {
  workout: ImportedWorkout;
  isSelected: boolean;
  isInitiallyExpanded: boolean;
  onToggle: () => void;
}

export function ImportedWorkoutCard({
  workout,
  isSelected,
  isInitiallyExpanded,
  onToggle,
}: ImportedWorkoutCardProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { definition, conversions } = workout;
  const changeCount = new Set(
    conversions.map(({ lineNumber, message }) => `${lineNumber} ${message}`),
  ).size;
  return (
    <Card style={styles.card}>
      <Row gap={spacing.xs}>
        <Touchable
          label={definition.name}
          role="checkbox"
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.summary}
        >
          <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
            {isSelected && <Check size={16} strokeWidth={3} color={colors.textOnColor} />}
          </View>
          <Column gap={1} isFlexible>
            <Text variant="heading">{definition.name}</Text>
            <Text variant="caption">
              <Text variant="captionStrong" color={FORMAT_COLORS[definition.format]}>
                {FORMAT_LABELS[definition.format]}
              </Text>
              {` · ${describeWorkout(definition)}`}
            </Text>
            {changeCount > 0 && (
              <Text variant="caption" color={colors.warning}>
                {formatCount(changeCount, 'adjustment')}
              </Text>
            )}
          </Column>
        </Touchable>
        <IconButton
          label={`${isExpanded ? 'Hide' : 'Show'} the steps of ${definition.name}`}
          icon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded && <ImportedSteps workout={workout} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
});
