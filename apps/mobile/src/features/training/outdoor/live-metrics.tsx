import { useWindowDimensions } from 'react-native';

import {
  computeActiveMs,
  computeCurrentSpeedMps,
  computeSpeedMps,
  type OutdoorActivity,
} from '@fitness/domain/routes';

import { useProfile } from '@/data/hooks';
import { formatClock } from '@/ui/format';
import { Metric } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { formatDistanceValue, getRateQuantity, SPORT_TEXTS } from './route-format';
import type { LiveRoute } from './route-reader';

const MIN_WINDOW_FOR_LARGE_TYPE = { width: 360, height: 700 };
/** "99.99" and "59:59" are the longest values that fit in large type. */
const MAX_LARGE_VALUE_LENGTH = 5;

function useHasRoomForLargeType(value: string): boolean {
  const { width, height } = useWindowDimensions();
  return (
    width >= MIN_WINDOW_FOR_LARGE_TYPE.width &&
    height >= MIN_WINDOW_FOR_LARGE_TYPE.height &&
    value.length <= MAX_LARGE_VALUE_LENGTH
  );
}

interface MainMetricProps {
  label: string;
  value: string;
  unit?: string;
  isPaused: boolean;
}

function MainMetric({ label, value, unit = '', isPaused }: MainMetricProps) {
  const valueStyle = createDisplayStyle(useHasRoomForLargeType(value) ? 112 : 80);
  return (
    <Row
      gap={spacing.sm}
      align="baseline"
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
    >
      <Text
        variant="numberLarge"
        color={isPaused ? colors.textMuted : colors.text}
        allowFontScaling={false}
        style={valueStyle}
      >
        {value}
      </Text>
      <Text variant="number" color={colors.textMuted}>
        {unit}
      </Text>
    </Row>
  );
}

interface LiveMetricsProps {
  activity: OutdoorActivity;
  route: LiveRoute;
  nowMs: number;
  isTimeOnly: boolean;
}

export function LiveMetrics({ activity, route, nowMs, isTimeOnly }: LiveMetricsProps) {
  const { distanceUnit } = useProfile();
  const { sport, isPaused, startedAtMs } = activity;
  const activeMs = computeActiveMs(activity, nowMs);
  const time = formatClock(activeMs / 1000);
  const size = useHasRoomForLargeType(time) ? 'numberLarge' : 'number';
  if (isTimeOnly) return <MainMetric label="Time" value={time} isPaused={isPaused} />;

  const { rateLabel, averageRateLabel } = SPORT_TEXTS[sport];
  const speedMps = isPaused
    ? computeSpeedMps(route.distanceM, activeMs)
    : computeCurrentSpeedMps(route.points, nowMs - startedAtMs);
  return (
    <Column gap={spacing.xs}>
      <MainMetric
        label="Distance"
        value={formatDistanceValue(route.distanceM, distanceUnit)}
        unit={distanceUnit}
        isPaused={isPaused}
      />
      <Row align="flex-start">
        <Column isFlexible>
          <Metric label="Time" value={time} size={size} />
        </Column>
        <Column isFlexible>
          <Metric
            label={isPaused ? averageRateLabel : rateLabel}
            size={size}
            {...getRateQuantity(sport, speedMps, distanceUnit)}
          />
        </Column>
      </Row>
    </Column>
  );
}
