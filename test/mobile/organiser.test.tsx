import { screen } from '@testing-library/react-native';

import {
  countStrangersEndpoint,
  removeEntryEndpoint,
  removeParticipantEndpoint,
  saveCompetitionEndpoint,
} from '@fitness/domain/competitions';

import { buildCompetitionSettings, HOUR_MS } from '../competition-factories';
import { pressControl, respondToConfirmation } from './actions';
import { addAthlete, addJoinedCompetition } from './competition-actions';
import { createSignedInPhone } from './create-phone';
import type { SignedInPhone } from './session-actions';

let phone: SignedInPhone;
let userId: string;

function addOwnCompetition(startOffsetMs: number): string {
  const settings = buildCompetitionSettings(new Date(Date.now() + startOffsetMs));
  return phone.backend.competitions.addCompetition(phone.user.id, settings);
}

function recordRequests(endpoint, response = {}) {
  const handler = jest.fn(() => response);
  phone.backend.handle(endpoint, handler);
  return handler;
}

beforeEach(async () => {
  phone = await createSignedInPhone();
  userId = addAthlete(phone, 'Athlete B').id;
});

describe('an organiser', () => {
  test.each([
    ['Remove entry', removeEntryEndpoint, { query: { metricValue: 90 } }],
    ['Remove from competition', removeParticipantEndpoint, {}],
  ])('chooses "%s" on a leaderboard row', async (label, endpoint, expectedInput) => {
    const id = addOwnCompetition(-HOUR_MS);
    phone.backend.competitions.addEntry(id, userId, { metricValue: 90 });
    const handler = recordRequests(endpoint);
    await phone.launchApp(`/competitions/${id}`);

    await pressControl(/Athlete B, 90 reps/);
    await pressControl(label);
    await respondToConfirmation('Remove');

    expect(handler.mock.calls).toMatchObject([[{ params: { id, userId }, ...expectedInput }]]);
  });

  test('withdraws an invitation from the list of participants', async () => {
    const id = addOwnCompetition(-HOUR_MS);
    phone.backend.competitions.setStatus(id, userId, 'invited');
    const handler = recordRequests(removeParticipantEndpoint);
    await phone.launchApp(`/competitions/${id}`);

    await pressControl('1 participant');
    await pressControl('More options for Athlete B');
    await pressControl('Withdraw invitation');
    await respondToConfirmation('Withdraw');

    expect(handler.mock.calls).toMatchObject([[{ params: { id, userId } }]]);
  });

  test.each([
    ['Let them stay', false],
    ['Remove them', true],
  ])('who changes to invite-only saves with "%s"', async (label, removesStrangers) => {
    const id = addOwnCompetition(HOUR_MS);
    recordRequests(countStrangersEndpoint, { strangerCount: 2 });
    const handler = recordRequests(
      saveCompetitionEndpoint,
      phone.backend.competitions.readCompetition(id, phone.user.id),
    );
    await phone.launchApp(`/competitions/edit?id=${id}`);

    await pressControl('Invite only', 'radio');
    await pressControl('Save');
    await pressControl(label);

    expect(handler.mock.calls).toMatchObject([[{ body: { removesStrangers } }]]);
  });
});

describe("a participant's menu on a rival's row", () => {
  beforeEach(async () => {
    const id = addJoinedCompetition(phone);
    phone.backend.competitions.addEntry(id, userId, { metricValue: 90 });
    await phone.launchApp(`/competitions/${id}`);
    await pressControl(/Athlete B, 90 reps/);
  });

  test("has none of the organiser's tools", async () => {
    await screen.findByRole('button', { name: 'Block' });

    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });

  test('blocks the rival', async () => {
    await pressControl('Block');
    await respondToConfirmation('Block');

    expect(phone.backend.friends.blocks).toEqual([{ blockerId: phone.user.id, blockedId: userId }]);
  });
});

test('a friend request is reported from its row', async () => {
  phone.backend.friends.saveFriendship({
    requesterId: userId,
    recipientId: phone.user.id,
    status: 'pending',
  });
  await phone.launchApp('/friends');

  await pressControl('More options for Athlete B');
  await pressControl('Report');
  await pressControl('Offensive or abusive', 'radio');
  await pressControl('Send report');

  expect(phone.backend.workouts.reports).toMatchObject([
    { contentType: 'user', contentId: userId, authorId: userId },
  ]);
});
