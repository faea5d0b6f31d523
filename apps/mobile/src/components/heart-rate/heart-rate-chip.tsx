import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { StyleSheet, View } from 'react-native';

import { getHeartRateZones, getZoneNumber } from '@fitness/domain/heart-rate';

import { useProfile, useSetting } from '@/data/hooks';
import { Text } from '@/ui/text';
import { colors, radii, sizes, spacing, withOpacity } from '@/ui/tokens';
import { useHeartRateReading } from './heart-rate-provider';
import { PAIRED_DEVICE_SETTING } from './paired-device';
import { STATUS_LABELS } from './status-labels';
import { getZoneStyle } from './zone-styles';

const ICON_SIZE = 18;

/** The live heart rate and its zone, or why there is none. `light` suits a bright background. */
export function HeartRateChip({ tone = 'dark' }: { tone?: 'dark' | 'light' }) {
  const [device] = useSetting(PAIRED_DEVICE_SETTING);
  const { maxHeartRateBpm } = useProfile();
  const reading = useHeartRateReading();
  if (device === null) return null;

  const chipStyle = [styles.chip, tone === 'light' && styles.lightChip];
  const adaptColor = (color: string) => (tone === 'light' ? colors.textOnColor : color);

  if (reading.status !== 'live') {
    const isWaiting = reading.status === 'connecting' || reading.status === 'unreachable';
    const color = adaptColor(isWaiting ? colors.textMuted : colors.warning);
    const StatusIcon = reading.status === 'connecting' ? Heart : HeartOff;
    return (
      <View accessible role="status" aria-live="polite" style={chipStyle}>
        <StatusIcon size={ICON_SIZE} color={color} />
        <Text variant="bodyStrong" color={color}>
          {STATUS_LABELS[reading.status]}
        </Text>
      </View>
    );
  }

  const zoneNumber = getZoneNumber(reading.bpm, getHeartRateZones(maxHeartRateBpm));
  const label = `Heart rate: ${reading.bpm} bpm${zoneNumber > 0 ? `, zone ${zoneNumber}` : ''}`;
  return (
    <View accessible role="group" aria-label={label} style={chipStyle}>
      <Heart
        size={ICON_SIZE}
        color={adaptColor(colors.heartRate)}
        fill={adaptColor(colors.heartRate)}
      />
      <Text variant="titleSmall" color={adaptColor(colors.text)}>
        {reading.bpm}
      </Text>
      {zoneNumber > 0 && (
        <Text variant="captionStrong" color={adaptColor(getZoneStyle(zoneNumber).color)}>
          Z{zoneNumber}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  lightChip: { backgroundColor: withOpacity(colors.background, 0.14) },
});
