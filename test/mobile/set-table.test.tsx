import { act, screen } from '@testing-library/react-native';

import { buildPushDay } from '../support/push-day';
import { fillField, pressControl, respondToConfirmation, tapRapidly } from './actions';
import { createSignedInPhone } from './create-phone';
import { endWorkout, scanCode, type SignedInPhone, skipTime } from './session-actions';
import { sleepPhone } from './time';

let phone: SignedInPhone;
let workout;

async function openWorkout() {
  await phone.launchApp(`/workouts/${workout.id}`);
  await pressControl(/^Start/);
}

async function logSets(setCount) {
  for (let index = 0; index < setCount; index += 1) {
    await skipTime(30_000);
    await pressControl(/^Log /);
  }
}

const listStepResults = () => phone.store.sessions.listRecentSessions(1)[0].stepResults;

beforeEach(async () => {
  phone = await createSignedInPhone();
  workout = buildPushDay();
  phone.store.save('workouts', workout);
  await openWorkout();
  await pressControl('Turn camera off');
});

test('a double tap logs one set', async () => {
  await tapRapidly(/^Log /, /^Log /);

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
});

test('typed reps, a typed weight and an RPE are logged', async () => {
  await skipTime(30_000);
  await pressControl('Bench press set 1: 80 kg');
  await fillField('Weight', '82,5');
  await fillField('Reps', '6');
  await pressControl('9', 'radio');
  await pressControl('Log set');
  await endWorkout();

  expect(listStepResults()).toMatchObject([
    { rpe: 9, weightEntries: [{ weightKg: 82.5, repCount: 6 }] },
  ]);
});

test('the current exercise opens its instructions', async () => {
  await pressControl('How to: Bench press');

  expect(screen.getByText('Lower the weight to your chest.')).toBeOnTheScreen();
});

test('another workout of lifts that were last logged by hand starts with the table', async () => {
  await logSets(2);
  await endWorkout();
  workout = { ...workout, id: crypto.randomUUID() };
  phone.store.save('workouts', workout);

  await openWorkout();

  expect(screen.getByRole('button', { name: 'Turn camera on' })).toBeOnTheScreen();
});

test('a weight that is out of range is rejected in its sheet', async () => {
  await pressControl('Bench press set 1: 80 kg');
  await fillField('Weight', '800');
  await pressControl('Log set');

  expect(screen.getByText('Enter a weight from 0.5 to 500 kg')).toBeOnTheScreen();
});

test('a scan sets the weight of the upcoming set', async () => {
  await pressControl('Scan weight');
  await scanCode(phone, '50kg');
  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'Log 50 kg × 10' })).toBeOnTheScreen();
});

test('a rest continues while the app is killed', async () => {
  await logSets(1);
  sleepPhone(30_000);
  await phone.launchApp('/');
  await act(async () => phone.fakes.notifications.tapNotification('/session'));

  expect(screen.getByLabelText('60 seconds of rest left')).toBeOnTheScreen();
});

test('the first rest asks for notifications, and Pause says if they are denied', async () => {
  phone.fakes.notifications.setPromptResult('denied');
  await logSets(1);
  await pressControl('Pause');

  expect(screen.getByText('Open Settings to allow them')).toBeOnTheScreen();
});

test('a swapped exercise is logged, and offered for the workout', async () => {
  await pressControl('Session options');
  await pressControl('Swap Bench press');
  await pressControl('Squat');
  await logSets(1);
  await endWorkout();

  expect(phone.store.list('sessions')).toMatchObject([
    {
      stepResults: [{ exerciseId: 'squat' }],
      editedSteps: expect.objectContaining({ length: 20 }),
    },
  ]);
});

test('a swap offers exercises for the same muscles first', async () => {
  await pressControl('Session options');
  await pressControl('Swap Bench press');

  expect(screen.getByRole('heading', { name: 'Same muscles' })).toBeOnTheScreen();
});

test('a round that is added after a swap leaves out the swapped exercise', async () => {
  await logSets(8);
  await pressControl('Session options');
  await pressControl('Swap Face pull');
  await pressControl('Squat');
  await pressControl('Add round');

  expect(screen.getAllByRole('checkbox', { name: /^Face pull set/ })).toHaveLength(1);
  expect(screen.getAllByRole('checkbox', { name: /^Squat set/ })).toHaveLength(3);
});

test('an exercise that is moved to the top comes next', async () => {
  await pressControl(/^Up next/);
  await pressControl('Move Lateral raise + Face pull up');

  expect(screen.getByText('Now · 6 sets')).toBeOnTheScreen();
});

test('removing an exercise with a logged set asks first', async () => {
  await logSets(1);
  await pressControl('Session options');
  await pressControl('Remove Bench press');
  await respondToConfirmation('Remove');

  expect(screen.getByRole('button', { name: 'Log 10 kg × 12' })).toBeOnTheScreen();
});

describe('the second session', () => {
  beforeEach(async () => {
    await logSets(5);
    await endWorkout();
    await skipTime(60_000);
    await openWorkout();
  });

  test('says why the weight has risen', async () => {
    expect(screen.getByText('Up 2.5 kg. You made all 4 × 8 earlier today.')).toBeOnTheScreen();
  });

  test('marks only the first set at the new weight as a record', async () => {
    await logSets(3);

    expect(screen.getAllByRole('checkbox', { name: /record/ })).toHaveLength(1);
  });

  test('shows the set and last time’s result with the camera on', async () => {
    await logSets(2);
    await pressControl('Turn camera on');

    expect(screen.getByText('Up next · Set 2 of 4')).toBeOnTheScreen();
    expect(screen.getByText('Last time 80 kg × 8')).toBeOnTheScreen();
  });
});

test('an empty workout logs the exercises that are added', async () => {
  await endWorkout();
  await phone.launchApp('/quick-session');
  await pressControl('Start an empty workout');
  await pressControl('Add exercises');
  await pressControl('Squat', 'checkbox');
  await pressControl('Add 1 exercise');
  await logSets(3);
  await pressControl('Finish workout');

  expect(listStepResults()).toMatchObject([{ repCount: 10 }, { repCount: 10 }, { repCount: 10 }]);
});

test('a hold is logged with its typed time', async () => {
  await pressControl('Session options');
  await pressControl('Swap Bench press');
  await fillField('Search exercises', 'Plank');
  await pressControl('Plank');
  await skipTime(30_000);
  await pressControl(/^Plank set 1: \d+ seconds/);
  await fillField('Seconds', '75');
  await pressControl('Log set');
  await endWorkout();

  expect(listStepResults()).toMatchObject([{ exerciseId: 'plank', durationSec: 75 }]);
});
