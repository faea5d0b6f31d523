import { act, screen } from '@testing-library/react-native';

import type { CompetitionSettings } from '@fitness/domain/competitions';

import { addMs, buildCompetitionSettings, HOUR_MS } from '../competition-factories';
import { buildWorkout } from '../factories';
import { fillField, pressControl, respondToConfirmation } from './actions';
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

  function addFriend(displayName: string): string {
    const { id } = addAthlete(phone, displayName);
    phone.backend.friends.saveFriendship({
      requesterId: id,
      recipientId: phone.user.id,
      status: 'accepted',
    });
    return id;
  }

  function addDraft(inviteeId: string): string {
    const { competitions } = phone.backend;
    const id = competitions.addCompetition(phone.user.id, {
      ...buildCompetitionSettings(new Date()),
      state: 'draft',
    });
    competitions.setStatus(id, inviteeId, 'invited');
    return id;
  }

  test('publishes a template as it is', async () => {
    await phone.launchApp('/competitions/edit');

    await pressControl(/^1,000 squats/);
    await pressControl('Publish');

    expect(await screen.findByLabelText(/^Your goal: 0 of 1,000 reps/)).toBeOnTheScreen();
  });

  test('leads an organiser who is still alone to the link', async () => {
    await phone.launchApp('/competitions/edit');
    await pressControl(/^Most kilometres/);
    await pressControl('Publish');

    await pressControl(/^Send the link/);

    expect(await screen.findByLabelText('QR code of the link')).toBeOnTheScreen();
  });

  test('keeps the camera-only default after a change of sport and back', async () => {
    await phone.launchApp('/competitions/edit');

    await pressControl('Running', 'radio');
    await pressControl('Bodyweight', 'radio');

    expect(screen.getByText(/only reps that the camera sees count/)).toBeOnTheScreen();
  });

  test('invites the friends of a closed competition to its rematch', async () => {
    const closedId = addJoinedCompetition(phone, { endsAt: addMs(new Date(), -HOUR_MS) });
    addEntry(closedId, addFriend('Athlete B'), 40);
    await phone.launchApp(`/competitions/${closedId}`);

    await pressControl('Rematch');
    await pressControl('Publish');

    expect(await screen.findByText('1 invitation sent')).toBeOnTheScreen();
    expect(await screen.findByText(/^Live · (1 h 59 min|2 h) left/)).toBeOnTheScreen();
  });

  test('invites a member who is not a friend to the rematch of an invite-only competition', async () => {
    const endsAt = addMs(new Date(), -HOUR_MS);
    const closedId = addJoinedCompetition(phone, { endsAt, visibility: 'invite' });

    await phone.launchApp(`/competitions/edit?rematchId=${closedId}`);

    expect(await screen.findByText('Athlete Z')).toBeOnTheScreen();
  });

  test.each([
    ['Mine', 'Invite only'],
    ['Public', 'Public'],
  ])('opened from the list "%s" starts as "%s"', async (scopeName, expectedName) => {
    await phone.launchApp('/compete');
    await pressControl(scopeName, 'radio');

    await pressControl('Create competition');

    expect(await screen.findByRole('radio', { name: expectedName })).toBeChecked();
  });

  test('ends a template at the end of its last day', async () => {
    await phone.launchApp('/competitions/edit');

    await pressControl(/^Most kilometres/);
    await pressControl('Publish');

    expect(await screen.findByText(/^Until .*, 23:59$/)).toBeOnTheScreen();
  });

  test('removes a deselected invitee from a draft', async () => {
    const id = addDraft(addFriend('Athlete B'));
    await phone.launchApp(`/competitions/edit?id=${id}`);
    await screen.findByText('Athlete B');

    await pressControl(/^Invite friends/);
    await pressControl('Athlete B', 'checkbox');
    await pressControl('Done');
    await pressControl('Save draft');
    await advanceTime();

    expect(phone.backend.competitions.readCompetition(id, phone.user.id).draftInviteeIds).toEqual(
      [],
    );
  });

  test('does not list an invitee who is no longer a friend', async () => {
    await phone.launchApp(`/competitions/edit?id=${addDraft(addAthlete(phone, 'Athlete B').id)}`);

    expect(await screen.findByText('Now or later')).toBeOnTheScreen();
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
