import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { blockUserEndpoint } from '@fitness/domain/friends';
import type { Workout } from '@fitness/domain/workouts';

import { buildProfile, buildSession, buildStep, buildWorkout } from '../factories';
import { fillField, pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';

const SYNC_DELAY_MS = 5000;

async function openOwnWorkout(fields: Partial<Workout> = {}) {
  const phone = await createSignedInPhone();
  const workout = buildWorkout(fields);
  phone.store.save('workouts', workout);
  await phone.launchApp('/workouts');
  await pressControl(/^Leg day/);
  return { ...phone, workout };
}

/** Opens Community as a beginner, after another user has shared `workouts`. */
async function openCommunity(workouts: Workout[]) {
  const phone = await createSignedInPhone({ fitnessLevel: 'beginner' });
  const author = phone.backend.findOrCreateUser('author@example.com');
  phone.backend.saveRecord(
    author.id,
    'profiles',
    buildProfile({ id: author.id, displayName: 'Author' }),
  );
  for (const workout of workouts)
    phone.backend.saveRecord(author.id, 'workouts', { ...workout, isPublic: true });
  await phone.launchApp('/workouts');
  await pressControl('Community', 'radio');
  return { ...phone, author };
}

async function openSharedWorkout() {
  const workout = buildWorkout({ name: 'Garage plan', levelScale: 1.3 });
  const phone = await openCommunity([workout]);
  await pressControl(/^Garage plan/);
  return { ...phone, workout };
}

describe('the library', () => {
  it.each([
    ['search text', () => fillField('Search workouts', 'capp')],
    ['format', () => pressControl('AMRAP', 'checkbox')],
  ])('filters own workouts by %s', async (_filterName, applyFilter) => {
    const phone = await createSignedInPhone();
    phone.store.save('workouts', buildWorkout({ name: 'Plain' }));
    phone.store.save(
      'workouts',
      buildWorkout({ name: 'Capped', format: 'amrap', amrapCapSec: 600 }),
    );
    await phone.launchApp('/workouts');
    await applyFilter();

    expect(screen.getByText('Capped')).toBeOnTheScreen();
    expect(screen.queryByText('Plain')).toBeNull();
  });

  it('marks a workout as not synced until the phone is back online', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.network.setOnline(false);
    phone.store.save('workouts', buildWorkout());
    await phone.launchApp('/workouts');
    expect(await screen.findByText('Not synced')).toBeOnTheScreen();

    await act(async () => phone.fakes.network.setOnline(true));
    await advanceTime(SYNC_DELAY_MS);
    expect(screen.queryByText('Not synced')).toBeNull();
  });

  it("returns from Community to the user's own workouts after an import", async () => {
    await openCommunity([]);
    await pressControl('Import workouts');
    act(() => router.dismissTo('/workouts'));

    expect(await screen.findByRole('radio', { name: 'Mine' })).toBeChecked();
  });

  it("does not scale a starter that was written for the user's level", async () => {
    await openCommunity([]);
    await pressControl(/^Morning basics/);

    expect(screen.getByText('As written')).toBeOnTheScreen();
  });

  it('offers the starter workouts offline', async () => {
    const phone = await createSignedInPhone({ fitnessLevel: 'beginner' });
    phone.fakes.network.setOnline(false);
    await phone.launchApp('/workouts');
    await pressControl('Community', 'radio');
    await pressControl(/^Morning basics/);

    expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
  });
});

