import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { ActivityIndicator } from 'react-native';

import { getDeviceName } from '@/components/heart-rate';
import type { HeartRateDevice } from '@/services/heart-rate-monitor';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { SectionHeader } from '@/ui/section-header';
import { colors } from '@/ui/tokens';
import { BluetoothProblemState } from './bluetooth-problem-state';
import { useDeviceScan } from './use-device-scan';

const WAKE_UP_HINT =
  'Put the strap on and wet its contacts to wake it. On a watch, turn on heart-rate broadcast.';

interface DeviceSearchProps {
  onSelect: (device: HeartRateDevice) => void;
  onRetry: () => void;
}

export function DeviceSearch({ onSelect, onRetry }: DeviceSearchProps) {
  const { bluetoothState, status, devices } = useDeviceScan();

  if (bluetoothState !== null && bluetoothState !== 'on') {
    return <BluetoothProblemState problem={bluetoothState} />;
  }

  if (devices.length > 0) {
    return (
      <>
        <SectionHeader
          title="Choose your monitor"
          detail={status === 'scanning' ? 'Searching…' : undefined}
        />
        <ListGroup>
          {devices.map((device) => (
            <ListRow
              key={device.id}
              title={getDeviceName(device)}
              icon={HeartPulse}
              iconColor={colors.heartRate}
              onPress={() => onSelect(device)}
            />
          ))}
        </ListGroup>
        <Notice title="Not in the list?" message={WAKE_UP_HINT} />
        {status !== 'scanning' && <Button label="Search again" onPress={onRetry} />}
      </>
    );
  }

  if (status === 'scanning') {
    return (
      <EmptyState
        icon={BluetoothSearching}
        color={colors.rest}
        title="Searching"
        message={WAKE_UP_HINT}
      >
        <ActivityIndicator aria-label="Searching for monitors" color={colors.textMuted} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon={HeartOff}
      color={colors.heartRate}
      title={status === 'failed' ? 'Search failed' : 'No monitor found'}
      message={
        status === 'failed'
          ? 'Turn Bluetooth off and on again. Older Android phones also need Location on.'
          : WAKE_UP_HINT
      }
    >
      <Button label="Search again" variant="accent" onPress={onRetry} />
    </EmptyState>
  );
}
