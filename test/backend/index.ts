import { addCompetitionHandlers } from './competitions';
import { createBackendCore } from './core';
import { addFriendHandlers } from './friends';
import { addLinkHandlers } from './links';
import { addMapHandlers } from './map';
import { addNotificationHandlers } from './notifications';
import { addWorkoutHandlers } from './workouts';

/** The backend of the component tests: tables in memory, and calls into the domain package. */
export function createMemoryBackend() {
  const core = createBackendCore();
  const friends = addFriendHandlers(core);
  const competitions = addCompetitionHandlers(core, friends.listFriendIds);
  return {
    ...core,
    friends,
    workouts: addWorkoutHandlers(core),
    competitions,
    links: addLinkHandlers(core, competitions),
    notifications: addNotificationHandlers(core),
    map: addMapHandlers(core),
  };
}
