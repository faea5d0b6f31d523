import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Linking } from 'react-native';

import type { Device } from '@/services/device';

export function createNativeDevice(): Device {
  const launchTimeZone = getCalendars()[0].timeZone;
  return {
    generateId: randomUUID,
    getRegionalDefaults() {
      const { measurementSystem } = getLocales()[0];
      return {
        weightUnit: measurementSystem === 'us' ? 'lb' : 'kg',
        distanceUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
        firstWeekday: getCalendars()[0].firstWeekday === Weekday.SUNDAY ? 'sunday' : 'monday',
      };
    },
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
    hasTimeZoneChanged: () => getCalendars()[0].timeZone !== launchTimeZone,
    restartApp: () => void reloadAppAsync().catch(console.warn),
    openSettings: () => void Linking.openSettings().catch(console.warn),
    openUrl: (url) => Linking.openURL(url),
    keepScreenAwake() {
      const tag = randomUUID();
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => void deactivateKeepAwake(tag).catch(console.warn);
    },
  };
}
