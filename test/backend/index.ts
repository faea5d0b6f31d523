import { addCompetitionHandlers } from './competitions';
import { createBackendCore } from './core';
import { addFriendHandlers } from './friends';
import { addMapHandlers } from './map';
import { addWorkoutHandlers } from './workouts';

/** The backend of the component tests: tables in memory, and calls into the domain package. */
export function createMemoryBackend() {
  const core = createBackendCore();
  return {
    ...core,
    friends: addFriendHandlers(core),
    workouts: addWorkoutHandlers(core),
    competitions: addCompetitionHandlers(core),
    map: addMapHandlers(core),
  };
}
