import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';

import type { Workout } from '@fitness/domain/workouts';

import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { useSaveWorkout } from '@/features/workouts/use-save-workout';
import { WorkoutCard } from '@/features/workouts/workout-card';
import { Button } from '@/ui/button';
import { OfflineNotice } from '@/ui/error-state';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { ShareRejectionNotice } from './share-rejection-notice';
import { WorkoutLinkSheet } from './workout-link-sheet';

/** Shares the user's own workout with the community, or stops sharing it. */
export function ShareSheet({ workout, onClose }: { workout: Workout; onClose: () => void }) {
  const { user } = useAccount();
  const { displayName } = useProfile();
  const saveWorkout = useSaveWorkout();
  const [isLinkShown, setIsLinkShown] = useState(false);
  if (isLinkShown)
    return <WorkoutLinkSheet workout={workout} authorId={user.id} onClose={onClose} />;
  return (
    <Sheet
      title={workout.isPublic ? 'Shared' : 'Share workout'}
      onClose={onClose}
      footer={
        workout.isPublic ? (
          <>
            <Button
              label="Link and QR code"
              icon={Link}
              variant="accent"
              onPress={() => setIsLinkShown(true)}
            />
            <Button
              label="Stop sharing"
              onPress={() => saveWorkout({ ...workout, isPublic: false })}
            />
          </>
        ) : (
          <Button
            label="Share with the community"
            icon={Globe}
            variant="accent"
            onPress={() => saveWorkout({ ...workout, isPublic: true })}
          />
        )
      }
    >
      <WorkoutCard
        workout={workout}
        note={{ text: displayName, icon: User }}
        isOnSurface
        onPress={onClose}
      />
      <Text color={colors.textMuted}>
        {workout.isPublic
          ? 'Everyone can find this workout under Community. If you stop sharing, people keep the copies they made.'
          : 'Everyone will be able to find it under Community, with its notes and your display name, and make a copy. Your sessions stay private.'}
      </Text>
      <ShareRejectionNotice workout={workout} />
      <OfflineNotice message="A change takes effect when you are back online." />
    </Sheet>
  );
}
