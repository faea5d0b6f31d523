import { useMutation, useQuery } from '@tanstack/react-query';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { type Competition, isOpenState } from '@fitness/domain/competitions';
import {
  createCompetitionLinkEndpoint,
  revokeCompetitionLinkEndpoint,
} from '@fitness/domain/links';

import { LinkSheet } from '@/components/links';
import { useAccount } from '@/data/account/account-context';
import { getCompetitionErrorText } from '@/features/competitions/error-text';
import { useServices } from '@/services/services-context';
import { Button, IconButton } from '@/ui/button';
import { ErrorState } from '@/ui/error-state';
import { ListGroup, ListRow } from '@/ui/list-row';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';

function ShareSheet({ competition, onClose }: { competition: Competition; onClose: () => void }) {
  const { api, queryClient } = useAccount();
  const { dialogs } = useServices();
  const showToast = useShowToast();
  const params = { id: competition.id };
  const isInviteOnly = competition.visibility === 'invite';
  const queryKey = ['competition-link', competition.id];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => api.call(createCompetitionLinkEndpoint, { params }),
    // Another phone may have revoked a cached link.
    gcTime: 0,
  });
  const revocation = useMutation({
    mutationFn: () => api.call(revokeCompetitionLinkEndpoint, { params }),
    onSuccess: () => showToast('The old link no longer works'),
    onError: (revocationError) => showToast(getCompetitionErrorText(revocationError), 'error'),
    onSettled: () => queryClient.resetQueries({ queryKey }),
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Reset the link?',
      message:
        'The old link and QR code stop working, and you get new ones. Those who joined stay.',
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  return (
    <LinkSheet
      title="Invite with a link"
      link={data && { type: 'competition', token: data.token }}
      description={`Anyone who scans this or opens the link can join${isInviteOnly ? ', so share it only with people you want in' : ', even if they are new to the app'}.`}
      message={`Join “${competition.title}”:`}
      placeholder={error && <ErrorState error={error} onRetry={() => void refetch()} />}
      onClose={onClose}
    >
      {isInviteOnly && data && (
        <Button
          label="Reset link"
          variant="destructive"
          isCompact
          isLoading={revocation.isPending}
          onPress={() => void confirmRevocation()}
        />
      )}
    </LinkSheet>
  );
}

/** Renders nothing for a draft, or for an invite-only competition that the user does not own. */
export function ShareButton({ competition }: { competition: Competition }) {
  const { user } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const { state, visibility, owner } = competition;
  if (state === 'draft' || (visibility === 'invite' && owner?.id !== user.id)) return null;
  return (
    <>
      <IconButton label="Invite with a link" icon={QrCode} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet competition={competition} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The next step of an organiser who is still alone. Its sheet stays open when somebody joins. */
export function SharePrompt({ competition }: { competition: Competition }) {
  const { user } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const { state, owner, participantCount } = competition;
  const isAlone = isOpenState(state) && owner?.id === user.id && participantCount <= 1;
  return (
    <>
      {isAlone && (
        <ListGroup>
          <ListRow
            title="Send the link"
            subtitle="Nobody else has joined yet"
            icon={Share2}
            iconColor={colors.accent}
            onPress={() => setIsOpen(true)}
          />
        </ListGroup>
      )}
      {isOpen && <ShareSheet competition={competition} onClose={() => setIsOpen(false)} />}
    </>
  );
}
