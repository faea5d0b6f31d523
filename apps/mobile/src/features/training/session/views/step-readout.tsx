import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { SetView } from '@fitness/domain/session-engine';

import { useHudLayout } from '@/components/hud';
import { formatTimer } from '@/features/training/session/session-text';
import { formatClock, formatCount, getRepQuantity } from '@/ui/format';
import { Row } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

const MAX_FONT_SIZE = 200;
const SUFFIX_SCALE = 0.34;
/** The mean width of a character of the display font, in ems. */
const CHARACTER_WIDTH = 0.49;
/** In portrait, the margins, the gaps and the metronome share the row. */
const RESERVED_PORTRAIT_WIDTH = 136;
const LANDSCAPE_WIDTH_FRACTION = 0.39;

interface Readout {
  value: string;
  unit: string;
  /** The reps that were counted in a timed step. */
  repsText?: string;
  label: string;
}

function getReadout(
  { upcomingStep: step, repCount, remainingSec, workSec }: SetView,
  isShowingReps: boolean,
): Readout {
  const reps = formatCount(repCount, 'rep');
  if (remainingSec !== null) {
    const timeLabel = `${formatCount(remainingSec, 'second')} left`;
    // Without a unit, a time under one minute reads as a rep count.
    const time = { value: formatTimer(remainingSec), unit: remainingSec < 60 ? 'sec' : '' };
    return isShowingReps
      ? { ...time, repsText: reps, label: `${timeLabel}, ${reps}` }
      : { ...time, label: timeLabel };
  }
  if (!isShowingReps && step.targetReps === null) {
    return {
      value: formatClock(workSec),
      unit: '',
      label: `${formatCount(workSec, 'second')} so far`,
    };
  }
  return step.targetReps === null
    ? { ...getRepQuantity(repCount), label: reps }
    : {
        value: String(repCount),
        unit: `/ ${step.targetReps}`,
        label: `${repCount} of ${formatCount(step.targetReps, 'rep')}`,
      };
}

/** The count, or the time left in a timed step, as large as the screen allows. */
export function StepReadout({ view, isShowingReps }: { view: SetView; isShowingReps: boolean }) {
  const { width, height } = useWindowDimensions();
  const { isLandscape } = useHudLayout();
  const { value, unit, repsText, label } = getReadout(view, isShowingReps);
  const availableWidth = isLandscape
    ? width * LANDSCAPE_WIDTH_FRACTION
    : width - RESERVED_PORTRAIT_WIDTH;
  const widthInEms = (value.length + unit.length * SUFFIX_SCALE * 0.85) * CHARACTER_WIDTH;
  const heightInEms = repsText === undefined ? 1 : 1 + SUFFIX_SCALE;
  const availableHeight = height * (isLandscape ? 0.46 : 0.25);
  const fontSize = Math.floor(
    Math.min(MAX_FONT_SIZE, availableHeight / heightInEms, availableWidth / widthInEms),
  );

  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (view.repCount > 0)
      scale.set(withSequence(withTiming(1.14, { duration: 70 }), withSpring(1)));
  }, [scale, view.repCount]);

  const isTimed = view.remainingSec !== null;
  const suffixStyle = createDisplayStyle(Math.round(fontSize * SUFFIX_SCALE));
  return (
    <View accessible role="group" aria-label={label} style={styles.readout}>
      {repsText !== undefined && (
        <Animated.View style={[styles.origin, scaleStyle]}>
          <Text allowFontScaling={false} color={colors.accent} style={suffixStyle}>
            {repsText}
          </Text>
        </Animated.View>
      )}
      <Row align="flex-end">
        <Animated.View style={[styles.origin, !isTimed && scaleStyle]}>
          <Text
            allowFontScaling={false}
            style={[createDisplayStyle(fontSize), { marginVertical: -fontSize * 0.14 }]}
          >
            {value}
          </Text>
        </Animated.View>
        <Text
          allowFontScaling={false}
          color={colors.textMuted}
          style={[suffixStyle, { marginBottom: -fontSize * 0.04 }]}
        >
          {unit}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs, pointerEvents: 'none' },
  origin: { transformOrigin: 'left bottom' },
});
