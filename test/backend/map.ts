import { ApiError } from '@fitness/domain/api';
import { computeDistanceM } from '@fitness/domain/common';
import {
  cancelEventEndpoint,
  type EventFilter,
  type EventInput,
  getEventEndpoint,
  getMonthRange,
  joinEventEndpoint,
  leaveEventEndpoint,
  mergeEventInput,
  NEARBY_EVENT_RADIUS_M,
  type RunningEvent,
  saveEventEndpoint,
  searchEventDaysEndpoint,
  searchEventsEndpoint,
} from '@fitness/domain/events';
import {
  getMapStyleEndpoint,
  searchMarkersEndpoint,
  type SharedMarker,
  splitAtAntimeridian,
} from '@fitness/domain/map';
import {
  getPresenceDay,
  type PresencePoint,
  reportPresenceEndpoint,
  snapToPresenceCell,
  summarizePresence,
} from '@fitness/domain/presence';

import type { BackendCore } from './core';

interface EventRow extends EventInput {
  id: string;
  organiserId: string;
  isCancelled: boolean;
  participantIds: Set<string>;
}

function addEventHandlers(core: BackendCore) {
  const rowsById = new Map<string, EventRow>();

  function saveEvent(id: string, organiserId: string, input: EventInput): EventRow {
    const row = {
      id,
      organiserId,
      isCancelled: false,
      participantIds: new Set<string>(),
      ...rowsById.get(id),
      ...input,
    };
    rowsById.set(id, row);
    return row;
  }

  function toEvent(
    { organiserId, participantIds, ...fields }: EventRow,
    userId: string,
  ): RunningEvent {
    const organiser = { id: organiserId, displayName: 'Running club' };
    const participation = {
      participantCount: participantIds.size,
      isJoined: participantIds.has(userId),
    };
    return { ...fields, ...participation, organiser, source: 'organiser' };
  }

  function listEvents(userId: string, { near, isJoinedOnly }: EventFilter): RunningEvent[] {
    return [...rowsById.values()]
      .map((row) => toEvent(row, userId))
      .filter((event) => !event.isCancelled || event.isJoined)
      .filter((event) => !isJoinedOnly || event.isJoined || event.organiser?.id === userId)
      .filter((event) => !near || computeDistanceM(near, event) <= NEARBY_EVENT_RADIUS_M)
      .sort((first, second) => first.date.localeCompare(second.date));
  }

  function createHandler(change?: (row: EventRow, userId: string) => unknown) {
    return ({ userId, params }: { userId: string; params: { id: string } }) => {
      const row = rowsById.get(params.id);
      if (!row) throw new ApiError(404, 'not_found', `event ${params.id} does not exist`);
      change?.(row, userId);
      return toEvent(row, userId);
    };
  }

  core.handle(getEventEndpoint, createHandler());
  core.handle(
    joinEventEndpoint,
    createHandler((row, userId) => row.participantIds.add(userId)),
  );
  core.handle(
    leaveEventEndpoint,
    createHandler((row, userId) => row.participantIds.delete(userId)),
  );
  core.handle(
    cancelEventEndpoint,
    createHandler((row) => Object.assign(row, { isCancelled: true })),
  );
  core.handle(saveEventEndpoint, ({ userId, params, body: { changedFields, ...sentInput } }) => {
    const input = mergeEventInput(rowsById.get(params.id) ?? sentInput, sentInput, changedFields);
    return toEvent(saveEvent(params.id, userId, input), userId);
  });
  core.handle(searchEventsEndpoint, ({ userId, body }) => ({
    items: listEvents(userId, body).filter(
      ({ date }) => date >= body.fromDate && date <= (body.toDate ?? date),
    ),
    nextCursor: null,
  }));
  core.handle(searchEventDaysEndpoint, ({ userId, body }) => ({
    days: listEvents(userId, body)
      .filter(({ date }) => getMonthRange(date).firstDate === getMonthRange(body.month).firstDate)
      .map(({ date, isJoined }) => ({ date, hasJoinedEvent: isJoined })),
  }));

  return { saveEvent, listEventRows: () => [...rowsById.values()] };
}

/** Presence covers the current day only. */
export function addMapHandlers(core: BackendCore) {
  const events = addEventHandlers(core);
  const pointsByUserId = new Map<string, PresencePoint>();

  function listPresenceMarkers(): SharedMarker[] {
    const points = [...pointsByUserId.values()].map(({ cell, sport }) => {
      const { lat, lng } = snapToPresenceCell(cell);
      return { id: `${lat},${lng}`, lat, lng, sport };
    });
    const cells = new Map(points.map((point) => [point.id, point])).values();
    return [...cells].flatMap(({ id, lat, lng, sport }) => {
      const pointCountBySport = { [sport]: points.filter((point) => point.id === id).length };
      const summary = summarizePresence([{ day: getPresenceDay(Date.now()), pointCountBySport }]);
      return summary ? [{ kind: 'presenceCell', id, lat, lng, ...summary }] : [];
    });
  }

  core.handle(getMapStyleEndpoint, () => ({
    version: 8 as const,
    sources: { basemap: { attribution: '© OpenStreetMap' } },
    layers: [],
  }));
  core.handle(reportPresenceEndpoint, ({ userId, body }) => {
    if (!pointsByUserId.has(userId)) pointsByUserId.set(userId, body);
    return {};
  });
  core.handle(searchMarkersEndpoint, ({ body }) => {
    const eventMarkers = events.listEventRows().map((row) => ({ ...row, kind: 'event' as const }));
    const markers = [...listPresenceMarkers(), ...eventMarkers].filter(({ lat, lng }) =>
      splitAtAntimeridian(body.bounds).some(
        ({ west, south, east, north }) =>
          lat >= south && lat <= north && lng >= west && lng <= east,
      ),
    );
    return { markers, aggregates: [] };
  });

  return { ...events, pointsByUserId };
}
