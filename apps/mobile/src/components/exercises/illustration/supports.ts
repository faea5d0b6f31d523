import type { FigureAnimation, Point, SceneryLine, Support } from './animation';
import { addPoints, computeAngle, getMidpoint, movePoint } from './geometry';
import { createPose, getStillPose } from './pose';
import { computeSkeleton, type Skeleton } from './skeleton';

const PAD_RADIUS = 2.4;
const FRAME_RADIUS = 1.5;
/** From the spine to the center of a pad that the torso rests on. */
const TORSO_PAD_DISTANCE = 8.2;
const MIN_SEAT_HEIGHT = 20;
const MIN_WEIGHT_STACK_HEIGHT = 48;

/** The still skeleton, and the extent of the figure over all keyframes. */
interface Layout {
  animation: FigureAnimation;
  skeleton: Skeleton;
  minX: number;
  maxX: number;
  floorY: number;
}

export function createLine(radius: number, ...points: Point[]): SceneryLine {
  return { radius, points };
}

function computeLayout(animation: FigureAnimation): Layout {
  const skeleton = computeSkeleton(animation, getStillPose(animation));
  const joints = animation.keyframes
    .map((keyframe) => computeSkeleton(animation, createPose(keyframe)))
    .flatMap(({ head, pelvis, near, far }) => [
      head,
      addPoints(pelvis, [0, -3]),
      ...[near, far].flatMap(({ elbow, wrist, knee, ankle, toe }) => [
        elbow,
        wrist,
        knee,
        ankle,
        toe,
      ]),
    ]);
  const xValues = joints.map(([x]) => x);
  const seatBaseY = animation.supports?.includes('seat')
    ? skeleton.pelvis[1] - MIN_SEAT_HEIGHT
    : Infinity;
  const floorY = Math.min(seatBaseY, ...joints.map(([, y]) => y - 3.4));
  return { animation, skeleton, minX: Math.min(...xValues), maxX: Math.max(...xValues), floorY };
}

function createPadOnPost(from: Point, to: Point, floorY: number): SceneryLine[] {
  const center = getMidpoint(from, to);
  return [createLine(PAD_RADIUS, from, to), createLine(FRAME_RADIUS, center, [center[0], floorY])];
}

/** `side` is 1 for a pad behind the torso, and -1 for one in front of it. */
function createTorsoPad({ skeleton, floorY }: Layout, side: 1 | -1): SceneryLine[] {
  const { pelvis, chest } = skeleton;
  const angle = computeAngle(pelvis, chest);
  const origin = movePoint(pelvis, angle + side * 90, TORSO_PAD_DISTANCE);
  const [start, end] = side === 1 ? [0, 42] : [8, 26];
  return createPadOnPost(movePoint(origin, angle, start), movePoint(origin, angle, end), floorY);
}

function createBox([x, y]: Point, floorY: number): SceneryLine[] {
  return [
    createLine(FRAME_RADIUS, [x - 9, floorY], [x - 9, y - 4], [x + 9, y - 4], [x + 9, floorY]),
  ];
}

/** A frame beside the figure, with an arm to `origin` and a stack of plates at its base. */
function createWeightStack({ skeleton, minX, maxX, floorY }: Layout, origin: Point): SceneryLine[] {
  const x =
    origin[0] >= skeleton.pelvis[0] ? Math.max(origin[0], maxX + 9) : Math.min(origin[0], minX - 9);
  const topY = Math.max(origin[1], floorY + MIN_WEIGHT_STACK_HEIGHT);
  return [
    createLine(FRAME_RADIUS, origin, [x, origin[1]]),
    createLine(FRAME_RADIUS, [x, topY], [x, floorY]),
    ...[2, 7, 12, 17].map((height) =>
      createLine(1.9, [x - 4, floorY + height], [x + 4, floorY + height]),
    ),
  ];
}

const LINE_BUILDERS: Record<Support, (layout: Layout) => SceneryLine[]> = {
  floor: ({ minX, maxX, floorY }) => [createLine(1, [minX - 6, floorY], [maxX + 6, floorY])],
  seat: ({ skeleton: { pelvis }, floorY }) =>
    createPadOnPost(addPoints(pelvis, [-9, -8]), addPoints(pelvis, [9, -8]), floorY),
  backrest: (layout) => createTorsoPad(layout, 1),
  'chest-pad': (layout) => createTorsoPad(layout, -1),
  'arm-pad': ({ skeleton: { near }, floorY }) =>
    createPadOnPost(addPoints(near.elbow, [-7, 0]), addPoints(near.elbow, [2, -7]), floorY),
  'hand-wall': ({ skeleton: { near }, floorY }) => [
    createLine(FRAME_RADIUS, [near.wrist[0] + 3.5, floorY], [near.wrist[0] + 3.5, floorY + 84]),
  ],
  'hand-box': ({ skeleton, floorY }) => createBox(skeleton.near.wrist, floorY),
  'foot-box': ({ skeleton, floorY }) => createBox(skeleton.near.toe, floorY),
  'hand-rail': ({ skeleton: { near }, floorY }) => [
    createLine(FRAME_RADIUS, addPoints(near.wrist, [-14, -2]), addPoints(near.wrist, [18, -2]), [
      near.wrist[0] + 18,
      floorY - 4,
    ]),
  ],
  'barbell-rails': ({ animation, skeleton, floorY }) =>
    (animation.view === 'front' ? [-22, 22] : [skeleton.near.wrist[0]]).map((x) =>
      createLine(
        FRAME_RADIUS,
        [x, floorY],
        [x, Math.max(floorY + 86, skeleton.near.wrist[1] + 12)],
      ),
    ),
  'weight-stack': (layout) => {
    const { cableOrigins = [[layout.minX - 14, layout.floorY]] } = layout.animation;
    return cableOrigins.flatMap((origin) => createWeightStack(layout, origin));
  },
};

export function createSupportLines(animation: FigureAnimation): SceneryLine[] {
  const { supports = [] } = animation;
  if (supports.length === 0) return [];
  const layout = computeLayout(animation);
  return supports.flatMap((support) => LINE_BUILDERS[support](layout));
}
