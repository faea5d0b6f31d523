import { useLocalSearchParams } from 'expo-router';

import { CompetitionLoader } from '../competitions';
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
