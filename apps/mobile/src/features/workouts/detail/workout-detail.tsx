import FileUp from 'lucide-react-native/icons/file-up';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { applyVariantChoices } from '@fitness/domain/plans';
import { expandWorkout, isScalableStep, type Workout } from '@fitness/domain/workouts';

import { useProfile } from '@/data/hooks';
import { useStartSession } from '@/features/training';
import { useExportWorkout } from '@/features/workouts/files/use-export-workout';
import { LevelCard } from '@/features/workouts/level-card';
import { Button } from '@/ui/button';
import { NavigationHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { spacing } from '@/ui/tokens';
import { ActionTile } from './action-tile';
import { ShareRejectionNotice } from './share-rejection-notice';
import { StepList } from './step-list';
import { VariantNotice } from './variant-notice';
import { WorkoutHero } from './workout-hero';

interface WorkoutDetailProps {
  workout: Workout;
  levelScale: number;
  onLevelScaleChange: (levelScale: number) => void;
  description?: string;
  badges: ReactNode;
  /** Shown above the workout. */
  notice?: ReactNode;
  /** The buttons at the right of the header. */
  headerActions?: ReactNode;
  /** The `ActionTile`s before Export. */
  actions: ReactNode;
}

/** The layout that own, starter and shared workouts have in common. */
export function WorkoutDetail({
  workout,
  levelScale,
  onLevelScaleChange,
  description,
  badges,
  notice,
  headerActions,
  actions,
}: WorkoutDetailProps) {
  const startSession = useStartSession();
  const exportWorkout = useExportWorkout();
  const shownWorkout = applyVariantChoices(workout, useProfile().variantChoices);
  return (
    <Screen
      header={<NavigationHeader title="Workout">{headerActions}</NavigationHeader>}
      footer={
        <Button
          label="Start workout"
          icon={Play}
          variant="accent"
          onPress={() => startSession({ workout, levelScale })}
        />
      }
    >
      {notice}
      <WorkoutHero
        workout={shownWorkout}
        levelScale={levelScale}
        description={description}
        badges={badges}
      />
      <ShareRejectionNotice workout={workout} />
      <Row gap={spacing.sm} align="stretch">
        {actions}
        <ActionTile label="Export" icon={FileUp} onPress={() => exportWorkout(workout)} />
      </Row>
      {expandWorkout(shownWorkout).some(isScalableStep) && (
        <LevelCard levelScale={levelScale} onChange={onLevelScaleChange} />
      )}
      <StepList definition={shownWorkout} levelScale={levelScale} />
      <VariantNotice authoredSteps={workout.steps} shownSteps={shownWorkout.steps} />
    </Screen>
  );
}
