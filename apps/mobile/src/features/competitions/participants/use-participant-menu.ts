import { useMutation } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import MailX from 'lucide-react-native/icons/mail-x';
import UserMinus from 'lucide-react-native/icons/user-minus';

import {
  type Competition,
  getCompetitionState,
  type Participant,
  removeEntryEndpoint,
  removeParticipantEndpoint,
} from '@fitness/domain/competitions';

import { useUserActions } from '@/components/reports';
import { useAccount } from '@/data/account/account-context';
import { getCompetitionErrorText } from '@/features/competitions/error-text';
import { refreshCompetitions } from '@/features/competitions/queries';
import { useServices } from '@/services/services-context';
import { useShowActionSheet } from '@/ui/action-sheet';
import { useShowToast } from '@/ui/toast';

const ENTRY_REMOVAL = { isEntryRemoval: true, icon: Eraser, confirmLabel: 'Remove' };

const ORGANISER_ACTIONS = {
  best: {
    ...ENTRY_REMOVAL,
    label: 'Remove entry',
    message: 'This attempt no longer counts, for good. Their next best one takes its place.',
  },
  total: {
    ...ENTRY_REMOVAL,
    label: 'Remove total',
    message: 'Their sessions so far no longer count, for good. They start again from zero.',
  },
  joined: {
    isEntryRemoval: false,
    icon: UserMinus,
    label: 'Remove from competition',
    message: 'Their entries are removed, and they can only come back if you invite them.',
    confirmLabel: 'Remove',
  },
  invited: {
    isEntryRemoval: false,
    icon: MailX,
    label: 'Withdraw invitation',
    message: 'The invitation disappears from their app.',
    confirmLabel: 'Withdraw',
  },
};
type OrganiserAction = (typeof ORGANISER_ACTIONS)[keyof typeof ORGANISER_ACTIONS];

type MenuTarget = Participant & { metricValue?: number };

function listOrganiserActions(
  competition: Competition,
  { status, metricValue }: MenuTarget,
): OrganiserAction[] {
  const state = getCompetitionState(competition, Date.now());
  if (state === 'closed' || state === 'cancelled') return [];
  return [
    ...(metricValue === undefined ? [] : [ORGANISER_ACTIONS[competition.scoring]]),
    ORGANISER_ACTIONS[status],
  ];
}

/** The menu of another user's row: the organiser's tools, then Report and Block. */
export function useParticipantMenu(competition: Competition) {
  const { api, queryClient, user } = useAccount();
  const { dialogs } = useServices();
  const showActionSheet = useShowActionSheet();
  const showToast = useShowToast();
  const { listUserActions, reportSheet } = useUserActions();
  const removal = useMutation({
    mutationFn({ action, target }: { action: OrganiserAction; target: MenuTarget }) {
      const params = { id: competition.id, userId: target.id };
      return action.isEntryRemoval
        ? api.call(removeEntryEndpoint, { params, query: { metricValue: target.metricValue } })
        : api.call(removeParticipantEndpoint, { params });
    },
    onError: (error) => showToast(getCompetitionErrorText(error), 'error'),
    onSettled: () => refreshCompetitions(queryClient),
  });

  async function confirmAction(action: OrganiserAction, target: MenuTarget): Promise<void> {
    const { label, message, confirmLabel } = action;
    const confirmation = {
      title: `${label}: ${target.displayName}?`,
      message,
      confirmLabel,
      isDestructive: true,
    };
    if (await dialogs.confirm(confirmation)) removal.mutate({ action, target });
  }

  function showMenu(target: MenuTarget): void {
    const isOwner = competition.owner?.id === user.id;
    const organiserActions = (isOwner ? listOrganiserActions(competition, target) : []).map(
      (action) => ({
        label: action.label,
        icon: action.icon,
        isDestructive: true,
        onPress: () => void confirmAction(action, target),
      }),
    );
    showActionSheet({
      title: target.displayName,
      actions: [...organiserActions, ...listUserActions(target)],
    });
  }

  return { showMenu, reportSheet };
}
