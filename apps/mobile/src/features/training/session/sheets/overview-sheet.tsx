import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { ExerciseTile } from '@/components/exercises';
import { describeGroupProgress, getGroupName } from '@/features/training/session/session-text';
import { groupSets, type SetGroup } from '@/features/training/session/set-groups';
import type { SessionViewProps, SheetOpener } from '@/features/training/session/views/view-props';
import { useShowActionSheet } from '@/ui/action-sheet';
import { Button, IconButton } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useAddSet, useExerciseActions } from './use-exercise-actions';

/** Lists the session's exercises, to go to one, reorder them or change them. */
export function OverviewSheet({
  runner,
  view,
  openSheet,
  onClose,
}: SessionViewProps & SheetOpener & { onClose: () => void }) {
  const showActionSheet = useShowActionSheet();
  const listExerciseActions = useExerciseActions(runner, openSheet);
  const addSet = useAddSet(runner);
  const groups = groupSets(view.sets);

  function moveGroup(group: SetGroup, beforeIndex: number): void {
    const setIds = group.sets.map((set) => set.id);
    runner.dispatch({ type: 'moveSets', setIds, beforeSetId: groups[beforeIndex]?.id ?? null });
  }

  function showMenu(group: SetGroup, index: number): void {
    const moveDownAction = {
      label: 'Move down',
      icon: ArrowDown,
      onPress: () => moveGroup(group, index + 2),
    };
    showActionSheet({
      title: getGroupName(group),
      actions: [
        ...(index < groups.length - 1 ? [moveDownAction] : []),
        { label: 'Add set', icon: Plus, onPress: () => addSet(group) },
        ...group.exercises.flatMap(listExerciseActions),
      ],
    });
  }

  function renderGroup(group: SetGroup, index: number) {
    const name = getGroupName(group);
    const pendingSet = group.sets.find((set) => set.status === 'pending');
    const isUpcoming = view.phase !== 'idle' && group.sets.includes(view.upcomingSet);
    const progress = describeGroupProgress(group);
    return (
      <Row key={group.id} gap={spacing.sm}>
        <Touchable
          label={`${name}, ${progress}`}
          disabled={pendingSet === undefined}
          onPress={() => {
            if (pendingSet && !isUpcoming)
              runner.dispatch({ type: 'selectSet', setId: pendingSet.id });
            onClose();
          }}
          style={styles.group}
        >
          {group.exercises[0] && (
            <ExerciseTile
              exercise={group.exercises[0].reference}
              size={48}
              color={pendingSet ? colors.accent : colors.textMuted}
            />
          )}
          <Column gap={0} isFlexible>
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color={isUpcoming ? colors.accent : undefined}>
              {isUpcoming ? `Now · ${progress}` : progress}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          label={`Move ${name} up`}
          icon={ArrowUp}
          isDisabled={index === 0}
          onPress={() => moveGroup(group, index - 1)}
        />
        <IconButton
          label={`Options for ${name}`}
          icon={Ellipsis}
          onPress={() => showMenu(group, index)}
        />
      </Row>
    );
  }

  return (
    <Sheet
      title="Exercises"
      onClose={onClose}
      footer={
        <Row gap={10}>
          <Button
            label="Note"
            accessibilityLabel="Session note"
            icon={NotebookPen}
            onPress={() => openSheet({ kind: 'session-note' })}
          />
          <Button
            label="Add exercises"
            variant="accent"
            isFlexible
            onPress={() => openSheet({ kind: 'add-exercises' })}
          />
        </Row>
      }
    >
      {groups.map(renderGroup)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
