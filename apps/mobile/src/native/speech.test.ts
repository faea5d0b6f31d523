import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { activateAudioSession } from './audio-session';
import { createNativeSpeech } from './speech';

jest.mock('expo-speech');
jest.mock('./audio-session');

/** Follows the libraries: `stop()` ends the utterance, and `false` abandons the audio focus. */
function setUpSpeech(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const phone = { audioFocus: false, utterance: null };
  const observeAudioInterruptions = (focus) => (phone.audioFocus = focus);
  jest
    .mocked(activateAudioSession)
    .mockResolvedValue({ AudioManager: { observeAudioInterruptions } });
  jest.mocked(ExpoSpeech.getAvailableVoicesAsync).mockResolvedValue([]);
  jest.mocked(ExpoSpeech.speak).mockImplementation((_text, options) => (phone.utterance = options));
  jest.mocked(ExpoSpeech.stop).mockImplementation(async () => phone.utterance?.onStopped());

  const speech = createNativeSpeech();
  async function startSpeaking(text, options) {
    void speech.speak(text, options);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { phone, startSpeaking };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  it('ducks music during an utterance', async () => {
    const { phone, startSpeaking } = setUpSpeech('android');
    await startSpeaking('Next: squats');

    expect(phone.audioFocus).toBe('gainTransientMayDuck');
  });

  it('keeps music ducked when one utterance replaces another', async () => {
    const { phone, startSpeaking } = setUpSpeech('android');
    await startSpeaking('Rest');
    await startSpeaking('Next: squats');

    expect(phone.audioFocus).toBe('gainTransientMayDuck');
  });

  it.each(['onDone', 'onStopped', 'onError'])('restores music after %s', async (callbackName) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { phone, startSpeaking } = setUpSpeech('android');
    await startSpeaking('Rest');
    phone.utterance[callbackName]();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.audioFocus).toBe(false);
  });

  it('restores music when the engine reports no end', async () => {
    const { phone, startSpeaking } = setUpSpeech('android');
    await startSpeaking('Rest');
    await jest.advanceTimersByTimeAsync(30_000);

    expect(phone.audioFocus).toBe(false);
  });

  it('requests no audio focus when isMusicDucked is false', async () => {
    const { phone, startSpeaking } = setUpSpeech('android');
    await startSpeaking('3', { isMusicDucked: false });

    expect(phone.audioFocus).toBe(false);
  });
});

describe('on iOS', () => {
  it("ducks music through the system's speech session", async () => {
    const { phone, startSpeaking } = setUpSpeech('ios');
    await startSpeaking('Rest');

    expect(phone.utterance.useApplicationAudioSession).toBe(false);
  });

  it("mixes through the app's session when isMusicDucked is false", async () => {
    const { phone, startSpeaking } = setUpSpeech('ios');
    await startSpeaking('3', { isMusicDucked: false });

    expect(phone.utterance.useApplicationAudioSession).toBe(true);
  });
});
