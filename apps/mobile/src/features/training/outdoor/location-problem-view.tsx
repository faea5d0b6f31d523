import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { colors } from '@/ui/tokens';
import type { LocationProblem } from './location-hooks';

const PROBLEM_TEXTS: Record<LocationProblem, { title: string; message: string }> = {
  denied: {
    title: 'Allow location',
    message: 'Distance, pace and your route come from GPS. Only you can see your route.',
  },
  approximate: {
    title: 'Allow precise location',
    message:
      'Your approximate location is too rough to measure a distance. Turn on Precise Location for this app.',
  },
  disabled: {
    title: 'Location is off',
    message: 'Turn on Location in your phone’s settings to measure distance and pace.',
  },
};

interface LocationProblemViewProps {
  title: string;
  problem: LocationProblem;
  /** Omit it where a session without a distance is of no use. */
  onStartWithoutGps?: () => void;
}

export function LocationProblemView({
  title,
  problem,
  onStartWithoutGps,
}: LocationProblemViewProps) {
  const { device } = useServices();
  return (
    <Screen header={<NavigationHeader title={title} />}>
      <EmptyState icon={MapPinOff} color={colors.warning} {...PROBLEM_TEXTS[problem]}>
        <Button label="Open Settings" variant="accent" onPress={device.openSettings} />
        {onStartWithoutGps && <Button label="Record time only" onPress={onStartWithoutGps} />}
      </EmptyState>
    </Screen>
  );
}
