import { router } from 'expo-router';
import Medal from 'lucide-react-native/icons/medal';
import Zap from 'lucide-react-native/icons/zap';

import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader } from '@/ui/header';
import { ListGroup } from '@/ui/list-row';
import { ScreenFrame, ScreenList } from '@/ui/screen';
import { colors } from '@/ui/tokens';
import { RecordRow } from './record-row';
import { RecordsPreview } from './records-preview';

const listPersonalRecords = (store: LocalStore) => store.performances.listPersonalRecords();

export function RecordsScreen() {
  const records = useLocalQuery(['sessions'], listPersonalRecords);
  return (
    <ScreenFrame header={<NavigationHeader title="Personal records" />}>
      <ScreenList
        data={records}
        keyExtractor={({ metric, subject }) => `${metric}/${subject}`}
        renderItem={({ item }) => (
          <ListGroup>
            <RecordRow record={item} />
          </ListGroup>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Medal}
            color={colors.record}
            preview={<RecordsPreview />}
            title="No records yet"
            message="Your best sets, lifts and distances appear here."
          >
            <Button
              label="Start a quick session"
              icon={Zap}
              variant="accent"
              onPress={() => router.push('/quick-session')}
            />
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}
