import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListX from 'lucide-react-native/icons/list-x';
import { useMemo, useState } from 'react';

import type { ExerciseReference } from '@fitness/domain/exercises';
import {
  applyChoices,
  type ImportChoices,
  type ImportedWorkout,
  type ImportPreview,
  listExerciseMatches,
} from '@fitness/domain/workout-files';
import { createWorkout } from '@fitness/domain/workouts';

import { useStoreWrite } from '@/components/sync';
import { useServices } from '@/services/services-context';
import { Button, IconButton } from '@/ui/button';
import { formatCount } from '@/ui/format';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { ScreenFrame, ScreenList } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Column } from '@/ui/stack';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { ExerciseMatchesRow } from './exercise-matches';
import { ImportedWorkoutCard } from './imported-workout-card';
import { SkippedEntriesSheet } from './skipped-entries-sheet';
import { WeightUnitChoice } from './weight-unit-choice';

interface ImportPreviewScreenProps {
  fileName: string;
  preview: ImportPreview;
  onChooseFile: () => void;
}

export function ImportPreviewScreen({
  fileName,
  preview: { workouts, skippedEntries },
  onChooseFile,
}: ImportPreviewScreenProps) {
  const writeStore = useStoreWrite();
  const { device, haptics } = useServices();
  const showToast = useShowToast();
  const [selectedWorkouts, setSelectedWorkouts] = useState<ReadonlySet<ImportedWorkout>>(
    () => new Set(workouts),
  );
  const [isSkippedSheetOpen, setIsSkippedSheetOpen] = useState(workouts.length === 0);
  const [choices, setChoices] = useState<ImportChoices>({
    weightUnit: null,
    exercisesByName: new Map(),
  });
  const fileMatches = useMemo(() => listExerciseMatches(workouts), [workouts]);
  const matches = new Map([...fileMatches, ...choices.exercisesByName]);
  const unitlessExample = useMemo(
    () =>
      workouts
        .flatMap(({ stepSources }) => stepSources)
        .find(({ unitlessWeight }) => unitlessWeight !== null),
    [workouts],
  );
  const areAllSelected = selectedWorkouts.size === workouts.length;

  function toggleWorkout(workout: ImportedWorkout): void {
    const selection = new Set(selectedWorkouts);
    if (!selection.delete(workout)) selection.add(workout);
    setSelectedWorkouts(selection);
  }

  function changeMatch(name: string, reference: ExerciseReference): void {
    const exercisesByName = new Map(choices.exercisesByName).set(name, reference);
    setChoices({ ...choices, exercisesByName });
  }

  function createSelectedWorkouts(): void {
    const nowMs = Date.now();
    const isSaved = writeStore((store) => {
      for (const [index, workout] of workouts.entries()) {
        if (!selectedWorkouts.has(workout)) continue;
        // The library lists the latest first, so descending times keep the file's order.
        const updatedAt = new Date(nowMs - index).toISOString();
        const fields = { id: device.generateId(), source: 'imported', updatedAt } as const;
        store.save('workouts', createWorkout(applyChoices(workout, choices).definition, fields));
      }
    });
    if (!isSaved) return;
    haptics.play('success');
    showToast(`${formatCount(selectedWorkouts.size, 'workout')} imported`);
    router.dismissTo('/workouts');
  }

  const listHeader = (
    <Column>
      <TitleHeader overline={fileName} title={`${formatCount(workouts.length, 'workout')} found`} />
      {unitlessExample !== undefined && (
        <WeightUnitChoice
          isOptional
          example={`${unitlessExample.unitlessWeight} for ${unitlessExample.name}`}
          value={choices.weightUnit}
          onChange={(weightUnit) => setChoices({ ...choices, weightUnit })}
        />
      )}
      {(matches.size > 0 || skippedEntries.length > 0) && (
        <ListGroup>
          {matches.size > 0 && <ExerciseMatchesRow matches={matches} onChange={changeMatch} />}
          {skippedEntries.length > 0 && (
            <ListRow
              icon={ListX}
              iconColor={colors.warning}
              title={`${formatCount(skippedEntries.length, 'entry', 'entries')} skipped`}
              subtitle="See the lines and the reasons"
              onPress={() => setIsSkippedSheetOpen(true)}
            />
          )}
        </ListGroup>
      )}
      {workouts.length > 1 && (
        <SectionHeader
          title="Choose what to import"
          detail={areAllSelected ? 'Select none' : 'Select all'}
          onPress={() => setSelectedWorkouts(new Set(areAllSelected ? [] : workouts))}
        />
      )}
    </Column>
  );
  const footer =
    workouts.length === 0 ? (
      <Button
        label="Choose another file"
        icon={FolderOpen}
        variant="accent"
        onPress={onChooseFile}
      />
    ) : (
      <Button
        label={`Import ${formatCount(selectedWorkouts.size, 'workout')}`}
        variant="accent"
        isDisabled={selectedWorkouts.size === 0}
        onPress={createSelectedWorkouts}
      />
    );

  return (
    <ScreenFrame
      header={
        <NavigationHeader title="Import">
          {workouts.length > 0 && (
            <IconButton label="Choose another file" icon={FolderOpen} onPress={onChooseFile} />
          )}
        </NavigationHeader>
      }
      footer={footer}
    >
      <ScreenList
        data={workouts}
        extraData={[selectedWorkouts, choices]}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <ImportedWorkoutCard
            workout={applyChoices(item, choices)}
            isSelected={selectedWorkouts.has(item)}
            isInitiallyExpanded={index === 0 && workouts.length <= 3}
            onToggle={() => toggleWorkout(item)}
          />
        )}
      />
      {isSkippedSheetOpen && (
        <SkippedEntriesSheet
          entries={skippedEntries}
          onClose={() => setIsSkippedSheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
