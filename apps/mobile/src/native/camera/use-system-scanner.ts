import { useEffect, useEffectEvent, useMemo } from 'react';
import {
  type CameraObjectOutput,
  isScannedCode,
  type ScannedObject,
  VisionCamera,
} from 'react-native-vision-camera';

/** Returns the camera output of the iOS system's code scanner, or null unless `isEnabled`. */
export function useSystemScanner(
  isEnabled: boolean,
  onCodeScanned: (code: string) => void,
): CameraObjectOutput | null {
  const output = useMemo(() => {
    if (!isEnabled) return null;
    return VisionCamera.createObjectOutput({ enabledObjectTypes: ['qr', 'data-matrix'] });
  }, [isEnabled]);

  const reportCodes = useEffectEvent((objects: ScannedObject[]) => {
    for (const code of objects.filter(isScannedCode)) onCodeScanned(code.value ?? '');
  });

  useEffect(() => {
    output?.setOnObjectsScannedCallback((objects) => reportCodes(objects));
    return () => output?.setOnObjectsScannedCallback(undefined);
  }, [output]);

  return output;
}
