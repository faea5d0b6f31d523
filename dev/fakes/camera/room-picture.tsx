import { LANDMARK_INDEX, type PoseFrame } from '@fitness/pose/landmarks';
import { createPoseProjector, SKELETON_BONES } from '@fitness/pose/overlay';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const FIGURE_COLOR = '#1D2126';
/** Strokes of growing width and low opacity soften the outline. */
const OUTLINE_LAYERS = [
  { extraWidth: 16, opacity: 0.12 },
  { extraWidth: 8, opacity: 0.3 },
  { extraWidth: 0, opacity: 1 },
];

export interface Silhouette {
  path: string;
  limbWidth: number;
}

export const EMPTY_SILHOUETTE: Silhouette = { path: 'M0 0', limbWidth: 0 };

/** `frame` must have the size of the view. */
export function createSilhouette(frame: PoseFrame): Silhouette {
  const pose = createPoseProjector()(frame, frame);
  const { nose, leftShoulder, rightShoulder, rightHip, leftHip } = LANDMARK_INDEX;
  const head = pose[nose];
  const corners = [leftShoulder, rightShoulder, rightHip, leftHip].flatMap((i) => pose[i] ?? []);
  const [shoulder, , , hip] = corners;
  if (!head || !shoulder || !hip) return EMPTY_SILHOUETTE;

  const limbWidth = 0.26 * Math.hypot(shoulder.x - hip.x, shoulder.y - hip.y);
  const radius = limbWidth * 0.4;
  const arc = `a${radius} ${radius} 0 1 0`;
  const headPath = `M${head.x - radius} ${head.y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  const torsoPath = `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
  const bonePaths = SKELETON_BONES.map(({ startIndex, endIndex }) => {
    const [start, end] = [pose[startIndex], pose[endIndex]];
    return start && end ? `M${start.x} ${start.y}L${end.x} ${end.y}` : '';
  });
  return { path: bonePaths.join('') + torsoPath + headPath, limbWidth };
}

interface RoomPictureProps {
  silhouette: SharedValue<Silhouette>;
}

function OutlineLayer(props: RoomPictureProps & (typeof OUTLINE_LAYERS)[number]) {
  const { silhouette, extraWidth, opacity } = props;
  const animatedProps = useAnimatedProps(() => {
    const { path, limbWidth } = silhouette.get();
    return { d: path, strokeWidth: limbWidth + extraWidth };
  });
  return <AnimatedPath animatedProps={animatedProps} opacity={opacity} />;
}

/** What the fake camera films: a silhouette in a dim room. */
export function RoomPicture({ silhouette }: RoomPictureProps) {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <LinearGradient id="room" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#474E58" />
          <Stop offset="0.56" stopColor="#555C66" />
          <Stop offset="0.57" stopColor="#514435" />
          <Stop offset="1" stopColor="#2E261E" />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#room)" />
      <G fill={FIGURE_COLOR} stroke={FIGURE_COLOR} strokeLinecap="round" strokeLinejoin="round">
        {OUTLINE_LAYERS.map((layer) => (
          <OutlineLayer key={layer.extraWidth} silhouette={silhouette} {...layer} />
        ))}
      </G>
    </Svg>
  );
}
