import { router } from 'expo-router';

import { useLocalQuery } from '@/data/hooks';
import { Button } from '@/ui/button';
import { AnalyseButton } from './analyse-button';
import { AnalysisCard } from './analysis-card';
import { findLatestAnalysis } from './read-analyses';

export function LatestAnalysis() {
  const analysis = useLocalQuery(['analyses'], findLatestAnalysis);
  return (
    <AnalysisCard analysis={analysis}>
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
