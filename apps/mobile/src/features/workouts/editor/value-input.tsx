import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseDecimal } from '@fitness/domain/common';

import { formatRange } from '@/features/workouts/describe-sets';
import { formatClock } from '@/ui/format';
import { Text } from '@/ui/text';
import { TextInput } from '@/ui/text-input';
import { colors, fonts, radii, sizes } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** A `duration` is shown as "1:30", and typed as that or in seconds. */
export type ValueKind = 'integer' | 'decimal' | 'duration';

const HEADING_HEIGHT = 22;
/** A longer text gets a smaller font, since an input cannot shrink its own. */
const MAX_FULL_SIZE_LENGTH = 4;

/** Returns null for blank text and NaN for text that is not a value of `kind`. */
function parseValue(text: string, kind: ValueKind): number | null {
  if (text.trim() === '') return null;
  if (kind !== 'duration') return parseDecimal(text) ?? NaN;
  return text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}

function formatValue(value: number, kind: ValueKind): string {
  if (Number.isNaN(value)) return '';
  return kind === 'duration' ? formatClock(value) : String(value);
}

interface ValueInputProps {
  /** The accessible name. */
  label: string;
  /** Without it the input is a cell of the set table. */
  heading?: string;
  kind: ValueKind;
  /** One for each set. If they differ, the input shows their range until one is typed for all. */
  values: readonly (number | null)[];
  /** The value at the workout's level scale, if that is another. */
  adaptedText?: string | null;
  isInvalid?: boolean;
  maxLength?: number;
  onChange: (value: number | null) => void;
}

export function ValueInput({
  label,
  heading,
  kind,
  values,
  adaptedText = null,
  isInvalid,
  maxLength = 7,
  onChange,
}: ValueInputProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isUniform = new Set(values).size === 1;
  const value = isUniform ? (values[0] ?? null) : null;
  const typedValue = parseValue(typedText ?? '', kind);
  // A blank or a zero stays while the user types on, even if it is not stored as such.
  const isTypedTextCurrent = typedText !== null && (typedValue === value || !typedValue);
  const storedText = value === null ? '' : formatValue(value, kind);
  const text = isTypedTextCurrent ? typedText : storedText;
  const numbers = values.filter((item): item is number => Number.isFinite(item));
  const placeholder = isUniform ? '–' : formatRange(numbers, (item) => formatValue(item, kind));
  const fontScale = Math.min(1, MAX_FULL_SIZE_LENGTH / (text || placeholder).length);
  const isTile = heading !== undefined;

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {isTile && <Heading text={isFocused && kind === 'duration' ? 'Sec' : heading} />}
      <TextInput
        aria-label={label}
        accessibilityHint={kind === 'duration' ? 'In seconds' : undefined}
        inputMode={kind === 'decimal' ? 'decimal' : 'numeric'}
        enterKeyHint="done"
        maxLength={maxLength}
        maxFontSizeMultiplier={1.1}
        selectTextOnFocus
        placeholder={placeholder}
        value={text}
        onChangeText={(newText) => {
          setTypedText(newText);
          onChange(parseValue(newText, kind));
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setTypedText(null);
        }}
        style={[
          styles.input,
          isTile && styles.tileInput,
          { fontSize: Math.round((isTile ? 28 : 22) * fontScale) },
        ]}
      />
      {adaptedText !== null && (
        <Text
          aria-label={`${label} adapted to ${adaptedText}`}
          aria-live="polite"
          variant="captionStrong"
          color={colors.accent}
          isCentered
          numberOfLines={1}
          style={styles.adaptedText}
        >
          {`→ ${adaptedText}`}
        </Text>
      )}
    </View>
  );
}

function Heading({ text }: { text: string }) {
  return (
    <Text
      aria-hidden
      variant="label"
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={styles.heading}
    >
      {text}
    </Text>
  );
}

interface OpenTargetProps extends Pick<ValueInputProps, 'label' | 'heading'> {
  onPress: () => void;
}

/** Stands where an open set would have the input for its target. */
export function OpenTarget({ label, heading, onPress }: OpenTargetProps) {
  const isTile = heading !== undefined;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.box, styles.openTarget, isTile && styles.openTile]}
    >
      {isTile && <Heading text={heading} />}
      <Text variant="numberSmall" isCentered numberOfLines={1}>
        Open
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    borderRadius: radii.small + 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  heading: {
    position: 'absolute',
    top: 7,
    left: 0,
    right: 0,
    fontSize: 11,
    letterSpacing: 0.4,
    pointerEvents: 'none',
  },
  input: {
    width: '100%',
    height: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.display,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // The input extends under the heading, so that a tap anywhere in the tile focuses it.
  tileInput: { height: HEADING_HEIGHT + 42, paddingTop: HEADING_HEIGHT },
  adaptedText: { marginTop: -8, marginBottom: 4, pointerEvents: 'none' },
  openTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  openTile: { paddingTop: HEADING_HEIGHT },
});
