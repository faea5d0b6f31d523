import GlobeLock from 'lucide-react-native/icons/globe-lock';

import type { Workout } from '@fitness/domain/workouts';

import { PUBLICATION_MESSAGES } from '@/ui/error-message';
import { Notice } from '@/ui/notice';
import { colors } from '@/ui/tokens';

/** Says why the server kept `workout` private, if it did. */
export function ShareRejectionNotice({ workout }: { workout: Workout }) {
  if (workout.isPublic || workout.shareRejection === undefined) return null;
  return (
    <Notice
      icon={GlobeLock}
      color={colors.warning}
      title="Saved, but not shared"
      message={PUBLICATION_MESSAGES[workout.shareRejection]}
    />
  );
}
