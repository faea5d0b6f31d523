import { colors } from '@/ui/tokens';

interface ZoneStyle {
  name: string;
  color: string;
}

const BELOW_ZONES_STYLE: ZoneStyle = { name: 'Resting', color: colors.textMuted };

/** Zones 1 to 5. */
export const HEART_RATE_ZONE_STYLES: readonly ZoneStyle[] = [
  { name: 'Warm-up', color: colors.textMuted },
  { name: 'Easy', color: colors.rest },
  { name: 'Moderate', color: colors.accent },
  { name: 'Hard', color: colors.warning },
  { name: 'Maximum', color: colors.heartRate },
];

export function getZoneStyle(zoneNumber: number): ZoneStyle {
  return HEART_RATE_ZONE_STYLES[zoneNumber - 1] ?? BELOW_ZONES_STYLE;
}
