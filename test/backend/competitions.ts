import type { BackendCore } from './core';

export function addCompetitionHandlers(_core: BackendCore) {
  return {};
}
