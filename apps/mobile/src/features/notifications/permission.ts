import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/data/account/account-context';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';
import { useServices } from '@/services/services-context';

const PERMISSION_QUERY_KEY = ['notification-permission'];
const PUSH_OFFERED_SETTING: Setting<boolean> = { key: 'isPushOffered', defaultValue: false };

/** Like every query, it is read again in the foreground, and so after a visit to Settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  }).data;
}

export function useRequestPermission(): () => void {
  const { notifications } = useServices();
  const { queryClient } = useAccount();
  return () =>
    void notifications.requestPermission().then(
      (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
      (error: unknown) => console.warn('requesting the notification permission failed', error),
    );
}

/** Returns a function for each action that others will respond to. Only its first call prompts. */
export function useOfferPush(): () => void {
  const { store } = useAccount();
  const requestPermission = useRequestPermission();
  return () => {
    if (readSetting(store, PUSH_OFFERED_SETTING)) return;
    writeSetting(store, PUSH_OFFERED_SETTING, true);
    requestPermission();
  };
}
