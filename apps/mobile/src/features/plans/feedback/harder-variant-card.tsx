import { useCallback } from 'react';

import {
  createExerciseReference,
  findHarderVariant,
  getExerciseName,
} from '@fitness/domain/exercises';
import {
  isGeneratedWorkout,
  suggestHarderVariant,
  VARIANT_SESSION_COUNT,
} from '@fitness/domain/plans';
import type { Session } from '@fitness/domain/sessions';

import { ExerciseTile } from '@/components/exercises';
import { useLocalQuery, useProfile } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { useSaveVariantChoice } from '@/features/training';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';

/** A plan advances by itself, and an attempt has fixed exercises. */
function readOffer(store: LocalStore, session: Session) {
  if (isGeneratedWorkout(session.workoutId) || session.competitionId !== null) return null;
  for (const exerciseId of new Set(session.stepResults.map((result) => result.exerciseId))) {
    if (!findHarderVariant(exerciseId)) continue;
    const latestSessions = store.sessions.listExerciseSessions(exerciseId, VARIANT_SESSION_COUNT);
    const variant =
      latestSessions[0]?.id === session.id && suggestHarderVariant(exerciseId, latestSessions);
    if (variant) return { exerciseId, variant };
  }
  return null;
}

/** Offers the next variant of an exercise whose target the user has met twice. */
export function HarderVariantCard({ session }: { session: Session }) {
  const { variantChoices } = useProfile();
  const saveVariantChoice = useSaveVariantChoice();
  const offer = useLocalQuery(
    ['sessions'],
    useCallback((store) => readOffer(store, session), [session]),
  );
  if (offer === null) return null;

  const { exerciseId, variant } = offer;
  const currentName = getExerciseName(createExerciseReference(exerciseId)).toLowerCase();
  const isAccepted = variantChoices?.[exerciseId] === variant.id;
  return (
    <Card>
      <Row>
        <ExerciseTile exercise={createExerciseReference(variant.id)} size={56} />
        <Column gap={2} isFlexible>
          <Text variant="heading">
            {isAccepted
              ? `Next time: ${variant.name.toLowerCase()}`
              : `Ready for the ${variant.name.toLowerCase()}`}
          </Text>
          <Text variant="caption">You met your {currentName} target twice in a row.</Text>
        </Column>
      </Row>
      <Button
        label={isAccepted ? 'Undo' : 'Use it from now on'}
        isCompact
        onPress={() =>
          isAccepted
            ? saveVariantChoice(variant.id, exerciseId)
            : saveVariantChoice(exerciseId, variant.id)
        }
      />
    </Card>
  );
}
