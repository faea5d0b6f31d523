import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { applySessionDraft, createSessionDraft } from '@fitness/domain/sessions';

import { buildSession } from '../factories';
import { STRONG_HEADER, STRONG_LOG } from '../support/history-files';
import { SAMPLE_WORKOUT_FILE } from '../support/sample-workout-file';
import { pressControl, respondToConfirmation, tapRapidly } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function chooseFile(content = STRONG_LOG, name = 'strong.csv') {
  phone.fakes.files.setPickedFile(name, content);
  await phone.launchApp('/workouts/import');
  await pressControl('Choose a file');
}

async function importLog() {
  await chooseFile();
  await pressControl('lb', 'radio');
  await pressControl('Import 3 sessions');
  await screen.findByText('3 sessions imported');
}

test('nothing can be imported until an unstated weight unit is chosen', async () => {
  await chooseFile();

  expect(await screen.findByRole('button', { name: 'Choose kg or lb first' })).toBeDisabled();
});

test('the preview lists a skipped row with its reason', async () => {
  await chooseFile();
  await pressControl(/^1 row skipped/);

  expect(await screen.findByText('877,777 reps looks like a typo.')).toBeOnTheScreen();
});

test("an imported log gives last time's numbers in the chosen unit", async () => {
  await importLog();

  const [lastSession] = phone.store.sessions.listExerciseSessions('bench-press', 1);
  expect(lastSession.stepResults[0].weightEntries[0].weightKg).toBeCloseTo(72.57);
});

test('a double tap on Import stores each session once', async () => {
  await chooseFile();
  await pressControl('lb', 'radio');
  await tapRapidly('Import 3 sessions', /^(Import 3 sessions|Cancel|See history)$/);
  await advanceTime();

  expect(phone.store.list('sessions')).toHaveLength(3);
});

test('the chosen order of day and month dates the sessions', async () => {
  await chooseFile(`${STRONG_HEADER}\n12/4/2023 15:54,Pull,1h,Pull Up,1,0,8,0,0,,,`);
  await pressControl('4 Dec 2023', 'radio');
  await pressControl('Import 1 session');
  await screen.findByText('1 session imported');

  expect(new Date(phone.store.list('sessions')[0].startedAt).getMonth()).toBe(11);
});

test('the same file adds nothing after a restart', async () => {
  await importLog();
  await chooseFile();

  expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
});

test('a repeated routine can be saved as a workout', async () => {
  await importLog();
  await pressControl('Save Push');

  expect(phone.store.list('workouts')).toMatchObject([{ name: 'Push' }]);
});

test('a saved routine starts with the set table', async () => {
  await importLog();
  await pressControl('Save Push');
  await pressControl('Open Push');
  await pressControl('Start workout');

  expect(phone.store.sessionLog.replaySessionLog().plan.isCameraOff).toBe(true);
});

test('a zip with a log and a plan offers the workouts after the history', async () => {
  const log = `${STRONG_HEADER}\n2025-03-12 18:00:00,Pull,1h,Pull Up,1,0,8,0,0,,,`;
  await chooseFile(
    zipSync({ 'log.csv': strToU8(log), 'plan.yml': strToU8(SAMPLE_WORKOUT_FILE) }),
    'all.zip',
  );
  await pressControl('Import 1 session');
  await pressControl('Next: workouts');

  expect(await screen.findByRole('button', { name: 'Import 2 workouts' })).toBeOnTheScreen();
});

test('a full disk leaves no part of a session', async () => {
  phone.database.execute(
    `CREATE TRIGGER full_disk BEFORE INSERT ON outbox BEGIN SELECT raise(ABORT, 'disk is full'); END`,
  );
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await chooseFile();
  await pressControl('lb', 'radio');
  await pressControl('Import 3 sessions');

  expect(phone.store.list('sessions')).toEqual([]);
});

describe('Undo', () => {
  test("deletes only that import's sessions, also after a restart", async () => {
    const ownSession = buildSession();
    phone.store.save('sessions', ownSession);
    await importLog();
    await phone.launchApp('/workouts/import');
    await pressControl('Undo');
    await respondToConfirmation('Undo import');

    expect(phone.store.list('sessions')).toEqual([ownSession]);
  });

  test('warns about an edited session', async () => {
    await importLog();
    const [session] = phone.store.list('sessions');
    phone.store.save(
      'sessions',
      applySessionDraft(session, { ...createSessionDraft(session), note: 'Good' }),
    );
    await pressControl('Undo');

    expect(await screen.findByText(/You have edited 1 of them/)).toBeOnTheScreen();
  });

  test('allows importing the file again', async () => {
    await importLog();
    await pressControl('Undo');
    await respondToConfirmation('Undo import');

    expect(await screen.findByText('3 sessions found')).toBeOnTheScreen();
  });
});

test('Profile exports the history as CSV', async () => {
  phone.store.save('sessions', buildSession({ workoutName: 'Legs' }));
  await phone.launchApp('/profile');
  await pressControl(/^Export history as CSV/);
  await advanceTime();

  expect(phone.fakes.files.getSharedFiles()).toMatchObject([
    { name: 'training-history.csv', text: expect.stringContaining('Legs') },
  ]);
});
