import { createAnalysisEndpoint } from '@fitness/domain/analysis';

import type { Analyser } from '@/services/analyser';
import type { ApiClient } from './api-client';

export function createBackendAnalyser(api: ApiClient): Analyser {
  return { analyse: (request) => api.call(createAnalysisEndpoint, { body: request }) };
}
