import { ApiError, type EndpointRequest, type EndpointResponse } from '@fitness/domain/api';
import {
  parseSearchTerms,
  type searchSharedWorkoutsEndpoint,
  type SharedWorkout,
} from '@fitness/domain/workouts';

import type { ServerContext } from '../../context';
import { createPage } from '../../database/page';
import { findSharedWorkout, listSharedWorkouts } from './repository';

type SearchEndpoint = typeof searchSharedWorkoutsEndpoint;

export async function searchSharedWorkouts(
  context: ServerContext,
  viewerId: string,
  { search, format, cursor, limit }: EndpointRequest<SearchEndpoint>['query'],
): Promise<EndpointResponse<SearchEndpoint>> {
  const rows = await listSharedWorkouts(context.database, {
    viewerId,
    terms: parseSearchTerms(search),
    format: format ?? null,
    beforeShareNumber: cursor === undefined ? null : Number(cursor),
    limit: limit + 1,
  });
  return createPage(rows, limit, (lastRow) => String(lastRow.shareNumber));
}

export async function getSharedWorkout(
  context: ServerContext,
  viewerId: string,
  key: { authorId: string; id: string },
): Promise<SharedWorkout> {
  const sharedWorkout = await findSharedWorkout(context.database, viewerId, key);
  if (sharedWorkout === undefined) {
    throw new ApiError(404, 'not_found', `user ${key.authorId} shares no workout ${key.id}`);
  }
  return sharedWorkout;
}
