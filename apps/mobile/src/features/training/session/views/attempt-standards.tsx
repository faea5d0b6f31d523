import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getExerciseKey, isCameraCounted } from '@fitness/domain/exercises';
import type { Step } from '@fitness/domain/workouts';

import { useHudLayout } from '@/components/hud';
import { getPhonePlacement } from '@/components/phone-placement';
import { spacing } from '@/ui/tokens';
import { RepStandardCard } from './rep-standard-card';

/** The part of the next card that shows that the row scrolls. */
const NEXT_CARD_WIDTH = 32;

/** The standard of each exercise in `steps` that the camera counts. */
export function AttemptStandards({ steps }: { steps: readonly Step[] }) {
  const { isCompact, isLandscape } = useHudLayout();
  const [rowWidth, setRowWidth] = useState(0);
  const exercises = [
    ...new Map(steps.filter(isCameraCounted).map((step) => [getExerciseKey(step), step])),
  ];
  const width = Math.max(0, rowWidth - (exercises.length > 1 ? NEXT_CARD_WIDTH : 0));
  return (
    <ScrollView
      horizontal
      role="region"
      aria-label="What counts"
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      style={styles.row}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      {exercises.map(([exerciseKey, exercise]) => (
        <RepStandardCard
          key={exerciseKey}
          exercise={exercise}
          figureSize={isCompact ? 64 : 116}
          note={isLandscape ? undefined : getPhonePlacement(exercise)?.instruction}
          style={{ width }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { gap: spacing.sm },
});
