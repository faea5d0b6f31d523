import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type ExerciseReference,
  getExerciseKey,
  getExerciseName,
  type SavedExercise,
} from '@fitness/domain/exercises';

import { useLocalQuery } from '@/data/hooks';
import { Button, IconButton } from '@/ui/button';
import { ScreenScrollView } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { ExerciseDetail } from './exercise-detail';
import { SavedExerciseSheet } from './saved-exercise-sheet';

interface SelectableDetailProps {
  reference: ExerciseReference;
  /** Omit it outside a multiple selection, whose main action is its own button. */
  isSelected?: boolean;
  onBack: () => void;
  onSelect: () => void;
  /** `edited` is null after a deletion. */
  onEdit: (original: SavedExercise, edited: SavedExercise | null) => void;
}

/** The detail of an exercise inside a list. A user's own exercise can be edited from it. */
export function SelectableDetail({
  reference,
  isSelected,
  onBack,
  onSelect,
  onEdit,
}: SelectableDetailProps) {
  const exerciseKey = getExerciseKey(reference);
  const savedExercise = useLocalQuery(
    ['exercises'],
    useCallback((store) => store.exercises.findExercise(exerciseKey), [exerciseKey]),
  );
  const [original, setOriginal] = useState<SavedExercise | null>(null);
  return (
    <View style={styles.flexible}>
      <Row style={styles.bar}>
        <IconButton label="Back to exercises" icon={ChevronLeft} onPress={onBack} />
        <Text role="heading" variant="heading" style={styles.flexible}>
          {getExerciseName(reference)}
        </Text>
        {savedExercise && (
          <IconButton
            label="Edit exercise"
            icon={Pencil}
            onPress={() => setOriginal(savedExercise)}
          />
        )}
      </Row>
      <ScreenScrollView>
        <ExerciseDetail reference={reference} />
      </ScreenScrollView>
      <View style={styles.bar}>
        <Button
          label={isSelected ? 'Leave this one out' : 'Choose this exercise'}
          variant={isSelected === undefined ? 'accent' : 'secondary'}
          onPress={onSelect}
        />
      </View>
      {original && (
        <SavedExerciseSheet
          original={original}
          onSaved={(edited) => onEdit(original, edited)}
          onDeleted={() => onEdit(original, null)}
          onClose={() => setOriginal(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  bar: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
