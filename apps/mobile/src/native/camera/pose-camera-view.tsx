import type { PoseFrame } from '@fitness/pose/landmarks';
import { useCallback, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  type Constraint,
  useFrameOutput,
} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScanner,
} from 'react-native-vision-camera-barcode-scanner';

import type { CameraViewProps } from '@/services/camera';
import { createFrameProcessor } from './frame-processor';
import type { Accelerator } from './pose-models';
import { useFrameResources } from './use-frame-resources';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code', 'data-matrix'];
const CONSTRAINTS: Constraint[] = [{ fps: 30 }];
const IS_IOS = Platform.OS === 'ios';
/** Every third frame at 30 fps. */
const FRAMING_INTERVAL_MS = 90;
/** `Frame.timestamp` is in seconds on iOS and in nanoseconds on Android. */
const MS_PER_TIMESTAMP_UNIT = IS_IOS ? 1000 : 1e-6;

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
  const { isActive, movementId, isScanning, onPoseFrame, onCodeScanned, onError } = props;
  const [accelerator, setAccelerator] = useState(getPreferredAccelerator);

  // The GPU delegate can fail on creation or on its first run, so the CPU gets one attempt.
  const handlePipelineError = useCallback(
    (message: string) => {
      if (accelerator === 'gpu') setAccelerator('cpu');
      else onError(new Error(`pose pipeline failed: ${message}`));
    },
    [accelerator, onError],
  );

  const handleResult = useCallback(
    (poseFrame: PoseFrame, codes: string[]) => {
      onPoseFrame(poseFrame);
      for (const code of codes) onCodeScanned(code);
    },
    [onPoseFrame, onCodeScanned],
  );

  const resources = useFrameResources(isActive, accelerator, handlePipelineError);
  const scanner = useBarcodeScanner({ barcodeFormats: BARCODE_FORMATS });
  const minIntervalMs = movementId === null ? FRAMING_INTERVAL_MS : 0;
  const onFrame = useMemo(() => {
    if (resources === null) return undefined;
    return createFrameProcessor({
      resources,
      scanner: isScanning ? scanner : null,
      minIntervalMs,
      msPerTimestampUnit: MS_PER_TIMESTAMP_UNIT,
      onResult: handleResult,
      onError: handlePipelineError,
    });
  }, [resources, isScanning, scanner, minIntervalMs, handleResult, handlePipelineError]);

  const frameOutput = useFrameOutput({
    // Android's preview stream is 4:3, and frames must have its field of view to line up with it.
    targetResolution: CommonResolutions.HD_4_3,
    pixelFormat: 'yuv',
    // iOS applies `mirrorMode` to frames only together with this option.
    enablePhysicalBufferRotation: IS_IOS,
    dropFramesWhileBusy: true,
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
  const outputs = useMemo(() => [frameOutput], [frameOutput]);

  // Frames must be unmirrored and the preview mirrored. On Android 'auto' does both. On iOS it
  // leaves the mirroring of frames to the system and unreported, so the view mirrors the preview.
  return (
    <View style={[StyleSheet.absoluteFill, IS_IOS && styles.mirrored]}>
      <Camera
        style={StyleSheet.absoluteFill}
        device="front"
        isActive={isActive}
        outputs={outputs}
        constraints={CONSTRAINTS}
        resizeMode="cover"
        mirrorMode={IS_IOS ? 'off' : 'auto'}
        orientationSource="interface"
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
