import type { Device } from '@/services/device';

export function createFakeDevice(generateId: () => string) {
  let keepAwakeCount = 0;
  let openSettingsCount = 0;
  const openedUrls: string[] = [];
  let uses24HourClock = true;

  const device: Device = {
    generateId,
    getRegionalDefaults: () => ({ weightUnit: 'kg', distanceUnit: 'km', firstWeekday: 'monday' }),
    uses24HourClock: () => uses24HourClock,
    openSettings() {
      openSettingsCount += 1;
    },
    async openUrl(url) {
      openedUrls.push(url);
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
    setUses24HourClock(value: boolean) {
      uses24HourClock = value;
    },
    isScreenKeptAwake: () => keepAwakeCount > 0,
    getOpenedUrls: () => [...openedUrls],
    getOpenSettingsCount: () => openSettingsCount,
  };
}
