import { useMutation, useQuery } from '@tanstack/react-query';

import {
  type EventFilter,
  getEventEndpoint,
  type RunningEvent,
  searchEventDaysEndpoint,
  searchEventsEndpoint,
  toCalendarDate,
} from '@fitness/domain/events';

import { useAccount } from '@/data/account/account-context';
import { usePagedQuery } from '@/data/use-paged-query';
import { useNow } from '@/utilities/use-now';

const LISTS_QUERY_KEY = ['events', 'lists'];
const JOINED_QUERY_KEY = [...LISTS_QUERY_KEY, 'joined'];
const getEventQueryKey = (eventId: string) => ['events', 'detail', eventId];

export interface DateRange {
  fromDate: string;
  toDate?: string;
}

export function useToday(): string {
  return toCalendarDate(useNow());
}

/** Starts from the persisted list of joined events, so that each of those opens offline. */
export function useEvent(eventId: string) {
  const { api, queryClient } = useAccount();
  const joined = queryClient.getQueryState<{ items: RunningEvent[] }>(JOINED_QUERY_KEY);
  return useQuery({
    queryKey: getEventQueryKey(eventId),
    queryFn: () => api.call(getEventEndpoint, { params: { id: eventId } }),
    initialData: joined?.data?.items.find((event) => event.id === eventId),
    initialDataUpdatedAt: joined?.dataUpdatedAt,
    meta: { isPersisted: true },
  });
}

export type EventQuery = ReturnType<typeof useEvent>;

export function useAgenda(filter: EventFilter, range: DateRange) {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...LISTS_QUERY_KEY, 'agenda', filter, range],
    fetchPage: (cursor) =>
      api.call(searchEventsEndpoint, { body: { ...filter, ...range, cursor } }),
  });
}

export function useEventDays(filter: EventFilter, month: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...LISTS_QUERY_KEY, 'days', filter, month],
    queryFn: () => api.call(searchEventDaysEndpoint, { body: { ...filter, month } }),
    select: ({ days }) => days,
  });
}

/** The next events that the user has joined or organises. They persist across a restart. */
export function useJoinedEvents() {
  const { api } = useAccount();
  const today = useToday();
  return useQuery({
    queryKey: JOINED_QUERY_KEY,
    queryFn: () =>
      api.call(searchEventsEndpoint, { body: { isJoinedOnly: true, fromDate: today } }),
    select: ({ items }) => items.filter((event) => event.date >= today),
    meta: { isPersisted: true },
  });
}

/** A write that returns the changed event, after which the lists are reloaded. */
export function useEventMutation<Input = void>(write: (input: Input) => Promise<RunningEvent>) {
  const { queryClient } = useAccount();
  return useMutation({
    mutationFn: write,
    onSuccess(event) {
      queryClient.setQueryData(getEventQueryKey(event.id), event);
      void queryClient.invalidateQueries({ queryKey: LISTS_QUERY_KEY });
    },
  });
}
