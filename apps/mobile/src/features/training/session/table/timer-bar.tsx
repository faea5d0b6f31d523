import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { isMeasuredByTime, REST_EXTENSION_SEC } from '@fitness/domain/session-engine';

import type { SetViewProps } from '@/features/training/session/views/view-props';
import { Button } from '@/ui/button';
import { formatClock, formatCount } from '@/ui/format';
import { Row } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';

/** The clock of a rest or of a running timed set. It renders nothing otherwise. */
export function TimerBar({ runner, view, style }: SetViewProps & { style?: StyleProp<ViewStyle> }) {
  const isNarrow = useIsNarrowWindow();
  const isRest = view.phase !== 'work';
  const isTiming = isMeasuredByTime(runner.plan, view.upcomingStep) && !view.isTimerWaiting;
  if (!isRest && !isTiming) return null;

  const shownSec = view.remainingSec ?? view.workSec;
  const workLabel = view.remainingSec === null ? 'so far' : 'left';
  return (
    <Row gap={spacing.sm} style={[styles.bar, !isRest && styles.workBar, style]}>
      <View
        accessible
        role="timer"
        aria-label={`${formatCount(shownSec, 'second')} ${isRest ? 'of rest left' : workLabel}`}
        style={styles.clock}
      >
        {!(isNarrow && isRest) && (
          <Text variant="label" color={colors.textOnColor} maxFontSizeMultiplier={1}>
            {isRest ? 'Rest' : 'Work'}
          </Text>
        )}
        <Text color={colors.textOnColor} allowFontScaling={false} style={createDisplayStyle(46)}>
          {formatClock(shownSec)}
        </Text>
      </View>
      {isRest && (
        <>
          <Button
            label={`+${REST_EXTENSION_SEC} s`}
            accessibilityLabel={`+${REST_EXTENSION_SEC} s of rest`}
            variant="tinted"
            isCompact
            isRepeatable
            onPress={() => runner.dispatch({ type: 'extendRest' })}
          />
          <Button
            label="Skip"
            accessibilityLabel="Skip rest"
            variant="tinted"
            isCompact
            onPress={() => runner.dispatch({ type: 'skip' })}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: 10,
    paddingLeft: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.rest,
  },
  workBar: { backgroundColor: colors.text },
  // With `flexGrow`, Yoga would measure the bar as wide as its parent.
  clock: { marginRight: 'auto', flexDirection: 'row', alignItems: 'center', gap: 10 },
});
