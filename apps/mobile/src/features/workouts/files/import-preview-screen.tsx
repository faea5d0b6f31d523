import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';

import type { ImportedWorkout, ImportPreview } from '@fitness/domain/workout-files';
import { createWorkout } from '@fitness/domain/workouts';

import { useAccount } from '@/data/account/account-context';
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
import { ImportedWorkoutCard } from './imported-workout-card';
import { SkippedEntriesSheet } from './skipped-entries-sheet';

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
  const { store } = useAccount();
  const { device, haptics } = useServices();
  const showToast = useShowToast();
  const [selectedWorkouts, setSelectedWorkouts] = useState<ReadonlySet<ImportedWorkout>>(
    () => new Set(workouts),
  );
  const [isSkippedSheetOpen, setIsSkippedSheetOpen] = useState(workouts.length === 0);
  const areAllSelected = selectedWorkouts.size === workouts.length;

  function toggleWorkout(workout: ImportedWorkout): void {
    const selection = new Set(selectedWorkouts);
    if (!selection.delete(workout)) selection.add(workout);
    setSelectedWorkouts(selection);
  }

  function createSelectedWorkouts(): void {
    const nowMs = Date.now();
    try {
      store.runTransaction(() => {
        workouts
          .filter((workout) => selectedWorkouts.has(workout))
          .forEach(({ definition }, index) => {
            // The library lists the latest first, so descending times keep the file's order.
            const updatedAt = new Date(nowMs - index).toISOString();
            store.save(
              'workouts',
              createWorkout(definition, { id: device.generateId(), source: 'imported', updatedAt }),
            );
          });
      });
    } catch (error) {
      console.warn('imported workouts were not saved', error);
      return showToast('Nothing was imported. Free some storage and try again.', 'error');
    }
    haptics.play('success');
    showToast(`${formatCount(selectedWorkouts.size, 'workout')} imported`);
    router.dismissTo('/workouts');
  }

  const listHeader = (
    <Column>
      <TitleHeader overline={fileName} title={`${formatCount(workouts.length, 'workout')} found`} />
      {skippedEntries.length > 0 && (
        <ListGroup>
          <ListRow
            icon={ListX}
            iconColor={colors.warning}
            title={`${formatCount(skippedEntries.length, 'entry', 'entries')} skipped`}
            subtitle="See the lines and the reasons"
            onPress={() => setIsSkippedSheetOpen(true)}
          />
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
        extraData={selectedWorkouts}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <ImportedWorkoutCard
            workout={item}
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
