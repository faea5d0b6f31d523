import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Suggestion, SuggestionReason } from '@fitness/domain/suggestions';

import { ExerciseIllustration } from '@/components/exercises';
import { useStartSession } from '@/features/training';
import { describeWorkout, getCoverExercise } from '@/features/workouts';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title, TITLE_SIZES } from '@/ui/title';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';

const GRADIENT_COLORS = ['#D6FB5E', '#AEE52E'] as const;
const SECONDARY_TEXT_COLOR = withOpacity(colors.textOnColor, 0.78);

function describeReason(reason: SuggestionReason): string {
  switch (reason.kind) {
    case 'competition':
      return `Practice: ${reason.competitionTitle} ends soon`;
    case 'recovery':
      return `Gives your ${reason.restingMuscleGroup} time to recover`;
    case 'level':
      return `Made for your ${reason.fitnessLevel} level`;
    case 'rotation':
      return reason.isNew ? 'Not in your recent sessions' : 'Next in your rotation';
  }
}

export function SuggestionCard({
  suggestion: { workout, levelScale, reason },
}: {
  suggestion: Suggestion;
}) {
  const startSession = useStartSession();
  const { width } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const summary = describeWorkout(workout, levelScale);
  const reasonText = describeReason(reason);

  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Touchable
        label={`Suggested for you: ${workout.name}, ${summary}. ${reasonText}`}
        onPress={() => router.push(`/workouts/${workout.id}`)}
        style={styles.details}
      >
        <Row gap={spacing.xs}>
          <Column gap={spacing.xs} isFlexible>
            <Text variant="label" color={SECONDARY_TEXT_COLOR}>
              {isNarrow ? 'Suggested' : 'Suggested for you'}
            </Text>
            <Title
              role="none"
              size={workout.name.length > 20 || isNarrow ? TITLE_SIZES.small : TITLE_SIZES.large}
              color={colors.textOnColor}
            >
              {workout.name}
            </Title>
            <Text variant="bodyStrong" color={colors.textOnColor}>
              {summary}
            </Text>
          </Column>
          <ExerciseIllustration
            exercise={getCoverExercise(workout)}
            size={Math.min(124, width * 0.28)}
            color={colors.textOnColor}
          />
        </Row>
        <Text variant="caption" color={SECONDARY_TEXT_COLOR} numberOfLines={2}>
          {reasonText}
        </Text>
      </Touchable>
      <Button
        label="Start workout"
        icon={Play}
        variant="dark"
        onPress={() => startSession({ workout, levelScale })}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  details: { paddingLeft: spacing.xs },
});
