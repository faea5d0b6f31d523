import {
  cancelEventEndpoint,
  getEventEndpoint,
  getMonthRange,
  joinEventEndpoint,
  leaveEventEndpoint,
  saveEventEndpoint,
  searchEventDaysEndpoint,
  searchEventsEndpoint,
} from '@fitness/domain/events';

import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { listEventDays } from './queries';
import { cancelEvent, getEvent, joinEvent, leaveEvent, saveEvent, searchEvents } from './service';

export function registerEventsRoutes(router: Router, context: ServerContext): void {
  router.registerEndpoint(searchEventsEndpoint, ({ userId, body }) =>
    searchEvents(context, userId, body),
  );
  router.registerEndpoint(searchEventDaysEndpoint, async ({ userId, body }) => ({
    days: await listEventDays(context.database, userId, body, getMonthRange(body.month)),
  }));
  router.registerEndpoint(getEventEndpoint, ({ userId, params }) =>
    getEvent(context, userId, params.id),
  );
  router.registerEndpoint(saveEventEndpoint, ({ userId, params, body }) =>
    saveEvent(context, userId, params.id, body),
  );
  router.registerEndpoint(cancelEventEndpoint, ({ userId, params }) =>
    cancelEvent(context, userId, params.id),
  );
  router.registerEndpoint(joinEventEndpoint, ({ userId, params }) =>
    joinEvent(context, userId, params.id),
  );
  router.registerEndpoint(leaveEventEndpoint, ({ userId, params }) =>
    leaveEvent(context, userId, params.id),
  );
}
