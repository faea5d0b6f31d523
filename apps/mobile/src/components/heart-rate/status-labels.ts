import type { HeartRateStatus } from './maintain-connection';

export const STATUS_LABELS: Record<HeartRateStatus, string> = {
  connecting: 'Connecting',
  unreachable: 'No HR',
  lost: 'HR lost',
  noContact: 'No contact',
  off: 'Bluetooth off',
  denied: 'No Bluetooth',
  unsupported: 'No Bluetooth',
};
