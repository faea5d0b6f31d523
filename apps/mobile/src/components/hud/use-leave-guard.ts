import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useServices } from '@/services/services-context';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface LeaveGuardOptions {
  isEnabled: boolean;
  /** Describes what ending the session does. */
  message: string;
  /** Ends the session. The guard itself does not navigate. */
  onConfirm: () => void;
}

/** Asks before Android back or a swipe leaves a session. Other navigation, such as `replace`, passes. */
export function useLeaveGuard({ isEnabled, message, onConfirm }: LeaveGuardOptions): void {
  const { dialogs } = useServices();
  const navigation = useNavigation();

  usePreventRemove(isEnabled, ({ data }) => {
    if (!BACK_ACTION_TYPES.includes(data.action.type)) return navigation.dispatch(data.action);
    void dialogs
      .confirm({
        title: 'End session?',
        message,
        confirmLabel: 'End session',
        cancelLabel: 'Keep going',
      })
      .then((isConfirmed) => {
        if (isConfirmed) onConfirm();
      });
  });
}
