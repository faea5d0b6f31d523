import { MuscleMap } from '@/components/exercises';
import { Card } from '@/ui/card';
import { PreviewColumns } from '@/ui/preview-shapes';
import { Row } from '@/ui/stack';
import { colors } from '@/ui/tokens';

const HEIGHT = 124;
const COLUMN_FRACTIONS = [0.35, 0, 0.55, 0.7, 0, 0.9];
const SET_COUNTS = { chest: 4, shoulders: 3, quads: 4, glutes: 4, 'upper-back': 3, abs: 2 };

/** A week's chart and muscles without data, for the empty state. */
export function StatsPreview() {
  return (
    <Card>
      <Row align="flex-end">
        <PreviewColumns fractions={COLUMN_FRACTIONS} height={HEIGHT} color={colors.accent} />
        <MuscleMap setCounts={SET_COUNTS} height={HEIGHT} />
      </Row>
    </Card>
  );
}
