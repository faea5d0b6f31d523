import type { FormCue } from '@fitness/pose/counting';
import type { InvalidReason } from '@fitness/pose/standards';

import type { SkeletonHighlight } from '@/components/camera';
import { HINT_TEXTS } from '@/features/training/session/session-text';
import { useServices } from '@/services/services-context';
import type { SpokenCue } from './speaker';
import { useExpiringNotice } from './use-expiring-notice';

interface InvalidRepNotice {
  /** What to do in the next rep. */
  text: string;
  highlight?: SkeletonHighlight;
}

const REASON_NOTICES: Record<InvalidReason, InvalidRepNotice> = {
  'hips-above-knees': {
    text: 'Hips down to your knees',
    highlight: { bodyParts: ['thigh'], guideJoint: 'Knee' },
  },
  'not-upright': { text: 'Stand all the way up', highlight: { bodyParts: ['torso', 'thigh'] } },
  'chest-too-high': {
    text: 'Chest down to your elbows',
    highlight: { bodyParts: ['arm'], guideJoint: 'Elbow' },
  },
  'arms-bent': { text: 'Straighten your arms', highlight: { bodyParts: ['arm'] } },
  'body-bent': { text: 'Keep your body straight', highlight: { bodyParts: ['torso', 'thigh'] } },
  'knees-down': { text: 'Knees off the floor', highlight: { bodyParts: ['thigh', 'shin'] } },
  'body-not-lifted': { text: 'Pull your body up', highlight: { bodyParts: ['torso'] } },
  'chin-below-bar': {
    text: 'Chin up to the bar',
    highlight: { bodyParts: ['arm'], guideJoint: 'Wrist' },
  },
  'back-knee-too-high': {
    text: 'Back knee to the floor',
    highlight: { bodyParts: ['thigh', 'shin'] },
  },
  'torso-too-low': { text: 'Sit all the way up', highlight: { bodyParts: ['torso'] } },
  'shoulders-off-floor': { text: 'Shoulders back down', highlight: { bodyParts: ['torso'] } },
  'no-plank': { text: 'Down to a full plank', highlight: { bodyParts: ['thigh', 'shin'] } },
  'hands-too-low': { text: 'Hands over your head', highlight: { bodyParts: ['arm'] } },
  'feet-too-close': { text: 'Jump your feet wider', highlight: { bodyParts: ['thigh', 'shin'] } },
  'not-closed': { text: 'Hands down, feet together', highlight: { bodyParts: ['arm', 'shin'] } },
};

export type InvalidRepFeedback = ReturnType<typeof useInvalidRep>;

/** Shows and speaks "No rep" for a rep that an attempt does not count. */
export function useInvalidRep(offerCue: (cue: SpokenCue) => void) {
  const { haptics } = useServices();
  const [notice, setNotice] = useExpiringNotice<InvalidRepNotice>();

  function showNotice(nextNotice: InvalidRepNotice): void {
    // A copy, so that the same reason twice in a row restarts the timer.
    setNotice({ ...nextNotice });
    offerCue({ text: `No rep. ${nextNotice.text}`, kind: 'instruction' });
    haptics.play('warning');
  }

  return {
    notice,
    /** Null, for a valid rep, removes the notice. */
    showVerdict: (reason: InvalidReason | null) =>
      reason === null ? setNotice(null) : showNotice(REASON_NOTICES[reason]),
    /** For a movement that was too short for the counter. */
    showPartialRep: (cue: FormCue) => showNotice({ text: HINT_TEXTS[cue] }),
  };
}
