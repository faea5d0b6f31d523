import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNumberText } from '@/ui/number-field';
import { TextInput } from '@/ui/text-input';
import { colors, fonts, radii, sizes } from '@/ui/tokens';

interface SetCellProps {
  label: string;
  value: number | null;
  isDecimal?: boolean;
  isInvalid: boolean;
  onChange: (value: number | null) => void;
}

/** A number of the set table. */
export function SetCell({ label, value, isDecimal, isInvalid, onChange }: SetCellProps) {
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useNumberText(value, onChange);
  return (
    <TextInput
      {...textProps}
      aria-label={label}
      aria-invalid={isInvalid}
      inputMode={isDecimal ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      placeholder="–"
      maxLength={7}
      maxFontSizeMultiplier={1.15}
      selectTextOnFocus
      style={[styles.cell, isFocused && styles.focused, isInvalid && styles.invalid]}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    height: sizes.touchTarget,
    padding: 0,
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
    fontFamily: fonts.display,
    fontSize: 24,
    color: colors.text,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});
