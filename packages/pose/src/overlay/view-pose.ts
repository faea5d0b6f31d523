import { LANDMARK_COUNT, MIN_VISIBILITY, type PoseFrame } from '../landmarks/pose-frame';
import { applyTransform, createPreviewTransform, type Point, type Size } from './frame-transform';
import { createSmoothingFilter, smoothSamples } from './smoothing';

/** A body's typical size as a fraction of the frame; it sets how strongly jitter is smoothed. */
const BODY_SIZE = 0.6;

/** Each landmark's position in the camera view, or null if the landmark is not visible. */
export type ViewPose = readonly (Point | null)[];

type PoseProjector = (frame: PoseFrame, viewSize: Size) => ViewPose;

/** Creates a function that smooths consecutive frames and lines them up with the preview. */
export function createPoseProjector(): PoseProjector {
  const samples = new Array<number>(LANDMARK_COUNT * 2).fill(0);
  const filter = createSmoothingFilter(samples.length);

  return (frame, viewSize) => {
    const { landmarks, timestampMs } = frame;
    if (landmarks === null) return [];

    landmarks.forEach((landmark, index) => {
      samples[index * 2] = landmark[0];
      samples[index * 2 + 1] = landmark[1];
    });
    const values = smoothSamples(filter, samples, timestampMs, BODY_SIZE);
    const transform = createPreviewTransform(frame, viewSize);
    return landmarks.map((landmark, index) =>
      landmark[3] < MIN_VISIBILITY
        ? null
        : applyTransform(transform, values[index * 2]!, values[index * 2 + 1]!),
    );
  };
}
