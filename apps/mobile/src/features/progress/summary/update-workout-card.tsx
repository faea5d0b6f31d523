import ListChecks from 'lucide-react-native/icons/list-checks';

import { getUpdatedWorkout } from '@fitness/domain/session-engine';
import type { Session } from '@fitness/domain/sessions';
import { groupByExercise } from '@fitness/domain/workouts';

import { useStoreWrite } from '@/components/sync';
import { useRecord } from '@/data/hooks';
import { formatCount } from '@/ui/format';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { OfferCard } from './offer-card';

/** Offers to copy the changes that the user made during `session` into their workout. */
export function UpdateWorkoutCard({ session }: { session: Session }) {
  const workout = useRecord('workouts', session.workoutId ?? '');
  const writeToStore = useStoreWrite();
  const showToast = useShowToast();
  const updatedWorkout = workout && getUpdatedWorkout(workout, session);
  if (updatedWorkout === null) return null;

  const { name, steps } = updatedWorkout;
  const exerciseText = formatCount(groupByExercise(steps.entries()).length, 'exercise');
  return (
    <OfferCard
      icon={ListChecks}
      color={colors.accent}
      title="Keep your changes?"
      message={`“${name}” would have ${exerciseText} and ${formatCount(steps.length, 'set')}, as in this session.`}
      actionLabel="Update workout"
      onAccept={() => {
        const updatedAt = new Date().toISOString();
        if (writeToStore((store) => store.save('workouts', { ...updatedWorkout, updatedAt })))
          showToast('Workout updated');
      }}
    />
  );
}
