import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  filterWorkouts,
  findStarterWorkout,
  STARTER_WORKOUTS,
  type Workout,
} from '@fitness/domain/workouts';

import { EmptyState } from '@/ui/empty-state';
import { ScreenList } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { sizes, spacing } from '@/ui/tokens';
import { useOwnWorkouts } from './use-own-workouts';
import { WorkoutCard } from './workout-card';

interface WorkoutPickerProps {
  isVisible: boolean;
  isEligible?: (workout: Workout) => boolean;
  onSelect: (workout: Workout) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

/** Offers the user's own workouts and the starter workouts, with their unscaled targets. */
export function WorkoutPicker({ isVisible, ...props }: WorkoutPickerProps) {
  return isVisible ? <OpenWorkoutPicker {...props} /> : null;
}

function OpenWorkoutPicker({
  isEligible = () => true,
  onSelect,
  onClose,
}: Omit<WorkoutPickerProps, 'isVisible'>) {
  const [query, setQuery] = useState('');
  const workouts = [...useOwnWorkouts(), ...STARTER_WORKOUTS].filter(isEligible);
  return (
    <Sheet title="Choose workout" isFullHeight onClose={onClose}>
      <View style={styles.search}>
        <SearchField label="Search workouts" value={query} onChangeText={setQuery} isOnSurface />
      </View>
      <ScreenList
        data={filterWorkouts(workouts, { query, format: null })}
        keyExtractor={(workout) => workout.id}
        renderItem={({ item }) => (
          <WorkoutCard
            workout={item}
            levelScale={1}
            note={findStarterWorkout(item.id) ? { text: 'Starter workout' } : undefined}
            isOnSurface
            onPress={() => {
              onSelect(item);
              onClose();
            }}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No workout found"
            message="Try another name or exercise."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
