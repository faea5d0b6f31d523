import { randomUUID } from 'node:crypto';

import {
  assertLive,
  cancelCompetitionEndpoint,
  type Competition,
  type CompetitionScope,
  type CompetitionSettings,
  type CompetitionState,
  computeEntry,
  createCompetitionError,
  createCompetitionNotFoundError,
  type EntryResult,
  getCompetitionEndpoint,
  getCompetitionState,
  getLeaderboardEndpoint,
  inviteFriendsEndpoint,
  joinCompetitionEndpoint,
  leaveCompetitionEndpoint,
  listCompetitionsEndpoint,
  listCountedEntries,
  listInvitableUsersEndpoint,
  listParticipantsEndpoint,
  listReferenceEntriesEndpoint,
  listSessionEntriesEndpoint,
  type ParticipantStatus,
  resolveCompetitionSave,
  saveCompetitionEndpoint,
  submitEntryEndpoint,
} from '@fitness/domain/competitions';

import { createEmitter } from '@/utilities/emitter';
import { createEntryStore, type EntryStore, listAttempts } from './competition-entries';
import type { BackendCore } from './core';
import { getPublicUser } from './friends';
import { addLeaderboardSocket } from './leaderboard-socket';

interface CompetitionRow extends CompetitionSettings {
  ownerId: string;
  state: CompetitionState;
  statusesByUserId: Map<string, ParticipantStatus>;
  revision: number;
  entries: EntryStore;
}

function isInScope(competition: Competition, scope: CompetitionScope): boolean {
  if (scope === 'public') return competition.visibility === 'public';
  return scope !== 'friends' && competition.ownStatus === (scope === 'mine' ? 'joined' : 'invited');
}

