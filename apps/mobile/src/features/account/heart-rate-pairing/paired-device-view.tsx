import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';

import { getHeartRateZones, getZoneNumber } from '@fitness/domain/heart-rate';

import {
  getDeviceName,
  getZoneStyle,
  STATUS_LABELS,
  useHeartRateReading,
} from '@/components/heart-rate';
import { useProfile } from '@/data/hooks';
import type { HeartRateDevice } from '@/services/heart-rate-monitor';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Glow } from '@/ui/glow';
import { Column, Row } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { BluetoothProblemState } from './bluetooth-problem-state';
import { ZoneList } from './zone-list';

const STATUS_HINTS = {
  live: 'It connects by itself whenever you start a workout, run or ride.',
  connecting: 'Keep the monitor on and close to your phone.',
  unreachable: 'Still trying. Put the monitor on and close other apps that use it.',
  lost: 'Reconnecting. Keep the monitor close to your phone.',
  noContact: 'The sensor is not touching your skin. Wet its contacts and tighten the strap.',
};

export function PairedDeviceView({ device }: { device: HeartRateDevice }) {
  const reading = useHeartRateReading();
  const zones = getHeartRateZones(useProfile().maxHeartRateBpm);
  const { status } = reading;
  if (status === 'off' || status === 'denied' || status === 'unsupported') {
    return <BluetoothProblemState problem={status} />;
  }

  const bpm = reading.status === 'live' ? reading.bpm : null;
  const zoneNumber = bpm === null ? null : getZoneNumber(bpm, zones);
  const zoneStyle = zoneNumber === null ? null : getZoneStyle(zoneNumber);
  const heartColor = bpm === null ? colors.textMuted : colors.heartRate;
  return (
    <>
      <Card>
        <Row justify="space-between">
          <Text variant="heading" numberOfLines={3} style={styles.name}>
            {getDeviceName(device)}
          </Text>
          {status === 'live' ? (
            <Badge label="Connected" color={colors.accent} hasDot />
          ) : (
            <Badge
              label={STATUS_LABELS[status]}
              color={status === 'connecting' ? colors.textMuted : colors.warning}
              hasDot
            />
          )}
        </Row>
        <Row justify="space-between">
          <Column
            gap={0}
            accessible
            role="group"
            aria-label={`Heart rate: ${bpm === null ? 'none' : `${bpm} bpm`}`}
          >
            <Row gap={6} align="baseline">
              <Text
                variant="numberLarge"
                allowFontScaling={false}
                color={bpm === null ? colors.textMuted : colors.text}
                style={styles.bpm}
              >
                {bpm ?? '--'}
              </Text>
              <Text variant="bodyStrong" color={colors.textMuted}>
                bpm
              </Text>
            </Row>
            <Text variant="label" color={zoneStyle?.color}>
              {zoneStyle?.name ?? 'No reading'}
            </Text>
          </Column>
          <Glow size={72} color={heartColor}>
            <Heart size={32} color={heartColor} fill={bpm === null ? 'none' : heartColor} />
          </Glow>
        </Row>
        <Text variant="caption">{STATUS_HINTS[status]}</Text>
      </Card>
      <ZoneList zones={zones} currentZoneNumber={zoneNumber} />
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  bpm: createDisplayStyle(76),
});
