import Sparkles from 'lucide-react-native/icons/sparkles';

import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader } from '@/ui/header';
import { ScreenFrame, ScreenList } from '@/ui/screen';
import { colors } from '@/ui/tokens';
import { AnalyseButton } from './analyse-button';
import { AnalysesPreview } from './analyses-preview';
import { AnalysisCard } from './analysis-card';

const listAnalyses = (store: LocalStore) => store.analyses.listAnalyses();

export function AnalysesScreen() {
  const analyses = useLocalQuery(['analyses'], listAnalyses);
  return (
    <ScreenFrame header={<NavigationHeader title="Saved analyses" />} footer={<AnalyseButton />}>
      <ScreenList
        data={analyses}
        renderItem={({ item }) => <AnalysisCard analysis={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={Sparkles}
            color={colors.analysis}
            preview={<AnalysesPreview />}
            title="No analyses yet"
            message="Each analysis that you run is kept here."
          />
        }
      />
    </ScreenFrame>
  );
}
