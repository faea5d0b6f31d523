import { MUSCLES, type MuscleSetCounts } from '@fitness/domain/exercises';

import { MUSCLE_LABELS, MuscleMap } from '@/components/exercises';
import { Card } from '@/ui/card';
import { formatNumber } from '@/ui/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { BarRow } from './bar-row';

/** The working sets of a week for each muscle. A week without any shows nothing. */
export function MuscleSetsCard({ setCounts }: { setCounts: MuscleSetCounts }) {
  const rows = MUSCLES.map((muscle) => ({ muscle, setCount: setCounts[muscle] ?? 0 }))
    .filter(({ setCount }) => setCount > 0)
    .sort((first, second) => second.setCount - first.setCount);
  const maxSetCount = rows[0]?.setCount;
  if (maxSetCount === undefined) return null;

  return (
    <Card style={{ gap: spacing.sm }}>
      <Text variant="label">Sets for each muscle</Text>
      <Row justify="center">
        <MuscleMap setCounts={setCounts} height={180} />
      </Row>
      {rows.map(({ muscle, setCount }) => (
        <BarRow
          key={muscle}
          label={MUSCLE_LABELS[muscle]}
          labelWidth={82}
          valueText={formatNumber(setCount, 1)}
          valueWidth={30}
          fraction={setCount / maxSetCount}
          color={colors.accent}
          accessibilityLabel={`${MUSCLE_LABELS[muscle]}: ${formatNumber(setCount, 1)} ${setCount === 1 ? 'set' : 'sets'}`}
        />
      ))}
      <Text variant="caption">Working sets. A helping muscle counts half.</Text>
    </Card>
  );
}
