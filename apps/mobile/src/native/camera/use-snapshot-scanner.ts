import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { CameraRef } from 'react-native-vision-camera';
import type { BarcodeScanner } from 'react-native-vision-camera-barcode-scanner';

import { createMlKitScanner } from './ml-kit-scanner';

const SNAPSHOT_INTERVAL_MS = 250;

interface SnapshotScannerOptions {
  cameraRef: RefObject<CameraRef | null>;
  /** Whether the preview is mirrored. */
  isMirrored: boolean;
  onCodeScanned: (code: string) => void;
}

async function scanPreview(
  scanner: BarcodeScanner,
  camera: CameraRef,
  isMirrored: boolean,
): Promise<string[]> {
  const snapshot = await camera.takeSnapshot();
  let image = snapshot;
  try {
    if (isMirrored) image = await snapshot.mirrorHorizontallyAsync();
    const barcodes = await scanner.scanCodesInImageAsync(image);
    return barcodes.map((barcode) => barcode.rawValue ?? '');
  } finally {
    if (image !== snapshot) image.dispose();
    snapshot.dispose();
  }
}

/**
 * Scans snapshots of the Android preview with ML Kit while `isEnabled`, off the frame thread. ML Kit
 * cannot read 'native' frames, and many phones reject a second analysis output.
 */
export function useSnapshotScanner(isEnabled: boolean, options: SnapshotScannerOptions): void {
  const { cameraRef, isMirrored } = options;
  const reportCode = useEffectEvent(options.onCodeScanned);

  useEffect(() => {
    if (!isEnabled) return;
    let isCancelled = false;

    async function scanUntilCancelled(): Promise<void> {
      const scanner = await createMlKitScanner();
      while (!isCancelled) {
        const camera = cameraRef.current;
        // A snapshot is rejected until the preview streams, also after a change of camera.
        const codes = camera && (await scanPreview(scanner, camera, isMirrored).catch(() => null));
        if (!isCancelled) codes?.forEach((code) => reportCode(code));
        await new Promise((resolve) => setTimeout(resolve, SNAPSHOT_INTERVAL_MS));
      }
      scanner.dispose();
    }

    // A scanner failure must not end counting; a weight can always be entered by hand.
    scanUntilCancelled().catch((error: unknown) => console.warn(`scan failed: ${String(error)}`));
    return () => {
      isCancelled = true;
    };
  }, [isEnabled, cameraRef, isMirrored]);
}
