import { getSharedWorkoutEndpoint, searchSharedWorkoutsEndpoint } from '@fitness/domain/workouts';

import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getSharedWorkout, searchSharedWorkouts } from './service';

export function registerWorkoutsRoutes(router: Router, context: ServerContext): void {
  router.registerEndpoint(searchSharedWorkoutsEndpoint, ({ userId, query }) =>
    searchSharedWorkouts(context, userId, query),
  );
  router.registerEndpoint(getSharedWorkoutEndpoint, ({ userId, params }) =>
    getSharedWorkout(context, userId, params),
  );
}
