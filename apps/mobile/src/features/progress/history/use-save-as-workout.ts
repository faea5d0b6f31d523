import { router } from 'expo-router';

import { deriveWorkoutDefinition, type Session } from '@fitness/domain/sessions';
import { createCopyName, createWorkout } from '@fitness/domain/workouts';

import { useStoreWrite } from '@/components/sync';
import { useServices } from '@/services/services-context';
import { useShowToast } from '@/ui/toast';
import { SET_COUNT_MESSAGE } from './use-repeat-session';

/** Returns a function that saves the sets of a past session as a new workout, and opens it. */
export function useSaveAsWorkout(): (session: Session) => void {
  const { device } = useServices();
  const writeToStore = useStoreWrite();
  const showToast = useShowToast();

  return (session) => {
    const definition = deriveWorkoutDefinition(session);
    if (definition === null) return showToast(SET_COUNT_MESSAGE, 'error');
    const id = device.generateId();
    const isSaved = writeToStore((store) => {
      const isNameTaken = store.list('workouts').some(({ name }) => name === definition.name);
      const name = isNameTaken ? createCopyName(definition.name) : definition.name;
      const updatedAt = new Date().toISOString();
      const workout = createWorkout({ ...definition, name }, { id, source: 'created', updatedAt });
      store.save('workouts', workout);
    });
    if (!isSaved) return;
    showToast('Saved to your workouts');
    router.push(`/workouts/${id}`);
  };
}
