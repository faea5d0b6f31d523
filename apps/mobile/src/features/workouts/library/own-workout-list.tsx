import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileDown from 'lucide-react-native/icons/file-down';
import Globe from 'lucide-react-native/icons/globe';
import GlobeLock from 'lucide-react-native/icons/globe-lock';
import Plus from 'lucide-react-native/icons/plus';

import { createExerciseReference } from '@fitness/domain/exercises';
import { filterWorkouts, type Workout } from '@fitness/domain/workouts';

import { ExerciseIllustration } from '@/components/exercises';
import { useAccount } from '@/data/account/account-context';
import { useIsSynced } from '@/data/hooks';
import { useOwnWorkouts } from '@/features/workouts/use-own-workouts';
import { WorkoutCard } from '@/features/workouts/workout-card';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ScreenList } from '@/ui/screen';
import { colors } from '@/ui/tokens';
import { type FilterProps, LibraryFilters, NoMatchState } from './library-filters';
import { WorkoutsPreview } from './workouts-preview';

const UNSYNCED_NOTE = { text: 'Not synced', icon: CloudOff };
const SHARED_NOTE = { text: 'Shared', icon: Globe };
const SHARE_REJECTED_NOTE = { text: 'Could not be shared', icon: GlobeLock };

interface OwnWorkoutListProps extends FilterProps {
  onBrowseCommunity: () => void;
}

export function OwnWorkoutList({ filter, onFilterChange, onBrowseCommunity }: OwnWorkoutListProps) {
  const { sync } = useAccount();
  const workouts = useOwnWorkouts();
  const hasWorkouts = workouts.length > 0;
  return (
    <ScreenList
      data={filterWorkouts(workouts, filter)}
      keyExtractor={(workout) => workout.id}
      keyboardDismissMode="on-drag"
      onRefresh={() => sync.syncNow()}
      renderItem={({ item }) => <OwnWorkoutCard workout={item} />}
      ListHeaderComponent={
        hasWorkouts ? <LibraryFilters filter={filter} onFilterChange={onFilterChange} /> : null
      }
      ListEmptyComponent={
        hasWorkouts ? (
          <NoMatchState onFilterChange={onFilterChange} />
        ) : (
          <EmptyLibrary onBrowseCommunity={onBrowseCommunity} />
        )
      }
    />
  );
}

function OwnWorkoutCard({ workout }: { workout: Workout }) {
  const isSynced = useIsSynced('workouts', workout.id);
  const privateNote = workout.shareRejection && SHARE_REJECTED_NOTE;
  const syncedNote = workout.isPublic ? SHARED_NOTE : privateNote;
  return (
    <WorkoutCard
      workout={workout}
      note={isSynced ? syncedNote : UNSYNCED_NOTE}
      onPress={() => router.push(`/workouts/${workout.id}`)}
    />
  );
}

function EmptyLibrary({ onBrowseCommunity }: Pick<OwnWorkoutListProps, 'onBrowseCommunity'>) {
  return (
    <EmptyState
      illustration={
        <ExerciseIllustration
          exercise={createExerciseReference('lunge')}
          size={130}
          color={colors.accent}
        />
      }
      preview={<WorkoutsPreview />}
      title="No workouts yet"
      message="Build your own, import a plan, or begin with a ready-made one."
    >
      <Button
        label="Create workout"
        icon={Plus}
        variant="light"
        onPress={() => router.push('/workouts/edit')}
      />
      <Button
        label="Import a file"
        icon={FileDown}
        onPress={() => router.push('/workouts/import')}
      />
      <Button
        label="Browse starter workouts"
        variant="plain"
        isCompact
        onPress={onBrowseCommunity}
      />
    </EmptyState>
  );
}
