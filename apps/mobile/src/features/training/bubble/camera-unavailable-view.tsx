import CameraOff from 'lucide-react-native/icons/camera-off';

import type { CameraState } from '@/components/camera';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { colors } from '@/ui/tokens';

const DENIED_TEXT = {
  title: 'Bubbles need the camera',
  message: 'The game follows your hands and feet. Video never leaves your phone.',
};
const FAILED_TEXT = {
  title: 'The camera stopped',
  message: 'Close any other app that uses the camera, then try again.',
};

interface CameraUnavailableViewProps {
  camera: CameraState;
  hasStarted: boolean;
  onEnd: () => void;
}

export function CameraUnavailableView({ camera, hasStarted, onEnd }: CameraUnavailableViewProps) {
  const { device } = useServices();
  const isDenied = camera.status === 'denied';
  return (
    <Screen>
      <EmptyState icon={CameraOff} color={colors.game} {...(isDenied ? DENIED_TEXT : FAILED_TEXT)}>
        <Button
          label={isDenied ? 'Open Settings' : 'Retry'}
          variant="accent"
          onPress={isDenied ? device.openSettings : camera.retry}
        />
        <Button label={hasStarted ? 'End round' : 'Not now'} onPress={onEnd} />
      </EmptyState>
    </Screen>
  );
}
