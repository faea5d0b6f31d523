import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';

import { isAttempt } from '@fitness/domain/session-engine';

import { useStoreWrite } from '@/components/sync';
import { saveIsCameraOff } from '@/features/training/session/camera-choice';
import type { SessionRunner } from '@/features/training/session/session-runner';
import { IconButton } from '@/ui/button';
import { SwitchRow } from '@/ui/list-row';
import type { SessionViewProps } from './view-props';

/** Returns a function that turns the camera on or off, and persists the choice for the workout. */
function useToggleCamera(runner: SessionRunner): () => void {
  const writeToStore = useStoreWrite();
  return () => {
    const isCameraOff = !runner.getView().isCameraOff;
    const { workout } = runner.plan;
    runner.dispatch({ type: 'setCameraOff', isCameraOff });
    if (workout) writeToStore((store) => saveIsCameraOff(store, workout.id, isCameraOff));
  };
}

export function CameraToggle({ runner, view, size }: SessionViewProps & { size?: number }) {
  const toggleCamera = useToggleCamera(runner);
  if (isAttempt(runner.plan)) return null;
  return (
    <IconButton
      label={view.isCameraOff ? 'Turn camera on' : 'Turn camera off'}
      icon={view.isCameraOff ? Camera : CameraOff}
      size={size}
      onPress={toggleCamera}
    />
  );
}

/** A row for a `ListGroup`. */
export function CameraSwitchRow({ runner, view }: SessionViewProps) {
  const toggleCamera = useToggleCamera(runner);
  return (
    <SwitchRow title="Camera" icon={Camera} value={!view.isCameraOff} onChange={toggleCamera} />
  );
}
