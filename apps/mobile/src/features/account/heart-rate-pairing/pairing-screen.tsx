import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';

import { getDeviceName, PAIRED_DEVICE_SETTING } from '@/components/heart-rate';
import { useSetting } from '@/data/hooks';
import type { HeartRateDevice } from '@/services/heart-rate-monitor';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { Screen } from '@/ui/screen';
import { colors } from '@/ui/tokens';
import { DeviceSearch } from './device-search';
import { PairedDeviceView } from './paired-device-view';

export function PairingScreen() {
  const { dialogs, haptics } = useServices();
  const [pairedDevice, setPairedDevice] = useSetting(PAIRED_DEVICE_SETTING);
  // The first search shows the system's permission prompt, so it waits for a tap.
  const [searchCount, setSearchCount] = useState(0);
  const startSearch = () => setSearchCount(searchCount + 1);
  const header = <NavigationHeader title="Heart-rate monitor" />;

  function pairDevice(device: HeartRateDevice) {
    haptics.play('success');
    setPairedDevice(device);
    setSearchCount(0);
  }

  async function unpairDevice(device: HeartRateDevice) {
    const isConfirmed = await dialogs.confirm({
      title: `Forget ${getDeviceName(device)}?`,
      message: 'Your sessions keep their heart rate. You can pair it again at any time.',
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (isConfirmed) setPairedDevice(null);
  }

  if (pairedDevice) {
    return (
      <Screen
        header={header}
        footer={<Button label="Done" variant="accent" onPress={navigateBack} />}
      >
        <PairedDeviceView device={pairedDevice} />
        <Button
          label="Forget monitor"
          variant="destructive"
          isCompact
          onPress={() => void unpairDevice(pairedDevice)}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {searchCount > 0 ? (
        <DeviceSearch key={searchCount} onSelect={pairDevice} onRetry={startSearch} />
      ) : (
        <EmptyState
          icon={HeartPulse}
          color={colors.heartRate}
          title="Train by heart rate"
          message="Pair a Bluetooth chest strap, armband or watch to see your zone in every workout, run and ride."
        >
          <Button label="Find my monitor" variant="accent" onPress={startSearch} />
        </EmptyState>
      )}
    </Screen>
  );
}
