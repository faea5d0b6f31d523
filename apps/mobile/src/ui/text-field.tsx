import { type Ref, useState } from 'react';
import {
  StyleSheet,
  type TextInput as NativeTextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { FieldError } from './field-error';
import { Text } from './text';
import { TextInput } from './text-input';
import { colors, fonts, radii, spacing } from './tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Shown after the value, such as "kg". */
  unit?: string;
  /** Use it inside a card or a sheet. */
  isOnSurface?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  error,
  hint,
  unit,
  isOnSurface,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          isOnSurface && styles.raisedBox,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        <Text variant="label" aria-hidden style={styles.label}>
          {label}
        </Text>
        <TextInput
          aria-label={label}
          // iOS scrolls the form to the caret of a multiline input only if the input cannot scroll.
          scrollEnabled={!props.multiline}
          style={[
            styles.input,
            props.multiline && styles.multilineInput,
            props.value === '' && styles.emptyInput,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {unit !== undefined && (
          <Text variant="bodyStrong" color={colors.textMuted} style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
      {(error || hint) && (
        <View style={styles.note}>
          {error ? <FieldError message={error} /> : <Text variant="caption">{hint}</Text>}
        </View>
      )}
    </View>
  );
}

// The input extends under the label, so that a tap anywhere in the box focuses it.
const LABEL_HEIGHT = 28;

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  raisedBox: { backgroundColor: colors.surfaceRaised },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  label: { position: 'absolute', top: 11, left: spacing.lg, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    paddingTop: LABEL_HEIGHT + 2,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    fontFamily: fonts.semiBold,
    fontSize: 18,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // A placeholder in the weight of a value would pass for one.
  emptyInput: { fontFamily: fonts.regular },
  multilineInput: {
    minHeight: 104,
    fontFamily: fonts.regular,
    fontSize: 16,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: spacing.lg, paddingBottom: spacing.md },
  note: { paddingHorizontal: spacing.lg },
});
