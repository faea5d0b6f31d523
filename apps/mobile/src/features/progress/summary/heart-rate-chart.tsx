import { useId, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { downsampleHeartRate, type HeartRateSample } from '@fitness/domain/sessions';

import { colors } from '@/ui/tokens';

const HEIGHT = 64;
const STROKE_WIDTH = 2;
const BUCKET_COUNT = 80;
/** Keeps a steady heart rate from looking like large swings. */
const MIN_BPM_SPAN = 30;

function createPaths(segments: HeartRateSample[][], width: number) {
  const samples = segments.flat();
  const maxBpm = Math.max(...samples.map((sample) => sample.bpm));
  const bpmSpan = Math.max(MIN_BPM_SPAN, maxBpm - Math.min(...samples.map((sample) => sample.bpm)));
  const startMs = samples[0]?.offsetMs ?? 0;
  const durationMs = Math.max(1, (samples.at(-1)?.offsetMs ?? 0) - startMs);
  const getX = (sample?: HeartRateSample) =>
    (((sample?.offsetMs ?? 0) - startMs) / durationMs) * width;
  const getY = ({ bpm }: HeartRateSample) =>
    STROKE_WIDTH + ((maxBpm - bpm) / bpmSpan) * HEIGHT * 0.8;

  const lines = segments.map(
    (segment) => `M${segment.map((sample) => `${getX(sample)} ${getY(sample)}`).join('L')}`,
  );
  const areas = segments.map((segment, index) => `${lines[index]}V${HEIGHT}H${getX(segment[0])}Z`);
  return { line: lines.join(''), area: areas.join('') };
}

/** Heart rate over time. The line breaks where the monitor was lost or the session was paused. */
export function HeartRateChart({ samples }: { samples: readonly HeartRateSample[] }) {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const { line, area } = useMemo(
    () => createPaths(downsampleHeartRate(samples, BUCKET_COUNT), width),
    [samples, width],
  );

  return (
    <View
      accessible
      role="img"
      aria-label="Heart rate chart"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.heartRate} stopOpacity={0.4} />
            <Stop offset={1} stopColor={colors.heartRate} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={area} fill={`url(#${gradientId})`} />
        <Path
          d={line}
          fill="none"
          stroke={colors.heartRate}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
