export type SoundName = 'beat' | 'accent' | 'countdown' | 'start' | 'pop';

/** A sine wave whose frequency changes linearly and whose amplitude decays to zero. */
interface Tone {
  startFrequencyHz: number;
  endFrequencyHz: number;
  durationSec: number;
  amplitude: number;
}

const ATTACK_SEC = 0.002;

const TONES: Record<SoundName, Tone> = {
  beat: { startFrequencyHz: 900, endFrequencyHz: 900, durationSec: 0.05, amplitude: 0.55 },
  accent: { startFrequencyHz: 1400, endFrequencyHz: 1400, durationSec: 0.06, amplitude: 0.85 },
  countdown: { startFrequencyHz: 660, endFrequencyHz: 660, durationSec: 0.18, amplitude: 0.7 },
  start: { startFrequencyHz: 1320, endFrequencyHz: 1320, durationSec: 0.5, amplitude: 0.8 },
  pop: { startFrequencyHz: 400, endFrequencyHz: 1600, durationSec: 0.09, amplitude: 0.9 },
};

/** Returns the mono PCM samples of a sound, each from -1 to 1. */
export function synthesizeSound(
  soundName: SoundName,
  sampleRateHz: number,
): Float32Array<ArrayBuffer> {
  const { startFrequencyHz, endFrequencyHz, durationSec, amplitude } = TONES[soundName];
  const sweepHzPerSec = (endFrequencyHz - startFrequencyHz) / durationSec;
  return Float32Array.from({ length: Math.round(durationSec * sampleRateHz) }, (_, index) => {
    const timeSec = index / sampleRateHz;
    const cycleCount = timeSec * (startFrequencyHz + (sweepHzPerSec * timeSec) / 2);
    const envelope = Math.min(1, timeSec / ATTACK_SEC) * (1 - timeSec / durationSec) ** 2;
    return amplitude * envelope * Math.sin(2 * Math.PI * cycleCount);
  });
}
