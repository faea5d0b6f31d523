import type { SessionAction } from '@fitness/domain/session-engine';
import type { PoseFrame } from '@fitness/pose/landmarks';
import type { JudgedRep } from '@fitness/pose/standards';

/** `frame` is the current frame, which can be seconds later than `rep`. */
export function createCameraRepAction(rep: JudgedRep, frame: PoseFrame): SessionAction {
  const { depth, durationMs, invalidReason } = rep;
  return {
    type: 'cameraRep',
    depth,
    durationMs,
    ageMs: frame.timestampMs - rep.timestampMs,
    isValid: invalidReason === null,
    ...(invalidReason !== null && { invalidReason }),
  };
}
