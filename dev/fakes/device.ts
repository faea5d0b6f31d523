import type { Device } from '@/services/device';

export function createFakeDevice(generateId: () => string) {
  let keepAwakeCount = 0;
  let openSettingsCount = 0;
  const openedUrls: string[] = [];
  let uses24HourClock = true;
  let hasTimeZoneChanged = false;
  let restartCount = 0;

  const device: Device = {
    generateId,
    getRegionalDefaults: () => ({ weightUnit: 'kg', distanceUnit: 'km', firstWeekday: 'monday' }),
    uses24HourClock: () => uses24HourClock,
    hasTimeZoneChanged: () => hasTimeZoneChanged,
    restartApp() {
      hasTimeZoneChanged = false;
      restartCount += 1;
    },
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
    changeTimeZone() {
      hasTimeZoneChanged = true;
    },
    getRestartCount: () => restartCount,
    isScreenKeptAwake: () => keepAwakeCount > 0,
    getOpenedUrls: () => [...openedUrls],
    getOpenSettingsCount: () => openSettingsCount,
  };
}
