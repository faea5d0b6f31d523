import { IMAGE_SIDE, type LandmarkModelVariant } from '@fitness/pose/pipeline';
import { useEffect, useEffectEvent, useState } from 'react';
import { createResizer, type ResizerOptions } from 'react-native-vision-camera-resizer';
import { createSynchronizable } from 'react-native-worklets';

import type { FrameResources } from './frame-processor';
import { type Accelerator, loadPoseModels } from './pose-models';

const RESIZER_OPTIONS: ResizerOptions = {
  width: IMAGE_SIDE,
  height: IMAGE_SIDE,
  scaleMode: 'contain',
  channelOrder: 'rgb',
  pixelLayout: 'interleaved',
  dataType: 'uint8',
};

async function openResources(
  accelerator: Accelerator,
  variant: LandmarkModelVariant,
): Promise<FrameResources> {
  const models = await loadPoseModels(accelerator, variant);
  const resizer = await createResizer(RESIZER_OPTIONS);
  return { models, resizer, isOpen: createSynchronizable(true) };
}

function closeResources({ resizer, isOpen }: FrameResources): void {
  isOpen.setBlocking(false);
  resizer.dispose();
}

/**
 * Returns the models and a resizer, or null until they are ready. The resizer retains camera
 * buffers, so it is disposed whenever `isActive` becomes false.
 */
export function useFrameResources(
  isActive: boolean,
  accelerator: Accelerator,
  variant: LandmarkModelVariant,
  onError: (message: string) => void,
): FrameResources | null {
  const [resources, setResources] = useState<FrameResources | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;
    let openedResources: FrameResources | null = null;
    openResources(accelerator, variant).then(
      (result) => {
        if (isCancelled) return closeResources(result);
        openedResources = result;
        setResources(result);
      },
      (error: unknown) => {
        if (!isCancelled) reportError(String(error));
      },
    );
    return () => {
      isCancelled = true;
      if (openedResources !== null) closeResources(openedResources);
      setResources(null);
    };
  }, [isActive, accelerator, variant]);

  return resources;
}
