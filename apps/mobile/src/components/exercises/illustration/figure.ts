import type { FigureAnimation } from './animation';
import { createEquipment } from './equipment';
import { createCapsule, createCircle, createPolyline, getMidpoint, type Capsule } from './geometry';
import type { Pose } from './pose';
import { computeSkeleton, type Skeleton } from './skeleton';
import { createSupportLines } from './supports';

/** The layers that move with the pose. */
export interface FigureLayers {
  farLimbs: Capsule[];
  equipment: Capsule[];
  body: Capsule[];
}

/** Keeps a crouching or lying figure from being drawn much larger than a standing one. */
const MIN_VIEW_BOX_SIZE = 80;
const VIEW_BOX_PADDING = 2;

function createLimbs({
  shoulder,
  elbow,
  wrist,
  hip,
  knee,
  ankle,
  toe,
}: Skeleton['near']): Capsule[] {
  'worklet';
  return [
    createCapsule(shoulder, elbow, 3.7, 2.9),
    createCapsule(elbow, wrist, 2.9, 2.2),
    createCapsule(hip, knee, 5.2, 3.8),
    createCapsule(knee, ankle, 3.8, 2.4),
    createCapsule(ankle, toe, 2.4, 2),
  ];
}

function createSideTorso({ pelvis, waist, chest }: Skeleton): Capsule[] {
  'worklet';
  return [createCapsule(pelvis, waist, 5.8, 5.3), createCapsule(waist, chest, 5.3, 5.9)];
}

function createFrontTorso({ pelvis, waist, chest, near, far }: Skeleton): Capsule[] {
  'worklet';
  const sternum = getMidpoint(waist, chest);
  return [
    createCapsule(near.shoulder, far.shoulder, 3.9),
    createCapsule(near.shoulder, waist, 3.7, 7),
    createCapsule(far.shoulder, waist, 3.7, 7),
    createCapsule(sternum, getMidpoint(near.shoulder, far.shoulder), 7, 3.9),
    createCapsule(waist, pelvis, 7, 7.4),
    createCapsule(waist, near.hip, 7, 5.2),
    createCapsule(waist, far.hip, 7, 5.2),
  ];
}

export function createFigureLayers(animation: FigureAnimation, pose: Pose): FigureLayers {
  'worklet';
  const skeleton = computeSkeleton(animation, pose);
  const equipment = createEquipment(animation, pose, skeleton);
  const headAndNearLimbs = [createCircle(skeleton.head, 5.7), ...createLimbs(skeleton.near)];
  const farLimbs = createLimbs(skeleton.far);
  return animation.view === 'front'
    ? {
        equipment,
        farLimbs: [],
        body: [...createFrontTorso(skeleton), ...headAndNearLimbs, ...farLimbs],
      }
    : { equipment, farLimbs, body: [...createSideTorso(skeleton), ...headAndNearLimbs] };
}

export function createScenery(animation: FigureAnimation): Capsule[] {
  const lines = [...(animation.scenery ?? []), ...createSupportLines(animation)];
  return lines.flatMap(({ points, radius }) => createPolyline(points, radius));
}

/** Returns a square SVG viewBox that is centered on the scenery and on the figure in all `poses`. */
export function computeViewBox(animation: FigureAnimation, poses: readonly Pose[]): string {
  const figureCapsules = poses
    .map((pose) => createFigureLayers(animation, pose))
    .flatMap(({ farLimbs, equipment, body }) => [...farLimbs, ...equipment, ...body]);
  const capsules = [...createScenery(animation), ...figureCapsules];
  const computeExtent = (axis: 0 | 1) => {
    const edges = capsules.flatMap(({ from, to, fromRadius, toRadius }) => [
      from[axis] - fromRadius,
      from[axis] + fromRadius,
      to[axis] - toRadius,
      to[axis] + toRadius,
    ]);
    const min = Math.min(...edges);
    const max = Math.max(...edges);
    return { center: (min + max) / 2, length: max - min };
  };
  const x = computeExtent(0);
  const y = computeExtent(1);
  const size = Math.max(MIN_VIEW_BOX_SIZE, x.length, y.length) + 2 * VIEW_BOX_PADDING;
  return [x.center - size / 2, -y.center - size / 2, size, size]
    .map((value) => value.toFixed(1))
    .join(' ');
}
