import { StyleSheet, View } from 'react-native';

import { sumBy } from '@fitness/domain/common';
import {
  hasWorkoutClock,
  isResting,
  type SessionPlan,
  type SessionSet,
  type SessionView,
} from '@fitness/domain/session-engine';

import { groupSets, hasSeveralSteps } from '@/features/training/session/set-groups';
import { colors, radii, withOpacity } from '@/ui/tokens';
import type { SessionViewProps } from './view-props';

/** With more steps than this, the segments would be too narrow to read. */
const MAX_SEGMENT_COUNT = 16;

function getSetFraction(view: SessionView, set: SessionSet): number {
  if (set.status !== 'pending') return 1;
  const { targetReps, targetSec } = set.step;
  if (targetReps !== null) return Math.min(1, set.repCount / targetReps);
  const isInProgress = view.phase === 'work' && view.upcomingSet.id === set.id;
  if (!isInProgress || targetSec === null || view.remainingSec === null) return 0;
  return 1 - view.remainingSec / targetSec;
}

/** Returns how full each segment is: one for each exercise or interval, or one for the session. */
function getSegmentFractions(plan: SessionPlan, view: SessionView): number[] {
  if (plan.capSec !== null) return [view.activeSec / plan.capSec];
  const groups = hasWorkoutClock(plan)
    ? view.sets.map((set) => [set])
    : groupSets(view.sets).map((group) => group.sets);
  const segments = groups.length > MAX_SEGMENT_COUNT ? [view.sets] : groups;
  return segments.map((sets) => sumBy(sets, (set) => getSetFraction(view, set)) / sets.length);
}

export function ProgressBar({ runner, view }: SessionViewProps) {
  if (!hasSeveralSteps(runner.plan, view)) return null;
  const isRest = isResting(view) && !view.isSetTable;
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
