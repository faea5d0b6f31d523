import { LANDMARK_INDEX } from '@fitness/pose/landmarks';
import {
  type BodyPart,
  SKELETON_BONES,
  SKELETON_JOINTS,
  type ViewPose,
} from '@fitness/pose/overlay';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '@/ui/tokens';

const UNSCALED_BONE_LENGTH = 100;
const BONE_WIDTH = 6;
const JOINT_DIAMETER = 13;
const DASH = { count: 17, length: 8, gap: 8, thickness: 2 };
const GUIDE_WIDTH = DASH.count * (DASH.length + DASH.gap) - DASH.gap;

/** Points out a fault. */
export interface SkeletonHighlight {
  bodyParts: readonly BodyPart[];
  /** A dashed line marks the height of this joint. */
  guideJoint?: 'Knee' | 'Elbow' | 'Wrist';
}

interface SkeletonProps {
  pose: SharedValue<ViewPose>;
}

interface BoneProps extends SkeletonProps {
  startIndex: number;
  endIndex: number;
  isHighlighted: boolean;
}

function Bone({ pose, startIndex, endIndex, isHighlighted }: BoneProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const points = pose.get();
    const start = points[startIndex];
    const end = points[endIndex];
    if (!start || !end) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [
        { translateX: (start.x + end.x) / 2 },
        { translateY: (start.y + end.y) / 2 },
        { rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` },
        { scaleX: Math.hypot(end.x - start.x, end.y - start.y) / UNSCALED_BONE_LENGTH },
      ],
    };
  });
  return (
    <Animated.View
      testID="bone"
      style={[styles.bone, isHighlighted && styles.highlighted, animatedStyle]}
    />
  );
}

function Joint({ pose, landmarkIndex }: SkeletonProps & { landmarkIndex: number }) {
  const animatedStyle = useAnimatedStyle(() => {
    const point = pose.get()[landmarkIndex];
    if (!point) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: point.x }, { translateY: point.y }] };
  });
  return <Animated.View style={[styles.joint, animatedStyle]} />;
}

function GuideLine({
  pose,
  joint,
}: SkeletonProps & { joint: NonNullable<SkeletonHighlight['guideJoint']> }) {
  const leftIndex = LANDMARK_INDEX[`left${joint}`];
  const rightIndex = LANDMARK_INDEX[`right${joint}`];
  const animatedStyle = useAnimatedStyle(() => {
    const points = pose.get();
    const left = points[leftIndex] ?? points[rightIndex];
    const right = points[rightIndex] ?? left;
    if (!left || !right) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [{ translateX: (left.x + right.x) / 2 }, { translateY: (left.y + right.y) / 2 }],
    };
  });
  return (
    <Animated.View style={[styles.guide, animatedStyle]}>
      {Array.from({ length: DASH.count }, (_, dashIndex) => (
        <View key={dashIndex} style={styles.dash} />
      ))}
    </Animated.View>
  );
}

/**
 * Each bone and joint is a small view, centered on the parent's origin. A frame changes only
 * transforms and opacities, which the GPU composites without layout or rasterization.
 */
export function SkeletonOverlay({
  pose,
  highlight,
}: SkeletonProps & { highlight?: SkeletonHighlight }) {
  return (
    <>
      {highlight?.guideJoint && <GuideLine pose={pose} joint={highlight.guideJoint} />}
      {SKELETON_BONES.map(({ bodyPart, ...ends }) => (
        <Bone
          key={`${ends.startIndex}-${ends.endIndex}`}
          pose={pose}
          isHighlighted={highlight?.bodyParts.includes(bodyPart) ?? false}
          {...ends}
        />
      ))}
      {SKELETON_JOINTS.map((landmarkIndex) => (
        <Joint key={landmarkIndex} pose={pose} landmarkIndex={landmarkIndex} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bone: {
    position: 'absolute',
    left: -UNSCALED_BONE_LENGTH / 2,
    top: -BONE_WIDTH / 2,
    width: UNSCALED_BONE_LENGTH,
    height: BONE_WIDTH,
    backgroundColor: colors.accent,
  },
  highlighted: { backgroundColor: colors.error },
  guide: {
    position: 'absolute',
    left: -GUIDE_WIDTH / 2,
    top: -DASH.thickness / 2,
    flexDirection: 'row',
    gap: DASH.gap,
  },
  dash: { width: DASH.length, height: DASH.thickness, backgroundColor: colors.text },
  joint: {
    position: 'absolute',
    left: -JOINT_DIAMETER / 2,
    top: -JOINT_DIAMETER / 2,
    width: JOINT_DIAMETER,
    height: JOINT_DIAMETER,
    borderRadius: JOINT_DIAMETER / 2,
    backgroundColor: colors.text,
  },
});
