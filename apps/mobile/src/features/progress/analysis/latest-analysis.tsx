import { router } from 'expo-router';

import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { Button } from '@/ui/button';
import { AnalyseButton } from './analyse-button';
import { AnalysisCard } from './analysis-card';
import { NextStepButton } from './next-step-button';

const findLatestAnalysis = (store: LocalStore) => store.analyses.findLatestAnalysis();

export function LatestAnalysis() {
  const analysis = useLocalQuery(['analyses'], findLatestAnalysis);
  return (
    <AnalysisCard analysis={analysis}>
      <NextStepButton nextStep={analysis?.nextStep} isCompact />
      <AnalyseButton isCompact />
      {analysis && (
        <Button
          label="Saved analyses"
          variant="plain"
          isCompact
          onPress={() => router.push('/analyses')}
        />
      )}
    </AnalysisCard>
  );
}
