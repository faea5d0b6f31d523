import { useMutation } from '@tanstack/react-query';

import { blockUserEndpoint, type PublicUser } from '@fitness/domain/friends';

import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';
import { getErrorMessage } from '@/ui/error-message';
import { useShowToast } from '@/ui/toast';

const ERROR_TEXTS = { block_limit_reached: 'You have reached the limit of blocked people.' };

/** Asks before it blocks a user, and shows the outcome in a toast. */
export function useBlockUser(onBlocked?: () => void) {
  const { api, queryClient } = useAccount();
  const { dialogs } = useServices();
  const showToast = useShowToast();
  const mutation = useMutation({
    mutationFn: ({ id }: PublicUser) => api.call(blockUserEndpoint, { params: { id } }),
    onSuccess(_, { displayName }) {
      showToast(`${displayName} is blocked`);
      onBlocked?.();
      // A block changes every list of shared content.
      void queryClient.invalidateQueries();
    },
    onError: (error) => showToast(getErrorMessage(error, ERROR_TEXTS), 'error'),
  });

  async function confirmBlock(user: PublicUser): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Block ${user.displayName}?`,
      message:
        'You stop seeing each other, and each of you leaves the open competitions that the other organises. They are not told. You can unblock them under Friends.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(user);
  }

  return { confirmBlock, isBlocking: mutation.isPending };
}
