import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSessionTitle, type Session } from '@fitness/domain/sessions';

import { useAccount } from '@/data/account/account-context';
import { useLocalQuery } from '@/data/hooks';
import { IconButton } from '@/ui/button';
import { NavigationHeader } from '@/ui/header';
import { ListGroup } from '@/ui/list-row';
import { ScreenFrame, ScreenList } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Column, Row } from '@/ui/stack';
import { spacing } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import { NoSessionsState } from './no-sessions-state';
import { SessionRow } from './session-row';
import { useDeleteSession } from './use-delete-session';

const PAGE_SIZE = 50;

export function HistoryScreen() {
  const { sync } = useAccount();
  const deleteSession = useDeleteSession();
  const isNarrow = useIsNarrowWindow();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const [isEditing, setIsEditing] = useState(false);
  const sessions = useLocalQuery(
    ['sessions'],
    useCallback((store) => store.sessions.listRecentSessions(maxCount), [maxCount]),
  );

  function renderSession({ item: session, index }: { item: Session; index: number }) {
    const previousSession = sessions[index - 1];
    const isFirstOfMonth =
      !previousSession || !isSameMonth(previousSession.startedAt, session.startedAt);
    return (
      <Column>
        {isFirstOfMonth && <SectionHeader title={format(session.startedAt, 'MMMM yyyy')} />}
        <Row gap={spacing.sm}>
          <View style={styles.session}>
            <ListGroup>
              <SessionRow session={session} isResultHidden={isEditing && isNarrow} />
            </ListGroup>
          </View>
          {isEditing && (
            <IconButton
              label={`Delete ${getSessionTitle(session)}`}
              icon={Trash}
              variant="destructive"
              onPress={() => void deleteSession(session)}
            />
          )}
        </Row>
      </Column>
    );
  }

  const header = (
    <NavigationHeader title="History">
      {sessions.length > 0 && (
        <IconButton
          label={isEditing ? 'Done' : 'Edit history'}
          icon={isEditing ? Check : Pencil}
          variant={isEditing ? 'light' : 'secondary'}
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
    </NavigationHeader>
  );
  return (
    <ScreenFrame header={header}>
      <ScreenList
        data={sessions}
        extraData={isEditing}
        renderItem={renderSession}
        onEndReached={() => sessions.length === maxCount && setMaxCount(maxCount + PAGE_SIZE)}
        onRefresh={sync.syncNow}
        ListEmptyComponent={<NoSessionsState />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ session: { flex: 1 } });
