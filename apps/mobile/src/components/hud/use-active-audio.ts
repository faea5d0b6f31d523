import { useEffect } from 'react';

import { useIsForeground } from '@/services/device-hooks';
import { useServices } from '@/services/services-context';

/** Runs the audio clock while the calling component is mounted and the app is in the foreground. */
export function useActiveAudio(): void {
  const { audio } = useServices();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    void audio.activate();
    return audio.deactivate;
  }, [audio, isForeground]);
}
