import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { type FitnessLevel, fitnessLevelSchema, type Profile } from '@fitness/domain/profile';

import { TouchableCard } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing, withOpacity } from '@/ui/tokens';

export const FITNESS_LEVEL_LABELS: Record<FitnessLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

const DESCRIPTIONS: Record<FitnessLevel, string> = {
  beginner: 'New to training, or back after a break',
  intermediate: 'I train most weeks',
  advanced: 'I train hard, several times a week',
};

const BAR_HEIGHTS = [10, 18, 26];

export function FitnessLevelField({ control }: { control: Control<Profile> }) {
  const { field } = useController({ control, name: 'fitnessLevel' });
  return (
    <Column role="radiogroup" aria-label="Fitness level" gap={spacing.sm}>
      {fitnessLevelSchema.options.map((level, levelIndex) => {
        const isSelected = field.value === level;
        const barColor = isSelected ? colors.accent : colors.textMuted;
        return (
          <TouchableCard
            key={level}
            role="radio"
            label={FITNESS_LEVEL_LABELS[level]}
            accessibilityHint={DESCRIPTIONS[level]}
            aria-checked={isSelected}
            onPress={() => field.onChange(level)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Row gap={3} align="flex-end">
              {BAR_HEIGHTS.map((height, barIndex) => (
                <View
                  key={height}
                  style={[
                    styles.bar,
                    { height, backgroundColor: barIndex <= levelIndex ? barColor : colors.border },
                  ]}
                />
              ))}
            </Row>
            <Column gap={0} isFlexible>
              <Text variant="heading">{FITNESS_LEVEL_LABELS[level]}</Text>
              <Text variant="caption">{DESCRIPTIONS[level]}</Text>
            </Column>
          </TouchableCard>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: 14,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: withOpacity(colors.accent, 0.08) },
  bar: { width: 7, borderRadius: 3 },
});
