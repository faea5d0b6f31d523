import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createRandomSource } from '../../dev/pose-generator';
import { buildSession } from '../factories';
import { pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { changePhoneClock, sleepPhone } from './time';

type Phone = Awaited<ReturnType<typeof createSignedInPhone>>;

const COMPETITION_ID = '00000000-0000-4000-8000-0000000000c1';
const COUNTDOWN_MS = 3000;

beforeEach(() => {
  jest.spyOn(Math, 'random').mockImplementation(createRandomSource(1));
});

async function finishCountdown(): Promise<void> {
  await advanceTime(COUNTDOWN_MS);
  await advanceTime(300);
}

async function pressStart(): Promise<void> {
  await advanceTime(700);
  await pressControl('Start');
  await finishCountdown();
}

async function startRound(query = 'gameMode=hands', existingPhone?: Phone): Promise<Phone> {
  const phone = existingPhone ?? (await createSignedInPhone());
  await phone.launchApp(`/bubble?${query}`);
  await pressStart();
  return phone;
}

/** The back button needs a screen to go back to. */
async function startRoundFromHome(): Promise<Phone> {
  const phone = await createSignedInPhone();
  await phone.launchApp('/');
  await pressControl('Bubbles');
  await pressControl('Play');
  await pressStart();
  return phone;
}

async function skipTime(durationSec: number): Promise<void> {
  sleepPhone((durationSec - 1) * 1000);
  await advanceTime(1000);
}

function popBubble({ fakes }: Phone, limb: 'hand' | 'foot' = 'hand'): void {
  const [bubble] = screen.getAllByLabelText(limb === 'hand' ? 'Hand bubble' : 'Foot bubble');
  const { left, top, width, height } = bubble!.props.style;
  act(() => fakes.camera.reachTo(limb, { x: left + width / 2, y: top + height / 2 }));
}

describe('before a round', () => {
  it('starts the chosen game by itself once the player is in position', async () => {
    await (await createSignedInPhone()).launchApp('/bubble');
    await pressControl(/^Full body/, 'radio');
    await pressControl('Play');
    await advanceTime(700);
    await advanceTime(3000);
    await finishCountdown();
    expect(screen.getByLabelText('Foot bubble')).toBeOnTheScreen();
  });

  it('explains that the game needs the camera when it is denied', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.camera.setPermission('denied');
    await phone.launchApp('/bubble?gameMode=hands');
    await pressControl('Open Settings');
    expect(screen.getByText('Bubbles need the camera')).toBeOnTheScreen();
    expect(phone.fakes.device.getOpenSettingsCount()).toBe(1);
  });
});

describe('during a round', () => {
  it.each(['hand', 'foot'] as const)('scores a point for a bubble that a %s pops', async (limb) => {
    popBubble(await startRound('gameMode=full-body'), limb);
    expect(screen.getByLabelText('Score: 1')).toBeOnTheScreen();
  });

  it('plays a sound for a pop', async () => {
    const phone = await startRound();
    popBubble(phone);
    expect(phone.fakes.audio.getSoundNames().at(-1)).toBe('pop');
  });

  it('plays a haptic effect for a pop', async () => {
    const phone = await startRound();
    const earlierEffectCount = phone.fakes.haptics.getPlayedEffects().length;
    popBubble(phone);
    expect(phone.fakes.haptics.getPlayedEffects().slice(earlierEffectCount)).toEqual(['light']);
  });

  it.each([-3_600_000, 3_600_000])('ignores a clock change of %i ms', async (deltaMs) => {
    const { store } = await startRound();
    await skipTime(20);
    changePhoneClock(deltaMs);
    await skipTime(39);
    expect(store.list('sessions')).toEqual([]);

    await skipTime(1);
    const [{ startedAt, endedAt }] = store.list('sessions');
    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(60_000);
  });

  it('keeps the screen awake', async () => {
    expect((await startRound()).fakes.device.isScreenKeptAwake()).toBe(true);
  });

  it('asks a player who has left to step into view', async () => {
    const { fakes } = await startRound();
    act(() => fakes.camera.leaveView());
    expect(screen.getByText('Step into view')).toBeOnTheScreen();
  });

  it('shows the personal best of the game mode', async () => {
    const phone = await createSignedInPhone();
    phone.store.save('sessions', buildSession({ kind: 'bubble', gameMode: 'hands', score: 41 }));
    phone.store.save(
      'sessions',
      buildSession({ kind: 'bubble', gameMode: 'full-body', score: 50 }),
    );
    await startRound('gameMode=hands', phone);
    expect(screen.getByText('Best 41')).toBeOnTheScreen();
  });

  it('stops the clock while the app is in the background', async () => {
    const { fakes } = await startRound();
    await skipTime(20);
    act(() => fakes.lifecycle.setForeground(false));
    await skipTime(300);
    act(() => fakes.lifecycle.setForeground(true));
    await pressControl('Resume');
    await finishCountdown();
    expect(screen.getByLabelText('Time: 0:40')).toBeOnTheScreen();
  });

  it('pauses when the camera fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { fakes } = await startRound();
    act(() => fakes.camera.fail());
    await skipTime(300);
    await pressControl('Retry');
    expect(screen.getByLabelText('Time left: 1:00')).toBeOnTheScreen();
  });

  it('continues when the player cancels the back button', async () => {
    await startRoundFromHome();
    act(() => router.back());
    await respondToConfirmation('Keep going');
    expect(screen.getByLabelText('Score: 0')).toBeOnTheScreen();
  });
});

describe('after a round', () => {
  it('saves the score of a competition attempt after 60 seconds', async () => {
    const phone = await startRound(`gameMode=full-body&competitionId=${COMPETITION_ID}`);
    popBubble(phone);
    await skipTime(60);
    expect(phone.store.list('sessions')).toMatchObject([
      { kind: 'bubble', state: 'finished', score: 1, activeSec: 60, competitionId: COMPETITION_ID },
    ]);
  });

  it('saves the session when the player confirms the back button', async () => {
    const { store } = await startRoundFromHome();
    await skipTime(15);
    act(() => router.back());
    await respondToConfirmation('End session');
    expect(store.list('sessions')).toMatchObject([{ state: 'finished', activeSec: 15 }]);
  });
});

describe('after the app was killed', () => {
  async function interruptRound(url: string): Promise<Phone> {
    const phone = await startRound();
    popBubble(phone);
    await skipTime(20);
    await phone.launchApp(url);
    return phone;
  }

  it('resumes from Home with the same score and time', async () => {
    await interruptRound('/');
    await skipTime(300);
    await pressControl('Resume');
    expect(screen.getByLabelText('Score: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time left: 0:40')).toBeOnTheScreen();
  });

  it('finishes from Home', async () => {
    const { store } = await interruptRound('/');
    await pressControl('Finish');
    expect(store.list('sessions')).toMatchObject([{ score: 1, activeSec: 20 }]);
  });

  it('saves the interrupted round when another game is started', async () => {
    const { store } = await interruptRound('/bubble?gameMode=full-body');
    expect(store.list('sessions')).toMatchObject([{ gameMode: 'hands', score: 1 }]);
  });
});
