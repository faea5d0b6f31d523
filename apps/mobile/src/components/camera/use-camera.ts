import { useCallback, useEffect, useMemo, useState } from 'react';

import type { CameraPermission } from '@/services/camera';
import { useServices } from '@/services/services-context';

type CameraStatus = 'loading' | CameraPermission | 'failed';

export interface CameraState {
  /** 'undetermined' lasts while the system prompt is open. */
  status: CameraStatus;
  /** True while the permission is denied or the camera has failed. */
  isUnavailable: boolean;
  /** Starts again after a failure or a denial, and prompts if the system still allows it. */
  retry: () => void;
  reportFailure: (error: unknown) => void;
}

/** Asks for the camera permission, and notices when the user grants it in Settings. */
export function useCamera(): CameraState {
  const { camera, lifecycle } = useServices();
  const [status, setStatus] = useState<CameraStatus>('loading');

  const retry = useCallback(() => setStatus('loading'), []);
  const reportFailure = useCallback((error: unknown) => {
    console.warn(`camera failed: ${String(error)}`);
    setStatus('failed');
  }, []);

  useEffect(() => {
    if (status === 'loading') camera.getPermission().then(setStatus, reportFailure);
    if (status === 'undetermined') camera.requestPermission().then(setStatus, reportFailure);
  }, [camera, status, reportFailure]);

  useEffect(() => {
    if (status !== 'denied') return;
    // Android reports 'undetermined' after one denial; accepting that would prompt in a loop.
    const acceptGrant = (permission: CameraPermission) => {
      if (permission === 'granted') setStatus(permission);
    };
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) camera.getPermission().then(acceptGrant, reportFailure);
    });
  }, [camera, lifecycle, status, reportFailure]);

  return useMemo(
    () => ({
      status,
      isUnavailable: status === 'denied' || status === 'failed',
      retry,
      reportFailure,
    }),
    [status, retry, reportFailure],
  );
}
