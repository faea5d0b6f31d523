import type { BackendCore } from './core';

export function addMapHandlers(_core: BackendCore) {
  return {};
}
