import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';

import { INBOX_PATH } from '@fitness/domain/notifications';

import { IconButton } from '@/ui/button';
import { colors, radii } from '@/ui/tokens';
import { useUnreadCount } from './queries';

/** The bell, with a dot while a notification is unread. */
export function InboxButton() {
  const unreadCount = useUnreadCount();
  const label = unreadCount === 0 ? 'Notifications' : `Notifications, ${unreadCount} unread`;
  return (
    <View>
      <IconButton label={label} icon={Bell} onPress={() => router.push(INBOX_PATH)} />
      {unreadCount > 0 && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.live,
    pointerEvents: 'none',
  },
});
