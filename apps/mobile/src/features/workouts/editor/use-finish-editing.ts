import { router } from 'expo-router';

import type { Workout } from '@fitness/domain/workouts';

import { useAccount } from '@/data/account/account-context';
import { useSetting } from '@/data/hooks';
import { useSaveWorkout } from '@/features/workouts/use-save-workout';
import type { Confirmation } from '@/services/dialogs';
import { useServices } from '@/services/services-context';
import { navigateBack } from '@/ui/navigate-back';
import { useShowToast } from '@/ui/toast';
import { LEVEL_SCALE_SETTING } from './level-scale-setting';

const SHARE_CONFIRMATION: Confirmation = {
  title: 'Share with the community?',
  message:
    'Everyone will be able to find this workout, with its notes and your display name, and make a copy. Your sessions stay private.',
  confirmLabel: 'Share',
  cancelLabel: 'Not now',
};

interface FinishOptions {
  initialWorkout: Workout;
  isNew: boolean;
  /** Lets the next navigation leave the editor without asking. */
  allowLeave: () => void;
}

/** Returns a function that saves the edited workout and leaves the editor. */
export function useFinishEditing({ initialWorkout, isNew, allowLeave }: FinishOptions) {
  const { store } = useAccount();
  const { device, dialogs, haptics, network } = useServices();
  const showToast = useShowToast();
  const saveWorkout = useSaveWorkout();
  const [, saveLevelScale] = useSetting(LEVEL_SCALE_SETTING);

  function confirmSave({ levelScale }: Workout, message: string): void {
    if (levelScale !== initialWorkout.levelScale) saveLevelScale(levelScale);
    haptics.play('success');
    showToast(message);
    allowLeave();
  }

  /** Keeps the edits of a workout that another phone has deleted, without undoing the deletion. */
  function saveAsCopy(copy: Workout): void {
    if (!saveWorkout(copy)) return;
    confirmSave(copy, 'Saved as a new workout. The original was deleted on another phone.');
    router.dismissTo('/workouts');
  }

  return async (workout: Workout): Promise<void> => {
    const isNewlyShared = workout.isPublic && !initialWorkout.isPublic;
    if (isNewlyShared && !(await dialogs.confirm(SHARE_CONFIRMATION))) return;
    if (!isNew && store.get('workouts', workout.id) === null) {
      return saveAsCopy({ ...workout, id: device.generateId(), isPublic: isNewlyShared });
    }
    if (!saveWorkout(workout, isNew ? undefined : initialWorkout)) return;
    // The server can still keep it private, which the detail screen then says.
    const sharingMessage = network.isOnline()
      ? 'Workout saved and sent for sharing'
      : 'Workout saved. It will be shared when you are online.';
    confirmSave(workout, isNewlyShared ? sharingMessage : 'Workout saved');
    if (isNew) router.replace(`/workouts/${workout.id}`);
    else navigateBack();
  };
}
