import type { Analysis } from '@fitness/domain/analysis';

import type { LocalStore } from '@/data/store/local-store';

const LATEST_FIRST = "ORDER BY document ->> 'createdAt' DESC";

export function listAnalyses(store: LocalStore): Analysis[] {
  return store.list('analyses', LATEST_FIRST);
}

export function findLatestAnalysis(store: LocalStore): Analysis | null {
  return store.list('analyses', `${LATEST_FIRST} LIMIT 1`)[0] ?? null;
}
