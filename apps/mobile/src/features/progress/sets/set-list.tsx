import { StyleSheet } from 'react-native';

import { isSetDone, type StepResult } from '@fitness/domain/sessions';
import type { GroupedSet } from '@fitness/domain/workouts';

import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import {
  describeSetResult,
  getSetName,
  listSetRemarks,
  type SetFormat,
} from './describe-set-result';
import { SetNumber } from './set-number';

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

/** The distinct notes of `sets`. */
export function SetNotes({ sets }: Pick<SetListProps, 'sets'>) {
  return [...new Set(sets.flatMap(({ step }) => step.note ?? []))].map((note) => (
    <Text key={note} variant="caption">
      “{note}”
    </Text>
  ));
}

const styles = StyleSheet.create({ result: { flex: 1, fontVariant: ['tabular-nums'] } });
