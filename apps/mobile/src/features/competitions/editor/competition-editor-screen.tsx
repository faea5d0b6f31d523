import { useLocalSearchParams } from 'expo-router';

import { CompetitionLoader } from '@/features/competitions/competition-loader';
import { CompetitionForm } from './competition-form';

export function CompetitionEditorScreen() {
  const { id, friendId } = useLocalSearchParams<{ id?: string; friendId?: string }>();
  if (id === undefined) return <CompetitionForm friendId={friendId} />;
  return (
    <CompetitionLoader
      competitionId={id}
      renderScreen={(competition) => <CompetitionForm existing={competition} />}
    />
  );
}
