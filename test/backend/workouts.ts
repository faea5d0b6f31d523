import { ApiError } from '@fitness/domain/api';
import { type Report, reportContentEndpoint } from '@fitness/domain/reports';
import {
  filterWorkouts,
  getSharedWorkoutEndpoint,
  searchSharedWorkoutsEndpoint,
  type SharedWorkout,
} from '@fitness/domain/workouts';

import type { BackendCore } from './core';

export function addWorkoutHandlers(core: BackendCore) {
  const reports: Report[] = [];

  function listSharedWorkouts(): SharedWorkout[] {
    return core.listUsers().flatMap(({ id: authorId }) => {
      const authorName = core.listRecords(authorId, 'profiles')[0]?.displayName ?? '';
      return core
        .listRecords(authorId, 'workouts')
        .filter((workout) => workout.isPublic)
        .map((workout) => ({ workout, authorId, authorName }));
    });
  }

  core.handle(searchSharedWorkoutsEndpoint, ({ query }) => {
    const filter = { query: query.search, format: query.format ?? null };
    const matches = listSharedWorkouts().filter(
      ({ workout }) => filterWorkouts([workout], filter).length > 0,
    );
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + query.limit;
    return {
      items: matches.slice(startIndex, endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  });
  core.handle(getSharedWorkoutEndpoint, ({ params }) => {
    const match = listSharedWorkouts().find(
      ({ workout, authorId }) => workout.id === params.id && authorId === params.authorId,
    );
    if (match === undefined)
      throw new ApiError(404, 'not_found', `workout ${params.id} is not shared`);
    return match;
  });
  core.handle(reportContentEndpoint, ({ body }) => {
    reports.push(body);
    return {};
  });

  return { reports };
}
