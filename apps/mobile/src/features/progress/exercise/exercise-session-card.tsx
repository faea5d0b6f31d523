import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { getExerciseKey } from '@fitness/domain/exercises';
import { getSessionTitle, type Session } from '@fitness/domain/sessions';
import { groupByExercise } from '@fitness/domain/workouts';

import { SetNotes } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import { SetList } from '@/features/progress/sets/set-list';
import { Card } from '@/ui/card';
import { formatCount, formatPastDate } from '@/ui/format';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, sizes } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const MAX_SET_COUNT = 12;

interface ExerciseSessionCardProps {
  session: Session;
  exerciseKey: string;
}

/** The sets of one exercise in a past session. */
export function ExerciseSessionCard({ session, exerciseKey }: ExerciseSessionCardProps) {
  const { weightUnit } = useProfile();
  const dateText = formatPastDate(new Date(session.startedAt));
  const title = getSessionTitle(session);
  const sets =
    groupByExercise(session.stepResults.entries()).find(
      ({ reference }) => getExerciseKey(reference) === exerciseKey,
    )?.sets ?? [];

  return (
    <Card>
      <Touchable
        label={`${dateText}, ${title}`}
        style={styles.header}
        onPress={() => router.push(`/summary/${session.id}`)}
      >
        <Column gap={0} isFlexible>
          <Text variant="bodyStrong">{dateText}</Text>
          <Text variant="caption" numberOfLines={1}>
            {title}
          </Text>
        </Column>
        <ChevronRight size={sizes.icon} color={colors.textMuted} />
      </Touchable>
      <SetList
        sets={sets.slice(0, MAX_SET_COUNT)}
        format={{ weightUnit, workoutFormat: session.workoutFormat }}
      />
      {sets.length > MAX_SET_COUNT && (
        <Text variant="caption">and {formatCount(sets.length - MAX_SET_COUNT, 'more set')}</Text>
      )}
      <SetNotes sets={sets.map(({ step }) => step)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
