import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii } from '@/ui/tokens';

interface BarRowProps {
  label: string;
  valueText: string;
  /** The widths at a font scale of 1. They are equal in all rows, so that the bars compare. */
  labelWidth: number;
  valueWidth: number;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  color: string;
  accessibilityLabel: string;
}

export function BarRow(props: BarRowProps) {
  const { label, valueText, labelWidth, valueWidth, fraction, color, accessibilityLabel } = props;
  const { fontScale } = useWindowDimensions();
  const backgroundColor = fraction > 0 ? color : colors.surfaceRaised;
  return (
    <Row accessible role="group" aria-label={accessibilityLabel}>
      <Text variant="caption" style={{ minWidth: labelWidth * fontScale }}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor }]} />
      </View>
      <Text
        variant="caption"
        color={colors.text}
        style={[styles.value, { minWidth: valueWidth * fontScale }]}
      >
        {valueText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  bar: { minWidth: 10, height: 10, borderRadius: radii.pill },
  value: { textAlign: 'right' },
});
