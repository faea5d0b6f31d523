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
const VALUE_LABEL_HEIGHT = 22;
const AXIS_LABEL_WIDTH = 56;
const MAX_SLOT_WIDTH = 64;

interface ColumnChartProps {
  label: string;
  columns: readonly ChartColumn[];
  height: number;
}

/** Rounded columns that fill the width. A zero is drawn as a thin muted stub. */
export function ColumnChart({ label, columns, height }: ColumnChartProps) {
  const [width, setWidth] = useState(0);
  const gap = columns.length > 7 ? 5 : 9;
  const slotWidth = Math.min(MAX_SLOT_WIDTH, (width + gap) / columns.length);
  const columnWidth = slotWidth - gap;
  const maxValue = Math.max(...columns.map((column) => column.value)) || 1;
  const hasValueLabels = columns.some((column) => column.valueLabel !== undefined);
  const getColumnHeight = (value: number) =>
    Math.max(
      MIN_COLUMN_HEIGHT,
      (value / maxValue) * (height - (hasValueLabels ? VALUE_LABEL_HEIGHT : 0)),
    );
  const getLabelLeft = (index: number) => index * slotWidth + (columnWidth - AXIS_LABEL_WIDTH) / 2;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${columns.map((column) => column.description).join(', ')}`}
      style={[styles.chart, { height: height + 24 }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <View style={styles.plot}>
            <BarChart
              data={columns.map(({ value, color }) => ({
                value: getColumnHeight(value),
                frontColor: value > 0 ? color : colors.surfaceRaised,
              }))}
              width={width}
              height={height}
              maxValue={height}
              barWidth={columnWidth}
              spacing={gap}
              initialSpacing={0}
              endSpacing={0}
              barBorderRadius={Math.min(8, columnWidth / 3)}
              yAxisExtraHeight={0}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              hideAxesAndRules
              disableScroll
              disablePress
            />
          </View>
          {columns.map(({ value, valueLabel, axisLabel }, index) => (
            <View key={index} style={[styles.labels, { left: getLabelLeft(index) }]}>
              <Text
                color={colors.textMuted}
                allowFontScaling={false}
                style={[styles.valueLabel, { marginBottom: getColumnHeight(value) + 8 }]}
              >
                {valueLabel}
              </Text>
              <Text variant="caption" allowFontScaling={false} style={styles.axisLabel}>
                {axisLabel}
              </Text>
            </View>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
  plot: { position: 'absolute', top: 0, left: 0 },
  labels: { position: 'absolute', bottom: 0, width: AXIS_LABEL_WIDTH, alignItems: 'center' },
  valueLabel: createDisplayStyle(16),
  axisLabel: { height: 18, fontSize: 12 },
});
