import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';

import {
  type Competition,
  countStrangersEndpoint,
  type Visibility,
} from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import { getCompetitionErrorText } from '@/features/competitions/error-text';
import { useShowActionSheet } from '@/ui/action-sheet';
import { formatCount } from '@/ui/format';
import { useShowToast } from '@/ui/toast';

/**
 * Returns a function that calls `save`. If `existing` becomes invite-only with strangers in it, the
 * organiser first decides whether they stay, or dismisses the question and saves nothing.
 */
export function useStrangerQuestion(existing: Competition | undefined) {
  const { api } = useAccount();
  const showActionSheet = useShowActionSheet();
  const showToast = useShowToast();

  return async (
    visibility: Visibility,
    save: (removesStrangers: boolean) => void,
  ): Promise<void> => {
    if (existing?.visibility !== 'public' || visibility !== 'invite') return save(false);
    try {
      const { strangerCount } = await api.call(countStrangersEndpoint, {
        params: { id: existing.id },
      });
      if (strangerCount === 0) return save(false);
      showActionSheet({
        title: formatCount(
          strangerCount,
          'person here is not your friend',
          'people here are not your friends',
        ),
        actions: [
          { label: 'Let them stay', icon: Users, onPress: () => save(false) },
          { label: 'Remove them', icon: UserMinus, isDestructive: true, onPress: () => save(true) },
        ],
      });
    } catch (error) {
      showToast(getCompetitionErrorText(error), 'error');
    }
  };
}
