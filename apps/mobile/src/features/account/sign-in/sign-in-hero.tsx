import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createExerciseReference } from '@fitness/domain/exercises';

import { ExerciseIllustration } from '@/components/exercises';
import { Glow } from '@/ui/glow';
import { Column } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

const FIGURE_EXERCISE = createExerciseReference('squat');
const GLOW_SIZE_RANGE = { min: 96, max: 300 };

/** The figure takes the height that the text and the keyboard leave. */
export function SignInHero() {
  const [freeHeight, setFreeHeight] = useState(0);
  const glowSize = Math.min(freeHeight - spacing.lg, GLOW_SIZE_RANGE.max);
  return (
    <Column isFlexible gap={spacing.sm}>
      <View
        style={styles.figureArea}
        onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}
      >
        {glowSize >= GLOW_SIZE_RANGE.min && (
          <View style={styles.figure}>
            <Glow size={glowSize} color={colors.accent}>
              <ExerciseIllustration
                exercise={FIGURE_EXERCISE}
                size={glowSize * 0.74}
                color={colors.accent}
                isAnimated
              />
            </Glow>
          </View>
        )}
      </View>
      <Text role="heading" variant="title" style={styles.title}>
        {'You move.\n'}
        <Text variant="title" color={colors.accent} style={styles.title}>
          It counts.
        </Text>
      </Text>
      <Text color={colors.textMuted}>
        Your camera counts every rep and leads the workout, hands-free. Video never leaves your
        phone.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  figureArea: { flexGrow: 1 },
  figure: { position: 'absolute', inset: 0, justifyContent: 'center' },
  title: { ...createDisplayStyle(56), lineHeight: 56 },
});
