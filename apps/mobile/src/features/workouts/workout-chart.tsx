import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  estimateWorkSec,
  expandWorkout,
  type Step,
  type WorkoutDefinition,
} from '@fitness/domain/workouts';

import { withOpacity } from '@/ui/tokens';
import { FORMAT_COLORS } from './formats';

const MIN_HEIGHT_FRACTION = 0.25;
const AMRAP_BAR_COUNT = 9;
/** With more bars than this, the marks for rest would leave the bars too narrow. */
const MAX_BAR_COUNT_WITH_REST = 16;

interface WorkoutChartProps {
  definition: WorkoutDefinition;
  height: number;
}

/** One bar for each expanded step, as tall as its work. An AMRAP's later rounds are dimmed. */
export function WorkoutChart({ definition, height }: WorkoutChartProps) {
  const color = FORMAT_COLORS[definition.format];
  const steps = expandWorkout(definition, 1);
  const isAmrap = definition.format === 'amrap';
  const roundCount = isAmrap ? Math.ceil(AMRAP_BAR_COUNT / steps.length) : 1;
  const bars = Array.from({ length: roundCount }, () => steps).flat();
  const hasRestMarks = !isAmrap && bars.length <= MAX_BAR_COUNT_WITH_REST;
  const maxWorkSec = Math.max(...steps.map(estimateWorkSec));
  const getBarHeight = (step: Step) =>
    height * Math.max(MIN_HEIGHT_FRACTION, estimateWorkSec(step) / maxWorkSec);

  return (
    <View aria-hidden style={[styles.chart, { height, gap: bars.length > 24 ? 1 : 2 }]}>
      {bars.map((step, index) => (
        <Fragment key={index}>
          <View
            style={[
              styles.bar,
              {
                height: getBarHeight(step),
                borderRadius: height / 8,
                backgroundColor: index < steps.length ? color : withOpacity(color, 0.45),
              },
            ]}
          />
          {hasRestMarks && step.restSec > 0 && (
            <View style={[styles.restMark, { backgroundColor: withOpacity(color, 0.3) }]} />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 3 },
  restMark: { flex: 2, height: 3, borderRadius: 2 },
});
