import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CUSTOM_EXERCISE_ID,
  EXERCISES,
  getExerciseKey,
  type ExerciseFilter,
  type ExerciseReference,
  matchExerciseName,
  getExerciseName,
  searchExercises,
} from '@fitness/domain/exercises';

import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ScreenList, ScreenScrollView } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { ExerciseDetail } from './exercise-detail';
import { ExerciseFilters } from './exercise-filters';
import { ExerciseRow } from './exercise-row';

export interface ExerciseListProps {
  onSelect: (reference: ExerciseReference) => void;
  isCameraCountedOnly?: boolean;
  /** Offers the search text as a custom exercise. */
  isCustomAllowed?: boolean;
  /** Use it inside a sheet. */
  isOnSurface?: boolean;
  /** Makes each row a checkbox, and `onSelect` its toggle. */
  selection?: readonly ExerciseReference[];
}

/** The searchable catalogue. It fills its parent and sets its own margins. */
export function ExerciseList({
  onSelect,
  isCameraCountedOnly = false,
  isCustomAllowed = false,
  isOnSurface,
  selection,
}: ExerciseListProps) {
  const emptyFilter: ExerciseFilter = { query: '', muscleGroup: null, isCameraCountedOnly };
  const [filter, setFilter] = useState(emptyFilter);
  const [detailReference, setDetailReference] = useState<ExerciseReference | null>(null);
  const customName = filter.query.trim();
  const isCustomOffered =
    isCustomAllowed && customName !== '' && matchExerciseName(customName) === null;
  const exercises = searchExercises(EXERCISES, filter);
  const customButton = isCustomOffered ? (
    <Button
      label={`Add “${customName}” as your own`}
      icon={Plus}
      variant="light"
      onPress={() => onSelect({ exerciseId: CUSTOM_EXERCISE_ID, customName })}
    />
  ) : null;

  return (
    <>
      {detailReference !== null && (
        <SelectableDetail
          reference={detailReference}
          onBack={() => setDetailReference(null)}
          onSelect={() => onSelect(detailReference)}
        />
      )}
      {/* The list stays mounted behind the detail, so that it keeps its scroll offset. */}
      <View style={detailReference === null ? styles.flexible : styles.hidden}>
        <ExerciseFilters
          filter={filter}
          onChange={setFilter}
          hasCameraChip={!isCameraCountedOnly}
          isOnSurface={isOnSurface}
        />
        <ScreenList
          data={exercises}
          keyExtractor={(exercise) => exercise.id}
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => (
            <ExerciseRow
              exercise={item}
              selectionIndex={selection?.findIndex(
                (reference) => getExerciseKey(reference) === item.id,
              )}
              onSelect={onSelect}
              onShowDetail={setDetailReference}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="No exercise found"
              message="Try another name or muscle group."
            >
              {customButton}
              <Button label="Clear filters" onPress={() => setFilter(emptyFilter)} />
            </EmptyState>
          }
          ListFooterComponent={exercises.length > 0 ? customButton : null}
        />
      </View>
    </>
  );
}

interface SelectableDetailProps {
  reference: ExerciseReference;
  onBack: () => void;
  onSelect: () => void;
}

function SelectableDetail({ reference, onBack, onSelect }: SelectableDetailProps) {
  return (
    <View style={styles.flexible}>
      <Row style={styles.bar}>
        <IconButton label="Back to exercises" icon={ChevronLeft} onPress={onBack} />
        <Text role="heading" variant="heading" style={styles.flexible}>
          {getExerciseName(reference)}
        </Text>
      </Row>
      <ScreenScrollView>
        <ExerciseDetail reference={reference} />
      </ScreenScrollView>
      <View style={styles.bar}>
        <Button label="Choose this exercise" variant="accent" onPress={onSelect} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  hidden: { display: 'none' },
  bar: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
