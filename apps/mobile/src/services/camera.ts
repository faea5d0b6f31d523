import type { PoseFrame } from '@fitness/pose/landmarks';
import type { ComponentType } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraViewProps {
  /** False stops the capture session and keeps the models loaded. */
  isActive: boolean;
  /**
   * Identifies the movement that is being measured: an exercise id or a game mode. Null while poses
   * serve only the framing check, which lowers the frame rate to save battery.
   */
  movementId: string | null;
  /** QR and Data Matrix codes are decoded only while this is true, because decoding blocks. */
  isScanning: boolean;
  /**
   * Receives upright, unmirrored frames on the JavaScript thread. `timestampMs` is monotonic with
   * an arbitrary origin. Frames that arrive while one is being processed are dropped.
   */
  onPoseFrame: (frame: PoseFrame) => void;
  /** Called for each frame in which `code` is decoded, so it repeats while a code is in view. */
  onCodeScanned: (code: string) => void;
  /** The camera or a model is unusable. The view delivers nothing more until it is remounted. */
  onError: (error: Error) => void;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<CameraPermission>;
  /** The front camera, mirrored and cropped to cover its parent. Mount it only with permission. */
  View: ComponentType<CameraViewProps>;
}
