import { type Ref, useLayoutEffect, useState } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { colors } from './tokens';

/** The base of every text input, with the app's keyboard and colors. */
export function TextInput({
  value,
  onChangeText,
  ...props
}: TextInputProps & { ref?: Ref<NativeTextInput> }) {
  // In a sheet, `value` arrives one commit after the keystroke. The native input would be reset to
  // the previous text in between, which moves the caret, so that commit renders the typed text.
  const [typedText, setTypedText] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The state must last one commit.
  useLayoutEffect(() => setTypedText(null), [typedText]);

  return (
    <NativeTextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={1.6}
      value={value === undefined ? undefined : (typedText ?? value)}
      onChangeText={(text) => {
        setTypedText(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}
