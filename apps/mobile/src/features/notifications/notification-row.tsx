import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { InboxNotification } from '@fitness/domain/notifications';

import { TouchableCard } from '@/ui/card';
import { formatPastDate, formatTime } from '@/ui/format';
import { IconTile } from '@/ui/icon-tile';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { KIND_APPEARANCES } from './kind-appearance';

export function NotificationRow({ notification }: { notification: InboxNotification }) {
  const { kind, title, body, path, isRead } = notification;
  const { icon, color } = KIND_APPEARANCES[kind];
  const createdAt = new Date(notification.createdAt);
  const timeText = isToday(createdAt) ? formatTime(createdAt) : formatPastDate(createdAt);
  return (
    <TouchableCard
      label={`${isRead ? '' : 'New: '}${title}, ${body} ${timeText}`}
      style={styles.card}
      onPress={() => router.push(path)}
    >
      <IconTile icon={icon} color={color} size={44} />
      <Column gap={2} isFlexible>
        <Row gap={spacing.sm} align="baseline">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="caption">{timeText}</Text>
          {!isRead && <View style={styles.dot} />}
        </Row>
        <Text variant="caption" color={isRead ? colors.textMuted : colors.text}>
          {body}
        </Text>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  title: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.live },
});
