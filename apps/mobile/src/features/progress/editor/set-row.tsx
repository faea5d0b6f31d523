import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import {
  convertToDisplayWeight,
  convertToKilograms,
  type NumberRange,
  type WeightUnit,
} from '@fitness/domain/common';
import {
  ENTERED_REP_COUNT_RANGE,
  ENTERED_SET_DURATION_SEC_RANGE,
  RPE_RANGE,
  type SetDraft,
  setDraftSchema,
  type SetPart,
} from '@fitness/domain/sessions';
import { WEIGHT_KG_RANGE } from '@fitness/domain/workouts';

import { SetNumber } from '@/components/exercises';
import { IconButton } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { formatNumber } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { describeWeightRange } from '@/ui/weight-field';
import { SetCell } from './set-cell';

export const CELL_GAP = 6;

const describeRange = ({ min, max }: NumberRange) => `${formatNumber(min)} to ${formatNumber(max)}`;

/** `path` is that of an issue of `setDraftSchema`, joined with dots. */
function describeError(path: string, weightUnit: WeightUnit): string {
  if (path.endsWith('weightKg'))
    return `Enter ${describeWeightRange(WEIGHT_KG_RANGE, weightUnit)}, or leave it empty`;
  if (path === 'rpe') return `Enter an RPE from ${describeRange(RPE_RANGE)}, or leave it empty`;
  return path.endsWith('repCount')
    ? `Enter the reps, from ${describeRange(ENTERED_REP_COUNT_RANGE)}`
    : `Enter the seconds, from ${describeRange(ENTERED_SET_DURATION_SEC_RANGE)}`;
}

interface SetRowProps {
  /** Names the set for a screen reader, such as "Squat, set 2". */
  label: string;
  set: SetDraft;
  setNumber: number | null;
  weightUnit: WeightUnit;
  hasRepsColumn: boolean;
  hasDurationColumn: boolean;
  isValidated: boolean;
  onChange: (set: SetDraft) => void;
  onRemove: () => void;
}

/** One set. It has a line for each of its weights. */
export function SetRow(props: SetRowProps) {
  const {
    label,
    set,
    setNumber,
    weightUnit,
    hasRepsColumn,
    hasDurationColumn,
    onChange,
    onRemove,
  } = props;
  const issues = props.isValidated ? (setDraftSchema.safeParse(set).error?.issues ?? []) : [];
  const invalidPaths = issues
    .map((issue) => issue.path.join('.'))
    .filter((path) => path !== 'note');

  function changePart(partIndex: number, changes: Partial<SetPart>): void {
    const parts = set.parts.map((part, index) =>
      index === partIndex ? { ...part, ...changes } : part,
    );
    onChange({ ...set, parts });
  }

  function renderPart({ repCount, weightKg }: SetPart, index: number) {
    const partLabel = set.parts.length > 1 ? `${label}, part ${index + 1}` : label;
    return (
      <Row key={index} gap={CELL_GAP}>
        <SetCell
          label={`${partLabel}, weight`}
          value={weightKg === null ? null : convertToDisplayWeight(weightKg, weightUnit)}
          isDecimal
          isInvalid={invalidPaths.includes(`parts.${index}.weightKg`)}
          onChange={(weight) =>
            changePart(index, {
              weightKg: weight === null ? null : convertToKilograms(weight, weightUnit),
            })
          }
        />
        {hasRepsColumn && (
          <SetCell
            label={`${partLabel}, reps`}
            value={repCount}
            isInvalid={invalidPaths.includes(`parts.${index}.repCount`)}
            onChange={(value) => changePart(index, { repCount: value })}
          />
        )}
      </Row>
    );
  }

  return (
    <Column gap={spacing.xs}>
      <Row gap={CELL_GAP} align="flex-start">
        <Touchable
          label={`${label}, warm-up`}
          role="checkbox"
          aria-checked={set.isWarmUp}
          style={styles.number}
          onPress={() => onChange({ ...set, isWarmUp: !set.isWarmUp })}
        >
          <SetNumber setNumber={setNumber} />
        </Touchable>
        {set.parts.length > 0 && (
          <Column gap={CELL_GAP} style={{ flex: hasRepsColumn ? 2 : 1 }}>
            {set.parts.map(renderPart)}
          </Column>
        )}
        {hasDurationColumn && (
          <Row isFlexible>
            {set.durationSec !== undefined && (
              <SetCell
                label={`${label}, seconds`}
                value={set.durationSec}
                isInvalid={invalidPaths.includes('durationSec')}
                onChange={(durationSec) => onChange({ ...set, durationSec })}
              />
            )}
          </Row>
        )}
        <Row isFlexible>
          <SetCell
            label={`${label}, RPE`}
            value={set.rpe ?? null}
            isDecimal
            isInvalid={invalidPaths.includes('rpe')}
            onChange={(rpe) => onChange({ ...set, rpe: rpe ?? undefined })}
          />
        </Row>
        <IconButton label={`Remove ${label}`} icon={X} variant="plain" onPress={onRemove} />
      </Row>
      <FieldError message={invalidPaths[0] && describeError(invalidPaths[0], weightUnit)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  number: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
});
