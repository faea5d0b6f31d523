import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { HeartRateZone } from '@fitness/domain/heart-rate';

import { getZoneStyle } from '@/components/heart-rate';
import { Card } from '@/ui/card';
import { SectionHeader } from '@/ui/section-header';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';

interface ZoneListProps {
  zones: readonly HeartRateZone[];
  currentZoneNumber: number | null;
}

export function ZoneList({ zones, currentZoneNumber }: ZoneListProps) {
  return (
    <>
      <SectionHeader
        title="Your zones"
        detail="Set maximum"
        onPress={() => router.push('/profile/edit')}
      />
      <Card style={styles.card}>
        {zones.map(({ zoneNumber, minBpm, maxBpm }) => {
          const { name, color } = getZoneStyle(zoneNumber);
          return (
            <Row
              key={zoneNumber}
              accessible
              role="group"
              aria-label={`Zone ${zoneNumber}, ${name}: ${minBpm} to ${maxBpm} bpm`}
              style={[
                styles.row,
                zoneNumber === currentZoneNumber && { backgroundColor: withOpacity(color, 0.13) },
              ]}
            >
              <View style={[styles.marker, { backgroundColor: color }]}>
                <Text variant="captionStrong" color={colors.textOnColor}>
                  {zoneNumber}
                </Text>
              </View>
              <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
                {name}
              </Text>
              <Row gap={3} align="baseline">
                <Text variant="numberSmall">
                  {minBpm}–{maxBpm}
                </Text>
                <Text variant="captionStrong" color={colors.textMuted}>
                  bpm
                </Text>
              </Row>
            </Row>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: 0 },
  row: { padding: spacing.sm, borderRadius: radii.medium },
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  name: { flex: 1 },
});
