import { useMutation } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { inviteFriendsEndpoint, MAX_INVITEE_COUNT } from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import { getCompetitionErrorText } from '@/features/competitions/error-text';
import { FriendPickerSheet } from '@/features/competitions/friends/friend-picker-sheet';
import { Button, IconButton } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { formatCount } from '@/ui/format';
import { useShowToast } from '@/ui/toast';

function InviteSheet({ competitionId, onClose }: { competitionId: string; onClose: () => void }) {
  const { api } = useAccount();
  const showToast = useShowToast();
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);
  const friendCountText = formatCount(inviteeIds.length, 'friend');
  const invitation = useMutation({
    mutationFn: () =>
      api.call(inviteFriendsEndpoint, { params: { id: competitionId }, body: { inviteeIds } }),
    onSuccess({ invitedCount }) {
      onClose();
      showToast(
        invitedCount === 0
          ? 'They are already invited or taking part'
          : `Invited ${formatCount(invitedCount, 'friend')}`,
      );
    },
  });

  return (
    <FriendPickerSheet
      selectedIds={inviteeIds}
      maxCount={MAX_INVITEE_COUNT}
      onChange={setInviteeIds}
      onClose={onClose}
      footer={
        <>
          {invitation.error && <FieldError message={getCompetitionErrorText(invitation.error)} />}
          <Button
            label={inviteeIds.length === 0 ? 'Choose friends' : `Invite ${friendCountText}`}
            variant="accent"
            isDisabled={inviteeIds.length === 0}
            isLoading={invitation.isPending}
            onPress={() => invitation.mutate()}
          />
        </>
      }
    />
  );
}

export function InviteButton({ competitionId }: { competitionId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Invite friends" icon={UserPlus} onPress={() => setIsOpen(true)} />
      {isOpen && <InviteSheet competitionId={competitionId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
