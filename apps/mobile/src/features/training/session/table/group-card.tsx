import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getExercise, getExerciseKey } from '@fitness/domain/exercises';
import { isMeasuredByTime } from '@fitness/domain/session-engine';

import { useProfile } from '@/data/hooks';
import type { SessionRunner } from '@/features/training/session/session-runner';
import type { ExerciseRows, SetGroup } from '@/features/training/session/set-groups';
import { useAddSet } from '@/features/training/session/sheets/use-exercise-actions';
import type { SheetOpener } from '@/features/training/session/views/view-props';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { SetTableHeader, SetTableRow } from './set-row';

interface GroupCardProps extends SheetOpener {
  runner: SessionRunner;
  group: SetGroup;
  upcomingSetId: number | null;
  recordSetIds: ReadonlySet<number>;
}

/** Memoised, because the session renders each second. */
const ExerciseTable = memo(function ExerciseTable(
  props: GroupCardProps & { exercise: ExerciseRows },
) {
  const { exercise, runner, group, upcomingSetId, recordSetIds, openSheet } = props;
  const { weightUnit } = useProfile();
  const { name, loadType } = getExercise(exercise.reference);
  const firstSet = exercise.rows[0]?.set;
  const note = firstSet?.note ?? firstSet?.step.note;
  return (
    <Column gap={0} style={styles.table}>
      {group.kind !== 'exercise' && (
        <Text variant="heading" color={colors.analysis} style={styles.caption}>
          {name}
        </Text>
      )}
      {note ? (
        <Row gap={spacing.sm} align="flex-start" style={styles.caption}>
          <NotebookPen size={16} color={colors.textMuted} />
          <Text variant="caption" style={styles.note}>
            {note}
          </Text>
        </Row>
      ) : null}
      <SetTableHeader
        weightTitle={loadType === 'assistance' ? `−${weightUnit}` : weightUnit}
        isTimed={exercise.rows.every(({ set }) => isMeasuredByTime(runner.plan, set.step))}
      />
      {exercise.rows.map((row) => (
        <SetTableRow
          key={row.set.id}
          {...row}
          runner={runner}
          isUpcoming={row.set.id === upcomingSetId}
          isRecord={recordSetIds.has(row.set.id)}
          openSheet={openSheet}
        />
      ))}
    </Column>
  );
});

/** The sets of one exercise or superset. `children` share the row of the Add button if all fit. */
export function GroupCard({ children, ...props }: GroupCardProps & { children?: ReactNode }) {
  const { runner, group } = props;
  const addSet = useAddSet(runner);
  return (
    <Card style={styles.card}>
      {group.exercises.map((exercise) => (
        <ExerciseTable key={getExerciseKey(exercise.reference)} {...props} exercise={exercise} />
      ))}
      <Row gap={spacing.xs} style={styles.footer}>
        <Button
          label={group.kind === 'exercise' ? 'Add set' : 'Add round'}
          icon={Plus}
          variant="plain"
          isCompact
          onPress={() => addSet(group)}
          style={styles.addButton}
        />
        {children && (
          <Row gap={spacing.xs} justify="center" style={styles.tools}>
            {children}
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  table: { paddingTop: spacing.sm },
  caption: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  footer: { flexWrap: 'wrap', rowGap: 0 },
  tools: { flexGrow: 1, flexShrink: 1, flexWrap: 'wrap', rowGap: 0 },
  addButton: { flexGrow: 1, paddingHorizontal: 0 },
  note: { flex: 1 },
});
