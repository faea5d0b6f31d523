import Plus from 'lucide-react-native/icons/plus';

import {
  getEventState,
  joinEventEndpoint,
  leaveEventEndpoint,
  type RunningEvent,
} from '@fitness/domain/events';

import { useAccount } from '@/data/account/account-context';
import { useOfferPush } from '@/features/notifications';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { useEventMutation, useToday } from './event-queries';
import { getEventErrorText } from './event-text';

/** Join or Leave. It renders nothing when neither applies. */
export function ParticipationButton({ event }: { event: RunningEvent }) {
  const { api } = useAccount();
  const { haptics } = useServices();
  const offerPush = useOfferPush();
  const state = getEventState(event, useToday());
  const mutation = useEventMutation(() =>
    api.call(event.isJoined ? leaveEventEndpoint : joinEventEndpoint, { params: { id: event.id } }),
  );
  if (state === 'past' || (state === 'cancelled' && !event.isJoined)) return null;

  function handleSuccess(): void {
    haptics.play('success');
    if (!event.isJoined) offerPush();
  }

  const leaveLabel = event.isCancelled ? 'Remove from my events' : 'Leave event';
  return (
    <>
      <FieldError message={mutation.isError ? getEventErrorText(mutation.error) : undefined} />
      <Button
        label={event.isJoined ? leaveLabel : 'Join event'}
        icon={event.isJoined ? undefined : Plus}
        variant={event.isJoined ? 'secondary' : 'accent'}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
      />
    </>
  );
}
