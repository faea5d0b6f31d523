import { StyleSheet, View } from 'react-native';

import { computePyramidLevels, type PyramidSettings } from '@fitness/domain/workouts';

import { FORMAT_COLORS } from '@/features/workouts/formats';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors } from '@/ui/tokens';

export const PREVIEW_HEIGHT = 84;
const MIN_BAR_HEIGHT = 28;
/** More bars than this are too narrow for their numbers. */
const MAX_NUMBERED_BAR_COUNT = 13;

/** One bar for each level of the pyramid, with its reps. */
export function PyramidChart({ pyramid }: { pyramid: PyramidSettings }) {
  const { startReps, peakReps } = pyramid;
  const levels = computePyramidLevels(pyramid);
  const isNumbered = levels.length <= MAX_NUMBERED_BAR_COUNT;
  const getBarHeight = (repCount: number) =>
    MIN_BAR_HEIGHT +
    ((PREVIEW_HEIGHT - MIN_BAR_HEIGHT) * (repCount - startReps)) / (peakReps - startReps);
  return (
    <View
      accessible
      role="img"
      aria-label={`Levels: ${levels.join(', ')} reps`}
      style={[styles.chart, { gap: Math.min(6, 40 / levels.length) }]}
    >
      {levels.map((repCount, index) => (
        <View key={index} style={[styles.bar, { height: getBarHeight(repCount) }]}>
          {isNumbered && (
            <Text
              variant="numberSmall"
              color={colors.textOnColor}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={createDisplayStyle(levels.length > 9 ? 15 : 22)}
            >
              {repCount}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PREVIEW_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  bar: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 2,
    borderRadius: 8,
    backgroundColor: FORMAT_COLORS.pyramid,
  },
});
