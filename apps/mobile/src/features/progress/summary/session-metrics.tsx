import { StyleSheet, View } from 'react-native';

import type { WeightUnit } from '@fitness/domain/common';
import {
  computeMeanForm,
  computeRepCount,
  computeRounds,
  type Session,
} from '@fitness/domain/sessions';

import { useProfile } from '@/data/hooks';
import { formatClock, formatCount, formatNumber, getWeightQuantity } from '@/ui/format';
import { MetricCard, type MetricProps } from '@/ui/metric';
import { spacing } from '@/ui/tokens';

function getScoreTiles({
  score,
  workoutFormat,
  roundStepCount,
  roundCount,
  stepResults,
}: Session): MetricProps[] {
  if (score === null) return [];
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

function getTiles(session: Session, weightUnit: WeightUnit): MetricProps[] {
  const durationTile = { label: 'Duration', value: formatClock(session.activeSec) };
  const tiles: MetricProps[] = [durationTile, ...getScoreTiles(session)];
  // The score of a Tabata or an AMRAP is its rep count.
  if (session.score === null)
    tiles.push({ label: 'Reps', value: formatNumber(computeRepCount(session.stepResults)) });
  if (session.tonnageKg > 0)
    tiles.push({ label: 'Tonnage', ...getWeightQuantity(session.tonnageKg, weightUnit) });
  const form = computeMeanForm(session.stepResults);
  if (form === null) return tiles;

  const depth = formatNumber(form.depth * 100);
  const tempo = formatNumber(form.repDurationMs / 1000, 1);
  // Depth and tempo share a tile when that completes the last row.
  return tiles.length % 2 === 1
    ? [...tiles, { label: 'Depth', value: depth, unit: `% · ${tempo} s/rep` }]
    : [
        ...tiles,
        { label: 'Depth', value: depth, unit: '%' },
        { label: 'Tempo', value: tempo, unit: 's/rep' },
      ];
}

/** A workout's totals, two to a row. */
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
