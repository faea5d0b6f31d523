import { router } from 'expo-router';

import { createExerciseReference } from '@fitness/domain/exercises';
import type { Session } from '@fitness/domain/sessions';

import { ExerciseIllustration } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import { joinDetails } from '@/features/workouts';
import { formatDistance, formatDuration, formatPastDate } from '@/ui/format';
import { colors } from '@/ui/tokens';
import { HeroCard } from './hero-card';

const RUN = { name: 'Go for a run', startLabel: 'Start run', exerciseId: 'run' };
const RIDE = { name: 'Go for a ride', startLabel: 'Start ride', exerciseId: 'cycling' };

/** Suggests the sport of `lastSession`, whose summary it opens. */
export function OutdoorSuggestionCard({ lastSession }: { lastSession: Session }) {
  const { distanceUnit } = useProfile();
  const { id, sport, distanceM, activeSec, startedAt } = lastSession;
  const { name, startLabel, exerciseId } = sport === 'cycling' ? RIDE : RUN;
  return (
    <HeroCard
      overline="Suggested for you"
      name={name}
      summary={joinDetails([
        distanceM ? formatDistance(distanceM, distanceUnit, 1) : null,
        formatDuration(activeSec),
      ])}
      note={`Last time: ${formatPastDate(new Date(startedAt))}`}
      renderPicture={(size) => (
        <ExerciseIllustration
          exercise={createExerciseReference(exerciseId)}
          size={size}
          color={colors.textOnColor}
        />
      )}
      startLabel={startLabel}
      onOpen={() => router.push(`/summary/${id}`)}
      onStart={() => router.push(`/outdoor?sport=${sport}`)}
    />
  );
}
