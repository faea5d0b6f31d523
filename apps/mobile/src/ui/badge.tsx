import { StyleSheet, View } from 'react-native';

import type { Icon } from './icon';
import { Text } from './text';
import { colors, radii, withOpacity } from './tokens';

interface BadgeProps {
  label: string;
  color?: string;
  icon?: Icon;
  hasDot?: boolean;
}

/** A small tinted pill that shows a status. */
export function Badge({
  label,
  color = colors.textMuted,
  icon: IconComponent,
  hasDot,
}: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: withOpacity(color, 0.13) }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: color }]} />}
      {IconComponent && <IconComponent size={14} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
