import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useState } from 'react';

import {
  CUSTOM_EXERCISE_ID,
  type ExerciseReference,
  getExerciseKey,
  getExerciseName,
} from '@fitness/domain/exercises';

import { ExerciseDetail, ExerciseIllustration, SavedExerciseSheet } from '@/components/exercises';
import { useLocalQuery } from '@/data/hooks';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { ScreenFrame, ScreenList, ScreenScrollView } from '@/ui/screen';
import { type Option, SegmentedControl } from '@/ui/segmented-control';
import { colors } from '@/ui/tokens';
import { ExerciseProgress } from './exercise-progress';
import { ExerciseSessionCard } from './exercise-session-card';
import { readExercisePage } from './read-exercise-page';

const PAGE_SIZE = 20;

type Section = 'records' | 'history' | 'instructions';

const SECTION_OPTIONS: Option<Section>[] = [
  { value: 'records', label: 'Records' },
  { value: 'history', label: 'History' },
  { value: 'instructions', label: 'How to' },
];

function NoSetsState({ reference, subject }: { reference: ExerciseReference; subject: string }) {
  return (
    <EmptyState
      illustration={<ExerciseIllustration exercise={reference} size={140} color={colors.accent} />}
      title={`No ${subject} yet`}
      message={`Log a working set of this exercise to start your ${subject}.`}
    />
  );
}

export function ExerciseScreen() {
  const { exerciseId = CUSTOM_EXERCISE_ID, customName = null } = useLocalSearchParams<{
    exerciseId?: string;
    customName?: string;
  }>();
  const [sessionCount, setSessionCount] = useState(PAGE_SIZE);
  const { reference, savedExercise, progress, sessions } = useLocalQuery(
    ['sessions', 'exercises'],
    useCallback(
      (store) => readExercisePage(store, { exerciseId, customName }, sessionCount),
      [exerciseId, customName, sessionCount],
    ),
  );
  const [section, setSection] = useState<Section>(progress.length > 0 ? 'records' : 'instructions');
  const [isEditing, setIsEditing] = useState(false);

  const header = (
    <>
      <NavigationHeader>
        {exerciseId === CUSTOM_EXERCISE_ID && (
          <IconButton label="Edit exercise" icon={Pencil} onPress={() => setIsEditing(true)} />
        )}
      </NavigationHeader>
      <TitleHeader title={getExerciseName(reference)} />
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
    </>
  );
  return (
    <ScreenFrame header={header}>
      {section === 'records' && (
        <ScreenScrollView>
          {progress.length > 0 ? (
            <ExerciseProgress progress={progress} />
          ) : (
            <NoSetsState reference={reference} subject="records" />
          )}
        </ScreenScrollView>
      )}
      {section === 'history' && (
        <ScreenList
          data={sessions}
          renderItem={({ item }) => (
            <ExerciseSessionCard session={item} exerciseKey={getExerciseKey(reference)} />
          )}
          onEndReached={() =>
            sessions.length === sessionCount && setSessionCount(sessionCount + PAGE_SIZE)
          }
          ListEmptyComponent={<NoSetsState reference={reference} subject="history" />}
        />
      )}
      {section === 'instructions' && (
        <ScreenScrollView>
          <ExerciseDetail reference={reference} />
        </ScreenScrollView>
      )}
      {isEditing && (
        <SavedExerciseSheet
          {...(savedExercise ? { original: savedExercise } : { unsaved: reference })}
          onSaved={({ name }) => router.setParams({ customName: name })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </ScreenFrame>
  );
}
