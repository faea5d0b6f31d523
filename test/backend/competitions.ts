import { randomUUID } from 'node:crypto';

import {
  assertLive,
  assignRanks,
  type Competition,
  type CompetitionScope,
  type CompetitionSettings,
  type CompetitionState,
  computeEntry,
  computeSortValue,
  createCompetitionError,
  createCompetitionNotFoundError,
  type EntryResult,
  getCompetitionEndpoint,
  getCompetitionState,
  getLeaderboardEndpoint,
  joinCompetitionEndpoint,
  LEADERBOARD_ROW_COUNT,
  leaveCompetitionEndpoint,
  listCompetitionsEndpoint,
  type ParticipantStatus,
  Ranking,
  resolveCompetitionSave,
  saveCompetitionEndpoint,
  submitEntryEndpoint,
} from '@fitness/domain/competitions';

import { createEmitter } from '@/utilities/emitter';
import type { BackendCore } from './core';
import { getPublicUser } from './friends';
import { addLeaderboardSocket } from './leaderboard-socket';

interface CompetitionRow extends CompetitionSettings {
  ownerId: string;
  state: CompetitionState;
  statusesByUserId: Map<string, ParticipantStatus>;
  bestEntriesByUserId: Map<string, EntryResult>;
}

function isInScope(competition: Competition, scope: CompetitionScope): boolean {
  if (scope === 'public') return competition.visibility === 'public';
  return scope !== 'friends' && competition.ownStatus === (scope === 'mine' ? 'joined' : 'invited');
}

/** Applies no access rule; the server's own tests cover those. */
export function addCompetitionHandlers(core: BackendCore) {
  const rowsById = new Map<string, CompetitionRow>();
  const changes = createEmitter();

  function getRow(competitionId: string): CompetitionRow {
    const row = rowsById.get(competitionId);
    if (!row) throw createCompetitionNotFoundError(competitionId);
    return row;
  }

  function readBoard(competitionId: string, userId: string) {
    const row = getRow(competitionId);
    const getSortValue = (entry: EntryResult) => computeSortValue(row.metric, entry.metricValue);
    const topRows = [...row.bestEntriesByUserId]
      .map(([id, entry]) => ({
        ...entry,
        userId: id,
        displayName: getPublicUser(core, id).displayName,
      }))
      .sort((first, second) => getSortValue(first) - getSortValue(second))
      .slice(0, LEADERBOARD_ROW_COUNT);
    const leaderboard = {
      state: getCompetitionState(row, Date.now()),
      participantCount: [...row.statusesByUserId.values()].filter((status) => status === 'joined')
        .length,
      rows: assignRanks(topRows),
    };
    return {
      leaderboard,
      standing: new Ranking(row.metric, row.bestEntriesByUserId).getStanding(userId),
    };
  }

  function readCompetition(id: string, userId: string): Competition {
    const row = getRow(id);
    const { leaderboard, standing } = readBoard(id, userId);
    const own = {
      ownStatus: row.statusesByUserId.get(userId) ?? null,
      ownRank: standing?.rank ?? null,
    };
    return { ...row, ...leaderboard, ...own, id, owner: getPublicUser(core, row.ownerId) };
  }

  /** Stores a competition that its owner has joined, and returns its id. */
  function addCompetition(
    ownerId: string,
    settings: CompetitionSettings & { state?: CompetitionState },
    id: string = randomUUID(),
  ): string {
    const participants = {
      statusesByUserId: new Map([[ownerId, 'joined' as const]]),
      bestEntriesByUserId: new Map(),
    };
    rowsById.set(id, {
      ...participants,
      ...rowsById.get(id),
      ownerId,
      state: 'upcoming',
      ...settings,
    });
    return id;
  }

  function setStatus(competitionId: string, userId: string, status: ParticipantStatus): void {
    getRow(competitionId).statusesByUserId.set(userId, status);
    changes.emit();
  }

  /** Joins the user, and keeps `entry` if it is the user's best. */
  function addEntry(competitionId: string, userId: string, entry: EntryResult): void {
    const { metric, bestEntriesByUserId } = getRow(competitionId);
    const best = bestEntriesByUserId.get(userId);
    if (
      !best ||
      computeSortValue(metric, entry.metricValue) < computeSortValue(metric, best.metricValue)
    ) {
      bestEntriesByUserId.set(userId, entry);
    }
    setStatus(competitionId, userId, 'joined');
  }

  core.handle(listCompetitionsEndpoint, ({ userId, query }) => ({
    items: [...rowsById.keys()]
      .map((id) => readCompetition(id, userId))
      .filter((item) => query.cursor === undefined && isInScope(item, query.scope)),
    nextCursor: null,
  }));
  core.handle(getCompetitionEndpoint, ({ userId, params }) => readCompetition(params.id, userId));
  core.handle(getLeaderboardEndpoint, ({ userId, params }) => readBoard(params.id, userId));
  core.handle(saveCompetitionEndpoint, ({ userId, params, body }) => {
    addCompetition(
      userId,
      resolveCompetitionSave(rowsById.get(params.id), body, Date.now()),
      params.id,
    );
    for (const inviteeId of body.inviteeIds) setStatus(params.id, inviteeId, 'invited');
    return readCompetition(params.id, userId);
  });
  core.handle(joinCompetitionEndpoint, ({ userId, params }) => {
    setStatus(params.id, userId, 'joined');
    return readCompetition(params.id, userId);
  });
  core.handle(leaveCompetitionEndpoint, ({ userId, params }) => {
    getRow(params.id).statusesByUserId.delete(userId);
    getRow(params.id).bestEntriesByUserId.delete(userId);
    changes.emit();
    return {};
  });
  core.handle(submitEntryEndpoint, ({ userId, params, body }) => {
    const row = getRow(params.id);
    assertLive(row, Date.now());
    const session = core.listRecords(userId, 'sessions').find(({ id }) => id === body.sessionId);
    if (!session) throw createCompetitionError('session_not_found', `no session ${body.sessionId}`);
    const recording = core.listRecords(userId, 'recordings').find(({ id }) => id === session.id);
    const entry = computeEntry(
      row,
      { session, routePoints: recording?.routePoints ?? [] },
      Date.now(),
    );
    addEntry(params.id, userId, entry);
    const { standing } = readBoard(params.id, userId);
    if (!standing) throw new Error(`user ${userId} has no standing after an entry`);
    return { entry, standing };
  });
  addLeaderboardSocket(core, changes, readBoard);

  return { addCompetition, setStatus, addEntry, readCompetition };
}
