import { useLocalSearchParams } from 'expo-router';

import { CompetitionLoader } from '@/features/competitions/competition-loader';
import { CompetitionDetail } from './competition-detail';

export function CompetitionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <CompetitionLoader
      competitionId={id}
      renderScreen={(competition) => <CompetitionDetail key={id} competition={competition} />}
    />
  );
}
