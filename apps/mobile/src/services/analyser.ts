import type { Analysis, AnalysisRequest } from '@fitness/domain/analysis';

export interface Analyser {
  analyse(request: AnalysisRequest): Promise<Analysis>;
}
