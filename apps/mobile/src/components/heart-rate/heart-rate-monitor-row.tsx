import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { useSetting } from '@/data/hooks';
import { ListRow } from '@/ui/list-row';
import { colors } from '@/ui/tokens';
import { getDeviceName, PAIRED_DEVICE_SETTING } from './paired-device';

export function HeartRateMonitorRow() {
  const [device] = useSetting(PAIRED_DEVICE_SETTING);
  return (
    <ListRow
      title="Heart-rate monitor"
      subtitle={device ? getDeviceName(device) : 'Not paired'}
      icon={HeartPulse}
      iconColor={colors.heartRate}
      onPress={() => router.push('/profile/heart-rate')}
    />
  );
}
