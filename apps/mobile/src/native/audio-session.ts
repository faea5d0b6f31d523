export type AudioLibrary = Awaited<ReturnType<typeof activateAudioSession>>;

/**
 * Loads the audio library and activates the iOS audio session. The `playback` category sounds with
 * the ring switch off and behind a locked screen; `mixWithOthers` leaves the user's music playing.
 * Android mixes as long as the app requests no audio focus.
 */
export async function activateAudioSession() {
  const audioLibrary = await import('react-native-audio-api');
  audioLibrary.AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  await audioLibrary.AudioManager.setAudioSessionActivity(true);
  return audioLibrary;
}
