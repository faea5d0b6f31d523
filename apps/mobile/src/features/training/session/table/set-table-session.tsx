import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { groupSets, type SetGroup } from '@/features/training/session/set-groups';
import { useSetScanner } from '@/features/training/session/use-set-scanner';
import { ProgressionHint } from '@/features/training/session/views/progression-hint';
import type { SessionViewProps, SheetOpener } from '@/features/training/session/views/view-props';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ScreenFrame, ScreenScrollView } from '@/ui/screen';
import { colors, radii, spacing } from '@/ui/tokens';
import { FinishedGroups } from './finished-groups';
import { GroupCard } from './group-card';
import { GroupSummary } from './group-summary';
import { InstructionsCard } from './instructions-card';
import { TableControls } from './table-controls';
import { TableHeader } from './table-header';
import { TableScanner } from './table-scanner';
import { TableTools } from './table-tools';
import { useRecordSetIds } from './use-record-set-ids';

const UP_NEXT_TEXTS: Record<SetGroup['kind'], string> = {
  exercise: 'Up next',
  superset: 'Up next · Superset',
  circuit: 'Up next · Circuit',
};

function isPendingGroup(group: SetGroup): boolean {
  return group.sets.some((set) => set.status === 'pending');
}

/** The session with the camera off: the user logs each set with one tap. */
export function SetTableSession(props: SessionViewProps & SheetOpener) {
  const { runner, view, openSheet } = props;
  const scanner = useSetScanner(runner, view);
  const groups = useMemo(() => groupSets(view.sets), [view.sets]);
  const recordSetIds = useRecordSetIds(runner.plan, view.sets, view.startedAtMs);
  useEffect(() => runner.dispatch({ type: 'start' }), [runner]);

  const setView = view.phase === 'idle' ? null : view;
  if (setView && scanner.isOpen)
    return <TableScanner {...props} view={setView} scanner={scanner} />;

  const groupIndex = groups.findIndex(({ sets }) => setView && sets.includes(setView.upcomingSet));
  const group = groups[groupIndex];
  const nextGroup = [...groups.slice(groupIndex + 1), ...groups].find(
    (other) => other !== group && isPendingGroup(other),
  );
  const lastGroup = groups.find(({ sets }) => view.lastSet && sets.includes(view.lastSet));
  const cardProps = {
    runner,
    openSheet,
    recordSetIds,
    upcomingSetId: setView?.upcomingSet.id ?? null,
  };
  // During a warm-up, the hint explains the working sets that follow.
  const hintSet = setView?.upcomingStep.isWarmUp
    ? group?.sets.find((set) => !set.step.isWarmUp)
    : setView?.upcomingSet;
  const isNewExercise = setView?.upcomingSet.lastTime === null;
  const instructions = setView && (
    <InstructionsCard set={setView.upcomingSet} isProminent={isNewExercise} openSheet={openSheet} />
  );

  return (
    <ScreenFrame
      header={<TableHeader {...props} group={group} />}
      footer={<TableControls {...props} />}
    >
      {/* The key scrolls back to the top for each exercise. */}
      <ScreenScrollView key={group?.id ?? 'idle'}>
        {groups.length === 0 && (
          <EmptyState
            icon={Dumbbell}
            title="No exercises yet"
            message="Add them as you go. Each one starts from last time’s numbers."
          />
        )}
        {group && setView && (
          <GroupCard {...cardProps} group={group}>
            <TableTools view={setView} onScan={scanner.open} />
          </GroupCard>
        )}
        {hintSet && (
          <ProgressionHint history={runner.getState().history} set={hintSet} style={styles.hint} />
        )}
        {isNewExercise && instructions}
        {nextGroup && (
          <GroupSummary
            group={nextGroup}
            overline={UP_NEXT_TEXTS[nextGroup.kind]}
            icon={ChevronUp}
            onPress={() => openSheet({ kind: 'overview' })}
          />
        )}
        {!nextGroup && groups.length > 0 && (
          <Button
            label="Add exercises"
            icon={Plus}
            onPress={() => openSheet({ kind: 'add-exercises' })}
          />
        )}
        {!isNewExercise && instructions}
        <FinishedGroups
          {...cardProps}
          groups={groups.filter((other) => !isPendingGroup(other))}
          initialExpandedId={group ? undefined : lastGroup?.id}
        />
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
