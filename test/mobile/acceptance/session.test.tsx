import { screen } from '@testing-library/react-native';

import { buildStep, buildWorkout } from '../../factories';
import { pressControl } from '../actions';
import { createSignedInPhone } from '../create-phone';
import {
  performReps,
  scanCode,
  skipTime,
  startQuickSquats,
  startWorkout,
} from '../session-actions';

const STEPS = [buildStep({ targetReps: 5, restSec: 20 }), buildStep({ exerciseId: 'lunge' })];

test('acceptance check 4: five squats start the rest, and the next step follows', async () => {
  const phone = await createSignedInPhone();
  await startWorkout(phone, buildWorkout({ steps: STEPS }));

  await performReps(phone, 'squat', 5);
  expect(screen.getByText('Squat: 5 reps')).toBeOnTheScreen();
  expect(screen.getByLabelText('20 seconds of rest left')).toBeOnTheScreen();

  await skipTime(20_000);
  expect(screen.getByRole('heading', { name: 'Lunge' })).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 10 reps')).toBeOnTheScreen();
});

test('acceptance check 5: without the camera, a session has manual rep buttons', async () => {
  const phone = await createSignedInPhone();
  phone.fakes.camera.setPermission('denied');
  await startWorkout(phone, buildWorkout({ steps: STEPS }));

  for (const buttonName of ['+1 rep', '+1 rep', '+1 rep', '−1 rep']) await pressControl(buttonName);

  expect(screen.getByText('Timer mode')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 of 5 reps')).toBeOnTheScreen();
});

test('acceptance check 6: ten reps with a scanned 20 kg are 200 kg of tonnage', async () => {
  const phone = await createSignedInPhone();
  await startQuickSquats(phone);

  await pressControl('Scan weight');
  await scanCode(phone, '20kg');
  await performReps(phone, 'squat', 10);
  await skipTime(20_000);
  await pressControl('End');

  expect(await screen.findByLabelText('Tonnage: 200 kg')).toBeOnTheScreen();
});
