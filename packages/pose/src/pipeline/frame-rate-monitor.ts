import type { PoseFrame } from '../landmarks/pose-frame';

const MIN_FRAMES_PER_SEC = 15;
const WINDOW_MS = 5000;
/** A longer interval is an interruption of the camera, and says nothing of the model's speed. */
const MAX_FRAME_INTERVAL_MS = 1000;

/**
 * Creates a function that takes consecutive frames, and returns true for the one that ends 5 s of
 * tracking under 15 fps. A frame without a pose restarts the window, since it ran the detector.
 */
export function createFrameRateMonitor(): (frame: PoseFrame) => boolean {
  let windowStartMs = 0;
  let lastTimestampMs = -Infinity;
  let frameCount = 0;

  return ({ timestampMs, landmarks }) => {
    const isContinuous =
      landmarks !== null && Math.abs(timestampMs - lastTimestampMs) <= MAX_FRAME_INTERVAL_MS;
    const durationMs = timestampMs - windowStartMs;
    lastTimestampMs = timestampMs;
    frameCount += 1;
    if (isContinuous && durationMs < WINDOW_MS) return false;

    const isSlow =
      isContinuous && Math.round((frameCount * 1000) / durationMs) < MIN_FRAMES_PER_SEC;
    windowStartMs = timestampMs;
    frameCount = 0;
    return isSlow;
  };
}
