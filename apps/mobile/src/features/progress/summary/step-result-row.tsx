import { StyleSheet, View } from 'react-native';

import type { WeightUnit } from '@fitness/domain/common';
import { getExerciseName } from '@fitness/domain/exercises';
import { isTargetMet, type StepResult } from '@fitness/domain/sessions';

import { ExerciseIllustration } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import { describeSet } from '@/features/training';
import { formatClock, formatCount, formatNumber } from '@/ui/format';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

function listDetails(result: StepResult, weightUnit: WeightUnit): string[] {
  const { isSkipped, repCount, targetReps, meanDepth, meanRepDurationMs, manualRepCount } = result;
  return [
    isSkipped && repCount === 0 && !result.unconfirmedSet && 'Skipped',
    targetReps !== null && !isTargetMet(result) && `Target ${targetReps}`,
    ...result.weightEntries.map((entry) => describeSet(entry, weightUnit)),
    meanDepth !== null && `${formatNumber(meanDepth * 100)}% depth`,
    meanRepDurationMs !== null && `${formatNumber(meanRepDurationMs / 1000, 1)} s a rep`,
    manualRepCount > 0 && result.cameraRepCount > 0 && `${manualRepCount} by hand`,
  ].filter((detail) => detail !== false);
}

interface StepResultRowProps {
  result: StepResult;
  /** The count that fills the bar. */
  maxRepCount: number;
  onPress: () => void;
}

export function StepResultRow({ result, maxRepCount, onPress }: StepResultRowProps) {
  const name = getExerciseName(result);
  const details = listDetails(result, useProfile().weightUnit).join(' · ');
  const isTimeOnly = result.repCount === 0 && result.targetSec !== null;
  const amount = isTimeOnly ? formatClock(result.durationSec) : formatCount(result.repCount, 'rep');

  return (
    <Touchable
      label={[`${name}: ${amount}`, details].filter(Boolean).join(', ')}
      accessibilityHint="Corrects the reps and the weight"
      onPress={onPress}
      style={styles.row}
    >
      <ExerciseIllustration exercise={result} size={36} color={colors.accent} />
      <Column gap={3} isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {result.repCount > 0 && (
          <View style={[styles.bar, { width: `${(result.repCount / maxRepCount) * 100}%` }]} />
        )}
        {details !== '' && <Text variant="caption">{details}</Text>}
      </Column>
      <Text variant="numberSmall" style={styles.amount}>
        {isTimeOnly ? amount : formatNumber(result.repCount)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { height: 6, minWidth: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  amount: { minWidth: 36, textAlign: 'right' },
});
