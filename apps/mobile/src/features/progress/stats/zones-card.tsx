import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { HEART_RATE_ZONE_STYLES } from '@/components/heart-rate';
import { Card } from '@/ui/card';
import { formatDuration } from '@/ui/format';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { BarRow } from './bar-row';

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
        <BarRow
          key={zoneNumber}
          label={`Z${zoneNumber}`}
          labelWidth={22}
          valueText={formatDuration(durationSec)}
          valueWidth={72}
          fraction={durationSec / maxDurationSec}
          color={color}
          accessibilityLabel={`Zone ${zoneNumber}, ${name}: ${formatDuration(durationSec)}`}
        />
      ))}
    </Card>
  );
}
