import { useLocalSearchParams } from 'expo-router';

import { COMPETITION_NOT_FOUND } from '@/features/competitions/not-found';
import { useCompetition } from '@/features/competitions/queries';
import { RecordLoader } from '@/ui/record-loader';
import { CompetitionDetail } from './competition-detail';

export function CompetitionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={useCompetition(id)} notFound={COMPETITION_NOT_FOUND}>
      {(competition) => <CompetitionDetail key={id} competition={competition} />}
    </RecordLoader>
  );
}
