import { StyleSheet, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '@fitness/domain/auth';

import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Digits that are typed or pasted after a complete `code` replace it. */
function parseInput(text: string, code: string): string {
  const digits = text.replace(/\D/g, '');
  const isRestart = code.length === SIGN_IN_CODE_LENGTH && digits.length > SIGN_IN_CODE_LENGTH;
  return (isRestart ? digits.replace(code, '') : digits).slice(0, SIGN_IN_CODE_LENGTH);
}

/** One cell for each digit, under a transparent input that takes typing, paste and autofill. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps) {
  return (
    <View>
      <Row aria-hidden gap={spacing.sm}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="number">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        selectionColor="transparent"
        value={code}
        onChangeText={(text) => onChange(parseInput(text, code))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.accent },
  invalidCell: { borderColor: colors.error },
  // iOS does not deliver touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
