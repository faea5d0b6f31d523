import Medal from 'lucide-react-native/icons/medal';

import { createExerciseReference } from '@fitness/domain/exercises';

import { ExerciseTile } from '@/components/exercises';
import { Card } from '@/ui/card';
import { PREVIEW_TILE_SIZE, PreviewColumns, PreviewRow } from '@/ui/preview-shapes';
import { Row } from '@/ui/stack';
import { colors } from '@/ui/tokens';

const COLUMN_FRACTIONS = [0.3, 0.4, 0.4, 0.55, 0.65, 0.65, 0.8, 1];

/** A record and the results that led to it without data, for the empty state. */
export function RecordsPreview() {
  const exercise = createExerciseReference('deadlift');
  return (
    <Card>
      <PreviewRow
        leading={
          <ExerciseTile exercise={exercise} size={PREVIEW_TILE_SIZE} color={colors.record} />
        }
        trailing={<Medal size={28} color={colors.record} />}
      />
      <Row>
        <PreviewColumns fractions={COLUMN_FRACTIONS} height={72} color={colors.record} />
      </Row>
    </Card>
  );
}
