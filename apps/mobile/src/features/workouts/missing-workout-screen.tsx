import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';

export function MissingWorkoutScreen() {
  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        icon={SearchX}
        title="Workout not available"
        message="It was deleted or is no longer shared."
      >
        <Button label="Browse workouts" onPress={() => router.dismissTo('/workouts')} />
      </EmptyState>
    </Screen>
  );
}
