import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';

import { createExerciseReference } from '@fitness/domain/exercises';
import type { Workout } from '@fitness/domain/workouts';

import { ExerciseIllustration } from '@/components/exercises';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { colors } from '@/ui/tokens';

/** `starter` is a ready-made workout for a user who has none to create or import. */
export function FirstWorkoutCard({ starter }: { starter: Workout | undefined }) {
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
        isCompact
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
        {starter && (
          <Button
            label="Try a ready-made workout"
            variant="plain"
            icon={Play}
            isCompact
            onPress={() => router.push(`/workouts/${starter.id}`)}
          />
        )}
      </EmptyState>
    </Card>
  );
}
