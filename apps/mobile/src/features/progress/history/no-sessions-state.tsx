import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';

import { createExerciseReference } from '@fitness/domain/exercises';

import { ExerciseIllustration } from '@/components/exercises';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { colors } from '@/ui/tokens';

export function NoSessionsState() {
  return (
    <EmptyState
      illustration={
        <ExerciseIllustration
          exercise={createExerciseReference('high-knees')}
          size={140}
          color={colors.accent}
        />
      }
      title="No sessions yet"
      message="Finish a session and your charts, records and history appear here."
    >
      <Button
        label="Start a quick session"
        icon={Zap}
        variant="accent"
        onPress={() => router.push('/quick-session')}
      />
    </EmptyState>
  );
}
