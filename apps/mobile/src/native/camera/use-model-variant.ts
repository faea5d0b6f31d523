import type { PoseFrame } from '@fitness/pose/landmarks';
import { createFrameRateMonitor, type LandmarkModelVariant } from '@fitness/pose/pipeline';
import { useMemo, useState } from 'react';

import { type Accelerator, loadPoseModels } from './pose-models';

/**
 * Selects the lite landmark model once the frames given to `measureFrame` stay too slow. They are
 * measured only while `isFullRate`, since the framing check skips frames on purpose.
 */
export function useModelVariant(accelerator: Accelerator, isFullRate: boolean) {
  const [variant, setVariant] = useState<LandmarkModelVariant>('full');

  const measureFrame = useMemo(() => {
    const detectSlowRate = createFrameRateMonitor();
    return (frame: PoseFrame) => {
      if (variant === 'lite' || !isFullRate || !detectSlowRate(frame)) return;
      // The full model keeps counting until the lite one is loaded.
      loadPoseModels(accelerator, 'lite').then(
        () => setVariant('lite'),
        (error: unknown) => console.warn(`lite model failed to load: ${String(error)}`),
      );
    };
  }, [accelerator, isFullRate, variant]);

  return { variant, measureFrame };
}
