import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { createCopyName, type Workout } from '@fitness/domain/workouts';

import { useStoreWrite } from '@/components/sync';
import { useSaveWorkout } from '@/features/workouts/use-save-workout';
import { useServices } from '@/services/services-context';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { UnsyncedBadge } from '@/ui/unsynced-badge';
import { ActionTile } from './action-tile';
import { ShareSheet } from './share-sheet';
import { useDuplicateWorkout } from './use-workout-actions';
import { WorkoutDetail } from './workout-detail';

export function OwnWorkoutDetail({ workout }: { workout: Workout }) {
  const writeToStore = useStoreWrite();
  const { dialogs } = useServices();
  const showToast = useShowToast();
  const saveWorkout = useSaveWorkout();
  const duplicateWorkout = useDuplicateWorkout();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${workout.name}”?`,
      message: 'Your past sessions stay in your history.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    if (writeToStore((store) => store.remove('workouts', workout.id))) showToast('Workout deleted');
  }

  return (
    <>
      <WorkoutDetail
        workout={workout}
        levelScale={workout.levelScale}
        onLevelScaleChange={(levelScale) => saveWorkout({ ...workout, levelScale })}
        badges={
          <>
            {workout.isPublic ? (
              <Badge label="Shared" icon={Globe} color={colors.accent} />
            ) : (
              <Badge label="Private" icon={Lock} />
            )}
            <UnsyncedBadge table="workouts" recordId={workout.id} />
          </>
        }
        headerActions={
          <IconButton label="Delete workout" icon={Trash2} onPress={() => void confirmDelete()} />
        }
        actions={
          <>
            <ActionTile
              label="Edit"
              icon={Pencil}
              onPress={() =>
                router.push({ pathname: '/workouts/edit', params: { id: workout.id } })
              }
            />
            <ActionTile
              label="Duplicate"
              icon={Copy}
              onPress={() => duplicateWorkout({ ...workout, name: createCopyName(workout.name) })}
            />
            <ActionTile label="Share" icon={Share2} onPress={() => setIsShareSheetOpen(true)} />
          </>
        }
      />
      {isShareSheetOpen && (
        <ShareSheet workout={workout} onClose={() => setIsShareSheetOpen(false)} />
      )}
    </>
  );
}
