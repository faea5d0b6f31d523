import type { BackendCore } from './core';

export function addWorkoutHandlers(_core: BackendCore) {
  return {};
}
