import type { PoseFrame } from '@fitness/pose/landmarks';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  type Constraint,
  useFrameOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '@/services/camera';
import { createFrameProcessor } from './frame-processor';
import type { Accelerator } from './pose-models';
import { useFrameResources } from './use-frame-resources';
import { useModelVariant } from './use-model-variant';
import { useSnapshotScanner } from './use-snapshot-scanner';
import { useSystemScanner } from './use-system-scanner';
import { useUprightOrientation } from './use-upright-orientation';

const CONSTRAINTS: Constraint[] = [{ fps: 30 }];
/** Every third frame at 30 fps. */
const FRAMING_INTERVAL_MS = 90;

/** Dropping frames is expected; without a listener the library logs a warning for each. */
function ignoreDroppedFrame(): void {}

/**
 * On iOS, fast-tflite 3.0.1 creates the Core ML delegate from uninitialised options, which can
 * crash the process.
 */
function getPreferredAccelerator(): Accelerator {
  return Platform.OS === 'android' ? 'gpu' : 'cpu';
}

/** Each change of a callback's identity sends a new worklet to the frame thread. */
export function PoseCameraView(props: CameraViewProps) {
  const { isActive, movementId, facing, onPoseFrame, onCodeScanned, onError } = props;
  const isIos = Platform.OS === 'ios';
  const isFront = facing === 'front';
  const cameraRef = useRef<CameraRef>(null);
  const [accelerator, setAccelerator] = useState(getPreferredAccelerator);
  useUprightOrientation(props.onOrientationChange);

  // The GPU delegate can fail on creation or on its first run, so the CPU gets one attempt.
  const handlePipelineError = useCallback(
    (message: string) => {
      if (accelerator === 'gpu') setAccelerator('cpu');
      else onError(new Error(`pose pipeline failed: ${message}`));
    },
    [accelerator, onError],
  );

  const minIntervalMs = movementId === null ? FRAMING_INTERVAL_MS : 0;
  const { variant, measureFrame } = useModelVariant(accelerator, minIntervalMs === 0);
  const handleResult = useCallback(
    (poseFrame: PoseFrame) => {
      measureFrame(poseFrame);
      onPoseFrame(poseFrame);
    },
    [measureFrame, onPoseFrame],
  );

  const resources = useFrameResources(
    isActive && isFront,
    accelerator,
    variant,
    handlePipelineError,
  );
  const onFrame = useMemo(() => {
    if (resources === null) return undefined;
    return createFrameProcessor({
      resources,
      minIntervalMs,
      // `Frame.timestamp` is in seconds on iOS and in nanoseconds on Android.
      msPerTimestampUnit: isIos ? 1000 : 1e-6,
      onResult: handleResult,
      onError: handlePipelineError,
    });
  }, [resources, minIntervalMs, isIos, handleResult, handlePipelineError]);

  const frameOutput = useFrameOutput({
    // Android's preview stream is 4:3, and frames must have its field of view to line up with it.
    targetResolution: CommonResolutions.HD_4_3,
    // The resizer reads only full-range YUV on iOS. On Android it samples the buffer on the GPU,
    // which not every phone allows for a 'yuv' buffer.
    pixelFormat: isIos ? 'yuv' : 'native',
    // iOS applies `mirrorMode` to frames only together with this option.
    enablePhysicalBufferRotation: isIos,
    dropFramesWhileBusy: true,
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });

  const isScanning = isActive && props.isScanning;
  const scannerOutput = useSystemScanner(isScanning && isIos, onCodeScanned);
  useSnapshotScanner(isScanning && !isIos, { cameraRef, isMirrored: isFront, onCodeScanned });
  const outputs = useMemo(
    () => (scannerOutput === null ? [frameOutput] : [frameOutput, scannerOutput]),
    [frameOutput, scannerOutput],
  );

  // Frames must be unmirrored and the front preview mirrored. On Android 'auto' does both. On iOS
  // it leaves the mirroring of frames to the system and unreported, so the view mirrors the preview.
  return (
    <View style={[StyleSheet.absoluteFill, isIos && isFront && styles.mirrored]}>
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        device={facing}
        isActive={isActive}
        outputs={outputs}
        constraints={CONSTRAINTS}
        resizeMode="cover"
        mirrorMode={isIos ? 'off' : 'auto'}
        orientationSource="device"
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
