import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DistanceUnit } from '@fitness/domain/common';
import {
  computeSpeedMps,
  computeSplits,
  getSplitDistanceM,
  type OutdoorSport,
} from '@fitness/domain/routes';
import type { RoutePoint } from '@fitness/domain/sessions';

import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatQuantity, getDistanceQuantity } from '@/ui/format';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';
import { getRateQuantity, SPORT_TEXTS } from './route-format';

const COLLAPSED_ROW_COUNT = 12;
/** Splits differ by a few percent, so the bars start at this fraction of the fastest speed. */
const BAR_BASELINE = 0.5;
const MIN_BAR_FRACTION = 0.05;

interface SplitListProps {
  routePoints: readonly RoutePoint[];
  sport: OutdoorSport;
  unit: DistanceUnit;
}

function listSplitRows({ routePoints, sport, unit }: SplitListProps) {
  const splitDistanceM = getSplitDistanceM(sport, unit);
  const rows = computeSplits(routePoints, splitDistanceM).map(
    ({ distanceM, durationMs }, index) => {
      const endM = index * splitDistanceM + distanceM;
      return {
        label: getDistanceQuantity(endM, unit).value,
        speedMps: computeSpeedMps(distanceM, durationMs),
      };
    },
  );
  const maxSpeedMps = Math.max(...rows.map((row) => row.speedMps ?? 0));
  const fastestRate = getRateQuantity(sport, maxSpeedMps, unit);
  return rows.map(({ label, speedMps }) => {
    const rate = getRateQuantity(sport, speedMps, unit);
    const speedFraction = speedMps === null ? 0 : speedMps / maxSpeedMps;
    return {
      label,
      rate,
      isFastest: rate.value === fastestRate.value,
      barFraction: Math.max(MIN_BAR_FRACTION, (speedFraction - BAR_BASELINE) / (1 - BAR_BASELINE)),
    };
  });
}

export function SplitList({ routePoints, sport, unit }: SplitListProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = useMemo(
    () => listSplitRows({ routePoints, sport, unit }),
    [routePoints, sport, unit],
  );
  const { color } = SPORT_APPEARANCES[sport];
  if (rows.length === 0) return null;

  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" variant="label">
          Splits
        </Text>
        <Text variant="label">{SPORT_TEXTS[sport].rateLabel}</Text>
      </Row>
      <Column gap={spacing.sm}>
        {rows
          .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
          .map(({ label, rate, isFastest, barFraction }) => (
            <Row
              key={label}
              accessible
              role="group"
              aria-label={`Split to ${label} ${unit}: ${formatQuantity(rate)}`}
            >
              <Text variant="bodyStrong" style={styles.label}>
                {label} <Text variant="caption">{unit}</Text>
              </Text>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${barFraction * 100}%`,
                      backgroundColor: isFastest ? color : withOpacity(color, 0.45),
                    },
                  ]}
                />
              </View>
              <Text
                variant="numberSmall"
                color={isFastest ? color : colors.text}
                style={styles.rate}
              >
                {rate.value}
              </Text>
            </Row>
          ))}
      </Column>
      {!isExpanded && rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={`Show all ${rows.length} splits`}
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 68 },
  track: { flex: 1 },
  bar: { height: 8, borderRadius: radii.pill },
  rate: { minWidth: 52, textAlign: 'right' },
});
