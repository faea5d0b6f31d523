import type { PoseFrame } from '@fitness/pose/landmarks';
import { createPoseProjector, type ViewPose } from '@fitness/pose/overlay';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { CameraFacing, UprightOrientation } from '@/services/camera';
import { useIsForeground } from '@/services/device-hooks';
import { useServices } from '@/services/services-context';
import { CameraErrorBoundary } from './camera-error-boundary';
import { CameraScrim } from './camera-scrim';
import { ScreenOrientation } from './screen-orientation';
import { type SkeletonHighlight, SkeletonOverlay } from './skeleton-overlay';
import type { CameraState } from './use-camera';
import { useFrameTimeout } from './use-frame-timeout';

const NO_POSE: ViewPose = [];

interface PoseCameraProps {
  camera: CameraState;
  /** False stops the capture. It also stops while the app is in the background. */
  isActive?: boolean;
  /** The exercise id or game mode that is being counted; null while only framing is checked. */
  movementId: string | null;
  /** `viewPose` is the smoothed pose that the overlay draws, in this view's coordinates. */
  onPoseFrame: (frame: PoseFrame, viewPose: ViewPose) => void;
  highlight?: SkeletonHighlight;
  isScanning?: boolean;
  /** The back camera only scans. */
  facing?: CameraFacing;
  onCodeScanned?: (code: string) => void;
}

function GrantedPoseCamera(props: PoseCameraProps) {
  const { camera, isActive = true, movementId, isScanning = false, facing = 'front' } = props;
  const CameraView = useServices().camera.View;
  const isCapturing = useIsForeground() && isActive;
  const isTracking = isCapturing && facing === 'front';
  const [orientation, setOrientation] = useState<UprightOrientation | null>(null);
  const recordFrame = useFrameTimeout(isTracking, camera.reportFailure);
  const windowSize = useWindowDimensions();
  const viewSizeRef = useRef({ width: windowSize.width, height: windowSize.height });
  const [projectPose] = useState(createPoseProjector);
  const skeletonPose = useSharedValue(NO_POSE);

  // The callbacks keep their identity, because a new one would be sent to the frame thread.
  const latestPropsRef = useRef(props);
  useLayoutEffect(() => {
    latestPropsRef.current = props;
  });

  const handlePoseFrame = useCallback(
    (frame: PoseFrame) => {
      const viewPose = projectPose(frame, viewSizeRef.current);
      skeletonPose.set(viewPose);
      recordFrame();
      latestPropsRef.current.onPoseFrame(frame, viewPose);
    },
    [projectPose, skeletonPose, recordFrame],
  );
  const handleCodeScanned = useCallback(
    (code: string) => latestPropsRef.current.onCodeScanned?.(code),
    [],
  );

  useEffect(() => {
    if (!isTracking) skeletonPose.set(NO_POSE);
  }, [isTracking, skeletonPose]);

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={({ nativeEvent }) => {
        viewSizeRef.current = nativeEvent.layout;
      }}
    >
      <CameraErrorBoundary onError={camera.reportFailure}>
        <CameraView
          isActive={isCapturing}
          movementId={movementId}
          isScanning={isScanning}
          facing={facing}
          onPoseFrame={handlePoseFrame}
          onCodeScanned={handleCodeScanned}
          onOrientationChange={setOrientation}
          onError={camera.reportFailure}
        />
      </CameraErrorBoundary>
      <CameraScrim />
      <SkeletonOverlay pose={skeletonPose} highlight={props.highlight} />
      {orientation !== null && <ScreenOrientation orientation={orientation} />}
    </View>
  );
}

/** Fills its parent with the camera's picture and the skeleton. Frames cause no React render. */
export function PoseCamera(props: PoseCameraProps) {
  return props.camera.status === 'granted' ? <GrantedPoseCamera {...props} /> : null;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none', overflow: 'hidden' },
});
