import { StyleSheet, View } from 'react-native';

import { type CameraRep, computeShortRepDepth, type StepResult } from '@fitness/domain/sessions';
import type { GroupedSet } from '@fitness/domain/workouts';

import {
  describeSetResult,
  getSetName,
  listSetRemarks,
  type SetFormat,
} from '@/features/progress/sets/describe-set-result';
import { formatCount } from '@/ui/format';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';

const HEIGHT = 48;
const BARS_PER_ROW = 48;
const MAX_SETS_PER_ROW = 4;

type Sets = readonly GroupedSet<StepResult>[];

const listReps = (result: StepResult): CameraRep[] => result.cameraReps ?? [];

/** Returns the depth of each rep. In a longer set than fits, a bar is the shortest of its reps. */
function listBarDepths(reps: readonly CameraRep[]): number[] {
  const repsPerBar = Math.ceil(reps.length / BARS_PER_ROW);
  return Array.from({ length: Math.ceil(reps.length / (repsPerBar || 1)) }, (_, index) =>
    Math.min(...reps.slice(index * repsPerBar, (index + 1) * repsPerBar).map((rep) => rep.depth)),
  );
}

function describeRange(sets: Sets, shortRepDepth: number): string {
  const shortRepCounts = sets.map(
    ({ step }) => listReps(step).filter((rep) => rep.depth < shortRepDepth).length,
  );
  const shortRepCount = shortRepCounts.reduce((total, count) => total + count);
  if (shortRepCount === 0) return 'It stayed even.';
  if (sets.length > 1 && shortRepCounts.at(-1) === shortRepCount)
    return 'It shortened in the last set.';
  return `${formatCount(shortRepCount, 'rep')} fell short.`;
}

interface RepRangeChartProps {
  sets: Sets;
  format: SetFormat;
}

/** A bar for each camera rep, as high as its range of motion, above the result of each set. */
export function RepRangeChart({ sets, format }: RepRangeChartProps) {
  const maxSetsPerRow = MAX_SETS_PER_ROW - (useIsNarrowWindow() ? 1 : 0);
  const shortRepDepth = computeShortRepDepth(sets.flatMap(({ step }) => listReps(step)));
  const maxRepCount = Math.max(...sets.map(({ step }) => listReps(step).length));
  const fittingSetCount = Math.min(maxSetsPerRow, Math.floor(BARS_PER_ROW / maxRepCount) || 1);
  const setsPerRow = Math.ceil(sets.length / Math.ceil(sets.length / fittingSetCount));

  return (
    <Column gap={spacing.sm}>
      <View style={styles.grid}>
        {sets.map(({ step, stepIndex, setNumber }) => {
          const remarks = listSetRemarks(step);
          const description = [describeSetResult(step, format), ...remarks].join(', ');
          return (
            <View
              key={stepIndex}
              accessible
              role="group"
              aria-label={`${getSetName(setNumber)}: ${description}`}
              style={[styles.set, { width: `${100 / setsPerRow}%` }]}
            >
              <View style={styles.bars}>
                {listBarDepths(listReps(step)).map((depth, index) => (
                  <View
                    key={index}
                    style={[
                      styles.bar,
                      { height: depth * HEIGHT },
                      depth < shortRepDepth && styles.shortBar,
                    ]}
                  />
                ))}
                {listReps(step).length === 0 && <View style={styles.stub} />}
              </View>
              <Text variant="captionStrong">
                {describeSetResult(step, { ...format, isUnitHidden: true })}
              </Text>
              {[...(setNumber === null ? ['Warm-up'] : []), ...remarks].map((remark) => (
                <Text key={remark} variant="caption">
                  {remark}
                </Text>
              ))}
            </View>
          );
        })}
      </View>
      <Text variant="caption">Range of each rep. {describeRange(sets, shortRepDepth)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginRight: -10 },
  set: { paddingRight: 10 },
  bars: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2, marginBottom: 6 },
  bar: { flex: 1, maxWidth: 16, minHeight: 4, borderRadius: 3, backgroundColor: colors.accent },
  shortBar: { backgroundColor: colors.warning },
  stub: { flex: 1, height: 4, borderRadius: 3, backgroundColor: colors.surfaceRaised },
});
