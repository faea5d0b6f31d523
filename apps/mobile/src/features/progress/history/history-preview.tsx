import { StyleSheet, View } from 'react-native';

import { createExerciseReference } from '@fitness/domain/exercises';

import { ExerciseTile } from '@/components/exercises';
import { Card } from '@/ui/card';
import { PREVIEW_TILE_SIZE, PreviewRow } from '@/ui/preview-shapes';
import { Row } from '@/ui/stack';
import { colors, radii } from '@/ui/tokens';

const { accent: workout, running: run, surfaceRaised: rest } = colors;
const WEEKS = [
  [workout, rest, workout, rest, rest, run, rest],
  [workout, rest, rest, workout, rest, run, rest],
  [rest, workout, rest, workout, rest, rest, rest],
];

/** A calendar and a session without data, for the empty state. */
export function HistoryPreview() {
  return (
    <Card>
      {WEEKS.map((dayColors, weekIndex) => (
        <Row key={weekIndex} gap={0} justify="space-between">
          {dayColors.map((backgroundColor, dayIndex) => (
            <View key={dayIndex} style={[styles.day, { backgroundColor }]} />
          ))}
        </Row>
      ))}
      <PreviewRow
        leading={
          <ExerciseTile exercise={createExerciseReference('squat')} size={PREVIEW_TILE_SIZE} />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { width: 22, height: 22, borderRadius: radii.pill },
});
