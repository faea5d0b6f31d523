import { StyleSheet } from 'react-native';

import type { MarkerOfKind } from '@fitness/domain/map';
import {
  countDaysSince,
  MIN_PRESENCE_GROUP_SIZE,
  PRESENCE_PERIOD_DAYS,
} from '@fitness/domain/presence';

import { MarkerSummary } from '@/components/geography';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { formatNumber } from '@/ui/format';
import { Metric } from '@/ui/metric';
import { Sheet } from '@/ui/sheet';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { useNow } from '@/utilities/use-now';

interface PresenceSheetProps {
  marker: MarkerOfKind<'presenceCell'>;
  onClose: () => void;
}

export function PresenceSheet({ marker, onClose }: PresenceSheetProps) {
  // `lastDay` is a UTC date, which is two different dates in every other time zone.
  const dayCount = countDaysSince(marker.lastDay, useNow().getTime());
  return (
    <Sheet title="Training spot" onClose={onClose}>
      <MarkerSummary kind="presenceCell" coordinates={marker} title="People train in this area" />
      <Card style={styles.card}>
        <Row align="flex-start">
          <Column isFlexible>
            <Metric
              label={`Last ${PRESENCE_PERIOD_DAYS} days`}
              value={`${formatNumber(marker.minPointCount)}+`}
              unit="sessions"
            />
          </Column>
          <Column isFlexible>
            <Metric
              label="Active within"
              value={dayCount === 1 ? '24' : formatNumber(dayCount)}
              unit={dayCount === 1 ? 'hours' : 'days'}
            />
          </Column>
        </Row>
        {marker.sports.length > 0 && (
          <Row gap={spacing.sm} style={styles.sports}>
            {marker.sports.map((sport) => (
              <Badge key={sport} {...SPORT_APPEARANCES[sport]} />
            ))}
          </Row>
        )}
      </Card>
      <Text variant="caption">
        Spots are anonymous. Each covers about 1 km and counts only the days on which{' '}
        {MIN_PRESENCE_GROUP_SIZE} or more people trained there.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surfaceRaised },
  sports: { flexWrap: 'wrap' },
});
