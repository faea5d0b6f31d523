import { SKELETON_BONES, SKELETON_JOINTS, type ViewPose } from '@fitness/pose/overlay';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '@/ui/tokens';

const UNSCALED_BONE_LENGTH = 100;
const BONE_WIDTH = 6;
const JOINT_DIAMETER = 13;

interface SkeletonProps {
  pose: SharedValue<ViewPose>;
}

function Bone({ pose, startIndex, endIndex }: SkeletonProps & (typeof SKELETON_BONES)[number]) {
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
  return <Animated.View testID="bone" style={[styles.bone, animatedStyle]} />;
}

function Joint({ pose, landmarkIndex }: SkeletonProps & { landmarkIndex: number }) {
  const animatedStyle = useAnimatedStyle(() => {
    const point = pose.get()[landmarkIndex];
    if (!point) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: point.x }, { translateY: point.y }] };
  });
  return <Animated.View style={[styles.joint, animatedStyle]} />;
}

/**
 * Each bone and joint is a small view, centered on the parent's origin. A frame changes only
 * transforms and opacities, which the GPU composites without layout or rasterization.
 */
export function SkeletonOverlay({ pose }: SkeletonProps) {
  return (
    <>
      {SKELETON_BONES.map((bone) => (
        <Bone key={`${bone.startIndex}-${bone.endIndex}`} pose={pose} {...bone} />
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
