import { useQuery } from '@tanstack/react-query';

import {
  getSharedWorkoutEndpoint,
  searchSharedWorkoutsEndpoint,
  type SharedWorkout,
  type WorkoutFilter,
} from '@fitness/domain/workouts';

import { useAccount } from '@/data/account/account-context';
import { usePagedQuery } from '@/data/use-paged-query';

const getDetailKey = (authorId: string, workoutId: string) => [
  'sharedWorkout',
  authorId,
  workoutId,
];

export function useSharedWorkoutSearch({ query, format }: WorkoutFilter) {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: ['sharedWorkoutSearch', query, format],
    fetchPage: (cursor) =>
      api.call(searchSharedWorkoutsEndpoint, {
        query: { search: query, format: format ?? undefined, cursor },
      }),
    keepsPreviousItems: true,
    isPersisted: query === '' && format === null,
  });
}

export function useSharedWorkout(authorId: string, workoutId: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: getDetailKey(authorId, workoutId),
    queryFn: () => api.call(getSharedWorkoutEndpoint, { params: { authorId, id: workoutId } }),
    staleTime: 0,
  });
}

/** Returns a function that caches a search result, so that its detail opens at once and offline. */
export function useCacheSharedWorkout() {
  const { queryClient } = useAccount();
  return (sharedWorkout: SharedWorkout) =>
    queryClient.setQueryData(
      getDetailKey(sharedWorkout.authorId, sharedWorkout.workout.id),
      sharedWorkout,
    );
}
