import { router } from 'expo-router';

import { ListRow } from '@/ui/list-row';
import { useSyncStatus } from './use-sync-status';

export function SyncStatusRow() {
  const { icon, color, title, detail } = useSyncStatus();
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={title}
      subtitle={detail}
      onPress={() => router.push('/profile/sync')}
    />
  );
}
