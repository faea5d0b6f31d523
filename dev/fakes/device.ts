import type { Device } from '@/services/device';

export function createFakeDevice(generateId: () => string) {
  let keepAwakeCount = 0;
  let openSettingsCount = 0;

  const device: Device = {
    generateId,
    getRegionalDefaults: () => ({ weightUnit: 'kg', distanceUnit: 'km', firstWeekday: 'monday' }),
    openSettings() {
      openSettingsCount += 1;
    },
    keepScreenAwake() {
      keepAwakeCount += 1;
      return () => {
        keepAwakeCount -= 1;
      };
    },
  };
  return {
    ...device,
    isScreenKeptAwake: () => keepAwakeCount > 0,
    getOpenSettingsCount: () => openSettingsCount,
  };
}
