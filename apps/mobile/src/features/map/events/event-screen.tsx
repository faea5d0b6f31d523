import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';

import {
  cancelEventEndpoint,
  getEventState,
  parseCalendarDate,
  type RunningEvent,
} from '@fitness/domain/events';

import { LocationPreview } from '@/components/geography';
import { ReportSheet } from '@/components/reports';
import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { StaleDataNotice } from '@/ui/error-state';
import { formatDate } from '@/ui/format';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { navigateBack } from '@/ui/navigate-back';
import { Notice } from '@/ui/notice';
import { RecordLoader } from '@/ui/record-loader';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { EventActions } from './event-actions';
import { EventBadge } from './event-badge';
import { EventFacts } from './event-facts';
import { type EventQuery, useEventMutation, useToday, useEvent } from './event-queries';
import { getEventErrorText, EVENT_NOT_FOUND } from './event-text';
import { ParticipationButton } from './participation-button';

function CancelEventButton({ event }: { event: RunningEvent }) {
  const { api } = useAccount();
  const { dialogs } = useServices();
  const showToast = useShowToast();
  const mutation = useEventMutation(() =>
    api.call(cancelEventEndpoint, { params: { id: event.id } }),
  );

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Cancel this event?',
      message:
        'It leaves the calendar and the map, and those who joined see it as cancelled. This cannot be undone.',
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep event',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mutation.mutate(undefined, {
      onError: (error) => showToast(getEventErrorText(error), 'error'),
    });
  }

  return (
    <Button
      label="Cancel event"
      variant="destructive"
      isLoading={mutation.isPending}
      onPress={() => void confirmCancellation()}
    />
  );
}

interface EventDetailProps {
  event: RunningEvent;
  query: EventQuery;
}

function EventDetail({ event, query }: EventDetailProps) {
  const { user } = useAccount();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const today = useToday();
  const state = getEventState(event, today);
  const { organiser } = event;
  const isOrganiser = organiser?.id === user.id;
  const isEditable = isOrganiser && state === 'upcoming';
  const isStartable = state === 'upcoming' && event.date === today && event.isJoined;

  const footer = isStartable ? (
    <Button
      label="Start the run"
      icon={Play}
      variant="accent"
      onPress={() => router.push('/outdoor?sport=running')}
    />
  ) : (
    <ParticipationButton event={event} />
  );

  const header = (
    <NavigationHeader center={<EventBadge event={event} />}>
      {isEditable && (
        <IconButton
          label="Edit event"
          icon={Pencil}
          onPress={() => router.push(`/events/edit?id=${event.id}`)}
        />
      )}
      {organiser && !isOrganiser && (
        <IconButton
          label="Report event"
          icon={MessageSquareWarning}
          onPress={() => setIsReportOpen(true)}
        />
      )}
    </NavigationHeader>
  );

  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      <TitleHeader overline={formatDate(parseCalendarDate(event.date))} title={event.title} />
      <StaleDataNotice query={query} message="These details may be out of date." />
      {state === 'cancelled' && (
        <Notice icon={Ban} color={colors.error} message="The organiser cancelled this event." />
      )}
      {state === 'past' && <Notice icon={CalendarCheck} message="This event has taken place." />}
      <EventFacts event={event} />
      <LocationPreview coordinates={event} kind="event" />
      {state === 'upcoming' && <EventActions event={event} />}
      {event.description !== '' && (
        <Card>
          <Text selectable>{event.description}</Text>
        </Card>
      )}
      {organiser && (
        <ListGroup>
          <ListRow
            title={isOrganiser ? 'You' : organiser.displayName}
            subtitle="Organiser"
            leading={<Avatar name={organiser.displayName} />}
          />
        </ListGroup>
      )}
      {isStartable && <ParticipationButton event={event} />}
      {isEditable && <CancelEventButton event={event} />}
      {organiser && isReportOpen && (
        <ReportSheet
          target={{
            contentType: 'event',
            contentId: event.id,
            authorId: organiser.id,
            authorName: organiser.displayName,
          }}
          onClose={() => setIsReportOpen(false)}
          onBlocked={navigateBack}
        />
      )}
    </Screen>
  );
}

export function EventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEvent(id);
  return (
    <RecordLoader query={query} title="Event" notFound={EVENT_NOT_FOUND}>
      {(event) => <EventDetail event={event} query={query} />}
    </RecordLoader>
  );
}
