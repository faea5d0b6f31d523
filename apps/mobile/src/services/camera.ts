import type { PoseFrame } from '@fitness/pose/landmarks';
import type { ComponentType } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export type CameraFacing = 'front' | 'back';

/** The interface orientation that is upright for the way the phone stands, in the navigator's terms. */
export type UprightOrientation = 'portrait_up' | 'landscape_left' | 'landscape_right';

export interface CameraViewProps {
  /** False stops the capture session and keeps the models loaded. */
  isActive: boolean;
  /**
   * Identifies the movement that is being measured: an exercise id or a game mode. Null while poses
   * serve only the framing check, which lowers the frame rate to save battery.
   */
  movementId: string | null;
  /** A decoder of QR and Data Matrix codes exists only while this is true. */
  isScanning: boolean;
  /** The back camera is for scanning: it is unmirrored, and delivers no poses. */
  facing: CameraFacing;
  /**
   * Receives unmirrored frames on the JavaScript thread, upright by gravity. `timestampMs` is
   * monotonic with an arbitrary origin. Frames that arrive while one is being processed are dropped.
   */
  onPoseFrame: (frame: PoseFrame) => void;
  /** Repeats while `code` is in view. */
  onCodeScanned: (code: string) => void;
  /** Comes from the accelerometer, so rotation lock does not affect it. */
  onOrientationChange: (orientation: UprightOrientation) => void;
  /** The camera or a model is unusable. The view delivers nothing more until it is remounted. */
  onError: (error: Error) => void;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<CameraPermission>;
  /** Whether the code decoder sends usage statistics to Google, which needs the user's consent. */
  isScannerReportingUsage: boolean;
  /** The camera's picture, cropped to cover its parent. Mount it only with permission. */
  View: ComponentType<CameraViewProps>;
}
