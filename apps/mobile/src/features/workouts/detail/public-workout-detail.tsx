import Copy from 'lucide-react-native/icons/copy';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Share2 from 'lucide-react-native/icons/share-2';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';

import {
  getDefaultLevelScale,
  getStarterLevelScale,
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
import { useDuplicateWorkout } from './use-workout-actions';
import { WorkoutDetail } from './workout-detail';
import { WorkoutLinkSheet } from './workout-link-sheet';

export function StarterWorkoutDetail({ starter }: { starter: StarterWorkout }) {
  const profile = useProfile();
  return (
    <PublicWorkoutDetail
      workout={starter}
      initialLevelScale={getStarterLevelScale(starter, profile)}
      description={starter.description}
      badge={<Badge label={FITNESS_LEVEL_LABELS[starter.level]} />}
    />
  );
}

interface SharedWorkoutDetailProps {
  sharedWorkout: SharedWorkout;
  notice: ReactNode;
}

export function SharedWorkoutDetail({ sharedWorkout, notice }: SharedWorkoutDetailProps) {
  const { workout, authorId, authorName } = sharedWorkout;
  const { fitnessLevel } = useProfile();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <PublicWorkoutDetail
        workout={workout}
        initialLevelScale={getDefaultLevelScale(fitnessLevel)}
        authorId={authorId}
        badge={<Badge label={authorName} icon={User} />}
        notice={notice}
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
  initialLevelScale: number;
  authorId?: string;
  description?: string;
  badge: ReactNode;
  notice?: ReactNode;
  onReport?: () => void;
}

/** A workout that the user does not own. It starts at the user's level, not at the author's. */
function PublicWorkoutDetail({
  workout,
  initialLevelScale,
  authorId,
  description,
  badge,
  notice,
  onReport,
}: PublicWorkoutDetailProps) {
  const [levelScale, setLevelScale] = useState(initialLevelScale);
  const duplicateWorkout = useDuplicateWorkout();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <WorkoutDetail
      workout={workout}
      levelScale={levelScale}
      onLevelScaleChange={setLevelScale}
      description={description}
      badges={badge}
      notice={notice}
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
          <ActionTile label="Share" icon={Share2} onPress={() => setIsSharing(true)} />
          {isSharing && (
            <WorkoutLinkSheet
              workout={workout}
              authorId={authorId}
              onClose={() => setIsSharing(false)}
            />
          )}
        </>
      }
    />
  );
}
