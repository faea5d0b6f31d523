import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Text } from './text';
import { colors } from './tokens';

export interface MetricProps {
  label: string;
  value: string;
  unit?: string;
  size?: 'numberLarge' | 'number' | 'numberSmall';
  /** Draws the text dark, for a bright background. */
  isOnColor?: boolean;
}

/** A large number followed by its small unit. */
export function QuantityText({
  value,
  unit,
  size = 'number',
  isOnColor,
}: Omit<MetricProps, 'label'>) {
  return (
    <View style={styles.valueRow}>
      <Text variant={size} color={isOnColor ? colors.textOnColor : colors.text}>
        {value}
      </Text>
      {unit !== undefined && (
        <Text variant="captionStrong" color={isOnColor ? colors.textOnColor : colors.textMuted}>
          {unit}
        </Text>
      )}
    </View>
  );
}

/** A label above a large number with a small unit. Its accessible name is "<label>: <value> <unit>". */
export function Metric({ label, value, unit, size, isOnColor }: MetricProps) {
  const mutedColor = isOnColor ? colors.textOnColor : colors.textMuted;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      style={styles.metric}
    >
      <Text variant="label" color={mutedColor} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <QuantityText value={value} unit={unit} size={size} isOnColor={isOnColor} />
    </View>
  );
}

/** A metric on its own card. Two of them share a `Row` with `align="stretch"`. */
export function MetricCard({ color, ...props }: MetricProps & { color?: string }) {
  return (
    <Card style={[styles.card, color !== undefined && { backgroundColor: color }]}>
      <Metric isOnColor={color !== undefined} {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  metric: { gap: 2, flexShrink: 1 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  card: { flex: 1 },
});
