import { router } from 'expo-router';

import type { Competition } from '@fitness/domain/competitions';

import { SectionHeader } from '../../ui/section-header';
import { CompetitionRow, InvitationCard, useInvitations } from '../competitions';
import { EventRow, useJoinedEvents } from '../events';
import { FriendRequestsLink } from '../friends';

const MAX_ROW_COUNT = 3;

/** Pending requests and invitations, and the next competitions and events that the user has joined. */
export function UpcomingSections({ competitions }: { competitions: Competition[] }) {
  const invitations = useInvitations();
  const events = useJoinedEvents().data ?? [];
  return (
    <>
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
      {competitions.slice(0, MAX_ROW_COUNT).map((competition) => (
        <CompetitionRow key={competition.id} competition={competition} />
      ))}

      {events.length > 0 && (
        <SectionHeader
          title="Your events"
          detail="Calendar"
          onPress={() => router.push('/events')}
        />
      )}
      {events.slice(0, MAX_ROW_COUNT).map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </>
  );
}
