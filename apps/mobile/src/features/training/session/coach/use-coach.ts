import { useEffect, useEffectEvent, useState } from 'react';

import type { FramingStatus } from '@fitness/pose/counting';

import { FRAMING_TEXTS, useSoundSettings } from '@/components/hud';
import { useProfile } from '@/data/hooks';
import type { SessionRunner, ViewChange } from '@/features/training/session/session-runner';
import { HINT_TEXTS } from '@/features/training/session/session-text';
import { useServices } from '@/services/services-context';
import { getCue } from './cues';
import { createPaceMonitor } from './pace-monitor';
import { createSpeaker, type SpokenCue } from './speaker';
import { useExpiringNotice } from './use-expiring-notice';

/** A framing problem is spoken once it has lasted this long. */
const FRAMING_SPEECH_DELAY_MS = 2500;

export type Coach = ReturnType<typeof useCoach>;

/** Speaks, beeps and vibrates as the session changes, and holds the hint that is on screen. */
export function useCoach(runner: SessionRunner) {
  const { audio, haptics, speech } = useServices();
  const { isVoiceEnabled, isMetronomeEnabled } = useSoundSettings();
  const { weightUnit } = useProfile();
  const [speakCue] = useState(() => createSpeaker(speech));
  const [checkPace] = useState(createPaceMonitor);
  const [hint, setHint] = useExpiringNotice<{ text: string }>();

  function offerCue(cue: SpokenCue): void {
    if (isVoiceEnabled) speakCue(cue);
  }

  function showHint(hintName: keyof typeof HINT_TEXTS): void {
    setHint({ text: HINT_TEXTS[hintName] });
    offerCue({ text: HINT_TEXTS[hintName], kind: 'hint' });
  }

  const handleViewChange = useEffectEvent((change: ViewChange) => {
    const cue = getCue(change, weightUnit);
    if (cue?.speech) offerCue(cue.speech);
    if (cue?.sound) audio.playSound(cue.sound);
    if (cue?.haptic) haptics.play(cue.haptic);

    const deviation = checkPace(change, runner.getTimestampMs());
    // A competitor sets their own pace.
    if (deviation && isMetronomeEnabled && runner.plan.competitionId === null) showHint(deviation);
  });
  useEffect(() => runner.subscribe((change) => handleViewChange(change)), [runner]);

  useEffect(() => {
    if (!isVoiceEnabled) speech.stop();
  }, [isVoiceEnabled, speech]);

  return { hintText: hint?.text ?? null, showHint, offerCue };
}

/** Speaks a framing problem that persists, for a user who cannot see the screen. */
export function useFramingSpeech(
  framing: FramingStatus | null,
  offerCue: (cue: SpokenCue) => void,
): void {
  const speakProblem = useEffectEvent((text: string) => offerCue({ text, kind: 'hint' }));
  useEffect(() => {
    if (framing === null || framing === 'ok') return;
    const timer = setTimeout(() => speakProblem(FRAMING_TEXTS[framing]), FRAMING_SPEECH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [framing]);
}
