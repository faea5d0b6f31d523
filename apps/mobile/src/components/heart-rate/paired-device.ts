import type { Setting } from '@/data/store/settings';
import type { HeartRateDevice } from '@/services/heart-rate-monitor';

/** Not synced: iOS gives each phone its own id for the same device. */
export const PAIRED_DEVICE_SETTING: Setting<HeartRateDevice | null> = {
  key: 'heartRate.pairedDevice',
  defaultValue: null,
};

export function getDeviceName(device: HeartRateDevice): string {
  return device.name?.trim() || 'Unnamed monitor';
}
