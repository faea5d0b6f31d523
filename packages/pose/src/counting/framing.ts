import { BODY_SIDES, getLandmark, type Joint } from '../landmarks/joints';
import type { PoseFrame } from '../landmarks/pose-frame';
import type { Body } from './body';
import type { ExerciseDefinition } from './definitions/exercise-definition';
import { STANDING } from './definitions/common';
import { estimatePixelsPerMetre } from './image-geometry';
import { meetsConditions, observeBody } from './observation';
import type { FramingStatus } from './types';

/** The extent that the frame must hold at the body's distance. */
const MIN_VIEW_SIZE_M = { wholeBody: 1.5, upperBody: 1 };
/** A status must last this long to be reported. */
const DEBOUNCE_MS = { ok: 200, problem: 500 };

/** The model extrapolates a joint that is outside the image, so its position shows the cause. */
function isOutsideImage({ landmarks }: PoseFrame, joint: Joint): boolean {
  return BODY_SIDES.every((side) => {
    const [x, y] = getLandmark(landmarks, joint, side);
    return x < 0 || x > 1 || y < 0 || y > 1;
  });
}

function findCroppingProblem(
  definition: ExerciseDefinition,
  frame: PoseFrame,
): FramingStatus | null {
  const needsLegs = definition.requiredJoints.includes('knee');
  const needsArms = definition.requiredJoints.includes('elbow');
  const areFeetCropped = needsLegs && isOutsideImage(frame, 'ankle');
  const areHandsCropped = needsArms && isOutsideImage(frame, 'wrist');
  const isBodyCropped = definition.requiredJoints.some((joint) => isOutsideImage(frame, joint));
  if (!areFeetCropped && !areHandsCropped && !isBodyCropped) return null;

  const viewSizeM =
    (definition.isOnFloor ? frame.width : frame.height) / estimatePixelsPerMetre(frame);
  const needsWholeBody = needsLegs || definition.isOnFloor;
  if (viewSizeM < MIN_VIEW_SIZE_M[needsWholeBody ? 'wholeBody' : 'upperBody']) return 'too-close';
  if (areFeetCropped) return 'feet-out-of-view';
  return areHandsCropped ? 'hands-out-of-view' : 'step-into-view';
}

/** Names what the user should change in `frame` for `definition`. It holds no state. */
export function checkFraming(
  definition: ExerciseDefinition,
  frame: PoseFrame,
  body: Body | null,
): FramingStatus {
  if (body === null) return 'step-into-view';
  const observation = observeBody(body, definition.requiredJoints);
  if (
    definition.isOnFloor &&
    observation !== null &&
    meetsConditions(STANDING, observation, 'both')
  ) {
    return 'get-on-floor';
  }
  return findCroppingProblem(definition, frame) ?? (observation === null ? 'step-into-view' : 'ok');
}

/** Returns a function that passes on the first status at once and later ones when they persist. */
export function createFramingDebouncer() {
  let reportedStatus: FramingStatus | null = null;
  let lastAgreementMs = 0;

  return function debounceFraming(status: FramingStatus, timestampMs: number): FramingStatus {
    const delayMs = status === 'ok' ? DEBOUNCE_MS.ok : DEBOUNCE_MS.problem;
    if (reportedStatus === null || Math.abs(timestampMs - lastAgreementMs) >= delayMs) {
      reportedStatus = status;
    }
    if (status === reportedStatus) lastAgreementMs = timestampMs;
    return reportedStatus;
  };
}
