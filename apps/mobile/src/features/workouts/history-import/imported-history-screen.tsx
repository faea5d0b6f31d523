import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { listRoutines, type Routine } from '@fitness/domain/history-files';
import type { Session } from '@fitness/domain/sessions';
import { createWorkout } from '@fitness/domain/workouts';

import { ExerciseTile } from '@/components/exercises';
import { useAccount } from '@/data/account/account-context';
import { getCoverExercise } from '@/features/workouts/describe-workout';
import { useSaveWorkout } from '@/features/workouts/use-save-workout';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatCount } from '@/ui/format';
import { NavigationHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Row } from '@/ui/stack';
import { useUndoImport } from './use-undo-import';

function RoutineRow({ routine: { definition, sessionCount } }: { routine: Routine }) {
  const { device } = useServices();
  const saveWorkout = useSaveWorkout();
  const [id] = useState(device.generateId);
  const [isSaved, setIsSaved] = useState(false);

  function saveRoutine(): void {
    const identity = {
      id,
      source: 'imported',
      updatedAt: new Date().toISOString(),
    } as const;
    setIsSaved(saveWorkout(createWorkout(definition, identity)));
  }

  return (
    <ListRow
      leading={<ExerciseTile exercise={getCoverExercise(definition)} size={44} />}
      title={definition.name}
      subtitle={`${formatCount(sessionCount, 'session')} · ${formatCount(definition.steps.length, 'set')}`}
      trailing={
        isSaved ? (
          <Button
            label="Open"
            accessibilityLabel={`Open ${definition.name}`}
            icon={Check}
            isCompact
            onPress={() => router.navigate(`/workouts/${id}`)}
          />
        ) : (
          <Button
            label="Save"
            accessibilityLabel={`Save ${definition.name}`}
            isCompact
            onPress={saveRoutine}
          />
        )
      }
    />
  );
}

interface ImportedHistoryScreenProps {
  importId: string;
  sessions: Session[];
  /** Set if the same zip also holds workouts. */
  onReviewWorkouts?: () => void;
  onUndone: () => void;
}

export function ImportedHistoryScreen({
  importId,
  sessions,
  onReviewWorkouts,
  onUndone,
}: ImportedHistoryScreenProps) {
  const { store } = useAccount();
  const undo = useUndoImport();
  const [routines] = useState(() =>
    listRoutines(
      sessions,
      store.list('workouts').map(({ name }) => name),
    ),
  );
  const footer = (
    <Row>
      <Button
        label="Undo"
        isFlexible
        isDisabled={undo.isPending}
        onPress={() => undo.mutate(importId, { onSuccess: (isUndone) => isUndone && onUndone() })}
      />
      <Button
        label={onReviewWorkouts ? 'Next: workouts' : 'See history'}
        variant="accent"
        isFlexible
        isDisabled={undo.isPending}
        onPress={onReviewWorkouts ?? (() => router.replace('/history'))}
      />
    </Row>
  );
  return (
    <Screen header={<NavigationHeader title="Import" />} footer={footer}>
      <EmptyState
        icon={CircleCheck}
        isCompact={routines.length > 0}
        title={`${formatCount(sessions.length, 'session')} imported`}
        message="Your history, stats and records now include them."
      />
      {routines.length > 0 && (
        <>
          <SectionHeader title="Save your routines as workouts" />
          <ListGroup>
            {routines.map((routine) => (
              <RoutineRow key={routine.definition.name} routine={routine} />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
