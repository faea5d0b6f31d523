import { useEffect, useEffectEvent } from 'react';

import { PoseCamera, useCamera } from '@/components/camera';
import { ScanView } from '@/features/training/session/views/scan-view';
import type { SetViewProps, SheetOpener } from '@/features/training/session/views/view-props';
import type { WeightScanner } from '@/features/training/weights/use-weight-scanner';

/** Runs the camera for one scan. Without a camera, it opens manual entry instead. */
export function TableScanner(props: SetViewProps & SheetOpener & { scanner: WeightScanner }) {
  const { view, scanner, openSheet } = props;
  const camera = useCamera();
  const enterWeight = useEffectEvent(() => {
    scanner.close();
    openSheet({ kind: 'weight', setId: view.upcomingSet.id });
  });
  useEffect(() => {
    if (camera.isUnavailable) enterWeight();
  }, [camera.isUnavailable]);

  return (
    <>
      <PoseCamera
        camera={camera}
        movementId={null}
        onPoseFrame={() => undefined}
        isScanning={!scanner.isConsentPending}
        facing={scanner.facing}
        onCodeScanned={scanner.handleCode}
      />
      <ScanView {...props} />
    </>
  );
}
