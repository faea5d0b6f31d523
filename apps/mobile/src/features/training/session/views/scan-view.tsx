import Check from 'lucide-react-native/icons/check';

import { getExerciseName } from '@fitness/domain/exercises';

import { HudButton } from '@/components/hud';
import type { WeightScanner } from '@/features/training/weights/use-weight-scanner';
import { WeightScanPanel } from '@/features/training/weights/weight-scan-panel';
import { SessionControls } from './session-controls';
import type { SetViewProps, SheetOpener } from './view-props';

export function ScanView({
  runner,
  view,
  scanner,
  openSheet,
}: SetViewProps & SheetOpener & { scanner: WeightScanner }) {
  return (
    <WeightScanPanel
      scanner={scanner}
      load={view.load}
      exerciseName={getExerciseName(view.upcomingStep)}
      onEnterWeight={() => {
        scanner.close();
        openSheet({ kind: 'weight', setId: view.upcomingSet.id });
      }}
    >
      <SessionControls runner={runner}>
        <HudButton label="Done" icon={Check} onPress={scanner.close} />
      </SessionControls>
    </WeightScanPanel>
  );
}
