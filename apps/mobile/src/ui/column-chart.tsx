import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { createDisplayStyle, Text } from './text';
import { colors } from './tokens';

export interface ChartColumn {
  value: number;
  color: string;
  /** What a screen reader says for the column. */
  description: string;
  axisLabel?: string;
  /** Drawn above the column. */
  valueLabel?: string;
}

const MIN_COLUMN_HEIGHT = 5;
const LABEL_HEIGHT = 22;
const LABEL_WIDTH = 56;
const MAX_SLOT_WIDTH = 64;

interface ColumnChartProps {
  label: string;
  columns: readonly ChartColumn[];
  /** The height of the highest column. */
  height: number;
}

/** A label can be wider than its column, on which it is centered. */
function ColumnLabel({ text, isValue }: { text?: string; isValue?: boolean }) {
  return (
    <View style={styles.labelBox}>
      <Text
        variant="caption"
        isCentered
        allowFontScaling={false}
        style={[styles.label, isValue && styles.valueLabel]}
      >
        {text}
      </Text>
    </View>
  );
}

/** Rounded columns that fill the width. A zero is drawn as a thin muted stub. */
export function ColumnChart({ label, columns, height }: ColumnChartProps) {
  const [width, setWidth] = useState(0);
  const gap = columns.length > 7 ? 5 : 9;
  const hasValueLabels = columns.some((column) => column.valueLabel !== undefined);
  const headroom = hasValueLabels ? LABEL_HEIGHT : 0;
  // The chart clips at its edges, and the label of an outer column can be wider than the column.
  const inset = hasValueLabels ? Math.max(0, (LABEL_WIDTH - width / columns.length) / 2) : 0;
  const columnWidth = Math.min(MAX_SLOT_WIDTH, (width - 2 * inset) / columns.length) - gap;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${columns.map((column) => column.description).join(', ')}`}
      style={[styles.chart, { height: headroom + height + LABEL_HEIGHT + 4 }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={columns.map(({ value, color, axisLabel, valueLabel }) => ({
            value,
            frontColor: value > 0 ? color : colors.surfaceRaised,
            labelComponent: () => <ColumnLabel text={axisLabel} />,
            topLabelComponent: () => <ColumnLabel text={valueLabel} isValue />,
          }))}
          width={width}
          height={height}
          maxValue={Math.max(...columns.map((column) => column.value)) || 1}
          minHeight={MIN_COLUMN_HEIGHT}
          barWidth={columnWidth}
          spacing={gap}
          // The library applies this padding in two nested views.
          initialSpacing={(inset + gap / 2) / 2}
          endSpacing={0}
          barBorderRadius={Math.min(8, columnWidth / 3)}
          yAxisExtraHeight={headroom}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
  labelBox: { width: LABEL_WIDTH, alignSelf: 'center' },
  label: { fontSize: 12 },
  valueLabel: { ...createDisplayStyle(16), marginBottom: 2 },
});
