import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type ReactNode } from 'react';

import { ServicesContext } from '@/services/services-context';
import { buildStep, buildWorkout } from '../factories';
import { pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone, ROUTE_DIRECTORY } from './create-phone';
import {
  beginFirstStep,
  performReps,
  type SignedInPhone,
  skipTime,
  startLegWorkout,
  startQuickSquats,
  startWorkout,
} from './session-actions';
import { sleepPhone } from './time';

let phone: SignedInPhone;
const countBeats = () =>
  phone.fakes.audio.getSoundNames().filter((name) => name === 'beat' || name === 'accent').length;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('hands-free flow', () => {
  test('starts by itself once the user is in position', async () => {
    await phone.launchApp('/quick-session');
    await pressControl('Squat');

    for (const durationMs of [1000, 3000, 3000]) await advanceTime(durationMs);

    expect(screen.getByLabelText('0 reps')).toBeOnTheScreen();
  });

  test('speaks each count, then the rest and the next exercise', async () => {
    await startLegWorkout(phone);
    for (let repIndex = 0; repIndex < 3; repIndex += 1) await performReps(phone, 'squat', 1);

    expect(phone.fakes.speech.getSpokenTexts()).toEqual([
      'Squat, 3 reps',
      'Go',
      '1',
      '2',
      '3. Rest 20 seconds. Next: Lunge, 10 reps',
    ]);
  });

  test('counts the last rep of a step once when the same exercise follows without a rest', async () => {
    const steps = [2, 10].map((targetReps) =>
      buildStep({ exerciseId: 'push-up', targetReps, restSec: 0 }),
    );
    await startWorkout(phone, buildWorkout({ steps }));
    await performReps(phone, 'push-up', 5);

    expect(screen.getByLabelText('3 of 10 reps')).toBeOnTheScreen();
  });

  test('does not show an AMRAP round that a skipped step left incomplete as done', async () => {
    const steps = [buildStep({ targetReps: 2, restSec: 0 })];
    await startWorkout(phone, buildWorkout({ format: 'amrap', amrapCapSec: 60, steps }));
    await pressControl('Skip step');
    await performReps(phone, 'squat', 2);

    expect(screen.getByText('Round 2')).toBeOnTheScreen();
  });

  test('asks the user to step into view', async () => {
    await startQuickSquats(phone);
    await act(async () => phone.fakes.camera.leaveView());

    expect(screen.getByText('Step into view')).toBeOnTheScreen();
  });

  test('shows "Go lower" for quarter squats and does not count them', async () => {
    await startQuickSquats(phone);
    await act(async () => phone.fakes.camera.performReps('squat', 3, 0.42));

    expect(screen.getByText('Go lower')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 reps')).toBeOnTheScreen();
  });

  test('stays on an idle step after a tap', async () => {
    await startLegWorkout(phone);
    await skipTime(25_000);
    await pressControl('Stay on this step');
    await skipTime(15_000);

    expect(screen.getByLabelText('0 of 3 reps')).toBeOnTheScreen();
  });

  test('falls back to timer mode with its count when the camera fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await startLegWorkout(phone);
    await performReps(phone, 'squat', 1);
    await act(async () => phone.fakes.camera.fail());
    await pressControl('+1 rep');

    expect(screen.getByLabelText('2 of 3 reps')).toBeOnTheScreen();
  });

  test('renders nothing for 300 frames without a rep', async () => {
    const onRender = jest.fn();
    const ProfiledServices = ({ children }: { children: ReactNode }) => (
      <Profiler id="app" onRender={onRender}>
        <ServicesContext value={phone.fakes}>{children}</ServicesContext>
      </Profiler>
    );
    renderRouter(ROUTE_DIRECTORY, { initialUrl: '/quick-session', wrapper: ProfiledServices });
    await pressControl('Squat');
    await beginFirstStep();
    await act(async () => phone.fakes.camera.standStill());
    onRender.mockClear();

    // Each call delivers 15 frames.
    for (let callIndex = 0; callIndex < 20; callIndex += 1) {
      await act(async () => phone.fakes.camera.holdPose('squat', (callIndex % 2) * 0.05));
    }
    const idleRenderCount = onRender.mock.calls.length;
    await performReps(phone, 'squat', 1);

    expect(idleRenderCount).toBe(0);
    expect(onRender).toHaveBeenCalled();
  });
});

