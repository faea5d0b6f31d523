import Copy from 'lucide-react-native/icons/copy';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Share2 from 'lucide-react-native/icons/share-2';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';

import {
  getDefaultLevelScale,
  type SharedWorkout,
  type StarterWorkout,
  type Workout,
} from '@fitness/domain/workouts';

import { ReportSheet } from '@/components/reports';
import { useProfile } from '@/data/hooks';
import { FITNESS_LEVEL_LABELS } from '@/features/account';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { ActionTile } from './action-tile';
import { useDuplicateWorkout, useSendWorkoutLink } from './use-workout-actions';
import { WorkoutDetail } from './workout-detail';

export function StarterWorkoutDetail({ starter }: { starter: StarterWorkout }) {
  return (
    <PublicWorkoutDetail
      workout={starter}
      description={starter.description}
      badge={<Badge label={FITNESS_LEVEL_LABELS[starter.level]} />}
    />
  );
}

export function SharedWorkoutDetail({ sharedWorkout }: { sharedWorkout: SharedWorkout }) {
  const { workout, authorId, authorName } = sharedWorkout;
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <PublicWorkoutDetail
        workout={workout}
        authorId={authorId}
        badge={<Badge label={authorName} icon={User} />}
        onReport={() => setIsReporting(true)}
      />
      <ReportSheet
        target={
          isReporting
            ? { contentType: 'workout', contentId: workout.id, authorId, authorName }
            : null
        }
        onClose={() => setIsReporting(false)}
        onBlocked={navigateBack}
      />
    </>
  );
}

interface PublicWorkoutDetailProps {
  workout: Workout;
  authorId?: string;
  description?: string;
  badge: ReactNode;
  onReport?: () => void;
}

/** A workout that the user does not own. It starts at the user's level, not at the author's. */
function PublicWorkoutDetail({
  workout,
  authorId,
  description,
  badge,
  onReport,
}: PublicWorkoutDetailProps) {
  const { fitnessLevel } = useProfile();
  const [levelScale, setLevelScale] = useState(getDefaultLevelScale(fitnessLevel));
  const duplicateWorkout = useDuplicateWorkout();
  const sendWorkoutLink = useSendWorkoutLink();
  return (
    <WorkoutDetail
      workout={workout}
      levelScale={levelScale}
      onLevelScaleChange={setLevelScale}
      description={description}
      badges={badge}
      headerActions={
        onReport && <IconButton label="Report" icon={MessageSquareWarning} onPress={onReport} />
      }
      actions={
        <>
          <ActionTile
            label="Duplicate"
            icon={Copy}
            onPress={() => duplicateWorkout({ ...workout, levelScale })}
          />
          <ActionTile
            label="Share"
            icon={Share2}
            onPress={() => sendWorkoutLink(workout, authorId)}
          />
        </>
      }
    />
  );
}
