import { useLocalSearchParams } from 'expo-router';

import { ApiError } from '@fitness/domain/api';
import { findStarterWorkout } from '@fitness/domain/workouts';

import { useAccount } from '@/data/account/account-context';
import { useRecord } from '@/data/hooks';
import { MissingWorkoutScreen } from '@/features/workouts/missing-workout-screen';
import { useSharedWorkout } from '@/features/workouts/shared-workout-queries';
import { ErrorState, StaleDataNotice } from '@/ui/error-state';
import { NavigationHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { OwnWorkoutDetail } from './own-workout-detail';
import { SharedWorkoutDetail, StarterWorkoutDetail } from './public-workout-detail';

/** Shows the user's own workout or a starter workout, or with `authorId` another user's. */
export function WorkoutDetailScreen() {
  const { id, authorId } = useLocalSearchParams<{ id: string; authorId?: string }>();
  const { user } = useAccount();
  const ownWorkout = useRecord('workouts', id);
  const starter = findStarterWorkout(id);

  if (authorId !== undefined && authorId !== user.id)
    return <SharedWorkoutLoader authorId={authorId} workoutId={id} />;
  if (ownWorkout !== null) return <OwnWorkoutDetail workout={ownWorkout} />;
  return starter === null ? <MissingWorkoutScreen /> : <StarterWorkoutDetail starter={starter} />;
}

function SharedWorkoutLoader({ authorId, workoutId }: { authorId: string; workoutId: string }) {
  const query = useSharedWorkout(authorId, workoutId);
  const { data, error, refetch } = query;
  if (error instanceof ApiError && error.errorCode === 'not_found') return <MissingWorkoutScreen />;
  if (data !== undefined) {
    const notice = (
      <StaleDataNotice query={query} message="Its author may have changed this workout." />
    );
    return <SharedWorkoutDetail sharedWorkout={data} notice={notice} />;
  }
  return (
    <Screen header={<NavigationHeader />}>
      {error === null ? (
        <Skeleton rowCount={5} />
      ) : (
        <ErrorState error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}
