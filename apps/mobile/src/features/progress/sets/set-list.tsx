import { StyleSheet } from 'react-native';

import { isSetDone, type StepResult } from '@fitness/domain/sessions';
import type { GroupedSet } from '@fitness/domain/workouts';

import { SetNumber } from '@/components/exercises';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import {
  describeSetResult,
  getSetName,
  listSetRemarks,
  type SetFormat,
} from './describe-set-result';

interface SetListProps {
  sets: readonly GroupedSet<StepResult>[];
  format: SetFormat;
}

export function SetList({ sets, format }: SetListProps) {
  return (
    <Column gap={spacing.sm}>
      {sets.map(({ step, stepIndex, setNumber }) => {
        const resultText = describeSetResult(step, format);
        const remarks = listSetRemarks(step);
        return (
          <Row
            key={stepIndex}
            accessible
            role="group"
            aria-label={`${getSetName(setNumber)}: ${[resultText, ...remarks].join(', ')}`}
          >
            <SetNumber setNumber={setNumber} />
            <Text
              variant="bodyStrong"
              color={isSetDone(step) ? colors.text : colors.textMuted}
              style={styles.result}
            >
              {resultText}
            </Text>
            <Text variant="caption">{remarks.join(' · ')}</Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ result: { flex: 1, fontVariant: ['tabular-nums'] } });
