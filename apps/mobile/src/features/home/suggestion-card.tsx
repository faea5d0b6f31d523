import { router } from 'expo-router';

import type { Suggestion, SuggestionReason } from '@fitness/domain/suggestions';

import { ExerciseIllustration } from '@/components/exercises';
import { useStartSession } from '@/features/training';
import { describeWorkout, getCoverExercise } from '@/features/workouts';
import { colors } from '@/ui/tokens';
import { HeroCard } from './hero-card';

function describeReason(reason: SuggestionReason): string {
  switch (reason.kind) {
    case 'competition':
      return `Practice: ${reason.competitionTitle} ends soon`;
    case 'recovery':
      return `Gives your ${reason.restingMuscleGroup} time to recover`;
    case 'level':
      return `Made for your ${reason.fitnessLevel} level`;
    case 'rotation':
      return reason.isNew ? 'Not in your recent sessions' : 'Next in your rotation';
  }
}

export function SuggestionCard({ suggestion }: { suggestion: Suggestion }) {
  const { workout, levelScale, reason } = suggestion;
  const startSession = useStartSession();
  return (
    <HeroCard
      overline="Suggested for you"
      name={workout.name}
      summary={describeWorkout(workout, levelScale)}
      note={describeReason(reason)}
      renderPicture={(size) => (
        <ExerciseIllustration
          exercise={getCoverExercise(workout)}
          size={size}
          color={colors.textOnColor}
        />
      )}
      onOpen={() => router.push(`/workouts/${workout.id}`)}
      onStart={() => startSession({ workout, levelScale })}
    />
  );
}
