import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services-context';
import { Text } from './text';
import { colors, radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

/** With more options than this, a segment's width follows its label, so that every label fits. */
const MAX_EQUAL_WIDTH_COUNT = 4;

/** Returns the largest font scale at which the labels of `optionCount` options do not touch. */
function getMaxFontScale(optionCount: number): number {
  if (optionCount > MAX_EQUAL_WIDTH_COUNT) return 1;
  return optionCount === MAX_EQUAL_WIDTH_COUNT ? 1.1 : 1.3;
}

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface SegmentedControlProps<Value extends string> {
  /** Accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  /** Null selects no option. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** Use it inside a card or a sheet. */
  isOnSurface?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isOnSurface,
}: SegmentedControlProps<Value>) {
  const { haptics } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnSurface && styles.raisedTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            style={[styles.target, options.length > MAX_EQUAL_WIDTH_COUNT && styles.fittedTarget]}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? colors.textOnColor : colors.textMuted}
                maxFontSizeMultiplier={getMaxFontScale(options.length)}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  raisedTrack: { backgroundColor: colors.surfaceRaised },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingVertical: spacing.xs,
  },
  fittedTarget: { flexBasis: 'auto' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.text },
});
