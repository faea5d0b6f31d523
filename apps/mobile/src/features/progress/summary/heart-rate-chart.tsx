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
/** Fewer points show no course. */
const MIN_POINT_COUNT = 6;
/** The width of a gap, in points, however long it lasted. */
const GAP_POINT_COUNT = 2;

function createPaths(segments: number[][], width: number) {
  const bpms = segments.flat();
  const [minBpm, maxBpm] = [Math.min(...bpms), Math.max(...bpms)];
  const bpmSpan = Math.max(MIN_BPM_SPAN, maxBpm - minBpm);
  const topBpm = (minBpm + maxBpm + bpmSpan) / 2;
  const pointWidth = width / (bpms.length - 1 + (segments.length - 1) * GAP_POINT_COUNT);
  const getY = (bpm: number) => STROKE_WIDTH + ((topBpm - bpm) / bpmSpan) * HEIGHT * 0.8;

  const paths = { line: '', area: '' };
  let startX = 0;
  for (const segment of segments) {
    const points = segment.map((bpm, index) => `${startX + index * pointWidth} ${getY(bpm)}`);
    const line = `M${points.join('L')}`;
    paths.line += line;
    paths.area += `${line}V${HEIGHT}H${startX}Z`;
    startX += (segment.length + GAP_POINT_COUNT) * pointWidth;
  }
  return paths;
}

/** The measured heart rate. The line breaks where the monitor was lost or the session was paused. */
export function HeartRateChart({ samples }: { samples: readonly HeartRateSample[] }) {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const segments = useMemo(() => downsampleHeartRate(samples, BUCKET_COUNT), [samples]);
  if (segments.flat().length < MIN_POINT_COUNT) return null;

  const { line, area } = createPaths(segments, width);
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
