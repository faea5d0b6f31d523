import type { Link } from '@fitness/domain/links';
import { findStarterWorkout } from '@fitness/domain/workouts';

import type { Database } from '../../database/connection';
import { findLinkedTitle } from '../competitions';
import { findSharedWorkoutName } from '../workouts';

export interface PageContent {
  label: string;
  title: string;
  description: string;
}

export const EXPIRED_LINK_CONTENT: PageContent = {
  label: 'Link',
  title: 'This link no longer works',
  description: 'Ask the person who sent it for a new one.',
};

/** A page needs no sign-in, so it names no user. Returns null if `link` is revoked or unshared. */
export async function findPageContent(database: Database, link: Link): Promise<PageContent | null> {
  switch (link.type) {
    case 'competition': {
      const title = await findLinkedTitle(database, link.token);
      const description = 'You are invited. Join in the app and see where you rank.';
      return title === undefined ? null : { label: 'Competition', title, description };
    }
    case 'workout':
    case 'starter': {
      const title =
        link.type === 'starter'
          ? findStarterWorkout(link.id)?.name
          : await findSharedWorkoutName(database, link);
      const description = 'Open it in the app to train, while your camera counts the reps.';
      return title === undefined ? null : { label: 'Shared workout', title, description };
    }
    case 'friend':
      // The code is not looked up: only the rate-limited API reveals whether one exists.
      return {
        label: 'Friend code',
        title: link.friendCode,
        description: 'Add your friend in the app, and challenge each other.',
      };
  }
}
