import { StyleSheet, View } from 'react-native';

import { findInterval } from '@fitness/domain/plans';
import type { RunInterval } from '@fitness/domain/sessions';

import { Card } from '@/ui/card';
import { formatClock } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

const PHASE_LABELS: Record<RunInterval['phase'], string> = {
  'warm-up': 'Warm up',
  run: 'Run',
  walk: 'Walk',
  'cool-down': 'Cool down',
};

function getPhaseColor(phase: RunInterval['phase']): string {
  return phase === 'run' ? colors.running : colors.rest;
}

interface IntervalsProps {
  intervals: readonly RunInterval[];
}

/** One bar an interval. Those after `currentIndex` are dim. */
function IntervalChart({
  intervals,
  currentIndex = Infinity,
}: IntervalsProps & { currentIndex?: number }) {
  return (
    <Row aria-hidden gap={2} align="flex-end">
      {intervals.map(({ phase, durationSec }, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              flex: durationSec,
              height: phase === 'run' ? 24 : 10,
              backgroundColor: getPhaseColor(phase),
            },
            index > currentIndex && styles.upcoming,
          ]}
        />
      ))}
    </Row>
  );
}

/** The intervals of a planned run, with the length of each kind. */
export function IntervalsCard({ intervals }: IntervalsProps) {
  const intervalsByPhase = new Map(intervals.map((interval) => [interval.phase, interval]));
  return (
    <Card>
      <IntervalChart intervals={intervals} />
      <Row align="flex-start" gap={spacing.sm} style={styles.legend}>
        {[...intervalsByPhase.values()].map(({ phase, durationSec }) => {
          const count = intervals.filter((interval) => interval.phase === phase).length;
          return (
            <Column key={phase} gap={0} accessible style={styles.legendItem}>
              <Text variant="label">{PHASE_LABELS[phase]}</Text>
              <Text variant="numberSmall" color={getPhaseColor(phase)}>
                {count > 1 ? `${count} × ` : ''}
                {formatClock(durationSec)}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

/** What to do now, and for how much longer. */
export function CurrentIntervalCard({
  intervals,
  activeSec,
}: IntervalsProps & { activeSec: number }) {
  const current = findInterval(intervals, activeSec);
  const color = current ? getPhaseColor(current.phase) : colors.accent;
  return (
    <Card style={styles.current}>
      <Row accessible justify="space-between">
        <Text
          variant="title"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.phase}
        >
          {current ? PHASE_LABELS[current.phase] : 'Workout done'}
        </Text>
        {current && (
          <Text variant="title" color={color}>
            {formatClock(Math.ceil(current.remainingSec))}
          </Text>
        )}
      </Row>
      <IntervalChart intervals={intervals} currentIndex={current?.index} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 3 },
  upcoming: { opacity: 0.3 },
  legend: { flexWrap: 'wrap' },
  legendItem: { width: '47%' },
  phase: { flexShrink: 1 },
  current: { gap: spacing.xs, paddingVertical: spacing.md },
});
