import Replace from 'lucide-react-native/icons/replace';
import Type from 'lucide-react-native/icons/type';
import { useState } from 'react';

import {
  CUSTOM_EXERCISE_ID,
  type ExerciseReference,
  findExercise,
  getExerciseName,
} from '@fitness/domain/exercises';

import { ExercisePicker, ExerciseTile } from '@/components/exercises';
import { useShowActionSheet } from '@/ui/action-sheet';
import { formatCount } from '@/ui/format';
import { ListGroup, ListRow } from '@/ui/list-row';
import { ScreenList } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { colors } from '@/ui/tokens';

interface ExerciseMatchesProps {
  /** Each exercise name of the file, with the exercise that it is imported as. */
  matches: ReadonlyMap<string, ExerciseReference>;
  onChange: (name: string, reference: ExerciseReference) => void;
}

const createOwnReference = (name: string) => ({ exerciseId: CUSTOM_EXERCISE_ID, customName: name });
const isMatched = (reference: ExerciseReference) =>
  Boolean(findExercise(reference.exerciseId) ?? reference.customTraits);

/** A row for a `ListGroup`. It opens the list of matches, in which the user changes them. */
export function ExerciseMatchesRow({ matches, onChange }: ExerciseMatchesProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const matchedCount = [...matches.values()].filter(isMatched).length;
  return (
    <>
      <ListRow
        icon={Replace}
        iconColor={matchedCount < matches.size ? colors.warning : colors.accent}
        title={`${matchedCount} of ${formatCount(matches.size, 'exercise')} matched`}
        subtitle="Check or change the matches"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MatchesSheet matches={matches} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function MatchesSheet({
  matches,
  onChange,
  onClose,
}: ExerciseMatchesProps & { onClose: () => void }) {
  const showActionSheet = useShowActionSheet();
  const [editedName, setEditedName] = useState<string | null>(null);
  // Unmatched names come first, and keep their position while the sheet is open.
  const [names] = useState(() =>
    [...matches]
      .sort(([, first], [, second]) => Number(isMatched(first)) - Number(isMatched(second)))
      .map(([name]) => name),
  );

  function editMatch(name: string, reference: ExerciseReference): void {
    if (!isMatched(reference)) return setEditedName(name);
    showActionSheet({
      title: name,
      actions: [
        { label: 'Choose another exercise', icon: Replace, onPress: () => setEditedName(name) },
        {
          label: 'Keep the file’s name',
          icon: Type,
          onPress: () => onChange(name, createOwnReference(name)),
        },
      ],
    });
  }

  return (
    <>
      <Sheet title="Exercise matches" isFullHeight onClose={onClose}>
        <ScreenList
          data={names}
          extraData={matches}
          keyExtractor={(name) => name}
          renderItem={({ item: name }) => {
            const reference = matches.get(name) ?? createOwnReference(name);
            const matchName =
              findExercise(reference.exerciseId)?.name ?? getExerciseName(reference);
            return (
              <ListGroup isOnSurface>
                <ListRow
                  leading={
                    <ExerciseTile
                      exercise={reference}
                      size={40}
                      color={isMatched(reference) ? colors.accent : colors.warning}
                    />
                  }
                  title={name}
                  subtitle={
                    isMatched(reference) ? `Imported as ${matchName}` : 'No match: keeps its name'
                  }
                  onPress={() => editMatch(name, reference)}
                />
              </ListGroup>
            );
          }}
        />
      </Sheet>
      {editedName !== null && (
        <ExercisePicker
          isVisible
          isCustomAllowed
          onSelect={(reference) => onChange(editedName, reference)}
          onClose={() => setEditedName(null)}
        />
      )}
    </>
  );
}
