import Camera from 'lucide-react-native/icons/camera';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet } from 'react-native';

import { type ExerciseReference, getExercise } from '@fitness/domain/exercises';

import { Badge } from '@/ui/badge';
import { Glow } from '@/ui/glow';
import { Notice } from '@/ui/notice';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { ExerciseIllustration } from './exercise-illustration';
import { EQUIPMENT_LABELS, MUSCLE_GROUP_LABELS } from './labels';
import { getPhonePlacement } from './phone-placement';

/** The animation, muscle groups, instructions and phone placement of an exercise. */
export function ExerciseDetail({ reference }: { reference: ExerciseReference }) {
  const { muscleGroups, equipment, instructions } = getExercise(reference);
  const phonePlacement = getPhonePlacement(reference);
  return (
    <Column gap={spacing.lg}>
      <Glow size={220} color={colors.accent}>
        <ExerciseIllustration exercise={reference} size={176} color={colors.accent} isAnimated />
      </Glow>
      {muscleGroups.length > 0 && (
        <Row gap={6} justify="center" style={styles.badges}>
          {muscleGroups.map((muscleGroup) => (
            <Badge
              key={muscleGroup}
              label={MUSCLE_GROUP_LABELS[muscleGroup]}
              color={colors.accent}
            />
          ))}
          <Badge label={EQUIPMENT_LABELS[equipment]} />
        </Row>
      )}
      <Column gap={10}>
        {instructions.map((instruction, index) => (
          <Row key={instruction} align="flex-start">
            <Text variant="numberSmall" color={colors.accent} style={styles.instructionNumber}>
              {index + 1}
            </Text>
            <Text style={styles.instruction}>{instruction}</Text>
          </Row>
        ))}
      </Column>
      {phonePlacement === null ? (
        <Notice
          icon={Timer}
          title="Timed"
          message="The camera does not count this one, so it runs on a timer."
        />
      ) : (
        <Notice
          icon={Camera}
          color={colors.accent}
          title="Camera counts"
          message={phonePlacement.instruction}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap' },
  instructionNumber: { width: 14, textAlign: 'center' },
  instruction: { flex: 1, paddingTop: 3 },
});
