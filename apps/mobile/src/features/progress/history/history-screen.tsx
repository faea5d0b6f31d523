import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthRange, parseCalendarDate, toCalendarDate } from '@fitness/domain/events';
import { getSessionTitle, type Session } from '@fitness/domain/sessions';
import type { Totals } from '@fitness/domain/statistics';

import { type DayMark, MonthCalendar } from '@/components/calendar';
import { useAccount } from '@/data/account/account-context';
import { useLocalQuery } from '@/data/hooks';
import { Button, IconButton } from '@/ui/button';
import { formatCount, formatLongDate } from '@/ui/format';
import { NavigationHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Screen, ScreenFrame, ScreenList } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Column, Row } from '@/ui/stack';
import { colors, spacing } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import { useNow } from '@/utilities/use-now';
import { HistoryPreview } from './history-preview';
import { NoSessionsState } from './no-sessions-state';
import { readHistory } from './read-history';
import { SessionRow } from './session-row';
import { useDeleteSession } from './use-delete-session';

const PAGE_SIZE = 50;

function getDayMark({ sessionCount, repCount, distanceM }: Totals): DayMark {
  return {
    description: formatCount(sessionCount, 'session'),
    color: repCount === 0 && distanceM > 0 ? colors.running : colors.accent,
  };
}

export function HistoryScreen() {
  const { sync } = useAccount();
  const deleteSession = useDeleteSession();
  const isNarrow = useIsNarrowWindow();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const [isEditing, setIsEditing] = useState(false);
  const today = toCalendarDate(useNow());
  const [month, setMonth] = useState(getMonthRange(today).firstDate);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const { hasSessions, activeDays, sessions } = useLocalQuery(
    ['sessions'],
    useCallback(
      (store) => readHistory(store, { month, selectedDate, maxCount }),
      [month, selectedDate, maxCount],
    ),
  );

  const logSession = () =>
    router.push({ pathname: '/log-session', params: selectedDate ? { date: selectedDate } : {} });

  function renderSession({ item: session, index }: { item: Session; index: number }) {
    const previousSession = sessions[index - 1];
    const isFirstOfMonth =
      !previousSession || !isSameMonth(previousSession.startedAt, session.startedAt);
    const title = selectedDate
      ? formatLongDate(parseCalendarDate(selectedDate))
      : format(session.startedAt, 'MMMM yyyy');
    return (
      <Column>
        {isFirstOfMonth && <SectionHeader title={title} />}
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

  if (!hasSessions) {
    return (
      <Screen header={<NavigationHeader title="History" />} onRefresh={sync.syncNow}>
        <NoSessionsState preview={<HistoryPreview />} />
      </Screen>
    );
  }

  const header = (
    <NavigationHeader title="History">
      <IconButton
        label={isEditing ? 'Done' : 'Edit history'}
        icon={isEditing ? Check : Pencil}
        variant={isEditing ? 'light' : 'secondary'}
        onPress={() => setIsEditing(!isEditing)}
      />
    </NavigationHeader>
  );
  const calendar = (
    <MonthCalendar
      month={month}
      today={today}
      marksByDate={
        new Map(
          activeDays.map((totals) => [toCalendarDate(totals.period.start), getDayMark(totals)]),
        )
      }
      mutedDays="future"
      selectedDate={selectedDate}
      onSelect={setSelectedDate}
      onMonthChange={(newMonth) => {
        setMonth(newMonth);
        setSelectedDate(null);
        setMaxCount(PAGE_SIZE);
      }}
    />
  );
  return (
    <ScreenFrame
      header={header}
      footer={<Button label="Log a past session" icon={Plus} onPress={logSession} />}
    >
      <ScreenList
        data={sessions}
        extraData={[isEditing, selectedDate]}
        renderItem={renderSession}
        onEndReached={() => sessions.length === maxCount && setMaxCount(maxCount + PAGE_SIZE)}
        onRefresh={sync.syncNow}
        ListHeaderComponent={isEditing ? null : calendar}
        ListEmptyComponent={
          <ListGroup>
            <ListRow
              title={selectedDate ? 'Nothing on this day' : 'Nothing up to this month'}
              subtitle="Days with a session are marked"
            />
          </ListGroup>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ session: { flex: 1 } });
