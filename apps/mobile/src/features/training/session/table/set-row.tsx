import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { WeightUnit } from '@fitness/domain/common';
import { getExercise } from '@fitness/domain/exercises';
import { getShownDurationSec, getShownSet, isMeasuredByTime } from '@fitness/domain/session-engine';
import type { PastSet } from '@fitness/domain/weights';

import { useProfile } from '@/data/hooks';
import type { SessionRunner } from '@/features/training/session/session-runner';
import { describeLastTime } from '@/features/training/session/session-text';
import type { SetRow } from '@/features/training/session/set-groups';
import type { SheetOpener } from '@/features/training/session/views/view-props';
import { formatClock, formatCount, formatWeight, getWeightQuantity } from '@/ui/format';
import { createDisplayStyle, MAX_DISPLAY_FONT_SCALE, Text } from '@/ui/text';
import { colors, radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';

const EMPTY_VALUE = '–';

function formatPastSet(set: PastSet | null, unit: WeightUnit): string {
  if (set === null) return EMPTY_VALUE;
  const { repCount, durationSec, weightKg } = set;
  const duration = repCount === 0 ? formatClock(durationSec) : null;
  if (weightKg === null) return duration ?? formatCount(repCount, 'rep');
  return `${getWeightQuantity(weightKg, unit).value} × ${duration ?? repCount}`;
}

interface ValueCellProps {
  label: string;
  value: string;
  isEditable: boolean;
  isMuted: boolean;
  style: ViewStyle;
  onPress: () => void;
}

function ValueCell({ label, value, isEditable, isMuted, style, onPress }: ValueCellProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.cell, isEditable && styles.filledCell, style]}
    >
      <Text
        color={isMuted ? colors.textMuted : colors.text}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={createDisplayStyle(value.length > 5 ? 22 : 26)}
      >
        {value}
      </Text>
    </Touchable>
  );
}

/** The column titles of `SetTableRow`. */
export function SetTableHeader({
  weightTitle,
  isTimed,
}: {
  weightTitle: string;
  isTimed: boolean;
}) {
  const isNarrow = useIsNarrowWindow();
  const labelProps = { variant: 'label', numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;
  return (
    <View aria-hidden style={[styles.row, styles.headerRow]}>
      <Text {...labelProps} isCentered style={styles.numberColumn}>
        Set
      </Text>
      <Text {...labelProps} style={styles.lastTimeColumn}>
        {isNarrow ? 'Last' : 'Last time'}
      </Text>
      <Text {...labelProps} isCentered style={styles.weightColumn}>
        {weightTitle}
      </Text>
      <Text {...labelProps} isCentered style={styles.repsColumn}>
        {isTimed ? 'Time' : 'Reps'}
      </Text>
      <View style={styles.checkColumn} />
    </View>
  );
}

interface SetTableRowProps extends SetRow, SheetOpener {
  runner: SessionRunner;
  isUpcoming: boolean;
  isRecord: boolean;
}

export function SetTableRow({
  runner,
  set,
  setNumber,
  isUpcoming,
  isRecord,
  openSheet,
}: SetTableRowProps) {
  const { weightUnit } = useProfile();
  const isNarrow = useIsNarrowWindow();
  const { repCount, weightKg } = getShownSet(set);
  const setId = set.id;
  const isPending = set.status === 'pending';
  const isLogged = !isPending && (set.status === 'done' || set.repCount > 0);
  const isTimed = isMeasuredByTime(runner.plan, set.step) && repCount === 0;
  const durationSec = getShownDurationSec(set);
  const needsReps = isPending && repCount === 0 && !isTimed;
  const name = `${getExercise(set.step).name} ${setNumber === null ? 'warm-up' : `set ${setNumber}`}`;
  const cellProps = { isEditable: isPending, isMuted: !isLogged && !isUpcoming };
  const CheckIcon = isRecord ? Trophy : Check;
  const loggedColor = isRecord ? colors.record : colors.accent;

  function toggleLogged(): void {
    if (needsReps) openSheet({ kind: 'set', setId });
    else runner.dispatch({ type: isPending ? 'logSet' : 'selectSet', setId });
  }

  return (
    <View style={[styles.row, styles.setRow, isUpcoming && styles.upcomingRow]}>
      <Text
        aria-hidden
        variant="bodyStrong"
        color={setNumber === null ? colors.warning : colors.text}
        isCentered
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={styles.numberColumn}
      >
        {setNumber ?? 'W'}
      </Text>
      <View style={styles.lastTimeColumn}>
        <View
          accessible
          role="group"
          aria-label={`${name}: ${describeLastTime(set, weightUnit) ?? 'no earlier result'}`}
        >
          <Text
            variant={isNarrow ? 'caption' : 'body'}
            color={colors.textMuted}
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {formatPastSet(set.lastTime, weightUnit)}
          </Text>
        </View>
        {set.rpe !== undefined && (
          <Text variant="captionStrong" color={colors.analysis} maxFontSizeMultiplier={1}>
            RPE {set.rpe}
          </Text>
        )}
      </View>
      <ValueCell
        {...cellProps}
        label={`${name}: ${weightKg === null ? 'no weight' : formatWeight(weightKg, weightUnit)}`}
        value={weightKg === null ? EMPTY_VALUE : getWeightQuantity(weightKg, weightUnit).value}
        style={styles.weightColumn}
        onPress={() => openSheet({ kind: 'set', setId, isWeightFocused: true })}
      />
      <ValueCell
        {...cellProps}
        label={`${name}: ${isTimed ? formatCount(durationSec, 'second') : formatCount(repCount, 'rep')}`}
        value={isTimed ? formatClock(durationSec) : needsReps ? EMPTY_VALUE : String(repCount)}
        style={styles.repsColumn}
        onPress={() => openSheet({ kind: 'set', setId })}
      />
      <Touchable
        role="checkbox"
        label={isRecord ? `${name}, record` : name}
        aria-checked={isLogged}
        onPress={toggleLogged}
        style={[
          styles.cell,
          styles.filledCell,
          styles.checkColumn,
          isLogged && { backgroundColor: loggedColor },
        ]}
      >
        <CheckIcon
          size={sizes.icon}
          strokeWidth={2.5}
          color={isLogged ? colors.textOnColor : colors.textMuted}
        />
      </Touchable>
    </View>
  );
}

const ROW_BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderWidth: ROW_BORDER_WIDTH,
    borderColor: 'transparent',
  },
  headerRow: { paddingBottom: spacing.xs },
  setRow: { paddingVertical: spacing.xs, borderRadius: radii.medium + ROW_BORDER_WIDTH },
  upcomingRow: { borderColor: colors.accent },
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
  },
  filledCell: { backgroundColor: colors.surfaceRaised },
  numberColumn: { width: 30 },
  lastTimeColumn: { flex: 1, paddingLeft: spacing.xs },
  weightColumn: { width: '22%' },
  repsColumn: { width: '17.5%' },
  checkColumn: { width: sizes.touchTarget },
});
