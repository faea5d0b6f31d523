import type { PoseFrame } from '@fitness/pose/landmarks';
import { createPoseTracker, startTracking } from '@fitness/pose/pipeline';

import { loadNodeModels, type NodeModels } from './node-models';
import { probeVideo, readImages } from './read-video';

const PROGRESS_INTERVAL_MS = 5000;

let modelsPromise: Promise<NodeModels> | undefined;

/** Runs the app's pose pipeline on each frame of a video file. */
export async function traceVideo(
  filePath: string,
  onProgress: (positionSec: number, durationSec: number | undefined) => void,
): Promise<PoseFrame[]> {
  const video = await probeVideo(filePath);
  const models = await (modelsPromise ??= loadNodeModels());
  const tracker = createPoseTracker();
  const frames: PoseFrame[] = [];
  for await (const image of readImages(video)) {
    if (image.timestampMs % PROGRESS_INTERVAL_MS === 0) {
      onProgress(image.timestampMs / 1000, video.durationSec);
    }
    let step = startTracking(tracker, image);
    while ('modelName' in step) step = step.resume(await models[step.modelName].run(step.inputs));
    frames.push(step);
  }
  return frames;
}
