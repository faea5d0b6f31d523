import CloudOff from 'lucide-react-native/icons/cloud-off';

import type { SyncTable } from '@fitness/domain/sync';

import { useIsSynced } from '@/data/hooks';
import { Badge } from './badge';

/** Marks a record that the server has not stored yet. It renders nothing for a synced record. */
export function UnsyncedBadge({ table, recordId }: { table: SyncTable; recordId: string }) {
  const isSynced = useIsSynced(table, recordId);
  return isSynced ? null : <Badge label="Not synced" icon={CloudOff} />;
}
