import { useMutation, useQuery } from '@tanstack/react-query';

import {
  countUnreadNotificationsEndpoint,
  getNotificationSettingsEndpoint,
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
  type NotificationKind,
  switchNotificationKindEndpoint,
} from '@fitness/domain/notifications';

import { useAccount } from '@/data/account/account-context';
import { usePagedQuery } from '@/data/use-paged-query';

const POLL_INTERVAL_MS = 60_000;
const UNREAD_COUNT_KEY = ['notifications', 'unread-count'];
const SETTINGS_KEY = ['notifications', 'settings'];

/** A new notification means that a rank, an invitation or an event has changed, so all are reloaded. */
export function useUnreadCount(): number {
  const { api, queryClient } = useAccount();
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    async queryFn() {
      const previousCount = queryClient.getQueryData<number>(UNREAD_COUNT_KEY);
      const { unreadCount } = await api.call(countUnreadNotificationsEndpoint, {});
      if (previousCount !== undefined && unreadCount > previousCount) {
        // This query is in progress, and must not be cancelled.
        void queryClient.invalidateQueries({}, { cancelRefetch: false });
      }
      return unreadCount;
    },
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data ?? 0;
}

export function useInbox() {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: ['notifications', 'inbox'],
    fetchPage: (cursor) => api.call(listNotificationsEndpoint, { query: { cursor } }),
    isPersisted: true,
  });
}

/** It leaves the inbox's query alone, so that new rows stay marked while the user looks at them. */
export function useMarkRead() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (latestCreatedAt: string) =>
      api.call(markNotificationsReadEndpoint, { body: { latestCreatedAt } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY }),
  });
}

export function useNotificationSettings() {
  const { api } = useAccount();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => api.call(getNotificationSettingsEndpoint, {}),
    staleTime: 0,
  });
}

export function useSwitchKind(kind: NotificationKind) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (isEnabled: boolean) =>
      api.call(switchNotificationKindEndpoint, { params: { kind }, body: { isEnabled } }),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
    // One request at a time, so that the last response holds every change.
    scope: { id: 'notification-settings' },
  });
}
