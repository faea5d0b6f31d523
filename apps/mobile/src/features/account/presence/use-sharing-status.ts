import { useUserLocation } from '@/components/geography';
import { useProfile } from '@/data/hooks';

/** The profile's switch syncs to every phone, and each phone has a permission of its own. */
export type SharingStatus = 'off' | 'on' | 'permissionRequired' | 'locationUnavailable';

export function useSharingStatus(): SharingStatus {
  const { shareLocation } = useProfile();
  const { permission, isEnabled } = useUserLocation();
  if (!shareLocation) return 'off';
  if (permission === 'undetermined') return 'permissionRequired';
  return permission === 'denied' || isEnabled === false ? 'locationUnavailable' : 'on';
}
