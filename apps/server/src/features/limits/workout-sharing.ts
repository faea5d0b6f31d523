import type { PublicationErrorCode } from '@fitness/domain/api';
import type { RecordChange } from '@fitness/domain/sync';
import { listWorkoutTexts, type Workout } from '@fitness/domain/workouts';

import type { ServerContext } from '../../context';
import { saveRecord } from '../sync';
import { authorizePublication, PublicationError } from './publication';
import { countSharedWorkouts } from './repository';

interface WorkoutPublication {
  workout: Workout;
  /** The texts that other users could not read before. */
  texts: string[];
  isNew: boolean;
}

function listPublications(changes: readonly RecordChange[]): WorkoutPublication[] {
  return changes.flatMap(({ table, previousDocument, document }) => {
    if (table !== 'workouts' || !document?.isPublic) return [];
    const sharedTexts = previousDocument?.isPublic ? listWorkoutTexts(previousDocument) : [];
    const texts = listWorkoutTexts(document).filter((text) => !sharedTexts.includes(text));
    return texts.length > 0
      ? [{ workout: document, texts, isNew: !previousDocument?.isPublic }]
      : [];
  });
}

async function findRejection(
  context: ServerContext,
  userId: string,
  publication: WorkoutPublication,
  sharedCount: number,
): Promise<PublicationErrorCode | undefined> {
  if (publication.isNew && sharedCount >= context.config.MAX_SHARED_WORKOUTS_PER_USER) {
    return 'shared_workout_limit_reached';
  }
  try {
    await authorizePublication(context, userId, publication);
    return undefined;
  } catch (error) {
    if (error instanceof PublicationError) return error.errorCode;
    throw error;
  }
}

/** Makes each workout that may not be shared private, with the reason. Its content is kept. */
export async function enforceSharingLimits(
  context: ServerContext,
  userId: string,
  changes: readonly RecordChange[],
): Promise<void> {
  const publications = listPublications(changes);
  if (publications.length === 0) return;

  const { database } = context;
  const newCount = publications.filter(({ isNew }) => isNew).length;
  let sharedCount = (await countSharedWorkouts(database, userId)) - newCount;
  for (const publication of publications) {
    const { workout, isNew } = publication;
    const shareRejection = await findRejection(context, userId, publication, sharedCount);
    const isPublic = shareRejection === undefined;
    if (isPublic && isNew) sharedCount += 1;
    if (!isPublic || workout.shareRejection !== undefined) {
      await saveRecord(database, 'workouts', userId, { ...workout, isPublic, shareRejection });
    }
  }
}
