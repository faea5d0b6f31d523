import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { getExerciseName } from '@fitness/domain/exercises';

import { useHudLayout } from '@/components/hud';
import { getPlanTitle } from '@/features/training/session/session-text';
import type { SetGroup } from '@/features/training/session/set-groups';
import { useExerciseActions } from '@/features/training/session/sheets/use-exercise-actions';
import { CameraToggle } from '@/features/training/session/views/camera-toggle';
import { ProgressBar } from '@/features/training/session/views/progress-bar';
import type { SessionViewProps, SheetOpener } from '@/features/training/session/views/view-props';
import { useShowActionSheet } from '@/ui/action-sheet';
import { IconButton } from '@/ui/button';
import { formatClock } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title, TITLE_SIZES } from '@/ui/title';
import { spacing } from '@/ui/tokens';

function getHeading({ view }: SessionViewProps): string {
  if (view.phase !== 'idle') return getExerciseName(view.upcomingStep);
  return view.sets.length === 0 ? 'Empty workout' : 'All sets done';
}

export function TableHeader(props: SessionViewProps & SheetOpener & { group?: SetGroup }) {
  const { runner, view, group, openSheet } = props;
  const { isCompact } = useHudLayout();
  const showActionSheet = useShowActionSheet();
  const listExerciseActions = useExerciseActions(runner, openSheet);
  const title = getPlanTitle(runner.plan);

  function showMenu(): void {
    const exercise = group?.exercises.find(({ rows }) =>
      rows.some(({ set }) => view.phase !== 'idle' && set.id === view.upcomingSet.id),
    );
    const reorderAction = {
      label: 'Reorder exercises',
      icon: ListOrdered,
      onPress: () => openSheet({ kind: 'overview' }),
    };
    showActionSheet({
      title,
      actions: [
        { label: 'Add exercises', icon: Plus, onPress: () => openSheet({ kind: 'add-exercises' }) },
        ...(view.sets.length > 0 ? [reorderAction] : []),
        {
          label: 'Session note',
          icon: NotebookPen,
          onPress: () => openSheet({ kind: 'session-note' }),
        },
        ...(exercise ? listExerciseActions(exercise) : []),
      ],
    });
  }

  return (
    <>
      <ProgressBar runner={runner} view={view} />
      <Row gap={spacing.sm}>
        <Column gap={0} isFlexible>
          <Row gap={0}>
            <Text variant="label" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Text variant="label">{`\u00a0· ${formatClock(view.activeSec)}`}</Text>
          </Row>
          <Title size={isCompact ? TITLE_SIZES.small : TITLE_SIZES.large} numberOfLines={2}>
            {getHeading(props)}
          </Title>
        </Column>
        {view.phase !== 'idle' && <CameraToggle runner={runner} view={view} />}
        <IconButton label="Session options" icon={Ellipsis} onPress={showMenu} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
