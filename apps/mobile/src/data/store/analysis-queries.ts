import type { StoreConnection } from './connection';
import { selectDocuments } from './documents';

const LATEST_FIRST = "ORDER BY document ->> 'createdAt' DESC";

export function createAnalysisQueries({ database }: StoreConnection) {
  return {
    listAnalyses: () => selectDocuments(database, 'analyses', LATEST_FIRST),
    findLatestAnalysis: () =>
      selectDocuments(database, 'analyses', `${LATEST_FIRST} LIMIT 1`)[0] ?? null,
  };
}
