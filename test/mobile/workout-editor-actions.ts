import type { Profile } from '@fitness/domain/profile';
import type { Workout } from '@fitness/domain/workouts';

import { buildStep, buildWorkout } from '../factories';
import { pressControl, respondToConfirmation } from './actions';
import { createSignedInPhone } from './create-phone';

export const STEPS = [buildStep(), buildStep({ exerciseId: 'push-up' })];

/** Opens the editor from a workout's detail. Returns a function that saves and reads the workout. */
export async function openEditor(
  workoutFields: Partial<Workout> = {},
  profileFields: Partial<Profile> = {},
) {
  const phone = await createSignedInPhone(profileFields);
  const workout = buildWorkout({ steps: STEPS, ...workoutFields });
  phone.store.save('workouts', workout);
  await phone.launchApp(`/workouts/${workout.id}`);
  await pressControl('Edit');
  return async (buttonName = 'Save', buttonLabel?: string) => {
    await pressControl(buttonName);
    if (buttonLabel !== undefined) await respondToConfirmation(buttonLabel);
    return phone.store.get('workouts', workout.id);
  };
}