describe('sound', () => {
  test('plays no beat after the metronome is muted', async () => {
    await startQuickSquats(phone);
    await advanceTime(1500);
    await pressControl(/^Mute metronome/);
    const beatCount = countBeats();
    await advanceTime(2000);

    expect(beatCount).toBeGreaterThan(0);
    expect(countBeats()).toBe(beatCount);
  });

  test('counts down the last seconds of a rest', async () => {
    await startLegWorkout(phone);
    await performReps(phone, 'squat', 3);
    await skipTime(16_000);
    for (let second = 0; second < 4; second += 1) await skipTime(1000);

    expect(phone.fakes.speech.getSpokenTexts().slice(-4)).toEqual(['3', '2', '1', 'Go']);
  });

  test('says nothing after the voice is muted', async () => {
    await startQuickSquats(phone);
    await pressControl('Pause');
    await pressControl('Voice', 'switch');
    await pressControl('Resume');
    await skipTime(3000);
    await performReps(phone, 'squat', 1);

    expect(phone.fakes.speech.getSpokenTexts().at(-1)).toBe('Paused');
  });

  test('tells a user who is well ahead of the beat to slow down', async () => {
    await startQuickSquats(phone);
    for (let repIndex = 0; repIndex < 4; repIndex += 1) {
      await skipTime(800);
      await performReps(phone, 'squat', 1);
    }

    expect(screen.getByText('Slow down')).toBeOnTheScreen();
  });
});

describe('interruptions', () => {
  test.each([
    ['the app leaves the foreground', () => phone.fakes.lifecycle.setForeground(false)],
    ['a call arrives', () => phone.fakes.audio.emitInterruption()],
  ])('pauses when %s', async (_, interrupt) => {
    await startQuickSquats(phone);
    await act(async () => interrupt());

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('continues a rest with the screen locked, and notifies at its end', async () => {
    await startLegWorkout(phone);
    await performReps(phone, 'squat', 3);
    await skipTime(5000);
    await act(async () => phone.fakes.lifecycle.setForeground(false));
    await skipTime(5000);

    expect(screen.getByLabelText('10 seconds of rest left')).toBeOnTheScreen();
    expect(phone.fakes.notifications.listScheduled()).toMatchObject([
      { title: 'Rest is over', body: 'Next: Lunge · 10 reps', trigger: { delaySec: 15 } },
    ]);
  });

  test('cancels the notification of a skipped rest', async () => {
    await startLegWorkout(phone);
    await performReps(phone, 'squat', 3);
    await pressControl('Skip rest');

    expect(phone.fakes.notifications.listScheduled()).toEqual([]);
  });

  test('asks before the back action ends the session', async () => {
    await startLegWorkout(phone);
    await act(async () => router.back());
    await respondToConfirmation('Keep going');

    expect(screen.getByLabelText('0 of 3 reps')).toBeOnTheScreen();
  });

  test('finishes from Home after a kill, without the gap', async () => {
    await startQuickSquats(phone);
    await performReps(phone, 'squat', 2);
    await skipTime(15_000);
    sleepPhone(3_600_000);

    await phone.launchApp('/');
    await pressControl('Finish');

    expect(phone.store.list('sessions')).toMatchObject([
      { activeSec: 15, stepResults: [{ repCount: 2 }] },
    ]);
  });

  test('saves an interrupted session before it starts another', async () => {
    await startQuickSquats(phone);
    await performReps(phone, 'squat', 1);
    await skipTime(15_000);
    await phone.launchApp('/quick-session');
    await pressControl('Push-up');
    await respondToConfirmation('Finish and start new');

    expect(phone.store.list('sessions')).toMatchObject([{ state: 'finished' }]);
  });

  test('discards a session that ends within 10 seconds', async () => {
    await startQuickSquats(phone);
    await performReps(phone, 'squat', 1);
    await pressControl('End');

    expect(await screen.findByText('Session discarded')).toBeOnTheScreen();
  });
});
