import type { PoseFrame } from '@fitness/pose/landmarks';
import { getUprightSize } from '@fitness/pose/overlay';
import { createPoseTracker, type PoseTracker, startTracking } from '@fitness/pose/pipeline';
import type { Frame } from 'react-native-vision-camera';
import type { Resizer } from 'react-native-vision-camera-resizer';
import { createSynchronizable, scheduleOnRN, type Synchronizable } from 'react-native-worklets';

import type { PoseModels } from './pose-models';

export interface FrameResources {
  models: PoseModels;
  resizer: Resizer;
  /** Locked while a frame is processed, so setting it to false waits until `resizer` is unused. */
  isOpen: Synchronizable<boolean>;
}

interface FrameProcessorOptions {
  resources: FrameResources;
  minIntervalMs: number;
  msPerTimestampUnit: number;
  onResult: (poseFrame: PoseFrame) => void;
  onError: (message: string) => void;
}

interface FrameThreadState {
  tracker: PoseTracker;
  lastTimestampMs: number;
}

declare global {
  /** Exists only on the frame thread's runtime, where it persists across frame callbacks. */
  var frameThreadState: FrameThreadState | undefined;
}

function estimatePose(
  { models, resizer }: FrameResources,
  tracker: PoseTracker,
  frame: Frame,
  timestampMs: number,
): PoseFrame {
  'worklet';
  const resizedFrame = resizer.resize(frame);
  try {
    let step = startTracking(tracker, {
      pixels: resizedFrame.getPixelBuffer(),
      // Resizer 5.2.1 rotates a sideways frame in the wrong direction: its shaders turn 'right'
      // clockwise, where `Frame.orientation` asks for anticlockwise. Check this on every upgrade.
      isUpsideDown: frame.orientation === 'left' || frame.orientation === 'right',
      frameSize: getUprightSize(frame, frame.orientation),
      timestampMs,
    });
    while ('modelName' in step) step = step.resume(models[step.modelName].runSync(step.inputs));
    return step;
  } finally {
    resizedFrame.dispose();
  }
}

/** Creates the worklet that turns camera frames into poses on the frame thread. */
export function createFrameProcessor(options: FrameProcessorOptions): (frame: Frame) => void {
  const { resources, minIntervalMs, msPerTimestampUnit, onResult, onError } = options;
  const isResultPending = createSynchronizable(false);

  const deliverResult = (poseFrame: PoseFrame) => {
    isResultPending.setBlocking(false);
    onResult(poseFrame);
  };

  const processFrame = (frame: Frame) => {
    'worklet';
    globalThis.frameThreadState ??= { tracker: createPoseTracker(), lastTimestampMs: -Infinity };
    const state = globalThis.frameThreadState;
    const timestampMs = frame.timestamp * msPerTimestampUnit;
    if (Math.abs(timestampMs - state.lastTimestampMs) < minIntervalMs) return;
    state.lastTimestampMs = timestampMs;

    const poseFrame = estimatePose(resources, state.tracker, frame, timestampMs);
    // While the JavaScript thread is busy, results are dropped instead of queued.
    if (isResultPending.getBlocking()) return;
    isResultPending.setBlocking(true);
    scheduleOnRN(deliverResult, poseFrame);
  };

  return (frame) => {
    'worklet';
    const { isOpen } = resources;
    isOpen.lock();
    try {
      if (isOpen.getBlocking()) processFrame(frame);
    } catch (error) {
      isOpen.setBlocking(false);
      scheduleOnRN(onError, String(error));
    } finally {
      isOpen.unlock();
      frame.dispose();
    }
  };
}
