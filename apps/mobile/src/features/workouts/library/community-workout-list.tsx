import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

import {
  filterWorkouts,
  getDefaultLevelScale,
  type SharedWorkout,
  STARTER_WORKOUTS,
} from '@fitness/domain/workouts';

import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { loadNextPage } from '@/data/use-paged-query';
import {
  useCacheSharedWorkout,
  useSharedWorkoutSearch,
} from '@/features/workouts/shared-workout-queries';
import { WorkoutCard } from '@/features/workouts/workout-card';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState, StaleDataNotice } from '@/ui/error-state';
import { NextPageFooter } from '@/ui/next-page-footer';
import { ScreenList } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Skeleton } from '@/ui/skeleton';
import { Column } from '@/ui/stack';
import { useDebouncedValue } from '@/utilities/use-debounced-value';
import { type FilterProps, LibraryFilters, NoMatchState } from './library-filters';
import { StarterCarousel } from './starter-carousel';
import { WorkoutsPreview } from './workouts-preview';

const CARD_HEIGHT = 116;

type Search = ReturnType<typeof useSharedWorkoutSearch>;

export function CommunityWorkoutList({ filter, onFilterChange }: FilterProps) {
  const query = useDebouncedValue(filter.query.trim());
  const search = useSharedWorkoutSearch({ query, format: filter.format });
  const starters = filterWorkouts(STARTER_WORKOUTS, filter);
  const sharedWorkouts = search.data ?? [];

  return (
    <ScreenList
      data={sharedWorkouts}
      keyExtractor={({ authorId, workout }) => `${authorId}/${workout.id}`}
      keyboardDismissMode="on-drag"
      onRefresh={() => search.refetch()}
      onEndReached={() => loadNextPage(search)}
      renderItem={({ item }) => <SharedWorkoutCard sharedWorkout={item} />}
      ListHeaderComponent={
        <Column>
          <LibraryFilters filter={filter} onFilterChange={onFilterChange} />
          {starters.length > 0 && (
            <>
              <SectionHeader title="Starter workouts" detail="Available offline" />
              <StarterCarousel starters={starters} />
              <SectionHeader title="Shared by the community" />
            </>
          )}
          {sharedWorkouts.length > 0 && (
            <StaleDataNotice
              query={search}
              message="These are the workouts from your last visit."
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyResults
          search={search}
          isFiltered={query !== '' || filter.format !== null}
          onFilterChange={onFilterChange}
        />
      }
      ListFooterComponent={<NextPageFooter query={search} rowHeight={CARD_HEIGHT} />}
    />
  );
}

function SharedWorkoutCard({ sharedWorkout }: { sharedWorkout: SharedWorkout }) {
  const { workout, authorId, authorName } = sharedWorkout;
  const isOwn = authorId === useAccount().user.id;
  const { fitnessLevel } = useProfile();
  const cacheSharedWorkout = useCacheSharedWorkout();
  return (
    <WorkoutCard
      workout={workout}
      levelScale={isOwn ? workout.levelScale : getDefaultLevelScale(fitnessLevel)}
      note={{ text: isOwn ? 'You' : authorName, icon: User }}
      onPress={() => {
        cacheSharedWorkout(sharedWorkout);
        router.push({ pathname: '/workouts/[id]', params: { id: workout.id, authorId } });
      }}
    />
  );
}

interface EmptyResultsProps extends Pick<FilterProps, 'onFilterChange'> {
  search: Search;
  isFiltered: boolean;
}

function EmptyResults({ search, isFiltered, onFilterChange }: EmptyResultsProps) {
  if (search.isError) {
    return (
      <ErrorState
        error={search.error}
        offlineMessage="Shared workouts load as soon as you are back online."
        onRetry={() => void search.refetch()}
      />
    );
  }
  if (search.isPending || search.isPlaceholderData)
    return <Skeleton rowCount={3} rowHeight={CARD_HEIGHT} />;
  if (isFiltered) return <NoMatchState onFilterChange={onFilterChange} />;
  return (
    <EmptyState
      icon={Users}
      preview={<WorkoutsPreview />}
      title="Nothing shared yet"
      message="Be the first: build a workout and tap Save & Share."
    >
      <Button label="Create workout" onPress={() => router.push('/workouts/edit')} />
    </EmptyState>
  );
}
