import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';

import type { BluetoothProblem } from '@/components/heart-rate';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { colors } from '@/ui/tokens';

const PROBLEM_TEXTS: Record<BluetoothProblem, { title: string; message: string }> = {
  off: {
    title: 'Bluetooth is off',
    message: 'Turn Bluetooth on in your phone’s settings. This screen continues by itself.',
  },
  denied: {
    title: 'Allow Bluetooth',
    message: 'The app needs Bluetooth to read your monitor. You can still train without one.',
  },
  unsupported: {
    title: 'No Bluetooth',
    message: 'This phone cannot connect to a heart-rate monitor. You can still train without one.',
  },
};

export function BluetoothProblemState({ problem }: { problem: BluetoothProblem }) {
  const { device } = useServices();
  return (
    <EmptyState icon={BluetoothOff} color={colors.warning} {...PROBLEM_TEXTS[problem]}>
      {problem === 'denied' && (
        <Button label="Open Settings" variant="accent" onPress={device.openSettings} />
      )}
    </EmptyState>
  );
}
