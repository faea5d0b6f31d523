import { StyleSheet, View } from 'react-native';

import type { WeightUnit } from '@fitness/domain/common';
import {
  computeMeanForm,
  computeRepCount,
  computeRounds,
  type Session,
} from '@fitness/domain/sessions';

import { useProfile } from '../../data/hooks';
import { formatClock, formatCount, formatNumber, getWeightQuantity } from '../../ui/format';
import { MetricCard, type MetricProps } from '../../ui/metric';
import { colors, spacing } from '../../ui/tokens';

type Tile = MetricProps & { color?: string };

function getScoreTiles({
  kind,
  score,
  workoutFormat,
  roundStepCount,
  roundCount,
  stepResults,
}: Session): Tile[] {
  if (score === null) return [];
  if (kind === 'bubble') {
    return [
      {
        label: 'Score',
        value: formatNumber(score),
        unit: score === 1 ? 'bubble' : 'bubbles',
        color: colors.game,
      },
    ];
  }
  const extraRepCount =
    workoutFormat === 'amrap' && roundStepCount !== undefined
      ? computeRounds(stepResults, roundStepCount).extraRepCount
      : 0;
  const scoreTile = {
    label: 'Score',
    value: formatNumber(score),
    unit: score === 1 ? 'rep' : 'reps',
  };
  if (roundCount === null) return [scoreTile];
  const unit = extraRepCount > 0 ? `+ ${formatCount(extraRepCount, 'rep')}` : undefined;
  return [scoreTile, { label: 'Rounds', value: formatNumber(roundCount), unit }];
}

function getTiles(session: Session, weightUnit: WeightUnit): Tile[] {
  const tiles: Tile[] = [
    { label: 'Duration', value: formatClock(session.activeSec) },
    ...getScoreTiles(session),
  ];
  if (session.kind !== 'workout') return tiles;

  // The score of a Tabata or an AMRAP is its rep count.
  if (session.score === null)
    tiles.push({ label: 'Reps', value: formatNumber(computeRepCount(session.stepResults)) });
  if (session.tonnageKg > 0)
    tiles.push({ label: 'Tonnage', ...getWeightQuantity(session.tonnageKg, weightUnit) });
  const form = computeMeanForm(session.stepResults);
  if (form !== null) {
    tiles.push(
      { label: 'Depth', value: formatNumber(form.depth * 100), unit: '%' },
      { label: 'Tempo', value: formatNumber(form.repDurationMs / 1000, 1), unit: 's a rep' },
    );
  }
  return tiles;
}

/** The session's totals, two to a row. */
export function SessionMetrics({ session }: { session: Session }) {
  const { weightUnit } = useProfile();
  return (
    <View style={styles.grid}>
      {getTiles(session, weightUnit).map((tile) => (
        <View key={tile.label} style={styles.cell}>
          <MetricCard {...tile} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexDirection: 'row', flexGrow: 1, flexBasis: '40%' },
});
