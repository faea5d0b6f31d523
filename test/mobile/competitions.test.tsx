import { act, screen } from '@testing-library/react-native';

import type { CompetitionSettings } from '@fitness/domain/competitions';

import { addMs, HOUR_MS } from '../competition-factories';
import { buildWorkout } from '../factories';
import { pressControl, respondToConfirmation } from './actions';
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

test.each([
  [71, 1],
  [73, 0],
])('%i hours after the end, Home lists %i results', async (hourCount, expectedCount) => {
  addJoinedCompetition(phone);
  addJoinedCompetition(phone, { endsAt: addMs(new Date(), -hourCount * HOUR_MS) });

  await phone.launchApp();
  await screen.findByText('Your competitions');

  expect(screen.queryAllByRole('button', { name: /, Closed/ })).toHaveLength(expectedCount);
});

describe('the live leaderboard', () => {
  let competitionId: string;

  beforeEach(() => {
    competitionId = addCompetition(phone);
    addEntry(competitionId, phone.user.id, 58);
  });

  const openLeaderboard = () => phone.launchApp(`/competitions/${competitionId}`);

  test('shows the gap to the next rank when the user is overtaken', async () => {
    await openLeaderboard();
    await screen.findByLabelText('1st, You, 58 reps');

    await act(async () => addEntry(competitionId, addAthlete(phone, 'Athlete B').id, 61));

    expect(
      screen.getByLabelText('Your standing: 2nd, 58 reps. 4 more reps takes 1st place'),
    ).toBeOnTheScreen();
  });

  test("shows the user's standing below the top 50", async () => {
    for (let index = 0; index < 60; index += 1)
      addEntry(competitionId, addAthlete(phone, 'Athlete B').id, 100 + index);

    await openLeaderboard();

    expect(await screen.findByLabelText(/^Your standing: 61st/)).toBeOnTheScreen();
  });

  test('reloads when the app returns to the foreground', async () => {
    await openLeaderboard();
    await act(async () => phone.fakes.lifecycle.setForeground(false));
    addEntry(competitionId, addAthlete(phone, 'Athlete B').id, 61);

    await act(async () => phone.fakes.lifecycle.setForeground(true));

    expect(await screen.findByLabelText('1st, Athlete B, 61 reps')).toBeOnTheScreen();
  });

  test('is not polled in the background', async () => {
    await openLeaderboard();
    await act(async () => phone.fakes.lifecycle.setForeground(false));
    await advanceTime();
    addEntry(competitionId, addAthlete(phone, 'Athlete B').id, 61);

    await advanceTime(16_000);

    expect(screen.getByLabelText('1st, You, 58 reps')).toBeOnTheScreen();
  });

  test('keeps the last ranking under "Offline"', async () => {
    await openLeaderboard();
    await screen.findByLabelText('1st, You, 58 reps');

    await act(async () => phone.fakes.network.setOnline(false));
    await advanceTime();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('1st, You, 58 reps')).toBeOnTheScreen();
  });

  test('opens offline after a restart, without an earlier visit', async () => {
    await phone.launchApp('/compete');
    await screen.findByText('Winter reps');
    await advanceTime(2000);
    act(() => phone.fakes.network.setOnline(false));

    await openLeaderboard();

    expect(await screen.findByRole('button', { name: 'Start an attempt' })).toBeOnTheScreen();
  });

  test("shows the organiser's edit while it is open", async () => {
    await openLeaderboard();
    await screen.findByLabelText('1st, You, 58 reps');
    const { competitions } = phone.backend;
    const competition = competitions.readCompetition(competitionId, phone.user.id);

    await act(async () => {
      competitions.addCompetition(
        competition.owner.id,
        { ...competition, title: 'Renamed' },
        competitionId,
      );
    });

    expect(await screen.findByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
  });

  test('tells tied winners that they share the win', async () => {
    competitionId = addCompetition(phone, { endsAt: addMs(new Date(), -HOUR_MS) });
    addEntry(competitionId, phone.user.id, 58);
    addEntry(competitionId, addAthlete(phone, 'Athlete B').id, 58);

    await openLeaderboard();

    expect(await screen.findByText('You share the win.')).toBeOnTheScreen();
  });

  test("shows a total's progress toward its goal", async () => {
    competitionId = addCompetition(phone, { scoring: 'total', goalValue: 1000 });
    addEntry(competitionId, phone.user.id, 412);

    await openLeaderboard();

    expect(
      await screen.findByLabelText('Your goal: 412 of 1,000 reps. 588 reps to go'),
    ).toBeOnTheScreen();
  });

  test('offers Join again after Leave', async () => {
    await openLeaderboard();

    await pressControl('Leave competition');
    await respondToConfirmation('Leave');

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
