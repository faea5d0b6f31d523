import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  createSavedExerciseReference,
  type ExerciseFilter,
  type ExerciseReference,
  getExerciseKey,
  getSavedExerciseKey,
  type SavedExercise,
} from '@fitness/domain/exercises';

import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ScreenList } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ExerciseFilters } from './exercise-filters';
import { ExerciseRow } from './exercise-row';
import { createListItems, type ListItem } from './list-items';
import { SavedExerciseSheet } from './saved-exercise-sheet';
import { SelectableDetail } from './selectable-detail';

export interface ExerciseListProps {
  onSelect: (reference: ExerciseReference) => void;
  isCameraCountedOnly?: boolean;
  /** Lists the user's own exercises, and lets the user create, edit and delete them. */
  isCustomAllowed?: boolean;
  /** The exercise that the choice replaces. Its alternatives come first. */
  replaced?: ExerciseReference;
  /** Use it inside a sheet. */
  isOnSurface?: boolean;
  /** The selection in its order. It makes each row a checkbox, and `onSelect` its toggle. */
  selectedKeys?: readonly string[];
  /** `reference` is null after a deletion. */
  onSavedExerciseChange?: (previousKey: string, reference: ExerciseReference | null) => void;
}

const listSavedExercises = (store: LocalStore) => store.exercises.listExercises();
const getItemKey = (item: ListItem) =>
  typeof item === 'string' ? item : getExerciseKey(item.reference);

/** The searchable catalogue. It fills its parent and sets its own margins. */
export function ExerciseList({
  onSelect,
  isCameraCountedOnly = false,
  isCustomAllowed = false,
  replaced,
  isOnSurface,
  selectedKeys,
  onSavedExerciseChange,
}: ExerciseListProps) {
  const emptyFilter: ExerciseFilter = {
    query: '',
    muscleGroup: null,
    equipment: null,
    isCameraCountedOnly,
  };
  const [filter, setFilter] = useState(emptyFilter);
  const [detailReference, setDetailReference] = useState<ExerciseReference | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const savedExercises = useLocalQuery(['exercises'], listSavedExercises);
  const items = createListItems(isCustomAllowed ? savedExercises : [], filter, replaced);
  const typedName = filter.query.trim();
  const isNameListed = items.some(
    (item) => typeof item !== 'string' && item.name.toLowerCase() === typedName.toLowerCase(),
  );
  const createButton =
    isCustomAllowed && typedName !== '' && !isNameListed ? (
      <Button
        label={`Add “${typedName}” as your own`}
        icon={Plus}
        variant="light"
        onPress={() => setIsCreating(true)}
      />
    ) : null;

  function selectNewExercise(exercise: SavedExercise): void {
    setFilter(emptyFilter);
    onSelect(createSavedExerciseReference(exercise));
  }

  function handleEdit(original: SavedExercise, edited: SavedExercise | null): void {
    const reference = edited && createSavedExerciseReference(edited);
    setDetailReference(reference);
    onSavedExerciseChange?.(getSavedExerciseKey(original), reference);
  }

  const renderItem = ({ item }: { item: ListItem }) =>
    typeof item === 'string' ? (
      <Text role="heading" variant="label">
        {item}
      </Text>
    ) : (
      <ExerciseRow
        exercise={item}
        selectionIndex={selectedKeys?.indexOf(getItemKey(item))}
        onSelect={onSelect}
        onShowDetail={setDetailReference}
      />
    );

  return (
    <>
      {detailReference !== null && (
        <SelectableDetail
          reference={detailReference}
          isSelected={selectedKeys?.includes(getExerciseKey(detailReference))}
          onBack={() => setDetailReference(null)}
          onSelect={() => {
            onSelect(detailReference);
            if (selectedKeys) setDetailReference(null);
          }}
          onEdit={handleEdit}
        />
      )}
      {/* The list stays mounted behind the detail, so that it keeps its scroll offset. */}
      <View style={detailReference === null ? styles.flexible : styles.hidden}>
        <ExerciseFilters
          filter={filter}
          onChange={setFilter}
          hasCameraChip={!isCameraCountedOnly}
          isOnSurface={isOnSurface}
          onCreate={isCustomAllowed ? () => setIsCreating(true) : undefined}
        />
        <ScreenList
          data={items}
          keyExtractor={getItemKey}
          keyboardDismissMode="on-drag"
          windowSize={7}
          renderItem={renderItem}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="No exercise found"
              message="Try another name or muscle group."
            >
              {createButton}
              <Button label="Clear filters" onPress={() => setFilter(emptyFilter)} />
            </EmptyState>
          }
          ListFooterComponent={items.length > 0 ? createButton : null}
        />
      </View>
      {isCreating && (
        <SavedExerciseSheet
          initialName={typedName}
          onSaved={selectNewExercise}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  hidden: { display: 'none' },
});
