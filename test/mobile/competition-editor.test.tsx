import { screen } from '@testing-library/react-native';

import { addMs, buildCompetitionSettings, HOUR_MS } from '../competition-factories';
import { fillField, pressControl } from './actions';
import { addAthlete, addJoinedCompetition } from './competition-actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import type { SignedInPhone } from './session-actions';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

function addEntry(competitionId: string, userId: string, metricValue: number): void {
  phone.backend.competitions.addEntry(competitionId, userId, { metricValue, hasManualReps: false });
}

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
