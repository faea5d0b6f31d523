import { StyleSheet, View } from 'react-native';

import { clampToRange } from '@fitness/domain/common';
import type { SessionPlan, SessionView } from '@fitness/domain/session-engine';

import { colors, radii, withOpacity } from '@/ui/tokens';
import type { SessionViewProps } from './view-props';

/** With more steps than this, the segments would be too narrow to read. */
const MAX_SEGMENT_COUNT = 16;
const FRACTION_RANGE = { min: 0, max: 1 };

function getStepFraction({ phase, step, repCount, remainingSec }: SessionView): number {
  if (phase !== 'work') return 1;
  if (step.targetReps !== null) return repCount / step.targetReps;
  return step.targetSec === null || remainingSec === null ? 0 : 1 - remainingSec / step.targetSec;
}

/** Returns how full each segment is: one for each step, or a single one for the whole session. */
function getSegmentFractions({ steps, capSec }: SessionPlan, view: SessionView): number[] {
  if (capSec !== null) return [view.activeSec / capSec];
  const position = view.stepIndex + getStepFraction(view);
  if (steps.length > MAX_SEGMENT_COUNT) return [position / steps.length];
  return steps.map((_, stepIndex) => clampToRange(position - stepIndex, FRACTION_RANGE));
}

export function ProgressBar({ runner, view }: SessionViewProps) {
  if (runner.plan.workout === null) return null;
  const isRest = view.phase !== 'work';
  const trackColor = isRest ? withOpacity(colors.background, 0.16) : withOpacity(colors.text, 0.25);
  const fillColor = isRest ? colors.background : colors.accent;
  return (
    <View aria-hidden style={styles.bar}>
      {getSegmentFractions(runner.plan, view).map((fraction, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: trackColor }]}>
          <View
            style={{ width: `${fraction * 100}%`, height: '100%', backgroundColor: fillColor }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
