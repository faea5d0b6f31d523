import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import type { Icon } from './icon';
import { Text } from './text';
import { colors, radii, spacing, withOpacity } from './tokens';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: Icon;
  color?: string;
}

/** An inline message that screen readers announce. */
export function Notice({
  message,
  title,
  icon: IconComponent = Info,
  color = colors.textMuted,
}: NoticeProps) {
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: withOpacity(color, 0.12) }]}
    >
      <IconComponent size={18} color={color} />
      <View style={styles.content}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="caption" color={title === undefined ? colors.text : colors.textMuted}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.medium,
  },
  content: { flex: 1 },
});
