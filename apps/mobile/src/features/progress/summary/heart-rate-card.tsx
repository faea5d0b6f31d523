import { StyleSheet, View } from 'react-native';

import type { Session } from '@fitness/domain/sessions';

import { HEART_RATE_ZONE_STYLES } from '@/components/heart-rate';
import { useRecord } from '@/data/hooks';
import { Card } from '@/ui/card';
import { formatDuration } from '@/ui/format';
import { Metric } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { radii, spacing } from '@/ui/tokens';
import { HeartRateChart } from './heart-rate-chart';

function ZoneBar({ zoneDurationsSec }: { zoneDurationsSec: number[] }) {
  const zones = HEART_RATE_ZONE_STYLES.map((style, index) => ({
    ...style,
    durationSec: zoneDurationsSec[index] ?? 0,
  })).filter((zone) => zone.durationSec > 0);
  if (zones.length === 0) return null;
  return (
    <Column gap={spacing.sm}>
      <Row gap={2} style={styles.bar}>
        {zones.map(({ name, color, durationSec }) => (
          <View
            key={name}
            style={[styles.segment, { flex: durationSec, backgroundColor: color }]}
          />
        ))}
      </Row>
      <View style={styles.legend}>
        {zones.map(({ name, color, durationSec }) => (
          <Row key={name} gap={5}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="caption">
              {name} {formatDuration(durationSec)}
            </Text>
          </Row>
        ))}
      </View>
    </Column>
  );
}

export function HeartRateCard({ session }: { session: Session }) {
  const samples = useRecord('recordings', session.id)?.heartRateSamples;
  if (session.hrAvg === null || session.hrMax === null) return null;
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Metric label="Avg heart rate" value={String(session.hrAvg)} unit="bpm" />
        </Column>
        <Column style={styles.maximum}>
          <Metric label="Max" value={String(session.hrMax)} unit="bpm" />
        </Column>
      </Row>
      {samples && <HeartRateChart samples={samples} />}
      <ZoneBar zoneDurationsSec={session.hrZoneSec} />
    </Card>
  );
}

const styles = StyleSheet.create({
  maximum: { width: '43%' },
  bar: { borderRadius: radii.pill, overflow: 'hidden' },
  segment: { height: 8 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