describe("the detail of the user's own workout", () => {
  it('shows the adapted target beside the authored one', async () => {
    await openOwnWorkout();
    await pressControl('Make it harder');

    expect(screen.getByLabelText(/^Squat: 10 reps, adapted to 11 reps/)).toBeOnTheScreen();
  });

  it('shows the planned reps as the target of a timed lift', async () => {
    const step = buildStep({
      exerciseId: 'deadlift',
      targetReps: null,
      targetSec: 30,
      plannedRepCount: 5,
    });
    await openOwnWorkout({ steps: [step] });

    expect(screen.getByLabelText(/^Deadlift: 5 reps/)).toBeOnTheScreen();
  });

  it('shows the sets of an exercise as one card', async () => {
    await openOwnWorkout({ steps: [12, 10, 8].map((targetReps) => buildStep({ targetReps })) });

    expect(screen.getByLabelText('Squat: 3 × 8–12, 30 s rest')).toBeOnTheScreen();
  });

  it('shows a superset with its rounds', async () => {
    const round = ['squat', 'lunge'].map((exerciseId) =>
      buildStep({ exerciseId, supersetId: 'a' }),
    );
    await openOwnWorkout({ steps: [...round, ...round] });

    expect(screen.getByText('Superset · 2 rounds')).toBeOnTheScreen();
  });

  it('shows a time cap without rounding it', async () => {
    await openOwnWorkout({ format: 'amrap', amrapCapSec: 90 });

    expect(screen.getByLabelText(/^Time cap\W+90 s$/)).toBeOnTheScreen();
  });

  it('starts a session of the workout', async () => {
    await openOwnWorkout();
    await pressControl('Start workout');

    expect(screen).toHavePathname('/session');
  });

  it('exports a file that is named after the workout', async () => {
    const { fakes } = await openOwnWorkout();
    await pressControl('Export');

    expect(fakes.files.getSharedFiles()).toMatchObject([
      { name: expect.stringMatching(/^leg-day\.ya?ml$/) },
    ]);
  });

  it('sends a link to the shared workout', async () => {
    const { fakes, user, workout } = await openOwnWorkout({ isPublic: true });
    await pressControl('Share');
    await pressControl('Link and QR code');
    await pressControl('Send link');

    expect(fakes.files.getSharedTexts()).toEqual([
      expect.stringContaining(`http://localhost/link/workout/${user.id}/${workout.id}`),
    ]);
  });

  it('says why the server kept a workout private', async () => {
    await openOwnWorkout({ shareRejection: 'publication_rate_exceeded' });

    expect(screen.getByText('You have shared a lot today. Try again tomorrow.')).toBeOnTheScreen();
  });

  it('stops sharing', async () => {
    const { store, workout } = await openOwnWorkout({ isPublic: true });
    await pressControl('Share');
    await pressControl('Stop sharing');

    expect(store.get('workouts', workout.id)?.isPublic).toBe(false);
  });

  it('deletes the workout and keeps its sessions', async () => {
    const { store, workout } = await openOwnWorkout();
    const session = buildSession({ workoutId: workout.id, workoutName: workout.name });
    store.save('sessions', session);
    await pressControl('Delete workout');
    await respondToConfirmation('Delete');

    expect(store.list('workouts')).toEqual([]);
    expect(store.list('sessions')).toEqual([session]);
  });
});

describe("the detail of another user's workout", () => {
  it("starts at the viewer's level", async () => {
    await openSharedWorkout();
    expect(screen.getByLabelText(/^Squat: 10 reps, adapted to 7 reps/)).toBeOnTheScreen();
  });

  it('marks the cached workout while offline', async () => {
    const { fakes } = await openSharedWorkout();
    await act(async () => fakes.network.setOnline(false));

    expect(screen.getByText('Its author may have changed this workout.')).toBeOnTheScreen();
  });

  it('offers neither Edit nor Delete', async () => {
    await openSharedWorkout();
    expect(screen.queryByRole('button', { name: /^(Edit|Delete workout)$/ })).toBeNull();
  });

  it('sends a report', async () => {
    const { backend, author, workout } = await openSharedWorkout();
    await pressControl('Report');
    await pressControl('Spam or advertising', 'radio');
    await pressControl('Send report');

    expect(backend.workouts.reports).toEqual([
      {
        contentType: 'workout',
        contentId: workout.id,
        authorId: author.id,
        reason: 'spam',
        note: '',
      },
    ]);
  });

  it('blocks the author after a confirmation', async () => {
    const { backend, author } = await openSharedWorkout();
    const blockedIds: string[] = [];
    backend.handle(blockUserEndpoint, ({ params }) => {
      blockedIds.push(params.id);
      return {};
    });
    await pressControl('Report');
    await pressControl('Block Author');
    await respondToConfirmation('Block');

    expect(blockedIds).toEqual([author.id]);
  });
});
