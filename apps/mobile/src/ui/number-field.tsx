import { useState } from 'react';

import { parseDecimal } from '@fitness/domain/common';

import { TextField, type TextFieldProps } from './text-field';

/** Returns null for blank text and NaN for text that is not a number, which every schema rejects. */
function parseFieldText(text: string): number | null {
  return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
}

/** Returns the text of a numeric input. It keeps what was typed while that still equals `value`. */
export function useNumberText(value: number | null, onChange: (value: number | null) => void) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTypedTextCurrent = typedText !== null && Object.is(parseFieldText(typedText), value);
  const formattedValue = value === null || Number.isNaN(value) ? '' : String(value);
  return {
    value: isTypedTextCurrent ? typedText : formattedValue,
    onChangeText(text: string) {
      setTypedText(text);
      onChange(parseFieldText(text));
    },
  };
}

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  value: number | null;
  onChange: (value: number | null) => void;
  isInteger?: boolean;
}

/** A numeric field that accepts a decimal point or a decimal comma. */
export function NumberField({ value, onChange, isInteger, ...props }: NumberFieldProps) {
  const textProps = useNumberText(value, onChange);
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      // The iOS number pad has a Done button only with this hint.
      enterKeyHint="done"
      maxLength={9}
      {...textProps}
      {...props}
    />
  );
}
