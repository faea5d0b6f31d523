import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@fitness/domain/api';
import { getEventEndpoint, searchEventsEndpoint } from '@fitness/domain/events';

import { buildEventInput } from '../event-factories';
import { buildWorkout } from '../factories';
import { pressControl } from './actions';
import { addAthlete, addCompetition, addJoinedCompetition } from './competition-actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import type { SignedInPhone } from './session-actions';

const EVENT_ID = '7b0e1a52-3c55-4f0b-9d47-5a1f6c2e8d90';
/** Longer than the persister's throttle and than the time for which data counts as fresh. */
const SETTLE_MS = 16_000;

let phone: SignedInPhone;

function saveEvent(title: string): void {
  phone.backend.map.saveEvent(EVENT_ID, phone.user.id, buildEventInput(new Date(), { title }));
}

// Each persisted query: `open` restarts the app on its screen, and `publish` adds a named record.
const COMMUNITY = {
  query: 'the community workouts',
  async open() {
    await phone.launchApp('/workouts');
    await pressControl('Community', 'radio');
  },
  publish(name: string) {
    const workout = buildWorkout({ name, isPublic: true });
    phone.backend.saveRecord(addAthlete(phone, 'Author').id, 'workouts', workout);
  },
};
const COMPETITIONS = {
  query: 'the competition list',
  open: () => phone.launchApp('/compete'),
  publish: (title: string) => addJoinedCompetition(phone, { title }),
};
const FRIENDS = {
  query: 'the friend list',
  open: () => phone.launchApp('/friends'),
  publish: (name: string) =>
    phone.backend.friends.saveFriendship({
      requesterId: addAthlete(phone, name).id,
      recipientId: phone.user.id,
      status: 'accepted',
    }),
};
const INBOX = {
  query: 'the inbox',
  open: () => phone.launchApp('/notifications'),
  publish: (title: string) => phone.backend.notifications.addNotification({ title }),
};
const EVENT = {
  query: 'an event',
  open: () => phone.launchApp(`/events/${EVENT_ID}`),
  publish: saveEvent,
};
const HOME_QUERIES = [
  { query: "Home's events", open: () => phone.launchApp('/'), publish: saveEvent },
  { ...COMPETITIONS, query: "Home's competitions", open: () => phone.launchApp('/') },
];
const OVERVIEWS = [
  ...HOME_QUERIES,
  {
    ...COMPETITIONS,
    query: 'the invitations',
    publish: (title: string) =>
      phone.backend.competitions.setStatus(
        addCompetition(phone, { title }),
        phone.user.id,
        'invited',
      ),
  },
];

async function loadAndPersist({ open, publish }): Promise<void> {
  phone = await createSignedInPhone();
  publish('Before restart');
  await open();
  await screen.findByText('Before restart');
  await advanceTime(SETTLE_MS);
}

function failRequests() {
  return jest.spyOn(phone.fakes.transport, 'send').mockRejectedValue(new Error('connection reset'));
}

describe.each([COMMUNITY, COMPETITIONS, FRIENDS, INBOX, EVENT, ...OVERVIEWS])(
  'after a restart, $query',
  (subject) => {
    beforeEach(() => loadAndPersist(subject));

    test('shows offline', async () => {
      act(() => phone.fakes.network.setOnline(false));

      await subject.open();

      expect(await screen.findByText('Before restart')).toBeOnTheScreen();
    });

    test('refreshes online', async () => {
      subject.publish('After restart');

      await subject.open();

      expect(await screen.findByText('After restart')).toBeOnTheScreen();
    });
  },
);

describe('a failed refresh', () => {
  test.each([COMMUNITY, COMPETITIONS, FRIENDS, INBOX, EVENT, ...HOME_QUERIES])(
    'of $query is shown',
    async (subject) => {
      await loadAndPersist(subject);
      failRequests();

      await subject.open();

      expect(await screen.findByText('Could not refresh')).toBeOnTheScreen();
    },
  );

  test('is repeated by Retry', async () => {
    await loadAndPersist(COMMUNITY);
    const failure = failRequests();
    await COMMUNITY.open();
    await screen.findByText('Could not refresh');
    failure.mockRestore();
    COMMUNITY.publish('After restart');

    await pressControl('Retry');

    expect(await screen.findByText('After restart')).toBeOnTheScreen();
  });
});

test('an event that the server has removed does not return from the cache', async () => {
  await loadAndPersist(EVENT);
  phone.backend.handle(getEventEndpoint, () => {
    throw new ApiError(404, 'not_found', `event ${EVENT_ID} does not exist`);
  });
  phone.backend.handle(searchEventsEndpoint, () => ({ items: [], nextCursor: null }));
  await EVENT.open();
  await screen.findByText('Event not found');
  await advanceTime(SETTLE_MS);
  act(() => phone.fakes.network.setOnline(false));

  await EVENT.open();

  expect(await screen.findByText('This loads as soon as you are back online.')).toBeOnTheScreen();
});
