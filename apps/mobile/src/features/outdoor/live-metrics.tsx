import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  computeActiveMs,
  computeCurrentSpeedMps,
  computeSpeedMps,
  type OutdoorActivity,
} from '@fitness/domain/routes';

import { useProfile } from '../../data/hooks';
import { formatClock } from '../../ui/format';
import { Metric } from '../../ui/metric';
import { Column, Row } from '../../ui/stack';
import { createDisplayStyle, Text } from '../../ui/text';
import { colors, spacing } from '../../ui/tokens';
import { formatDistanceValue, getRateQuantity, SPORT_TEXTS } from './route-format';
import type { LiveRoute } from './route-reader';

const MIN_HEIGHT_FOR_LARGE_TYPE = 700;

interface LiveMetricsProps {
  activity: OutdoorActivity;
  route: LiveRoute;
  nowMs: number;
}

export function LiveMetrics({ activity, route, nowMs }: LiveMetricsProps) {
  const { distanceUnit } = useProfile();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_TYPE;
  const { sport, isPaused, startedAtMs } = activity;
  const { rateLabel, averageRateLabel } = SPORT_TEXTS[sport];
  const activeMs = computeActiveMs(activity, nowMs);
  const currentSpeedMps = isPaused
    ? null
    : computeCurrentSpeedMps(route.points, nowMs - startedAtMs);
  const distanceValue = formatDistanceValue(route.distanceM, distanceUnit);
  const size = isCompact ? 'number' : 'numberLarge';

  return (
    <Column gap={isCompact ? spacing.xs : spacing.md}>
      <Row
        gap={spacing.sm}
        align="baseline"
        accessible
        role="group"
        aria-label={`Distance: ${distanceValue} ${distanceUnit}`}
      >
        <Text
          variant="numberLarge"
          color={isPaused ? colors.textMuted : colors.text}
          style={isCompact ? styles.compactDistance : styles.distance}
        >
          {distanceValue}
        </Text>
        <Text variant="number" color={colors.textMuted}>
          {distanceUnit}
        </Text>
      </Row>
      <Row align="flex-start">
        <Column isFlexible>
          <Metric label="Time" value={formatClock(activeMs / 1000)} size={size} />
        </Column>
        <Column isFlexible>
          {isPaused ? (
            <Metric
              label={averageRateLabel}
              size={size}
              {...getRateQuantity(sport, computeSpeedMps(route.distanceM, activeMs), distanceUnit)}
            />
          ) : (
            <Metric
              label={rateLabel}
              size={size}
              {...getRateQuantity(sport, currentSpeedMps, distanceUnit)}
            />
          )}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  distance: createDisplayStyle(112),
  compactDistance: createDisplayStyle(80),
});
