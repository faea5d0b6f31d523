import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/date-picker';
import { textStyles } from '@/ui/text';
import { colors, radii, sizes } from '@/ui/tokens';

const PATTERNS = { date: 'd MMM yyyy', time: 'HH:mm' };

/** Looks like the platform's compact picker, and takes typed text: "10 Jan 2027" or "18:30". */
export function FakeDatePicker({ label, mode, value, onChange }: DatePickerProps) {
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string): void {
    setTypedText(text);
    const dateText = mode === 'date' ? text : format(value, PATTERNS.date);
    const timeText = mode === 'time' ? text : format(value, PATTERNS.time);
    const date = parse(`${dateText} ${timeText}`, `${PATTERNS.date} ${PATTERNS.time}`, value);
    if (isValid(date)) onChange(date);
  }

  return (
    <TextInput
      aria-label={label}
      value={typedText ?? format(value, PATTERNS[mode])}
      onChangeText={changeText}
      onBlur={() => setTypedText(null)}
      style={[textStyles.bodyStrong, styles.input, { width: mode === 'date' ? 118 : 70 }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    height: sizes.touchTarget,
    textAlign: 'center',
    color: colors.text,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceRaised,
  },
});
