import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  convertToDisplayWeight,
  parseDecimal,
  roundToDecimals,
  type WeightUnit,
} from '@fitness/domain/common';
import { type Equipment, getWeightStep } from '@fitness/domain/exercises';
import { parseWeightCode } from '@fitness/domain/weights';
import { WEIGHT_KG_RANGE } from '@fitness/domain/workouts';

import { useProfile } from '@/data/hooks';
import { IconButton } from '@/ui/button';
import { SegmentedControl } from '@/ui/segmented-control';
import { Column, Row } from '@/ui/stack';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { describeWeightRange } from '@/ui/weight-field';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

interface LoadFieldProps extends Pick<TextFieldProps, 'hint' | 'autoFocus' | 'onSubmitEditing'> {
  initialWeightKg: number | null;
  /** Adds buttons that change the weight by the smallest step of this equipment. */
  equipment?: Equipment;
  isInvalid: boolean;
  /** Receives null for no weight, and NaN for text that is not a valid weight. */
  onChange: (weightKg: number | null) => void;
}

function parseLoadText(text: string, unit: WeightUnit): number | null {
  if (text.trim() === '' || parseDecimal(text) === 0) return null;
  return parseWeightCode(text, unit) ?? NaN;
}

function convertToFieldValue(weightKg: number | null, unit: WeightUnit): number {
  return weightKg ? convertToDisplayWeight(weightKg, unit) : 0;
}

/** The weight field of a sheet. The text or the switch can name a unit other than the user's. */
export function LoadField({
  initialWeightKg,
  equipment,
  isInvalid,
  onChange,
  ...props
}: LoadFieldProps) {
  const { weightUnit } = useProfile();
  const [{ text, unit }, setInput] = useState({
    text: initialWeightKg === null ? '' : String(convertToFieldValue(initialWeightKg, weightUnit)),
    unit: weightUnit,
  });

  function changeInput(newText: string, newUnit: WeightUnit): void {
    setInput({ text: newText, unit: newUnit });
    onChange(parseLoadText(newText, newUnit));
  }

  function addToWeight(difference: number): void {
    const weight = convertToFieldValue(parseLoadText(text, unit), unit) + difference;
    changeInput(weight > 0 ? String(roundToDecimals(weight, 2)) : '', unit);
  }

  return (
    <Column gap={spacing.sm}>
      <TextField
        {...props}
        label="Weight"
        value={text}
        onChangeText={(newText) => changeInput(newText, unit)}
        unit={/[a-z]/i.test(text) ? undefined : unit}
        error={
          isInvalid
            ? `Enter a weight from ${describeWeightRange(WEIGHT_KG_RANGE, unit)}`
            : undefined
        }
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={12}
        selectTextOnFocus
        isOnSurface
      />
      <Row gap={spacing.sm}>
        <View style={styles.unitSwitch}>
          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={(newUnit) => changeInput(text, newUnit)}
            isOnSurface
          />
        </View>
        {equipment !== undefined && (
          <>
            <IconButton
              label="Decrease weight"
              icon={Minus}
              isRepeatable
              onPress={() => addToWeight(-getWeightStep(equipment, unit))}
            />
            <IconButton
              label="Increase weight"
              icon={Plus}
              isRepeatable
              onPress={() => addToWeight(getWeightStep(equipment, unit))}
            />
          </>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  unitSwitch: { width: 128, marginRight: 'auto' },
});
