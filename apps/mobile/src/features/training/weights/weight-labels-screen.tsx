import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { WeightUnit } from '@fitness/domain/common';
import {
  convertToValidWeightKg,
  createLabelSheetHtml,
  createWeightCodeSvg,
  formatWeightCode,
} from '@fitness/domain/weights';
import { WEIGHT_KG_RANGE } from '@fitness/domain/workouts';

import { useProfile } from '@/data/hooks';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { formatCount } from '@/ui/format';
import { NavigationHeader } from '@/ui/header';
import { NumberField } from '@/ui/number-field';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Column, Row } from '@/ui/stack';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { colors, radii, spacing } from '@/ui/tokens';
import { describeWeightRange } from '@/ui/weight-field';

const COMMON_WEIGHTS: Record<WeightUnit, number[]> = {
  kg: [1, 2, 2.5, 4, 5, 6, 8, 10, 12, 15, 16, 20, 24, 25, 32],
  lb: [2.5, 5, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 55, 70],
};
const COPY_COUNT_RANGE = { min: 1, max: 8 };
const EXAMPLE_WEIGHT = 20;

function LabelPreview({ weight, unit }: { weight: number; unit: WeightUnit }) {
  return (
    <View aria-hidden style={styles.label}>
      <SvgXml xml={createWeightCodeSvg(weight, unit)} width={88} height={88} />
      <Text variant="numberSmall" color={colors.textOnColor}>
        {formatWeightCode(weight, unit)}
      </Text>
    </View>
  );
}

function OtherWeightField({ unit, onAdd }: { unit: WeightUnit; onAdd: (weight: number) => void }) {
  const [weight, setWeight] = useState<number | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);

  function addWeight(): void {
    const isValid = weight !== null && convertToValidWeightKg(weight, unit) !== null;
    setIsInvalid(!isValid);
    if (!isValid) return;
    onAdd(weight);
    setWeight(null);
  }

  return (
    <Row align="flex-start">
      <Column isFlexible>
        <NumberField
          label="Another weight"
          unit={unit}
          value={weight}
          onChange={setWeight}
          onSubmitEditing={addWeight}
          error={
            isInvalid
              ? `Enter a weight from ${describeWeightRange(WEIGHT_KG_RANGE, unit)}`
              : undefined
          }
        />
      </Column>
      <Button label="Add" onPress={addWeight} style={styles.addButton} />
    </Row>
  );
}

export function WeightLabelsScreen() {
  const { files } = useServices();
  const { weightUnit } = useProfile();
  const showToast = useShowToast();
  const [selectedWeights, setSelectedWeights] = useState<number[]>([]);
  const [copyCount, setCopyCount] = useState(2);

  const weights = [...new Set([...COMMON_WEIGHTS[weightUnit], ...selectedWeights])].sort(
    (first, second) => first - second,
  );
  const printedWeights = weights.filter((weight) => selectedWeights.includes(weight));
  const isCopyCountValid =
    Number.isInteger(copyCount) &&
    copyCount >= COPY_COUNT_RANGE.min &&
    copyCount <= COPY_COUNT_RANGE.max;
  const isPrintable = printedWeights.length > 0 && isCopyCountValid;

  const selectWeight = (weight: number) => setSelectedWeights([...selectedWeights, weight]);
  const deselectWeight = (weight: number) =>
    setSelectedWeights(selectedWeights.filter((other) => other !== weight));

  function printLabels(): void {
    files
      .printHtml(createLabelSheetHtml(printedWeights, weightUnit, copyCount))
      .catch(() => showToast('Printing failed, try again', 'error'));
  }

  return (
    <Screen
      header={<NavigationHeader title="Weight labels" />}
      footer={
        <Button
          label={
            isPrintable
              ? `Print ${formatCount(printedWeights.length * copyCount, 'label')}`
              : 'Print labels'
          }
          icon={Printer}
          variant="accent"
          isDisabled={!isPrintable}
          onPress={printLabels}
        />
      }
    >
      <Card>
        <Row gap={spacing.lg}>
          <LabelPreview weight={selectedWeights.at(-1) ?? EXAMPLE_WEIGHT} unit={weightUnit} />
          <Column gap={spacing.xs} isFlexible>
            <Text variant="heading">Scan instead of typing</Text>
            <Text variant="caption">
              Stick a label on each weight. In a session, tap Scan weight and show it to the camera.
            </Text>
          </Column>
        </Row>
      </Card>
      <SectionHeader title="Choose your weights" />
      <View style={styles.chips}>
        {weights.map((weight) => {
          const isSelected = selectedWeights.includes(weight);
          return (
            <Chip
              key={weight}
              label={formatWeightCode(weight, weightUnit)}
              isSelected={isSelected}
              onPress={() => (isSelected ? deselectWeight(weight) : selectWeight(weight))}
            />
          );
        })}
      </View>
      <OtherWeightField unit={weightUnit} onAdd={selectWeight} />
      <Card>
        <Stepper
          label="Copies"
          caption="of each label"
          range={COPY_COUNT_RANGE}
          value={copyCount}
          onChange={setCopyCount}
          error={
            isCopyCountValid
              ? undefined
              : `Enter ${COPY_COUNT_RANGE.min} to ${COPY_COUNT_RANGE.max} copies`
          }
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', padding: 6, borderRadius: radii.small, backgroundColor: 'white' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  addButton: { marginTop: 6 },
});
