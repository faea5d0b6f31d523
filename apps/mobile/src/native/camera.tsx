import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import type { CameraService, CameraViewProps } from '@/services/camera';

const PoseCameraView = lazy(async () => ({
  default: (await import('./camera/pose-camera-view')).PoseCameraView,
}));

function CameraView(props: CameraViewProps) {
  return (
    <Suspense>
      <PoseCameraView {...props} />
    </Suspense>
  );
}

export function createNativeCamera(): CameraService {
  return {
    async getPermission() {
      const { VisionCamera } = await import('react-native-vision-camera');
      const status = VisionCamera.cameraPermissionStatus;
      if (status === 'not-determined') return 'undetermined';
      return status === 'authorized' ? 'granted' : 'denied';
    },
    async requestPermission() {
      const { VisionCamera } = await import('react-native-vision-camera');
      return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
    },
    isScannerReportingUsage: Platform.OS === 'android',
    View: CameraView,
  };
}
