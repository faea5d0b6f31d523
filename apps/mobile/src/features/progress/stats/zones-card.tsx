import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { StyleSheet, View } from 'react-native';

import { HEART_RATE_ZONE_STYLES } from '@/components/heart-rate';
import { Card } from '@/ui/card';
import { formatDuration } from '@/ui/format';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

export function ZonesCard({ hrZoneSec }: { hrZoneSec: number[] }) {
  const maxDurationSec = Math.max(...hrZoneSec);
  if (maxDurationSec === 0) {
    return (
      <ListGroup>
        <ListRow
          icon={HeartPulse}
          iconColor={colors.heartRate}
          title="Heart-rate zones"
          subtitle="Train with a monitor to see them"
          onPress={() => router.push('/profile/heart-rate')}
        />
      </ListGroup>
    );
  }

  const zones = HEART_RATE_ZONE_STYLES.map((style, index) => ({
    ...style,
    zoneNumber: index + 1,
    durationSec: hrZoneSec[index] ?? 0,
  }));
  return (
    <Card style={{ gap: spacing.sm }}>
      <Text variant="label">Heart-rate zones</Text>
      {zones.reverse().map(({ name, color, zoneNumber, durationSec }) => (
        <Row
          key={zoneNumber}
          accessible
          role="group"
          aria-label={`Zone ${zoneNumber}, ${name}: ${formatDuration(durationSec)}`}
        >
          <Text variant="caption" style={styles.zoneLabel}>
            Z{zoneNumber}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(durationSec / maxDurationSec) * 100}%`,
                  backgroundColor: durationSec > 0 ? color : colors.surfaceRaised,
                },
              ]}
            />
          </View>
          <Text variant="caption" color={colors.text} style={styles.duration}>
            {formatDuration(durationSec)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  zoneLabel: { minWidth: 20 },
  track: { flex: 1 },
  bar: { minWidth: 10, height: 10, borderRadius: radii.pill },
  duration: { minWidth: 72, textAlign: 'right' },
});
