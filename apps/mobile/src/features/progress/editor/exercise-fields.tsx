import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { type ExerciseReference, getExerciseKey, getExerciseName } from '@fitness/domain/exercises';
import {
  changeSetExercise,
  createEmptySetDraft,
  createSetDraft,
  isSetDone,
  repeatLastSet,
  type SetDraft,
} from '@fitness/domain/sessions';
import { groupByExercise } from '@fitness/domain/workouts';

import {
  ExercisePicker,
  ExerciseTile,
  MultiExercisePicker,
  useExerciseReplacement,
} from '@/components/exercises';
import { useAccount } from '@/data/account/account-context';
import type { LocalStore } from '@/data/store/local-store';
import { useShowActionSheet } from '@/ui/action-sheet';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { FieldError } from '@/ui/field-error';
import { SectionHeader } from '@/ui/section-header';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { SetTable } from './set-table';

/** Returns the sets of the exercise's latest session as new sets, or one empty set. */
function listInitialSets(store: LocalStore, reference: ExerciseReference): SetDraft[] {
  const exerciseKey = getExerciseKey(reference);
  const [lastSession] = store.sessions.listExerciseSessions(exerciseKey, 1);
  const lastSets = (lastSession?.stepResults ?? [])
    .filter((result) => getExerciseKey(result) === exerciseKey && isSetDone(result))
    .map((result) =>
      createSetDraft({ ...result, ...reference, rpe: undefined, note: undefined }, null),
    );
  return lastSets.length > 0 ? lastSets : [createEmptySetDraft(reference)];
}

interface ExerciseFieldsProps {
  sets: readonly SetDraft[];
  isValidated: boolean;
  onChange: (sets: SetDraft[]) => void;
}

/** A card with the sets of each exercise, and the controls that add, replace and remove one. */
export function ExerciseFields({ sets, isValidated, onChange }: ExerciseFieldsProps) {
  const { store } = useAccount();
  const showActionSheet = useShowActionSheet();
  const [isAdding, setIsAdding] = useState(false);
  const [replacedKey, setReplacedKey] = useState<string | null>(null);
  useExerciseReplacement(sets, (replaceIn) => onChange(replaceIn(sets)));

  function addExercises(references: ExerciseReference[]): void {
    let newSets = [...sets];
    for (const reference of references) {
      const exerciseKey = getExerciseKey(reference);
      newSets = newSets.some((set) => getExerciseKey(set) === exerciseKey)
        ? repeatLastSet(newSets, exerciseKey)
        : [...newSets, ...listInitialSets(store, reference)];
    }
    onChange(newSets);
  }

  function replaceExercise(reference: ExerciseReference): void {
    onChange(
      sets.map((set) =>
        getExerciseKey(set) === replacedKey ? changeSetExercise(set, reference) : set,
      ),
    );
  }

  function showOptions(reference: ExerciseReference): void {
    const exerciseKey = getExerciseKey(reference);
    showActionSheet({
      title: getExerciseName(reference),
      actions: [
        {
          label: 'Replace exercise',
          icon: ArrowLeftRight,
          onPress: () => setReplacedKey(exerciseKey),
        },
        {
          label: 'Remove exercise',
          icon: Trash,
          isDestructive: true,
          onPress: () => onChange(sets.filter((set) => getExerciseKey(set) !== exerciseKey)),
        },
      ],
    });
  }

  return (
    <>
      <SectionHeader
        title="Exercises"
        detail={sets.length > 0 ? 'Tap a number for warm-up' : undefined}
      />
      {groupByExercise(sets.entries()).map((exercise) => (
        <Card key={getExerciseKey(exercise.reference)}>
          <Row>
            <ExerciseTile exercise={exercise.reference} size={44} />
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {getExerciseName(exercise.reference)}
            </Text>
            <IconButton
              label={`Options for ${getExerciseName(exercise.reference)}`}
              icon={Ellipsis}
              onPress={() => showOptions(exercise.reference)}
            />
          </Row>
          <SetTable
            exercise={exercise}
            sessionSets={sets}
            isValidated={isValidated}
            onChange={onChange}
          />
        </Card>
      ))}
      <Button label="Add exercises" icon={Plus} onPress={() => setIsAdding(true)} />
      {isValidated && sets.length === 0 && <FieldError message="Add at least one exercise" />}
      {isAdding && (
        <MultiExercisePicker onSelect={addExercises} onClose={() => setIsAdding(false)} />
      )}
      <ExercisePicker
        isVisible={replacedKey !== null}
        isCustomAllowed
        replaced={sets.find((set) => getExerciseKey(set) === replacedKey)}
        onSelect={replaceExercise}
        onClose={() => setReplacedKey(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
