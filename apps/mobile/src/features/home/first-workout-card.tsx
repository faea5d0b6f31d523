import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';

import { createExerciseReference } from '@fitness/domain/exercises';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { colors } from '../../ui/tokens';
import { ExerciseIllustration } from '../exercises';

export function FirstWorkoutCard() {
  return (
    <Card style={{ flexGrow: 1, padding: 2 }}>
      <EmptyState
        illustration={
          <ExerciseIllustration
            exercise={createExerciseReference('jumping-jack')}
            size={136}
            color={colors.accent}
          />
        }
        title="Create or import your first workout"
        message="Prop up your phone and start moving. The camera counts your reps."
      >
        <Button
          label="Create workout"
          icon={Plus}
          variant="accent"
          onPress={() => router.push('/workouts/edit')}
        />
        <Button
          label="Import a file"
          icon={FileDown}
          onPress={() => router.push('/workouts/import')}
        />
      </EmptyState>
    </Card>
  );
}
