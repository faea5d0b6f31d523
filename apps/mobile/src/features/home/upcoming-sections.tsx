import { router } from 'expo-router';

import type { Competition } from '@fitness/domain/competitions';

import {
  CompetitionRow,
  FriendRequestsLink,
  InvitationCard,
  useInvitations,
  useOverviewQuery,
  useRecentResults,
} from '@/features/competitions';
import { EventRow, useJoinedEvents } from '@/features/map';
import { StaleDataNotice } from '@/ui/error-state';
import { SectionHeader } from '@/ui/section-header';

const MAX_ROW_COUNT = 3;

/** Pending requests and invitations, and the next competitions and events that the user has joined. */
export function UpcomingSections({
  competitions: openCompetitions,
}: {
  competitions: Competition[];
}) {
  const recentResults = useRecentResults();
  // The latest result leads to a rematch, and takes no row from the open competitions.
  const competitions = [...openCompetitions.slice(0, MAX_ROW_COUNT), ...recentResults.slice(0, 1)];
  const invitations = useInvitations();
  const eventsQuery = useJoinedEvents();
  const queries = [useOverviewQuery('mine'), useOverviewQuery('invited'), eventsQuery];
  const joinedEvents = eventsQuery.data ?? [];
  // The next cancellation is news, and takes no row from the events that still take place.
  const events = [
    ...joinedEvents.filter((event) => !event.isCancelled).slice(0, MAX_ROW_COUNT),
    ...joinedEvents.filter((event) => event.isCancelled).slice(0, 1),
  ];
  const hasRows = competitions.length + invitations.length + events.length > 0;
  const { data, error, isRefetchError, isFetching } =
    queries.find((query) => query.isRefetchError) ??
    queries.find((query) => query.data !== undefined) ??
    eventsQuery;
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  return (
    <>
      {hasRows && (
        <StaleDataNotice
          query={{ data, error, isRefetchError, isFetching, refetch }}
          message="Your competitions, invitations and events may be out of date."
        />
      )}
      <FriendRequestsLink />
      {invitations.length > 0 && <SectionHeader title="Invitations" />}
      {invitations.slice(0, MAX_ROW_COUNT).map((competition) => (
        <InvitationCard key={competition.id} competition={competition} />
      ))}

      {competitions.length > 0 && (
        <SectionHeader
          title="Your competitions"
          detail="See all"
          onPress={() => router.navigate('/compete')}
        />
      )}
      {competitions.map((competition) => (
        <CompetitionRow key={competition.id} competition={competition} />
      ))}

      {events.length > 0 && (
        <SectionHeader
          title="Your events"
          detail="Calendar"
          onPress={() => router.push('/events')}
        />
      )}
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </>
  );
}
