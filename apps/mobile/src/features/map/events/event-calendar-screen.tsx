import { format } from 'date-fns/format';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { getMonthRange, NEARBY_EVENT_RADIUS_M, parseCalendarDate } from '@fitness/domain/events';
import { snapToPresenceCell } from '@fitness/domain/presence';

import { MonthCalendar } from '@/components/calendar';
import { CitySheet, useUserLocation } from '@/components/geography';
import { useProfile } from '@/data/hooks';
import { loadNextPage } from '@/data/use-paged-query';
import { Button, IconButton } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState, StaleDataNotice } from '@/ui/error-state';
import { formatDistance, formatLongDate } from '@/ui/format';
import { NavigationHeader } from '@/ui/header';
import { NextPageFooter } from '@/ui/next-page-footer';
import { Notice } from '@/ui/notice';
import { ScreenFrame, ScreenList } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Skeleton } from '@/ui/skeleton';
import { Column } from '@/ui/stack';
import { colors } from '@/ui/tokens';
import {
  type DateRange,
  useAgenda,
  useEventDays,
  useJoinedEvents,
  useToday,
} from './event-queries';
import { EventRow } from './event-row';
import { EventsPreview } from './events-preview';

const DAY_MARKS = {
  events: { description: 'has events', color: colors.running },
  joined: { description: 'has an event that you joined', color: colors.accent },
};

/** The agenda lists the selected day, else everything upcoming, or another month that is shown. */
function getAgendaScope(month: string, selectedDate: string | null, today: string) {
  const createScope = (title: string, range: DateRange) => ({ title, range });
  if (selectedDate) {
    const title = formatLongDate(parseCalendarDate(selectedDate));
    return createScope(title, { fromDate: selectedDate, toDate: selectedDate });
  }
  if (month === getMonthRange(today).firstDate) return createScope('Upcoming', { fromDate: today });
  const title = format(parseCalendarDate(month), "'In' MMMM");
  return createScope(title, { fromDate: month, toDate: getMonthRange(month).lastDate });
}

export function EventCalendarScreen() {
  const { distanceUnit } = useProfile();
  const { origin } = useUserLocation();
  const today = useToday();
  const [month, setMonth] = useState(getMonthRange(today).firstDate);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [isNearbyOnly, setIsNearbyOnly] = useState(false);
  const [isJoinedOnly, setIsJoinedOnly] = useState(false);
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);

  // The server receives the position rounded to 1 km.
  const near = isNearbyOnly && origin ? snapToPresenceCell(origin) : undefined;
  const hasFilter = near !== undefined || isJoinedOnly;
  const { title, range } = getAgendaScope(month, selectedDate, today);
  const agenda = useAgenda({ near, isJoinedOnly }, range);
  const days = useEventDays({ near, isJoinedOnly }, month);
  // The agenda is not persisted, and the joined events are.
  const joinedEvents = useJoinedEvents().data?.filter(
    ({ date }) => date >= range.fromDate && date <= (range.toDate ?? date),
  );
  const isFallbackShown = !agenda.data && agenda.isError && Boolean(joinedEvents?.length);
  const refetchCalendar = () => Promise.all([agenda.refetch(), days.refetch()]);

  function clearFilters(): void {
    setIsNearbyOnly(false);
    setIsJoinedOnly(false);
  }

  function createEvent(): void {
    const isDateChosen = selectedDate !== null || month > today;
    const hasDate = isDateChosen && range.fromDate >= today;
    router.push(hasDate ? `/events/edit?date=${range.fromDate}` : '/events/edit');
  }

  function renderEmptyAgenda() {
    if (agenda.isPending) return <Skeleton rowCount={3} rowHeight={80} />;
    if (!agenda.data)
      return <ErrorState error={agenda.error} onRetry={() => void refetchCalendar()} />;
    return (
      <EmptyState
        isCompact
        icon={CalendarDays}
        color={colors.running}
        preview={<EventsPreview />}
        title="No events"
        message={
          hasFilter
            ? 'Nothing matches these filters.'
            : 'Put a run on the calendar for others to join.'
        }
      >
        {hasFilter ? (
          <Button label="Show all events" onPress={clearFilters} />
        ) : (
          <Button label="Organise an event" icon={Plus} onPress={createEvent} />
        )}
      </EmptyState>
    );
  }

  const header = (
    <>
      <NavigationHeader title="Event calendar">
        <IconButton label="Create event" icon={Plus} variant="accent" onPress={createEvent} />
      </NavigationHeader>
      <ChipRow>
        <Chip label="All" isSelected={!hasFilter} onPress={clearFilters} />
        <Chip
          label="Nearby"
          icon={Navigation}
          isSelected={near !== undefined}
          onPress={() => (origin ? setIsNearbyOnly(!isNearbyOnly) : setIsCitySheetOpen(true))}
        />
        <Chip
          label="Joined"
          icon={Check}
          isSelected={isJoinedOnly}
          onPress={() => setIsJoinedOnly(!isJoinedOnly)}
        />
      </ChipRow>
    </>
  );

  return (
    <ScreenFrame header={header}>
      <ScreenList
        data={isFallbackShown ? joinedEvents : agenda.data}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => <EventRow event={item} />}
        onRefresh={refetchCalendar}
        onEndReached={() => loadNextPage(agenda)}
        ListHeaderComponent={
          <Column>
            <StaleDataNotice query={agenda} message="These events may be out of date." />
            {isFallbackShown && (
              <Notice message="The calendar did not load. These are the events that you joined." />
            )}
            <MonthCalendar
              month={month}
              today={today}
              marksByDate={
                new Map(
                  days.data?.map((day) => [
                    day.date,
                    DAY_MARKS[day.hasJoinedEvent ? 'joined' : 'events'],
                  ]),
                )
              }
              mutedDays="past"
              selectedDate={selectedDate}
              onSelect={setSelectedDate}
              onMonthChange={(newMonth) => {
                setMonth(newMonth);
                setSelectedDate(null);
              }}
            />
            <SectionHeader
              title={title}
              detail={near && `Within ${formatDistance(NEARBY_EVENT_RADIUS_M, distanceUnit, 0)}`}
            />
          </Column>
        }
        ListEmptyComponent={renderEmptyAgenda()}
        ListFooterComponent={<NextPageFooter query={agenda} rowHeight={80} />}
      />
      {isCitySheetOpen && (
        <CitySheet
          onSelect={() => setIsNearbyOnly(true)}
          onClose={() => setIsCitySheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
