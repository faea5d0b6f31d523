import { fireEvent, screen } from '@testing-library/react-native';

import { buildStep, buildWorkout } from '../factories';
import { pressControl, tapRapidly } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { createPhoneInSplit } from './map-actions';
import { type SignedInPhone, skipTime, startQuickSquats, startWorkout } from './session-actions';

const WORKOUT = buildWorkout({
  steps: [buildStep({ targetReps: 5, restSec: 60 }), buildStep({ exerciseId: 'lunge' })],
});

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function openWorkout(): Promise<void> {
  phone.store.save('workouts', WORKOUT);
  await phone.launchApp(`/workouts/${WORKOUT.id}`);
}

async function openOptionsSheet(): Promise<void> {
  await openWorkout();
  await pressControl('Edit');
  await pressControl(/^Edit Squat/);
  await pressControl('Options for Squat');
}

async function startWithoutCamera(): Promise<void> {
  phone.fakes.camera.setPermission('denied');
  await startWorkout(phone, WORKOUT);
}

describe('a double tap', () => {
  test.each(['Move down', 'Remove exercise'])(
    'on %s does not offer to share the workout',
    async (name) => {
      await openOptionsSheet();

      await tapRapidly(name, 'Save & Share');

      expect(screen.queryByTestId('confirmation')).toBeNull();
    },
  );

  test('on Save does not start the workout', async () => {
    await openWorkout();
    await pressControl('Edit');

    await tapRapidly('Save', /^Start/);

    expect(screen).toHavePathname(`/workouts/${WORKOUT.id}`);
  });

  test('on Duplicate makes one copy', async () => {
    await openWorkout();

    await tapRapidly('Duplicate', 'Duplicate');

    expect(phone.store.list('workouts')).toHaveLength(2);
  });

  test('on Pause does not end the session', async () => {
    await startWithoutCamera();

    await tapRapidly('Pause', 'End');

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('on End does not close the summary', async () => {
    phone.fakes.camera.setPermission('denied');
    await startQuickSquats(phone);
    await pressControl('+1 rep');
    await skipTime(15_000);

    await tapRapidly('End', 'Done');

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('on Join event does not leave it', async () => {
    phone = await createPhoneInSplit({});
    await phone.launchApp(`/events/${phone.backend.map.listEventRows()[0].id}`);
    await screen.findByRole('button', { name: 'Join event' });

    await tapRapidly('Join event', 'Leave event');

    expect(screen.getByRole('button', { name: 'Leave event' })).toBeOnTheScreen();
  });
});

describe('fast taps', () => {
  test("on +1 all count, and the surplus does not reach the rest's −1", async () => {
    await startWithoutCamera();

    await tapRapidly(...Array(5).fill('+1 rep'), ...Array(4).fill('−1 rep'));

    expect(screen.getByText('Squat: 5 reps')).toBeOnTheScreen();
  });

  test('on a stepper all count', async () => {
    await openOptionsSheet();

    await tapRapidly(...Array(3).fill('Increase Metronome'));

    expect(screen.getByLabelText('Metronome')).toHaveDisplayValue('75');
  });
});

describe('a second tap is accepted', () => {
  beforeEach(async () => {
    await startWithoutCamera();
    await tapRapidly('Pause');
  });

  test('at once at another position', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Resume' }), {
      nativeEvent: { pageX: 100, pageY: 700 },
    });
    await advanceTime();

    expect(screen.queryByRole('heading', { name: 'Paused' })).toBeNull();
  });

  test('at the same position after a moment', async () => {
    await advanceTime(200);

    await tapRapidly('Resume');

    expect(screen.queryByRole('heading', { name: 'Paused' })).toBeNull();
  });
});
