import type { FigureAnimation, Point } from './animation';
import {
  addPoints,
  computeAngle,
  createCapsule,
  createCircle,
  createPolyline,
  getMidpoint,
  movePoint,
  type Capsule,
} from './geometry';
import type { Pose } from './pose';
import type { ArmJoints, Skeleton } from './skeleton';

const CURVE_SEGMENT_COUNT = 16;
const PAD_RADIUS = 4.2;

function createCrossbar(center: Point, angle: number, halfLength: number, radius: number): Capsule {
  'worklet';
  return createCapsule(
    movePoint(center, angle, -halfLength),
    movePoint(center, angle, halfLength),
    radius,
  );
}

/** Samples `getPoint` over fractions from 0 to 1. */
function createCurve(getPoint: (fraction: number) => Point, radius: number): Capsule[] {
  'worklet';
  const points = Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) =>
    getPoint(index / CURVE_SEGMENT_COUNT),
  );
  return createPolyline(points, radius);
}

function createDumbbell({ elbow, wrist }: ArmJoints): Capsule[] {
  'worklet';
  const forearmAngle = computeAngle(elbow, wrist);
  const createPlate = (distance: number) =>
    createCrossbar(movePoint(wrist, forearmAngle + 90, distance), forearmAngle, 2.3, 2.1);
  return [createCrossbar(wrist, forearmAngle + 90, 5, 1.2), createPlate(-5.3), createPlate(5.3)];
}

function createKettlebell(wrist: Point, angle: number): Capsule[] {
  'worklet';
  const bell = movePoint(wrist, angle, 8.6);
  const handlePoints = [
    movePoint(bell, angle + 90, 3),
    movePoint(wrist, angle + 90, 3.4),
    movePoint(wrist, angle - 90, 3.4),
    movePoint(bell, angle - 90, 3),
  ];
  return [createCircle(bell, 5.4), ...createPolyline(handlePoints, 0.9)];
}

/** A barbell from the side is its nearest plate. */
function createBarbellPlate(center: Point): Capsule[] {
  'worklet';
  return createCurve((fraction) => movePoint(center, fraction * 360, 5.4), 3.6);
}

function createBarbellFromFront(center: Point): Capsule[] {
  'worklet';
  const createPlate = (x: number, halfHeight: number) =>
    createCrossbar(addPoints(center, [x, 0]), 0, halfHeight, 1.7);
  return [
    createCrossbar(center, 90, 36, 1),
    createPlate(-27, 7),
    createPlate(27, 7),
    createPlate(-31, 4.5),
    createPlate(31, 4.5),
  ];
}

function createRope({ near, far }: Skeleton, ropeHeight: number): Capsule[] {
  'worklet';
  const center = getMidpoint(near.wrist, far.wrist);
  const halfWidth = near.wrist[0] - center[0];
  return createCurve(
    (fraction) =>
      addPoints(center, [
        halfWidth * Math.cos(fraction * Math.PI),
        ropeHeight * Math.sin(fraction * Math.PI),
      ]),
    0.8,
  );
}

function createHeldEquipment(
  animation: FigureAnimation,
  pose: Pose,
  skeleton: Skeleton,
): Capsule[] {
  'worklet';
  const { near, far } = skeleton;
  const handCenter = getMidpoint(near.wrist, far.wrist);
  const isFrontView = animation.view === 'front';
  switch (animation.equipment) {
    case 'dumbbell':
      return createDumbbell(near);
    case 'dumbbells':
      return [...createDumbbell(near), ...createDumbbell(far)];
    case 'kettlebell':
      return createKettlebell(near.wrist, pose.arm[1]);
    case 'kettlebell-at-chest':
      return createKettlebell(near.wrist, 35);
    case 'kettlebells':
      return [...createKettlebell(near.wrist, 0), ...createKettlebell(far.wrist, 0)];
    case 'barbell':
      return isFrontView ? createBarbellFromFront(handCenter) : createBarbellPlate(near.wrist);
    case 'landmine': {
      const barAngle = computeAngle(near.wrist, animation.cableOrigins?.[0] ?? near.ankle);
      return [createCrossbar(movePoint(near.wrist, barAngle, 8), barAngle + 90, 6.5, 2)];
    }
    case 'plate':
      return createCurve((fraction) => movePoint(near.wrist, fraction * 360, 3.8), 2.4);
    case 'bar':
      return [createCrossbar(handCenter, 90, 29, 1.3)];
    case 'band':
      return [createCapsule(near.wrist, far.wrist, 1.1)];
    case 'rope':
      return createRope(skeleton, pose.ropeHeight);
    case 'foot-plate':
      return [
        createCrossbar(
          movePoint(getMidpoint(near.ankle, near.toe), pose.leg[2] - 90, 4.4),
          pose.leg[2],
          11,
          2,
        ),
      ];
    case 'ankle-pad':
      return [createCircle(movePoint(near.ankle, pose.leg[1] - 115, 6.4), 3.8)];
    case undefined:
      return [];
  }
}

function createCables(animation: FigureAnimation, { near, far }: Skeleton): Capsule[] {
  'worklet';
  const { cableOrigins = [], cableJoint = 'wrist', cableRadius = 0.7 } = animation;
  const ends =
    animation.equipment === 'bar'
      ? [getMidpoint(near.wrist, far.wrist)]
      : [near[cableJoint], far[cableJoint]];
  return cableOrigins.flatMap((origin, index) => {
    const end = ends[index] ?? origin;
    return [createCapsule(origin, end, cableRadius), createCircle(end, 2)];
  });
}

function createPads({ pad, view }: FigureAnimation, { near, far }: Skeleton): Capsule[] {
  'worklet';
  if (pad === undefined) return [];
  const { joint, offset } = pad;
  const nearPad = createCircle(addPoints(near[joint], offset), PAD_RADIUS);
  if (view !== 'front') return [nearPad];
  return [nearPad, createCircle(addPoints(far[joint], [-offset[0], offset[1]]), PAD_RADIUS)];
}

/** Returns the equipment that moves with the figure. */
export function createEquipment(
  animation: FigureAnimation,
  pose: Pose,
  skeleton: Skeleton,
): Capsule[] {
  'worklet';
  return [
    ...createHeldEquipment(animation, pose, skeleton),
    ...createCables(animation, skeleton),
    ...createPads(animation, skeleton),
  ];
}
