import { ApiError } from '@fitness/domain/api';
import { getSessionTitle } from '@fitness/domain/sessions';

import { useStoreWrite } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';
import type { LocalStore } from '@/data/store/local-store';
import type { RejectedWrite } from '@/data/store/outbox';
import type { CorruptRow } from '@/data/store/quarantine';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { getErrorMessage } from '@/ui/error-message';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';

const TABLE_LABELS: Record<CorruptRow['table'], string> = {
  profiles: 'Profile',
  exercises: 'Exercise',
  workouts: 'Workout',
  plans: 'Training plan',
  sessions: 'Session',
  recordings: 'Route and heart rate',
  bookmarks: 'Bookmark',
  analyses: 'Analysis',
  settings: 'Setting',
};

const REJECTION_MESSAGES = {
  storage_limit_reached:
    'Your account is full, so this is only on this phone. Delete old runs or rides, then try again.',
};

function findRecordName(store: LocalStore, { table, recordId }: RejectedWrite): string | undefined {
  if (table === 'exercises' || table === 'workouts' || table === 'bookmarks')
    return store.get(table, recordId)?.name;
  const session = store.get('sessions', recordId);
  return session ? getSessionTitle(session) : undefined;
}

export function RejectedWriteCard({ write }: { write: RejectedWrite }) {
  const { store, sync } = useAccount();
  const writeToStore = useStoreWrite();
  const name = findRecordName(store, write);

  function retryWrite(): void {
    if (writeToStore(() => store.outbox.retryWrite(write.sequenceNumber))) sync.requestSync();
  }

  return (
    <Card>
      <Column gap={2}>
        <Text variant="label">{TABLE_LABELS[write.table]}</Text>
        {name !== undefined && <Text variant="heading">{name}</Text>}
        <Text color={colors.error}>
          {getErrorMessage(new ApiError(400, write.errorCode, write.message), REJECTION_MESSAGES)}
        </Text>
        <Text variant="caption" selectable>
          Server’s reason: {write.message}
        </Text>
      </Column>
      <Button label="Try again" isCompact onPress={retryWrite} />
    </Card>
  );
}

export function CorruptRowCard({ row }: { row: CorruptRow }) {
  const writeToStore = useStoreWrite();
  return (
    <Card>
      <Column gap={2}>
        <Text variant="label">{TABLE_LABELS[row.table]}</Text>
        <Text variant="heading">Damaged on this phone</Text>
        <Text variant="caption">
          {row.table === 'settings'
            ? 'It could not be read, and is back at its default.'
            : 'It could not be read. If it had synced before, that version takes its place.'}
        </Text>
      </Column>
      <Button
        label="Delete damaged copy"
        isCompact
        onPress={() => writeToStore((store) => store.quarantine.deleteCorruptRow(row))}
      />
    </Card>
  );
}
