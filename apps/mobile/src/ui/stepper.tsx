import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { clampToRange, type NumberRange, roundToDecimals } from '@fitness/domain/common';

import { useServices } from '@/services/services-context';
import { IconButton } from './button';
import { FieldError } from './field-error';
import { useNumberText } from './number-field';
import { Column, Row } from './stack';
import { Text } from './text';
import { TextInput } from './text-input';
import { colors, fonts, sizes, spacing } from './tokens';

interface StepperProps {
  label: string;
  /** Shown under the label, such as "seconds". */
  caption?: string;
  value: number;
  /** Bounds the buttons. A typed value is passed on as it is, and is NaN if blank. */
  range: NumberRange;
  increment?: number;
  error?: string;
  onChange: (value: number) => void;
}

/** A labelled number with minus and plus buttons. The number can also be typed. */
export function Stepper({
  label,
  caption,
  value,
  range,
  increment = 1,
  error,
  onChange,
}: StepperProps) {
  const { haptics } = useServices();
  const textProps = useNumberText(value, (typedValue) => onChange(typedValue ?? NaN));

  function addToValue(difference: number): void {
    haptics.play('selection');
    const nextValue = Number.isNaN(value) ? range.min : roundToDecimals(value + difference, 3);
    onChange(clampToRange(nextValue, range));
  }

  return (
    <Column gap={spacing.xs}>
      <Row gap={spacing.xs}>
        <Column gap={0} isFlexible>
          <Text variant="bodyStrong">{label}</Text>
          {caption !== undefined && <Text variant="caption">{caption}</Text>}
        </Column>
        <IconButton
          label={`Decrease ${label}`}
          icon={Minus}
          isDisabled={value <= range.min}
          isRepeatable
          onPress={() => addToValue(-increment)}
        />
        <TextInput
          {...textProps}
          aria-label={label}
          inputMode={Number.isInteger(increment) ? 'numeric' : 'decimal'}
          enterKeyHint="done"
          maxLength={6}
          maxFontSizeMultiplier={1.1}
          selectTextOnFocus
          style={[styles.input, Boolean(error) && styles.invalidInput]}
        />
        <IconButton
          label={`Increase ${label}`}
          icon={Plus}
          isDisabled={value >= range.max}
          isRepeatable
          onPress={() => addToValue(increment)}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 64,
    height: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.display,
    fontSize: 28,
    color: colors.text,
  },
  invalidInput: { color: colors.error },
});