/** Applies no access rule; the server's own tests cover those. */
export function addCompetitionHandlers(
  core: BackendCore,
  listFriendIds: (userId: string) => string[],
) {
  const rowsById = new Map<string, CompetitionRow>();
  const changes = createEmitter();

  function getRow(competitionId: string): CompetitionRow {
    const row = rowsById.get(competitionId);
    if (!row) throw createCompetitionNotFoundError(competitionId);
    return row;
  }

  function listUserIds(row: CompetitionRow, status: ParticipantStatus): string[] {
    return [...row.statusesByUserId.keys()].filter((id) => row.statusesByUserId.get(id) === status);
  }

  function readLeaderboard(competitionId: string, userId: string) {
    const row = getRow(competitionId);
    const participantIds = listUserIds(row, 'joined');
    const ranking = row.entries.createRanking(row, participantIds);
    const leaderboard = {
      state: getCompetitionState(row, Date.now()),
      revision: row.revision,
      participantCount: participantIds.length,
      rows: ranking.listTopRows().map((topRow) => ({
        ...topRow,
        displayName: getPublicUser(core, topRow.userId).displayName,
      })),
    };
    return {
      leaderboard,
      standing: row.state === 'cancelled' ? null : ranking.getStanding(userId),
    };
  }

  function readCompetition(id: string, userId: string): Competition {
    const row = getRow(id);
    const { leaderboard, standing } = readLeaderboard(id, userId);
    return {
      ...row,
      ...leaderboard,
      id,
      owner: getPublicUser(core, row.ownerId),
      draftInviteeIds: row.state === 'draft' ? listUserIds(row, 'invited') : [],
      ownStatus: row.statusesByUserId.get(userId) ?? null,
      ownStanding: standing,
      ownRank: standing?.rank ?? null,
    };
  }

  /** Stores or edits a competition that its owner has joined, and returns its id. */
  function addCompetition(
    ownerId: string,
    settings: CompetitionSettings & { state?: CompetitionState },
    id: string = randomUUID(),
  ): string {
    const existing = rowsById.get(id);
    rowsById.set(id, {
      state: 'upcoming',
      ...settings,
      ownerId,
      revision: existing ? existing.revision + 1 : 0,
      statusesByUserId: existing?.statusesByUserId ?? new Map([[ownerId, 'joined']]),
      entries: existing?.entries ?? createEntryStore(core),
    });
    changes.emit();
    return id;
  }

  function cancelCompetition(competitionId: string): void {
    getRow(competitionId).state = 'cancelled';
    changes.emit();
  }

  function setStatus(competitionId: string, userId: string, status: ParticipantStatus): void {
    getRow(competitionId).statusesByUserId.set(userId, status);
    changes.emit();
  }

  /** Joins the user, and adds an entry that has no session. */
  function addEntry(
    competitionId: string,
    userId: string,
    result: Pick<EntryResult, 'metricValue'> & Partial<EntryResult>,
  ): void {
    getRow(competitionId).entries.addEntry(userId, result);
    setStatus(competitionId, userId, 'joined');
  }

  function inviteUsers(competitionId: string, userIds: readonly string[]) {
    const newIds = userIds.filter((id) => !getRow(competitionId).statusesByUserId.has(id));
    for (const id of newIds) setStatus(competitionId, id, 'invited');
    return { invitedCount: newIds.length };
  }

  core.handle(listCompetitionsEndpoint, ({ userId, query }) => ({
    items: [...rowsById.keys()]
      .map((id) => readCompetition(id, userId))
      .filter((item) => query.cursor === undefined && isInScope(item, query.scope)),
    nextCursor: null,
  }));
  core.handle(getCompetitionEndpoint, ({ userId, params }) => readCompetition(params.id, userId));
  core.handle(getLeaderboardEndpoint, ({ userId, params }) => readLeaderboard(params.id, userId));
  core.handle(saveCompetitionEndpoint, ({ userId, params, body }) => {
    const settings = resolveCompetitionSave(rowsById.get(params.id), body, Date.now());
    addCompetition(userId, settings, params.id);
    for (const id of body.removedInviteeIds ?? []) getRow(params.id).statusesByUserId.delete(id);
    inviteUsers(params.id, body.inviteeIds);
    return readCompetition(params.id, userId);
  });
  core.handle(cancelCompetitionEndpoint, ({ userId, params }) => {
    cancelCompetition(params.id);
    return readCompetition(params.id, userId);
  });
  core.handle(inviteFriendsEndpoint, ({ params, body }) => inviteUsers(params.id, body.inviteeIds));
  core.handle(listInvitableUsersEndpoint, ({ userId }) => {
    const memberIds = [...rowsById.values()]
      .filter((row) => row.visibility === 'invite' && row.statusesByUserId.get(userId) === 'joined')
      .flatMap((row) => listUserIds(row, 'joined'))
      .filter((id) => id !== userId);
    const ids = new Set([...listFriendIds(userId), ...memberIds]);
    return { users: [...ids].map((id) => getPublicUser(core, id)) };
  });
  core.handle(listParticipantsEndpoint, ({ params }) => ({
    items: [...getRow(params.id).statusesByUserId].map(([id, status]) => ({
      ...getPublicUser(core, id),
      status,
    })),
    nextCursor: null,
  }));
  core.handle(joinCompetitionEndpoint, ({ userId, params }) => {
    setStatus(params.id, userId, 'joined');
    return readCompetition(params.id, userId);
  });
  core.handle(leaveCompetitionEndpoint, ({ userId, params }) => {
    getRow(params.id).statusesByUserId.delete(userId);
    getRow(params.id).entries.deleteEntries(userId);
    changes.emit();
    return {};
  });
  core.handle(submitEntryEndpoint, ({ userId, params, body }) => {
    const row = getRow(params.id);
    assertLive(row, Date.now());
    const attempt = listAttempts(core, userId).find(({ session }) => session.id === body.sessionId);
    if (!attempt) throw createCompetitionError('session_not_found', `no session ${body.sessionId}`);
    const entry = computeEntry(row, attempt, Date.now());
    row.entries.submitSession(body.sessionId);
    setStatus(params.id, userId, 'joined');
    const { standing } = readLeaderboard(params.id, userId);
    if (!standing) throw new Error(`user ${userId} has no standing after an entry`);
    return { entry, standing };
  });
  core.handle(listSessionEntriesEndpoint, ({ userId, params }) => ({
    entries: [...rowsById].flatMap(([competitionId, row]) => {
      const entries = row.entries.listEntries(row, userId);
      const entry = entries.find(({ sessionId }) => sessionId === params.id);
      if (!entry) return [];
      const status = listCountedEntries(row, entries).includes(entry) ? 'counted' : 'superseded';
      return [{ competitionId, status, metricValue: entry.metricValue } as const];
    }),
  }));
  core.handle(listReferenceEntriesEndpoint, () => ({ referenceEntries: [] }));
  addLeaderboardSocket(core, changes, readLeaderboard);

  return { addCompetition, cancelCompetition, setStatus, addEntry, readCompetition };
}
