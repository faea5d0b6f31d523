import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { WeightUnit } from '@fitness/domain/common';
import { getExerciseName } from '@fitness/domain/exercises';
import {
  computeMeanForm,
  computeRepCount,
  computeTonnageKg,
  confirmSet,
  isSetDone,
  type Session,
  type StepResult,
} from '@fitness/domain/sessions';
import type { ExerciseSets } from '@fitness/domain/workouts';

import { ExerciseTile, openExercisePage, SetNotes } from '@/components/exercises';
import { useStoreWrite } from '@/components/sync';
import { useProfile } from '@/data/hooks';
import { ExerciseSetsSheet } from '@/features/progress/editor/exercise-sets-sheet';
import { describeSetPart } from '@/features/progress/sets/describe-set-result';
import { SetList } from '@/features/progress/sets/set-list';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatCount, formatNumber, formatQuantity, getTonnageQuantity } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { RepRangeChart } from './rep-range-chart';

/** An AMRAP can have hundreds of sets, so a card grows on request. */
const PAGE_SIZE = 12;

/** "4 sets · 2,558 kg", or the reps where nothing was lifted. */
function describeTotals(results: readonly StepResult[], weightUnit: WeightUnit): string {
  const setCount = results.filter(isSetDone).length;
  if (setCount === 0) return 'Nothing logged';
  const tonnageKg = computeTonnageKg(results);
  const repCount = computeRepCount(results);
  const amount =
    tonnageKg > 0
      ? formatQuantity(getTonnageQuantity(tonnageKg, weightUnit))
      : formatCount(repCount, 'rep');
  return [
    formatCount(setCount, 'set'),
    ...(repCount > 0 ? [amount] : []),
    ...(results.some((result) => result.supersetId !== undefined) ? ['Superset'] : []),
  ].join(' · ');
}

interface ExerciseCardProps {
  session: Session;
  exercise: ExerciseSets<StepResult>;
}

export function ExerciseCard({ session, exercise: { reference, sets } }: ExerciseCardProps) {
  const { weightUnit } = useProfile();
  const writeToStore = useStoreWrite();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [isEditing, setIsEditing] = useState(false);
  const name = getExerciseName(reference);
  const results = sets.map(({ step }) => step);
  const totalsText = describeTotals(results, weightUnit);
  const form = computeMeanForm(results);
  const format = { weightUnit, workoutFormat: session.workoutFormat };
  const visibleSets = sets.slice(0, visibleCount);
  const unconfirmed = sets.find(({ step }) => step.unconfirmedSet);

  return (
    <Card>
      <Row gap={spacing.xs}>
        <Touchable
          label={`${name}: ${totalsText}`}
          accessibilityHint="Opens its history and records"
          style={styles.header}
          onPress={() => openExercisePage(reference)}
        >
          <ExerciseTile exercise={reference} size={44} />
          <Column gap={0} isFlexible>
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption">{totalsText}</Text>
          </Column>
        </Touchable>
        <IconButton
          label={`Edit ${name}`}
          icon={Pencil}
          variant="plain"
          style={styles.edit}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {visibleSets.some(({ step }) => step.cameraReps?.length) ? (
        <RepRangeChart sets={visibleSets} format={format} />
      ) : (
        <SetList sets={visibleSets} format={format} />
      )}
      {form !== null && (
        <Text variant="caption">
          {formatNumber(form.depth * 100)}% depth · {formatNumber(form.repDurationMs / 1000, 1)} s a
          rep
        </Text>
      )}
      <SetNotes sets={results} />
      {sets.length > visibleCount && (
        <Button
          label="Show more sets"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {unconfirmed?.step.unconfirmedSet && (
        <Button
          label={`Log ${describeSetPart(reference, unconfirmed.step.unconfirmedSet, format)}`}
          icon={Check}
          variant="light"
          isCompact
          onPress={() =>
            writeToStore((store) =>
              store.save('sessions', confirmSet(session, unconfirmed.stepIndex)),
            )
          }
        />
      )}
      {isEditing && (
        <ExerciseSetsSheet
          session={session}
          exercise={reference}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  edit: { marginRight: -spacing.sm },
});
