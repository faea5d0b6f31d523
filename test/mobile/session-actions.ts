import { act } from '@testing-library/react-native';

import type { Workout } from '@fitness/domain/workouts';
import type { CountedExerciseId } from '@fitness/pose/counting';

import { buildStep, buildWorkout } from '../factories';
import { pressControl, respondToConfirmation } from './actions';
import { advanceTime, type createSignedInPhone } from './create-phone';
import { sleepPhone } from './time';

export type SignedInPhone = Awaited<ReturnType<typeof createSignedInPhone>>;

const COUNTDOWN_MS = 3000;

export const LEG_STEPS = [
  buildStep({ targetReps: 3, restSec: 20 }),
  buildStep({ exerciseId: 'lunge' }),
];

/** Lets time pass without the frames and ticks in between, which a session does not depend on. */
export async function skipTime(durationMs: number): Promise<void> {
  sleepPhone(durationMs - 100);
  await advanceTime(100);
}

/** Goes from Get ready, through the countdown, to the first step. */
export async function beginFirstStep(): Promise<void> {
  await pressControl('Start');
  await skipTime(COUNTDOWN_MS);
}

export async function startWorkout(phone: SignedInPhone, workout: Workout): Promise<void> {
  phone.store.save('workouts', workout);
  await phone.launchApp(`/workouts/${workout.id}`);
  await pressControl(/^Start/);
  await beginFirstStep();
}

export async function startLegWorkout(phone: SignedInPhone): Promise<void> {
  await startWorkout(phone, buildWorkout({ steps: LEG_STEPS }));
}

export async function startQuickSquats(phone: SignedInPhone): Promise<void> {
  await phone.launchApp('/quick-session');
  await pressControl('Squat');
  await beginFirstStep();
}

/** Ends a workout that has sets left. */
export async function endWorkout(): Promise<void> {
  await pressControl('End');
  await respondToConfirmation('End session');
}

/** Shows the reps to the camera. No time passes. */
export async function performReps(
  { fakes }: SignedInPhone,
  exerciseId: CountedExerciseId,
  repCount: number,
): Promise<void> {
  await act(async () => fakes.camera.performReps(exerciseId, repCount));
}

export async function scanCode({ fakes }: SignedInPhone, code: string): Promise<void> {
  await act(async () => fakes.camera.showCode(code));
}
