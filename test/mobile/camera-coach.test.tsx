import { act, screen } from '@testing-library/react-native';

import { buildSession, buildStep, buildStepResult, buildWorkout } from '../factories';
import { pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import {
  beginFirstStep,
  performReps,
  type SignedInPhone,
  skipTime,
  startQuickSquats,
  startWorkout,
} from './session-actions';

const ATTEMPT_PATH =
  '/quick-session?competitionId=0b0e3d0c-6f0b-4c5e-9a55-0d6c1f1f0003&sport=bodyweight';

let phone: SignedInPhone;
const performHalfSquat = () => act(async () => phone.fakes.camera.performReps('squat', 1, 0.7));
const getLastSpokenText = () => phone.fakes.speech.getSpokenTexts().at(-1);

async function endSession() {
  await skipTime(11_000);
  await pressControl('End');
  return phone.store.sessions.listRecentSessions(1)[0]!.stepResults;
}

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('valid reps', () => {
  async function openAttempt() {
    await phone.launchApp(ATTEMPT_PATH);
    await pressControl('Squat');
  }

  test('shows the standard before an attempt', async () => {
    await openAttempt();

    expect(await screen.findByText('Hips down to knee height')).toBeOnTheScreen();
  });

  test('shows and says why a rep of an attempt does not count', async () => {
    await openAttempt();
    await beginFirstStep();
    await performReps(phone, 'squat', 2);
    await performHalfSquat();

    expect(screen.getByLabelText('2 reps')).toBeOnTheScreen();
    expect(screen.getByText('Hips down to your knees')).toBeOnTheScreen();
    expect(getLastSpokenText()).toBe('No rep. Hips down to your knees');
  });

  test('counts every rep in training, and stores its validity', async () => {
    await startQuickSquats(phone);
    await performReps(phone, 'squat', 1);
    await performHalfSquat();

    expect(await endSession()).toMatchObject([
      {
        repCount: 2,
        cameraReps: [{ isValid: true }, { isValid: false, invalidReason: 'hips-above-knees' }],
      },
    ]);
  });
});

describe('holds', () => {
  /** Holds a 30 s plank for 5 s, and leaves the view. */
  async function leavePlank() {
    const steps = [buildStep({ exerciseId: 'plank', targetReps: null, targetSec: 30 })];
    await startWorkout(phone, buildWorkout({ steps }));
    await advanceTime(1000);
    await skipTime(4000);
    await act(async () => phone.fakes.camera.leaveView());
  }

  test('stops the clock and says so when the user leaves the pose', async () => {
    await leavePlank();
    await skipTime(2000);

    expect(screen.getByLabelText('25 seconds left')).toBeOnTheScreen();
    expect(getLastSpokenText()).toBe('Clock stopped');
  });

  test('restarts the clock when the user is back in the pose', async () => {
    await leavePlank();
    await act(async () => phone.fakes.camera.standStill());
    await skipTime(5000);

    expect(screen.getByLabelText('20 seconds left')).toBeOnTheScreen();
  });

  test('falls back to a timer on request', async () => {
    await leavePlank();
    await pressControl('Use a plain timer');
    await skipTime(5000);

    expect(screen.getByLabelText('20 seconds left')).toBeOnTheScreen();
  });
});

describe('free training', () => {
  async function startFreeTraining() {
    await phone.launchApp('/quick-session');
    await pressControl('Just start moving');
    await advanceTime(200);
  }

  test('names the exercise by the second rep, and credits both', async () => {
    await startFreeTraining();
    await performReps(phone, 'squat', 2);

    expect(screen.getByRole('heading', { name: 'Squat' })).toBeOnTheScreen();
    expect(screen.getByLabelText('2 reps')).toBeOnTheScreen();
    expect(phone.fakes.speech.getSpokenTexts()[0]).toBe('Squat');
  });

  test('starts a new set after a pause and after a change of exercise', async () => {
    await startFreeTraining();
    await performReps(phone, 'squat', 3);
    await advanceTime(11_000);
    await performReps(phone, 'squat', 2);
    await performReps(phone, 'jumping-jack', 4);

    expect(await endSession()).toMatchObject([
      { exerciseId: 'squat', cameraRepCount: 3 },
      { exerciseId: 'squat', cameraRepCount: 2 },
      { exerciseId: 'jumping-jack', cameraRepCount: 4 },
    ]);
  });

  test("prefers the user's usual variant", async () => {
    const stepResults = ['goblet-squat', 'goblet-squat', 'squat'].map((exerciseId) =>
      buildStepResult({ exerciseId }),
    );
    phone.store.save('sessions', buildSession({ stepResults }));
    await startFreeTraining();
    await performReps(phone, 'squat', 2);

    expect(screen.getByRole('heading', { name: /goblet squat/i })).toBeOnTheScreen();
  });

  test('takes a correction in one tap, and keeps it for the next set', async () => {
    await startFreeTraining();
    await performReps(phone, 'bicep-curl', 2);
    await pressControl('Change to Hammer curl');
    await advanceTime(11_000);
    await performReps(phone, 'bicep-curl', 3);

    expect(await endSession()).toMatchObject([
      { exerciseId: 'hammer-curl', cameraRepCount: 2 },
      { exerciseId: 'hammer-curl', cameraRepCount: 3 },
    ]);
  });

  test('logs the later reps as manual after a correction to another movement', async () => {
    await startFreeTraining();
    await performReps(phone, 'squat', 2);
    await pressControl('Change to Lunge');
    await performReps(phone, 'squat', 2);

    expect(await endSession()).toMatchObject([
      { exerciseId: 'lunge', cameraRepCount: 0, manualRepCount: 4 },
    ]);
  });

  test('removes a set after a confirmation', async () => {
    await startFreeTraining();
    await performReps(phone, 'squat', 2);
    await pressControl('Remove set');
    await respondToConfirmation('Remove');

    expect(screen.getByText('Start moving')).toBeOnTheScreen();
  });

  test('offers the set table without camera access', async () => {
    phone.fakes.camera.setPermission('denied');
    await startFreeTraining();
    await pressControl('Log sets by hand');

    expect(screen.getByRole('button', { name: /Add exercise/ })).toBeOnTheScreen();
  });
});
