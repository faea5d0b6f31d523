import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { ActivityIndicator } from 'react-native';

import { useAccount } from '@/data/account/account-context';
import { deleteAccount } from '@/data/account/delete-account';
import { useAuthenticator } from '@/data/auth/auth-context';
import type { Confirmation } from '@/services/dialogs';
import { useServices } from '@/services/services-context';
import { getErrorMessage } from '@/ui/error-message';
import { formatCount } from '@/ui/format';
import { ListGroup, ListRow } from '@/ui/list-row';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { useRequiredContext } from '@/utilities/use-required-context';
import { ExportHistoryRow } from './export-history-row';
import { ExportRow } from './export-row';
import { SessionInProgressContext } from './session-in-progress-context';
import { useSyncStatus } from './use-sync-status';

const BUSY_INDICATOR = <ActivityIndicator aria-hidden color={colors.textMuted} />;

function getSignOutConfirmation(sessionNoun: string | null, unsyncedCount: number): Confirmation {
  const confirmLabel = 'Sign out';
  if (sessionNoun !== null) {
    const otherChanges =
      unsyncedCount > 0 ? ` with ${formatCount(unsyncedCount, 'unsynced change')}` : '';
    return {
      title: `Your ${sessionNoun} is not finished`,
      message: `It stays paused on this phone only${otherChanges}, until you sign in here again.`,
      confirmLabel,
      isDestructive: true,
    };
  }
  if (unsyncedCount > 0) {
    return {
      title: `${formatCount(unsyncedCount, 'change')} not synced`,
      message: 'What has not synced stays on this phone only, until you sign in here again.',
      confirmLabel,
      isDestructive: true,
    };
  }
  return {
    title: 'Sign out?',
    message: 'Everything is synced. Sign in with your email to come back.',
    confirmLabel,
  };
}

function SignOutRow() {
  const authenticator = useAuthenticator();
  const { dialogs } = useServices();
  const { unsyncedCount } = useSyncStatus();
  const findSessionNoun = useRequiredContext(SessionInProgressContext, 'SessionInProgressContext');

  async function confirmSignOut(): Promise<void> {
    const confirmation = getSignOutConfirmation(findSessionNoun(), unsyncedCount);
    if (await dialogs.confirm(confirmation)) await authenticator.signOut();
  }

  return <ListRow icon={LogOut} title="Sign out" onPress={() => void confirmSignOut()} />;
}

function DeleteAccountRow() {
  const account = useAccount();
  const authenticator = useAuthenticator();
  const { dialogs } = useServices();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteAccount(account, authenticator),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete your account?',
      message:
        'Your workouts, sessions, results and friends are deleted from the server and from all your phones. This cannot be undone.',
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return (
    <ListRow
      icon={Trash}
      title="Delete account"
      isDestructive
      trailing={isPending ? BUSY_INDICATOR : undefined}
      onPress={() => void confirmDeletion()}
    />
  );
}

export function AccountRows() {
  return (
    <ListGroup>
      <ExportHistoryRow />
      <ExportRow />
      <SignOutRow />
      <DeleteAccountRow />
    </ListGroup>
  );
}
