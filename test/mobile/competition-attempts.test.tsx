import { act, screen } from '@testing-library/react-native';

import {
  type CompetitionSettings,
  listReferenceEntriesEndpoint,
} from '@fitness/domain/competitions';

import { buildRepSession, HOUR_MS } from '../competition-factories';
import { pressControl, respondToConfirmation } from './actions';
import { addJoinedCompetition } from './competition-actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { endActivity, simulateTravel } from './outdoor-actions';
import { beginFirstStep, performReps, type SignedInPhone, skipTime } from './session-actions';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function openAttempt(rules: Partial<CompetitionSettings>): Promise<string> {
  const competitionId = addJoinedCompetition(phone, rules);
  await phone.launchApp(`/competitions/${competitionId}`);
  await pressControl('Start an attempt');
  return competitionId;
}

describe('an attempt', () => {
  test('under the camera-only rule cannot start without the camera', async () => {
    phone.fakes.camera.setPermission('denied');

    await openAttempt({ exerciseId: 'squat', isCameraOnly: true });

    expect(await screen.findByText('Camera needed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test.each([
    ['the camera', { exerciseId: 'squat' }, beginFirstStep],
    ['a run', { sport: 'running', metric: 'distance' }, () => pressControl('Start run')],
  ])('with %s shows and speaks a cancellation', async (_description, rules, begin) => {
    const competitionId = await openAttempt(rules);
    await begin();

    phone.backend.competitions.cancelCompetition(competitionId);
    await advanceTime(30_000);

    expect(await screen.findByText(/^The competition was cancelled/)).toBeOnTheScreen();
    expect(phone.fakes.speech.getSpokenTexts()).toContainEqual(
      expect.stringMatching(/^The competition was cancelled/),
    );
  });

  test('with the bubble game shows a cancellation', async () => {
    const competitionId = await openAttempt({ sport: 'hiit', metric: 'score' });

    phone.backend.competitions.cancelCompetition(competitionId);
    await advanceTime(30_000);

    expect(await screen.findByText(/^The competition was cancelled/)).toBeOnTheScreen();
  });

  test('at a ride first saves a paused run', async () => {
    await phone.launchApp('/outdoor?sport=running');
    await pressControl('Start run');
    await skipTime(60_000);
    await pressControl('Pause');

    await openAttempt({ sport: 'cycling', metric: 'distance' });
    await respondToConfirmation('Finish and start new');

    expect(await screen.findByRole('button', { name: 'Start ride' })).toBeOnTheScreen();
  });
});

describe('a total', () => {
  const rules = { sport: 'running', metric: 'distance', scoring: 'total' } as const;

  test('asks for no Submit step before a run', async () => {
    await phone.launchApp(`/competitions/${addJoinedCompetition(phone, rules)}`);

    await pressControl('Start a run');

    expect(await screen.findByText(/^Every run adds to your total/)).toBeOnTheScreen();
  });

  test('on Home includes an offline run once that has synced', async () => {
    addJoinedCompetition(phone, rules);
    await phone.launchApp('/');
    await screen.findByText('Winter reps');
    await act(async () => phone.fakes.network.setOnline(false));
    await pressControl('Run');
    await pressControl('Start run');
    await simulateTravel(phone, 510);
    await endActivity(phone);
    await pressControl('Done');

    await act(async () => phone.fakes.network.setOnline(true));

    expect(await screen.findByText(/^0\.5\d? km so far · in 1st place$/)).toBeOnTheScreen();
  });
});

describe('a race', () => {
  beforeEach(async () => {
    phone.backend.handle(listReferenceEntriesEndpoint, () => ({
      referenceEntries: [
        { kind: 'leader', rank: 1, metricValue: 3, repOffsetsMs: [2000, 4000, 60_000] },
        { kind: 'own', rank: 2, metricValue: 1, repOffsetsMs: [1000] },
      ],
    }));
    await openAttempt({ exerciseId: 'squat' });
    await screen.findByText('Racing 1st place, rep for rep');
  });

  test('shows the gap at the same elapsed time', async () => {
    await beginFirstStep();
    await skipTime(10_000);

    await performReps(phone, 'squat', 5);

    expect(screen.getByLabelText('You 5, 1st place 2: 3 ahead')).toBeOnTheScreen();
  });

  test('speaks the gap to the chosen reference', async () => {
    await pressControl('Choose whom to race');
    await pressControl('Your best');
    await beginFirstStep();

    await skipTime(15_500);

    expect(phone.fakes.speech.getSpokenTexts()).toContain('1 behind');
  });
});

describe('Summary', () => {
  async function openSummary(competitionId: string | null): Promise<void> {
    const session = buildRepSession(new Date(Date.now() - HOUR_MS), 40, { competitionId });
    phone.store.save('sessions', session);
    await phone.launchApp(`/summary/${session.id}`);
  }

  const readOwnRank = (id: string) =>
    phone.backend.competitions.readCompetition(id, phone.user.id).ownRank;

  test('says why an attempt does not count, beside another competition that it fits', async () => {
    addJoinedCompetition(phone);

    await openSummary(addJoinedCompetition(phone, { exerciseId: 'push-up' }));

    expect(
      await screen.findByText('Nothing in this session counts toward the competition.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit to competition' })).toBeNull();
  });

  test('does not submit a failed attempt to another competition unasked', async () => {
    const otherId = addJoinedCompetition(phone);
    await openSummary(addJoinedCompetition(phone, { exerciseId: 'push-up' }));

    await pressControl('Enter another competition');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Submit 40 reps to Winter reps' })).toBeOnTheScreen();
    expect(readOwnRank(otherId)).toBeNull();
  });

  test('lists the attempted competition first, and submits to it alone', async () => {
    addJoinedCompetition(phone);
    await openSummary(addJoinedCompetition(phone, { title: 'Attempted' }));

    await pressControl('Submit to competition');
    await screen.findByText('You are on the board');

    expect(
      screen.getAllByText(/^(View board|Submit 40 reps)$/).map((text) => text.props.children),
    ).toEqual(['View board', 'Submit 40 reps']);
  });

  test('explains a cancellation during the attempt', async () => {
    const competitionId = addJoinedCompetition(phone);
    phone.backend.competitions.cancelCompetition(competitionId);

    await openSummary(competitionId);

    expect(await screen.findByText(/^The organiser cancelled this competition/)).toBeOnTheScreen();
  });

  test('says what the session added to a total, without a Submit step', async () => {
    const competitionId = addJoinedCompetition(phone, { scoring: 'total', goalValue: 1000 });
    phone.backend.competitions.addEntry(competitionId, phone.user.id, { metricValue: 372 });

    await openSummary(null);

    expect(
      await screen.findByRole('button', {
        name: 'Winter reps, +40 reps, 412 of 1,000 reps · in 1st place',
      }),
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
