import { useMutation } from '@tanstack/react-query';
import CircleX from 'lucide-react-native/icons/circle-x';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import {
  cancelCompetitionEndpoint,
  type Competition,
  deleteCompetitionEndpoint,
  isOpenState,
  leaveCompetitionEndpoint,
} from '@fitness/domain/competitions';

import { ReportSheet } from '@/components/reports';
import { useAccount } from '@/data/account/account-context';
import { getCompetitionErrorText } from '@/features/competitions/error-text';
import { refreshCompetitions } from '@/features/competitions/queries';
import { useServices } from '@/services/services-context';
import { ListGroup, ListRow } from '@/ui/list-row';
import { navigateBack } from '@/ui/navigate-back';
import { useShowToast } from '@/ui/toast';
import { openEditor } from './primary-action';

const DESTRUCTIVE_ACTIONS = {
  leave: {
    endpoint: leaveCompetitionEndpoint,
    icon: LogOut,
    title: 'Leave competition',
    message: 'Your entries are removed from the board.',
    confirmLabel: 'Leave',
  },
  decline: {
    endpoint: leaveCompetitionEndpoint,
    icon: CircleX,
    title: 'Decline invitation',
    message: 'The invitation is removed.',
    confirmLabel: 'Decline',
  },
  cancel: {
    endpoint: cancelCompetitionEndpoint,
    icon: CircleX,
    title: 'Cancel competition',
    message: 'It ends for everyone, without a winner. This cannot be undone.',
    confirmLabel: 'Cancel competition',
  },
  delete: {
    endpoint: deleteCompetitionEndpoint,
    icon: Trash,
    title: 'Delete draft',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
  },
};

interface DestructiveRowProps {
  action: keyof typeof DESTRUCTIVE_ACTIONS;
  competitionId: string;
  /** True if the user cannot see the competition afterwards. */
  shouldNavigateBack: boolean;
}

function DestructiveRow({ action, competitionId, shouldNavigateBack }: DestructiveRowProps) {
  const { endpoint, icon, title, message, confirmLabel } = DESTRUCTIVE_ACTIONS[action];
  const { api, queryClient } = useAccount();
  const { dialogs } = useServices();
  const showToast = useShowToast();
  const mutation = useMutation({
    mutationFn: () => api.call(endpoint, { params: { id: competitionId } }),
    onSuccess: () => shouldNavigateBack && navigateBack(),
    onError: (error) => showToast(getCompetitionErrorText(error), 'error'),
    onSettled: () => refreshCompetitions(queryClient),
  });

  async function confirmAction(): Promise<void> {
    const confirmation = {
      title: `${title}?`,
      message,
      confirmLabel,
      cancelLabel: 'Not now',
      isDestructive: true,
    };
    if (await dialogs.confirm(confirmation)) mutation.mutate();
  }

  return <ListRow title={title} icon={icon} isDestructive onPress={() => void confirmAction()} />;
}

/** Edit, leave, cancel and report, as far as each applies to the user and the state. */
export function SecondaryActions({ competition }: { competition: Competition }) {
  const { user } = useAccount();
  const [isReporting, setIsReporting] = useState(false);
  const { id, owner, state, ownStatus } = competition;
  const isOwner = owner?.id === user.id;
  const isOpen = isOpenState(state);
  const reportTarget =
    owner && !isOwner
      ? ({
          contentType: 'competition',
          contentId: id,
          authorId: owner.id,
          authorName: owner.displayName,
        } as const)
      : null;

  const rows = [
    isOwner && isOpen && (
      <ListRow key="edit" title="Edit" icon={Pencil} onPress={() => openEditor(id)} />
    ),
    reportTarget && (
      <ListRow
        key="report"
        title="Report"
        icon={MessageSquareWarning}
        onPress={() => setIsReporting(true)}
      />
    ),
    isOpen && ownStatus && (
      <DestructiveRow
        key="leave"
        action={ownStatus === 'joined' ? 'leave' : 'decline'}
        competitionId={id}
        shouldNavigateBack={!isOwner && competition.visibility === 'invite'}
      />
    ),
    isOwner && isOpen && (
      <DestructiveRow key="cancel" action="cancel" competitionId={id} shouldNavigateBack={false} />
    ),
    state === 'draft' && (
      <DestructiveRow key="delete" action="delete" competitionId={id} shouldNavigateBack />
    ),
  ].filter(Boolean);

  return (
    <>
      {rows.length > 0 && <ListGroup>{rows}</ListGroup>}
      <ReportSheet
        target={isReporting ? reportTarget : null}
        onClose={() => setIsReporting(false)}
        onBlocked={navigateBack}
      />
    </>
  );
}
