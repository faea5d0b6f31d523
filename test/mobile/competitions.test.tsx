import { act, screen } from '@testing-library/react-native';

import type { CompetitionSettings } from '@fitness/domain/competitions';

import { buildRepSession, HOUR_MS } from '../competition-factories';
import { buildWorkout } from '../factories';
import { answerConfirmation, fillField, pressControl } from './actions';
import { addAthlete, addCompetition, addJoinedCompetition } from './competition-actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import type { SignedInPhone } from './session-actions';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

function addEntry(competitionId: string, userId: string, metricValue: number): void {
  phone.backend.competitions.addEntry(competitionId, userId, { metricValue, hasManualReps: false });
}

describe('the Compete tab', () => {
  test('turns an accepted invitation into a joined competition', async () => {
    phone.backend.competitions.setStatus(addCompetition(phone), phone.user.id, 'invited');
    await phone.launchApp('/compete');
    await screen.findByRole('tab', { name: 'Compete, 1 invitation' });

    await pressControl('Accept Winter reps');

    expect(
      await screen.findByRole('button', { name: /^Winter reps, Live.* 2 joined$/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Compete' })).toBeOnTheScreen();
  });

  test('refreshes its stored list after a restart', async () => {
    await phone.launchApp('/compete');
    await screen.findByText('Put it to the test');
    await advanceTime(2000);
    addJoinedCompetition(phone);

    await phone.launchApp('/compete');

    expect(await screen.findByRole('button', { name: /^Winter reps, Live/ })).toBeOnTheScreen();
  });

  test('shows "Offline" without a connection', async () => {
    phone.fakes.network.setOnline(false);

    await phone.launchApp('/compete');

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });
});

describe('the Live Board', () => {
  let competitionId: string;

  beforeEach(() => {
    competitionId = addCompetition(phone);
    addEntry(competitionId, phone.user.id, 58);
  });

  const openBoard = () => phone.launchApp(`/competitions/${competitionId}`);

  test('shows the gap to the next rank when the user is overtaken', async () => {
    await openBoard();
    await screen.findByLabelText('1st, You, 58 reps');

    await act(async () => addEntry(competitionId, addAthlete(phone, 'Athlete B').id, 61));

    expect(
      screen.getByLabelText('Your standing: 2nd, 58 reps. 4 more reps takes 1st place'),
    ).toBeOnTheScreen();
  });

  test("shows the user's standing below the top 50", async () => {
    for (let index = 0; index < 60; index += 1)
      addEntry(competitionId, addAthlete(phone, 'Athlete B').id, 100 + index);

    await openBoard();

    expect(await screen.findByLabelText(/^Your standing: 61st/)).toBeOnTheScreen();
  });

  test('catches up when the phone wakes', async () => {
    await openBoard();
    await act(async () => phone.fakes.lifecycle.setForeground(false));
    addEntry(competitionId, addAthlete(phone, 'Athlete B').id, 61);

    await act(async () => phone.fakes.lifecycle.setForeground(true));

    expect(await screen.findByLabelText('1st, Athlete B, 61 reps')).toBeOnTheScreen();
  });

  test('keeps the last ranking under "Offline"', async () => {
    await openBoard();
    await screen.findByLabelText('1st, You, 58 reps');

    await act(async () => phone.fakes.network.setOnline(false));
    await advanceTime();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('1st, You, 58 reps')).toBeOnTheScreen();
  });

  test('offers Join again after Leave', async () => {
    await openBoard();

    await pressControl('Leave competition');
    await answerConfirmation('Leave');

    expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
  });
});

describe('"Start an attempt"', () => {
  test.each<[string, Partial<CompetitionSettings>, string]>([
    ['the linked workout', { workout: buildWorkout() }, '/session'],
    ['the named exercise', { exerciseId: 'squat' }, '/session'],
    ['the choice of an exercise', {}, '/quick-session'],
    ['the bubble game', { sport: 'hiit', metric: 'score' }, '/bubble'],
    ['the GPS recorder', { sport: 'cycling', metric: 'distance' }, '/outdoor'],
  ])('opens %s', async (_description, rules, expectedPathname) => {
    await phone.launchApp(`/competitions/${addJoinedCompetition(phone, rules)}`);

    await pressControl('Start an attempt');

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('the editor', () => {
  test('offers only the metrics of the chosen sport', async () => {
    await phone.launchApp('/competitions/edit');

    await pressControl('Running', 'radio');

    expect(screen.getByRole('radio', { name: 'Distance' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Reps' })).toBeNull();
  });

  test('asks for the workout of a timed competition', async () => {
    await phone.launchApp('/competitions/edit');
    await fillField('Title', 'For time');
    await pressControl('Time', 'radio');

    await pressControl('Publish');

    expect(
      await screen.findByRole('alert', { name: 'Choose the workout to be timed.' }),
    ).toBeOnTheScreen();
  });

  test('publishes a saved draft', async () => {
    await phone.launchApp('/competitions/edit');
    await fillField('Title', 'Spring 5K');
    await pressControl('Running', 'radio');
    await pressControl('Time', 'radio');
    await fillField('Distance to time', '5,0');
    await pressControl('Save draft');

    await pressControl('Edit and publish');
    await pressControl('Publish');

    expect(await screen.findByRole('button', { name: 'Start an attempt' })).toBeOnTheScreen();
    expect(
      screen.getByText(/^The fastest continuous 5 km within one run wins\./),
    ).toBeOnTheScreen();
  });
});

describe('Summary', () => {
  async function openSummary(competitionId: string | null): Promise<void> {
    const session = buildRepSession(new Date(Date.now() - HOUR_MS), 40, { competitionId });
    phone.store.save('sessions', session);
    await phone.launchApp(`/summary/${session.id}`);
  }

  test('says why an attempt does not count, instead of offering Submit', async () => {
    await openSummary(addJoinedCompetition(phone, { exerciseId: 'push-up' }));

    expect(
      await screen.findByText('Nothing in this session counts toward the competition.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit to competition' })).toBeNull();
  });

  test('submits on a second try after the connection has returned', async () => {
    addJoinedCompetition(phone);
    await openSummary(null);
    await screen.findByRole('button', { name: 'Submit to competition' });
    await act(async () => phone.fakes.network.setOnline(false));
    await pressControl('Submit to competition');
    await screen.findByText(/could not be reached/);

    await act(async () => phone.fakes.network.setOnline(true));
    await pressControl('Submit 40 reps to Winter reps');

    expect(await screen.findByText('You are on the board')).toBeOnTheScreen();
  });
});
