import Check from 'lucide-react-native/icons/check';
import { Fragment, useState } from 'react';

import { getExerciseName } from '@fitness/domain/exercises';
import {
  correctSet,
  getEditableSet,
  type PlannedSet,
  type Session,
} from '@fitness/domain/sessions';

import { useStoreWrite } from '@/components/sync';
import { useProfile } from '@/data/hooks';
import { describeSet, SetSheet } from '@/features/training';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SectionHeader } from '@/ui/section-header';
import { StepResultRow } from './step-result-row';

/** An AMRAP can have hundreds of steps, so the list grows on request. */
const PAGE_SIZE = 20;

export function StepResultsCard({ session }: { session: Session }) {
  const { weightUnit } = useProfile();
  const writeToStore = useStoreWrite();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { stepResults } = session;
  const editedResult = editedIndex === null ? undefined : stepResults[editedIndex];
  const maxRepCount = stepResults.reduce((max, result) => Math.max(max, result.repCount), 1);

  function saveSet(stepIndex: number, set: PlannedSet): void {
    setEditedIndex(null);
    writeToStore((store) => store.save('sessions', correctSet(session, stepIndex, set)));
  }

  return (
    <>
      <SectionHeader title="Steps" detail="Tap one to correct it" />
      <Card>
        {stepResults.slice(0, visibleCount).map((result, stepIndex) => (
          <Fragment key={stepIndex}>
            <StepResultRow
              result={result}
              maxRepCount={maxRepCount}
              onPress={() => setEditedIndex(stepIndex)}
            />
            {result.unconfirmedSet && (
              <Button
                label={`Log ${describeSet(result.unconfirmedSet, weightUnit)}`}
                icon={Check}
                variant="light"
                isCompact
                onPress={() => saveSet(stepIndex, getEditableSet(result))}
              />
            )}
          </Fragment>
        ))}
        {stepResults.length > visibleCount && (
          <Button
            label="Show more steps"
            isCompact
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
      {editedIndex !== null && editedResult && (
        <SetSheet
          exerciseName={getExerciseName(editedResult)}
          set={getEditableSet(editedResult)}
          onSubmit={(set) => saveSet(editedIndex, set)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
