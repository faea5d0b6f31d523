import { useQuery } from '@tanstack/react-query';

import {
  getCompetitionEndpoint,
  listInvitableUsersEndpoint,
  listParticipantsEndpoint,
  MAX_INVITEE_COUNT,
} from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import type { ApiClient } from '@/data/api/api-client';

const PAGE_SIZE = 50;
/** A larger competition is not one among friends, and is not read to its end. */
const MAX_PAGE_COUNT = 4;

async function fetchParticipantIds(api: ApiClient, id: string): Promise<string[]> {
  const participantIds: string[] = [];
  let cursor: string | undefined;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const query = { cursor, limit: PAGE_SIZE };
    const page = await api.call(listParticipantsEndpoint, { params: { id }, query });
    participantIds.push(
      ...page.items.filter(({ status }) => status === 'joined').map((user) => user.id),
    );
    if (page.nextCursor === null) break;
    cursor = page.nextCursor;
  }
  return participantIds;
}

/** Loads a competition, and those of its participants whom the user can invite. */
export function useRematch(id: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['rematch', id],
    async queryFn() {
      const [competition, participantIds, { users }] = await Promise.all([
        api.call(getCompetitionEndpoint, { params: { id } }),
        fetchParticipantIds(api, id),
        api.call(listInvitableUsersEndpoint, {}),
      ]);
      const inviteeIds = participantIds.filter((userId) =>
        users.some((user) => user.id === userId),
      );
      return { competition, inviteeIds: inviteeIds.slice(0, MAX_INVITEE_COUNT) };
    },
    gcTime: 0,
  });
}
