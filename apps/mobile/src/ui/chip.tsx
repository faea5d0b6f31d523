import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Icon } from './icon';
import { Text } from './text';
import { colors, radii, sizes } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: Icon;
  iconColor?: string;
  /** Omit it for a chip that is a plain button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon: IconComponent,
  iconColor = colors.text,
  isSelected,
  onPress,
}: ChipProps) {
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {IconComponent && (
          <IconComponent size={16} color={isSelected ? colors.textOnColor : iconColor} />
        )}
        <Text variant="captionStrong" color={isSelected ? colors.textOnColor : colors.text}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  rowContent: { gap: 6, paddingHorizontal: sizes.screenMargin },
});
