import type { EventInput } from '@fitness/domain/events';
import type { Generated } from 'kysely';

export interface EventsTables {
  events: EventInput & {
    id: string;
    organiserId: string | null;
    source: Generated<'organiser'>;
    isCancelled: Generated<boolean>;
  };
  eventParticipants: { eventId: string; userId: string };
}
