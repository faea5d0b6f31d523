import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@fitness/domain/api';

import { TimeoutError } from '@/data/api/network-error';
import { formatLongDate } from '@/ui/format';
import { buildSession, buildStepResult } from '../factories';
import { pressControl, respondToConfirmation } from './actions';
import { createSignedInPhone } from './create-phone';

const WEEK_MS = 7 * 24 * 3600 * 1000;

function buildSessionWeeksAgo(weekCount, repCount = 10) {
  return buildSession({
    startedAt: new Date(Date.now() - weekCount * WEEK_MS).toISOString(),
    stepResults: [buildStepResult({ repCount })],
  });
}

function buildRun(distanceM, activeSec) {
  const startedAt = new Date().toISOString();
  return buildSession({
    kind: 'outdoor',
    sport: 'running',
    stepResults: [],
    startedAt,
    distanceM,
    activeSec,
  });
}

async function createPhoneWithSessions(sessions) {
  const phone = await createSignedInPhone();
  for (const session of sessions) phone.store.save('sessions', session);
  return phone;
}

const createPhoneReadyForAnalysis = () =>
  createPhoneWithSessions([0, 1, 2].map((weekCount) => buildSessionWeeksAgo(weekCount)));

describe('Stats', () => {
  test('says that there are no sessions yet', async () => {
    await (await createSignedInPhone()).launchApp('/stats');

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });

  test('shows the previous week while offline', async () => {
    const phone = await createPhoneWithSessions([
      buildSessionWeeksAgo(0, 12),
      buildSessionWeeksAgo(1, 34),
    ]);
    phone.fakes.network.setOnline(false);
    await phone.launchApp('/stats');
    await pressControl('Previous week');

    expect(await screen.findByLabelText('Last week: 34 reps')).toBeOnTheScreen();
  });

  test('opens on the distance for a user who only runs', async () => {
    await (await createPhoneWithSessions([buildRun(5000, 1500)])).launchApp('/stats');

    expect(await screen.findByLabelText('This week: 5 km')).toBeOnTheScreen();
  });

  test('opens on the measure that was chosen before a restart', async () => {
    const phone = await createPhoneWithSessions([buildRun(5000, 1500)]);
    await phone.launchApp('/stats');
    await pressControl('Minutes', 'radio');
    await phone.launchApp('/stats');

    expect(await screen.findByLabelText('This week: 25 min')).toBeOnTheScreen();
  });

  test('opens the progress of the fastest average pace from its record', async () => {
    const phone = await createPhoneWithSessions([buildRun(5000, 1500), buildRun(10_000, 3600)]);
    await phone.launchApp('/records');
    await pressControl('Run, Fastest average: 5:00 /km');

    expect(await screen.findByLabelText('Record: 5:00 /km')).toBeOnTheScreen();
  });

  test('shows the sets of the week for each muscle', async () => {
    await (await createPhoneWithSessions([buildSessionWeeksAgo(0)])).launchApp('/stats');

    expect(await screen.findByLabelText('Quads: 1 set')).toBeOnTheScreen();
  });

  test('lists only the sessions of the day that is chosen in the calendar', async () => {
    const sessions = [buildSessionWeeksAgo(0, 12), buildSessionWeeksAgo(1, 34)];
    await (await createPhoneWithSessions(sessions)).launchApp('/history');
    await pressControl(`${formatLongDate(new Date(sessions[1].startedAt))}, 1 session`, 'checkbox');

    expect(screen.getByRole('button', { name: /^Squat, / })).toHaveAccessibleName(/34 reps$/);
  });

  test('deletes a session from the history after a confirmation', async () => {
    const phone = await createPhoneWithSessions([buildSessionWeeksAgo(0)]);
    await phone.launchApp('/history');
    await pressControl('Edit history');
    await pressControl('Delete Squat');
    await respondToConfirmation('Delete');

    expect(phone.backend.listRecords(phone.user.id, 'sessions')).toEqual([]);
  });
});

describe('the analysis', () => {
  test('says how many sessions are missing', async () => {
    await (await createPhoneWithSessions([buildSessionWeeksAgo(0)])).launchApp('/analyses');
    await pressControl('Analyse with AI');

    expect(await screen.findByText('2 more sessions to go')).toBeOnTheScreen();
  });

  test('is saved on the phone', async () => {
    await (await createPhoneReadyForAnalysis()).launchApp('/analyses');
    await pressControl('Analyse with AI');
    await pressControl('Close');

    expect(await screen.findByText('You trained steadily this week.')).toBeOnTheScreen();
  });

  test('is unavailable after a server error', async () => {
    const phone = await createPhoneReadyForAnalysis();
    phone.fakes.analyser.failWith(new ApiError(500, 'internal_error', 'internal error'));
    await phone.launchApp('/analyses');
    await pressControl('Analyse with AI');

    expect(await screen.findByText('Analysis unavailable, try later')).toBeOnTheScreen();
  });

  test('repeats its request id on Retry, so that the server returns what it saved', async () => {
    const phone = await createPhoneReadyForAnalysis();
    phone.fakes.analyser.failWith(new TimeoutError('no response within 8000 ms'));
    await phone.launchApp('/analyses');
    await pressControl('Analyse with AI');
    await pressControl('Retry');

    const [firstId] = phone.fakes.analyser.listRequestIds();
    await waitFor(() => expect(phone.fakes.analyser.listRequestIds()).toEqual([firstId, firstId]));
  });

  test('uses a new request id after a response', async () => {
    const phone = await createPhoneReadyForAnalysis();
    await phone.launchApp('/analyses');
    await pressControl('Analyse with AI');
    await pressControl('Close');
    await pressControl('Analyse with AI');

    await waitFor(() => expect(phone.store.list('analyses')).toHaveLength(2));
  });

  test('raises the level with the button of its next step', async () => {
    const phone = await createPhoneReadyForAnalysis();
    phone.fakes.analyser.setNextStep({ action: 'setFitnessLevel', fitnessLevel: 'advanced' });
    await phone.launchApp('/analyses');
    await pressControl('Analyse with AI');
    await pressControl('Set level to Advanced');

    expect(phone.store.get('profiles', phone.user.id).fitnessLevel).toBe('advanced');
  });

  test('starts an exercise with the button of its next step', async () => {
    const phone = await createPhoneReadyForAnalysis();
    phone.fakes.analyser.setNextStep({ action: 'trainExercise', exerciseId: 'push-up' });
    await phone.launchApp('/analyses');
    await pressControl('Analyse with AI');
    await pressControl('Start Push-up');

    await waitFor(() => expect(screen).toHavePathname('/session'));
  });

  test('shows Offline without a connection', async () => {
    const phone = await createPhoneReadyForAnalysis();
    phone.fakes.network.setOnline(false);
    await phone.launchApp('/analyses');
    await pressControl('Analyse with AI');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });
});
