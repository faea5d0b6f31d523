import { act, screen } from '@testing-library/react-native';

import { savePlanSettings } from '@/features/plans/save-plan';
import { buildWorkout } from '../factories';
import { buildPlan, performWorkout } from '../plan-factories';
import { pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { createPhoneWithPlan, readNextWorkout, readPlan } from './plan-actions';
import { sleepPhone } from './time';

const SYNC_MS = 5000;

async function createPlan(phone) {
  await phone.launchApp();
  await pressControl('Get a plan');
  await pressControl(/^First push-up/);
  await pressControl('Create my plan');
  await advanceTime();
}

function listReminderTimes({ fakes }) {
  return fakes.notifications.listScheduled().map(({ trigger }) => trigger.localTime.toISOString());
}

describe('a plan', () => {
  it('is created offline', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.network.setOnline(false);
    await createPlan(phone);

    expect(screen.getByText('Today: Full body A')).toBeOnTheScreen();
  });

  it('rejects runs on consecutive days', async () => {
    const phone = await createSignedInPhone();
    await phone.launchApp('/plan/edit?goal=first-5k');
    await pressControl('Wednesday', 'checkbox');
    await pressControl('Tuesday', 'checkbox');
    await pressControl('Create my plan');

    expect(screen.getByText('Leave a rest day between runs.')).toBeOnTheScreen();
    expect(phone.store.list('plans')).toEqual([]);
  });

  it('says on Summary what the rating changes, and why', async () => {
    const phone = await createPhoneWithPlan();
    const session = performWorkout(readNextWorkout(phone), new Date());
    phone.store.save('sessions', session);
    await phone.launchApp(`/summary/${session.id}`);
    await pressControl('Too hard', 'radio');

    expect(screen.getByText('Incline push-up: 5 reps, down from 6')).toBeOnTheScreen();
    expect(screen.getAllByText('You found it too hard')).not.toHaveLength(0);
  });

  it('makes a skipped day a rest day on Home', async () => {
    const phone = await createPhoneWithPlan();
    await phone.launchApp();
    await pressControl(/Full body A/);
    await pressControl('Skip this day');

    expect(screen.getByText('Rest day')).toBeOnTheScreen();
    expect(screen.getByText('Friday: Full body A')).toBeOnTheScreen();
  });

  it('keeps the workout open after a session that ended in the warm-up', async () => {
    const phone = await createPhoneWithPlan();
    const workout = readNextWorkout(phone);
    const steps = workout.steps.filter((step) => step.isWarmUp);
    phone.store.save('sessions', performWorkout({ ...workout, steps }, new Date()));
    await phone.launchApp();

    expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
  });

  it('keeps the run open after a session that ended in the warm-up', async () => {
    const phone = await createPhoneWithPlan({ goal: 'first-5k', minutes: 30 });
    const session = performWorkout(readNextWorkout(phone), new Date(), 0.1);
    phone.store.save('sessions', { ...session, distanceM: 200 });

    expect(readPlan(phone).doneDays).toEqual([]);
  });

  it('leads from a reached goal to a new plan with the same targets', async () => {
    const phone = await createSignedInPhone();
    const startTargets = [{ exerciseId: 'push-up', target: 5, weightKg: null }];
    phone.store.save('plans', { ...buildPlan({}, new Date()), startTargets });
    phone.store.save('sessions', performWorkout(readNextWorkout(phone), new Date()));
    await phone.launchApp();
    await pressControl('Choose your next goal');
    await pressControl(/^General fitness/);
    await pressControl('Create my plan');
    await respondToConfirmation('Start new plan');

    expect(readPlan(phone)).toMatchObject({
      plan: { goal: 'fitness' },
      progress: { prescriptions: { push: { exercise: { id: 'push-up' }, target: 6 } } },
    });
  });

  it('keeps the rest day after the last workout of the plan that it replaces', async () => {
    const phone = await createPhoneWithPlan();
    const { store, user } = phone;
    store.save('sessions', performWorkout(readNextWorkout(phone), new Date()));
    const settings = buildPlan({ goal: 'fitness' });
    const later = new Date(Date.now() + 3_600_000);
    savePlanSettings(store, store.get('profiles', user.id), settings, settings.id, later);

    const { schedule, today } = readPlan(phone);
    expect(schedule[0].day).toBe(today + 2);
  });

  it('leaves a deleted workout out of a rotation', async () => {
    const workout = buildWorkout({ name: 'Pull day' });
    const phone = await createPhoneWithPlan({
      goal: 'rotation',
      workoutIds: [crypto.randomUUID(), workout.id],
    });
    phone.store.save('workouts', workout);

    expect(readNextWorkout(phone).name).toBe('Pull day');
  });

  it('speaks each interval of a run once, also without a timer', async () => {
    const phone = await createPhoneWithPlan({ goal: 'first-5k', minutes: 30 });
    await phone.launchApp();
    await pressControl('Start run');
    await pressControl('Start run');
    for (const durationSec of [5, 300, 10, 50]) {
      sleepPhone(durationSec * 1000);
      act(() => phone.fakes.location.emitTravel(durationSec, durationSec));
    }

    expect(phone.fakes.speech.getSpokenTexts()).toEqual([
      'Warm up with a brisk walk for 5 minutes.',
      'Run for 1 minute.',
      'Walk for 2 minutes.',
    ]);
  });
});

describe('reminders', () => {
  it('are scheduled for the training days', async () => {
    const phone = await createSignedInPhone();
    await createPlan(phone);

    expect(listReminderTimes(phone).slice(0, 3)).toEqual([
      '2026-09-16T18:00:00.000Z',
      '2026-09-18T18:00:00.000Z',
      '2026-09-21T18:00:00.000Z',
    ]);
  });

  it("skip today once today's workout is done", async () => {
    const phone = await createSignedInPhone();
    await createPlan(phone);
    phone.store.save('sessions', performWorkout(readNextWorkout(phone), new Date()));
    await phone.launchApp();

    expect(listReminderTimes(phone)[0]).toBe('2026-09-18T18:00:00.000Z');
  });

  it('open the workout on a tap', async () => {
    const phone = await createSignedInPhone();
    await createPlan(phone);
    act(() =>
      phone.fakes.notifications.tapNotification(phone.fakes.notifications.listScheduled()[0].path),
    );

    expect(await screen.findByRole('heading', { name: 'Full body A' })).toBeOnTheScreen();
  });

  it('end with the plan', async () => {
    const phone = await createSignedInPhone();
    await createPlan(phone);
    await pressControl('End plan');
    await respondToConfirmation('End plan');
    await advanceTime();

    expect(listReminderTimes(phone)).toEqual([]);
  });

  it('end at sign-out', async () => {
    const phone = await createSignedInPhone();
    await createPlan(phone);
    await advanceTime(SYNC_MS);
    await phone.launchApp('/profile');
    await pressControl('Sign out');
    await respondToConfirmation('Sign out');
    await advanceTime();

    expect(listReminderTimes(phone)).toEqual([]);
  });

  it('say so when notifications are denied', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.notifications.setPromptResult('denied');
    await createPlan(phone);

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });
});
